import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { chooseFile, createElement } from '@/dev/preview/dom';
import { readBlob } from '@/dev/preview/files';
import { previewClock } from '@/dev/preview/phone';
import { toBusinessDate } from '@/domain/dates';
import type { CameraPreviewProps } from '@/services/camera/Camera';
import type { CapturedImage, Photos } from '@/services/photos/Photos';

const PHOTO_CACHE_NAME = 'photos';

/** Draws the fuel bill that the simulated camera always sees. */
function drawFuelBill(): CapturedImage {
  const date = toBusinessDate(previewClock.getNow()).split('-').reverse().join('/');
  const lines = [
    'KISAN FUEL CENTRE',
    'Shirur Road, Wadgaon',
    '',
    `Date: ${date}`,
    'Product: DIESEL',
    'Rate: 92.50',
    'Volume: 40.00 L',
    'Amount: 3700.00',
    '',
    'Thank you',
  ];
  const canvas = createElement('canvas', { width: 900, height: 1400 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The 2D canvas context is unavailable');
  context.fillStyle = '#8A7A62';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = 'white';
  context.fillRect(160, 280, 580, 840);
  context.fillStyle = 'black';
  context.font = '40px monospace';
  lines.forEach((line, lineIndex) => context.fillText(line, 205, 380 + lineIndex * 74));
  return { uri: canvas.toDataURL('image/jpeg'), width: canvas.width, height: canvas.height };
}

async function compressPhoto(image: CapturedImage, maxSidePixels: number): Promise<CapturedImage> {
  const scale = Math.min(1, maxSidePixels / Math.max(image.width, image.height));
  const size = { width: Math.round(image.width * scale), height: Math.round(image.height * scale) };
  const canvas = createElement('canvas', size);
  const bitmap = await createImageBitmap(await readBlob(image.uri));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height);
  return { ...size, uri: canvas.toDataURL('image/jpeg') };
}

async function storePhoto(photoId: string, response: Response): Promise<void> {
  if (!response.ok) throw new Error(`Fetching photo ${photoId} failed with status ${response.status}`);
  const cache = await caches.open(PHOTO_CACHE_NAME);
  await cache.put(`/${photoId}`, response);
}

export function SimulatedCameraPreview({ ref, onReady }: CameraPreviewProps): ReactElement {
  const [image] = useState(drawFuelBill);
  useImperativeHandle(ref, () => ({ capturePhoto: async () => image }));
  useEffect(() => {
    onReady();
  }, [onReady]);
  return <Image source={{ uri: image.uri }} style={StyleSheet.absoluteFill} />;
}

export const previewPhotos: Photos = {
  takePhoto: async () => drawFuelBill(),
  pickPhoto: async () => {
    const file = await chooseFile('image/*');
    if (!file) return null;
    const { width, height } = await createImageBitmap(file);
    return { uri: URL.createObjectURL(file), width, height };
  },
  compressPhoto,
  createFormPart: (image) => readBlob(image.uri),
  savePhoto: async (photoId, image) => storePhoto(photoId, await fetch(image.uri)),
  findPhotoUri: async (photoId) => {
    const response = await caches.match(`/${photoId}`, { cacheName: PHOTO_CACHE_NAME });
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  deletePhoto: async (photoId) => {
    const cache = await caches.open(PHOTO_CACHE_NAME);
    await cache.delete(`/${photoId}`);
  },
  uploadPhoto: async ({ photoId, url, headers }) => {
    const photo = await caches.match(`/${photoId}`, { cacheName: PHOTO_CACHE_NAME });
    if (!photo) throw new Error(`Photo ${photoId} is not stored`);
    const body = new FormData();
    body.append('image', await photo.blob(), `${photoId}.jpg`);
    const response = await fetch(url, { method: 'PUT', headers, body });
    return response.status;
  },
  downloadPhoto: async ({ photoId, url, headers }) => storePhoto(photoId, await fetch(url, { headers })),
};

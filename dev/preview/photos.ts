import { drawFuelBill } from '@/dev/preview/camera';
import { chooseFile, createElement } from '@/dev/preview/dom';
import { readBlob } from '@/dev/preview/files';
import type { CapturedImage, Photos } from '@/services/photos/Photos';

const PHOTO_CACHE_NAME = 'photos';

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

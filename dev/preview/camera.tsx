import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { createElement } from '@/dev/preview/dom';
import { previewClock } from '@/dev/preview/phone';
import { toBusinessDate } from '@/domain/dates';
import type { CameraPreviewProps } from '@/services/camera/Camera';
import type { CapturedImage } from '@/services/photos/Photos';

/** Draws the fuel bill that the simulated camera always sees. */
export function drawFuelBill(): CapturedImage {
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

export function SimulatedCameraPreview({ ref, onReady }: CameraPreviewProps): ReactElement {
  const [image] = useState(drawFuelBill);
  useImperativeHandle(ref, () => ({ capturePhoto: async () => image }));
  useEffect(() => {
    onReady();
  }, [onReady]);
  return <Image source={{ uri: image.uri }} style={StyleSheet.absoluteFill} />;
}

import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '@/services/camera/Camera';
import type { CapturedImage } from '@/services/photos/Photos';

export function ExpoCameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  async function capturePhoto(): Promise<CapturedImage> {
    if (!cameraRef.current) {
      throw new Error('capturePhoto was called while the camera preview is not mounted');
    }
    const { uri, width, height } = await cameraRef.current.takePictureAsync();
    return { uri, width, height };
  }

  useImperativeHandle(ref, () => ({ capturePhoto }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

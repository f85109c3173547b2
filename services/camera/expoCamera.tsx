import { lazy, type ReactElement, Suspense } from 'react';

import type { Camera, CameraPreviewProps } from '@/services/camera/Camera';
import { toPermissionStatus } from '@/services/permission';

const LazyCameraPreview = lazy(async () => {
  const { ExpoCameraPreview } = await import('@/services/camera/ExpoCameraPreview');
  return { default: ExpoCameraPreview };
});

function CameraPreview(props: CameraPreviewProps): ReactElement {
  return (
    <Suspense>
      <LazyCameraPreview {...props} />
    </Suspense>
  );
}

export const expoCamera: Camera = {
  Preview: CameraPreview,
  getPermission: async () => {
    const cameraModule = await import('expo-camera');
    return toPermissionStatus(await cameraModule.Camera.getCameraPermissionsAsync());
  },
  requestPermission: async () => {
    const cameraModule = await import('expo-camera');
    return toPermissionStatus(await cameraModule.Camera.requestCameraPermissionsAsync());
  },
};

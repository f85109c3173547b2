import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { CameraPreviewProps } from '@/services/camera/Camera';
import { createFakePermission } from '@/test/fakes/fakePermission';
import { FAKE_IMAGE } from '@/test/fakes/fakePhotos';

function FakeCameraPreview({ ref, isTorchOn, onReady }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => FAKE_IMAGE }));
  useEffect(() => {
    onReady();
  }, [onReady]);
  return <View testID="camera-preview">{isTorchOn && <View testID="camera-torch" />}</View>;
}

export function createFakeCamera() {
  return { ...createFakePermission(), Preview: FakeCameraPreview };
}

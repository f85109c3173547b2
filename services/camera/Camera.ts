import type { ComponentType, Ref } from 'react';

import type { PermissionSource } from '@/services/permission';
import type { CapturedImage } from '@/services/photos/Photos';

export interface CameraHandle {
  /** Call it only after `onReady`. */
  capturePhoto: () => Promise<CapturedImage>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  /** The camera could not start, for example because another app holds it. */
  onError: () => void;
}

export interface Camera extends PermissionSource {
  /** The back camera's live picture. It fills its parent and takes no children. */
  Preview: ComponentType<CameraPreviewProps>;
}

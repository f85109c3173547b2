import type { CapturedImage, PhotoTransfer } from '@/services/photos/Photos';

export const FAKE_IMAGE: CapturedImage = { uri: 'file:///cache/photo.jpg', width: 1200, height: 1600 };

export function createFakePhotos() {
  const savedUris = new Map<string, string>();
  const uploads: PhotoTransfer[] = [];
  return {
    savedUris,
    uploads,
    takePhoto: async () => FAKE_IMAGE,
    pickPhoto: async () => FAKE_IMAGE,
    compressPhoto: async (image: CapturedImage) => image,
    createFormPart: async (image: CapturedImage) => new Blob([image.uri]),
    savePhoto: async (photoId: string, image: CapturedImage) => {
      savedUris.set(photoId, image.uri);
    },
    findPhotoUri: async (photoId: string) => savedUris.get(photoId) ?? null,
    deletePhoto: async (photoId: string) => {
      savedUris.delete(photoId);
    },
    uploadPhoto: async (transfer: PhotoTransfer) => {
      uploads.push(transfer);
      return 204;
    },
    downloadPhoto: async ({ photoId }: PhotoTransfer) => {
      savedUris.set(photoId, FAKE_IMAGE.uri);
    },
  };
}

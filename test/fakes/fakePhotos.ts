import type { CapturedImage, PhotoTransfer } from '@/services/photos/Photos';

export const FAKE_IMAGE: CapturedImage = { uri: 'file:///cache/photo.jpg', width: 1200, height: 1600 };

export function createFakePhotos() {
  const savedUris = new Map<string, string>();
  const uploads: PhotoTransfer[] = [];
  let nextImage: CapturedImage | null = FAKE_IMAGE;
  return {
    savedUris,
    uploads,
    takePhoto: async () => nextImage,
    pickPhoto: async () => nextImage,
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
    /** Sets the image that the camera and the gallery return; `null` cancels them. */
    setNextImage: (image: CapturedImage | null) => {
      nextImage = image;
    },
  };
}

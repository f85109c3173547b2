import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { ImagePickerResult } from 'expo-image-picker';

import type { CapturedImage, Photos } from '@/services/photos/Photos';

const JPEG_QUALITY = 0.7;

function getPhotoFile(photoId: string): File {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return new File(directory, `${photoId}.jpg`);
}

function toCapturedImage(result: ImagePickerResult): CapturedImage | null {
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

async function compressPhoto(image: CapturedImage, maxSidePixels: number): Promise<CapturedImage> {
  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  const context = ImageManipulator.manipulate(image.uri);
  if (Math.max(image.width, image.height) > maxSidePixels) {
    context.resize(image.width >= image.height ? { width: maxSidePixels } : { height: maxSidePixels });
  }
  const bitmap = await context.renderAsync();
  try {
    const { uri, width, height } = await bitmap.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    // A camera bitmap takes tens of megabytes, so it must not wait for garbage collection.
    bitmap.release();
    context.release();
  }
}

export const expoPhotos: Photos = {
  takePhoto: async () => {
    const { launchCameraAsync } = await import('expo-image-picker');
    return toCapturedImage(await launchCameraAsync({ mediaTypes: ['images'] }));
  },
  pickPhoto: async () => {
    const { launchImageLibraryAsync } = await import('expo-image-picker');
    return toCapturedImage(await launchImageLibraryAsync({ mediaTypes: ['images'] }));
  },
  compressPhoto,
  // React Native's FormData reads a file part from its `uri`; the DOM types only know Blob.
  createFormPart: async ({ uri }) => ({ uri, name: 'image.jpg', type: 'image/jpeg' }) as unknown as Blob,
  savePhoto: async (photoId, image) => {
    await new File(image.uri).copy(getPhotoFile(photoId), { overwrite: true });
  },
  findPhotoUri: async (photoId) => {
    const file = getPhotoFile(photoId);
    return file.exists ? file.uri : null;
  },
  deletePhoto: async (photoId) => {
    const file = getPhotoFile(photoId);
    if (file.exists) {
      file.delete();
    }
  },
  uploadPhoto: async ({ photoId, url, headers }) => {
    const { status } = await getPhotoFile(photoId).upload(url, {
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'image',
      mimeType: 'image/jpeg',
      headers,
      // An iOS background session, the default, waits for a connection instead of failing.
      sessionType: 'foreground',
    });
    return status;
  },
  downloadPhoto: async ({ photoId, url, headers }) => {
    // An interrupted download leaves a partial file on Android, so it goes through the cache directory.
    const temporaryFile = new File(Paths.cache, `${photoId}.download`);
    await File.downloadFileAsync(url, temporaryFile, { headers, idempotent: true });
    await temporaryFile.move(getPhotoFile(photoId), { overwrite: true });
  },
};

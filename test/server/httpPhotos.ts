import type { PhotoTransfer } from '@/services/photos/Photos';
import { createFakePhotos } from '@/test/fakes/fakePhotos';

/** Fake photos that are stored as data URIs and transferred over real HTTP. */
export function createHttpPhotos() {
  const photos = createFakePhotos();
  return {
    ...photos,
    uploadPhoto: async (transfer: PhotoTransfer) => {
      const body = new FormData();
      body.append('image', await (await fetch(photos.savedUris.get(transfer.photoId))).blob());
      const { status } = await fetch(transfer.url, { method: 'PUT', headers: transfer.headers, body });
      photos.uploads.push(transfer);
      return status;
    },
    downloadPhoto: async ({ photoId, url, headers }: PhotoTransfer) => {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`Downloading photo ${photoId} failed with status ${response.status}`);
      const base64 = Buffer.from(await response.arrayBuffer()).toString('base64');
      photos.savedUris.set(photoId, `data:${response.headers.get('content-type')};base64,${base64}`);
    },
  };
}

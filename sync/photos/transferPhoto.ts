import { buildAuthorizationHeaders } from '@/api/client';
import type { PhotoTransfer } from '@/services/photos/Photos';
import type { Services } from '@/services/Services';

export type PhotoServices = Pick<Services, 'apiBaseUrl' | 'photos'>;

/** Stored, too large, or not an image: sending the same file again would get the same answer. */
const FINAL_UPLOAD_STATUSES = [204, 413, 415];

function buildTransfer({ apiBaseUrl }: PhotoServices, token: string | null, photoId: string): PhotoTransfer {
  return {
    photoId,
    url: `${apiBaseUrl}/photos/${encodeURIComponent(photoId)}`,
    headers: buildAuthorizationHeaders(token),
  };
}

/** Resolves with `false` if the upload should be retried. */
export function uploadPhoto(
  services: PhotoServices,
  token: string | null,
  photoId: string,
): Promise<boolean> {
  return services.photos.uploadPhoto(buildTransfer(services, token, photoId)).then(
    (status) => FINAL_UPLOAD_STATUSES.includes(status),
    () => false,
  );
}

/** Resolves with `false` without signal, and while the device that took the photo has not uploaded it. */
export function downloadPhoto(
  services: PhotoServices,
  token: string | null,
  photoId: string,
): Promise<boolean> {
  return services.photos.downloadPhoto(buildTransfer(services, token, photoId)).then(
    () => true,
    () => false,
  );
}

/** Returns the photo's local URI, after downloading it if necessary, or `null` if it is unavailable. */
export async function loadPhotoUri(
  services: PhotoServices,
  token: string | null,
  photoId: string,
): Promise<string | null> {
  const uri = await services.photos.findPhotoUri(photoId);
  if (uri !== null || token === null) return uri;
  await downloadPhoto(services, token, photoId);
  return services.photos.findPhotoUri(photoId);
}

import type { Ledger } from '@/db/ledger';
import { saveFuelFill } from '@/db/repositories/fuelFills';
import type { FuelFill } from '@/domain/entities';
import type { Services } from '@/services/Services';

import type { FuelFillOutput } from './fuelFillSchema';

/** Stores the photo before the fill, so that a fill never refers to a missing file, and deletes the unused file. */
export async function saveFillWithPhoto(
  ledger: Ledger,
  { photos, crashReporter }: Pick<Services, 'photos' | 'crashReporter'>,
  { newPhoto, ...input }: FuelFillOutput,
  editedFill: FuelFill | null,
): Promise<FuelFill> {
  const previousPhotoId = editedFill?.photoId ?? null;
  let photoId = input.photoId ?? null;
  if (newPhoto) {
    photoId = ledger.createId();
    await photos.savePhoto(photoId, newPhoto);
  }

  let unusedPhotoId = photoId;
  try {
    const fill = saveFuelFill(ledger, { ...input, photoId }, editedFill?.id);
    unusedPhotoId = previousPhotoId;
    return fill;
  } finally {
    if (unusedPhotoId !== null && photoId !== previousPhotoId) {
      // A failed cleanup must not report a committed fill as unsaved.
      await photos.deletePhoto(unusedPhotoId).catch(crashReporter.reportError);
    }
  }
}

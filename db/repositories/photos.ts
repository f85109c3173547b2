import { and, desc, isNotNull, notInArray, sql } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { fuelFills, syncedPhotos } from '@/db/schema';
import type { BusinessDate } from '@/domain/dates';

export interface PendingPhoto {
  photoId: string;
  /** The date of the record that refers to the photo. */
  date: BusinessDate;
}

/** Returns the id of every photo that a record refers to, deleted records included. */
export function listPhotoIds(ledger: Ledger): string[] {
  const rows = ledger.database
    .select({ photoId: fuelFills.photoId })
    .from(fuelFills)
    .where(isNotNull(fuelFills.photoId))
    .all();
  return rows.flatMap((row) => row.photoId ?? []);
}

/** Lists the photos that may still need an upload or a download, newest first. */
export function listPendingPhotos({ database }: Ledger): PendingPhoto[] {
  return database
    .select({ photoId: sql<string>`${fuelFills.photoId}`, date: fuelFills.date })
    .from(fuelFills)
    .where(
      and(isNotNull(fuelFills.photoId), notInArray(fuelFills.photoId, database.select().from(syncedPhotos))),
    )
    .orderBy(desc(fuelFills.date))
    .all();
}

export function markPhotoSynced({ database }: Ledger, photoId: string): void {
  database.insert(syncedPhotos).values({ photoId }).onConflictDoNothing().run();
}

/** Makes every photo new to any server. */
export function resetSyncedPhotos({ database }: Ledger): void {
  database.delete(syncedPhotos).run();
}

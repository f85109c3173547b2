import { isNotNull } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { fuelFills } from '@/db/schema';

/** Returns the id of every photo that a record refers to, deleted records included. */
export function listPhotoIds(ledger: Ledger): string[] {
  const rows = ledger.database
    .select({ photoId: fuelFills.photoId })
    .from(fuelFills)
    .where(isNotNull(fuelFills.photoId))
    .all();
  return rows.flatMap((row) => row.photoId ?? []);
}

import { ne } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { listPendingTranscripts, savePendingTranscript } from '@/db/repositories/pendingTranscripts';
import { findWorkTimer, saveWorkTimer } from '@/db/repositories/workTimer';
import { localValues } from '@/db/schema';
import { LAST_BACKUP_FILE_AT } from '@/sync/backup/backupAge';

function copyPendingTranscripts(source: Ledger, target: Ledger): void {
  const targetIds = new Set(listPendingTranscripts(target).map(({ id }) => id));
  const missingTranscripts = listPendingTranscripts(source).filter(({ id }) => !targetIds.has(id));
  missingTranscripts.reverse().forEach((transcript) => savePendingTranscript(target, transcript));
}

/** A file holds one timer. The earlier one was abandoned at sign-out. */
function keepLaterTimer(source: Ledger, target: Ledger): void {
  const sourceTimer = findWorkTimer(source);
  if (sourceTimer && sourceTimer.startedAt >= (findWorkTimer(target)?.startedAt ?? 0)) {
    saveWorkTimer(target, sourceTimer);
  }
}

/** Skips the time of the last backup file of `source`, because that file lacks the records of `target`. */
function copyMissingValues(source: Ledger, target: Ledger): void {
  const rows = source.database.select().from(localValues).where(ne(localValues.key, LAST_BACKUP_FILE_AT.key));
  for (const row of rows.all()) {
    target.database.insert(localValues).values(row).onConflictDoNothing().run();
  }
}

/** Copies what never syncs, such as work in progress, from `source` into `target`. */
export function mergeLocalValues(source: Ledger, target: Ledger): void {
  copyPendingTranscripts(source, target);
  keepLaterTimer(source, target);
  copyMissingValues(source, target);
}

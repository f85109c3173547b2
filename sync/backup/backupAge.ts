import { and, gt, lte } from 'drizzle-orm';
import { z } from 'zod';

import { DEFAULT_TIMESTAMP } from '@/db/defaults';
import { ENTITY_TABLES } from '@/db/entityTables';
import type { Ledger } from '@/db/ledger';
import { defineLocalValue, getLocalValue, setLocalValue } from '@/db/localValues';
import { runWrite } from '@/db/records';
import { IS_PENDING } from '@/db/schema/metadata';
import { ENTITY_TYPES } from '@/domain/entities';

const MAX_BACKUP_DELAY_MS = 7 * 24 * 60 * 60 * 1000;

/** The `exportedAt` of the newest backup file that holds this ledger and is known to have left the phone. */
export const LAST_BACKUP_FILE_AT = defineLocalValue('lastBackupFileAt', z.string());

export function findLastBackupFileTime(ledger: Ledger): string | null {
  return getLocalValue(ledger, LAST_BACKUP_FILE_AT);
}

export function recordBackupFile(ledger: Ledger, exportedAt: string): void {
  runWrite(ledger, () => setLocalValue(ledger, LAST_BACKUP_FILE_AT, exportedAt));
}

/** Tells whether an entry that is at least a week old is neither on the server nor in a backup file. */
export function isBackupOverdue(ledger: Ledger): boolean {
  const coveredUntil = findLastBackupFileTime(ledger) ?? DEFAULT_TIMESTAMP;
  const overdueUntil = new Date(ledger.getNow().getTime() - MAX_BACKUP_DELAY_MS).toISOString();
  if (coveredUntil >= overdueUntil) return false;

  return ENTITY_TYPES.filter((entityType) => entityType !== 'profile').some((entityType) => {
    const table = ENTITY_TABLES[entityType];
    const isOverdue = and(IS_PENDING, gt(table.updatedAt, coveredUntil), lte(table.updatedAt, overdueUntil));
    return ledger.database.select({ id: table.id }).from(table).where(isOverdue).limit(1).get() !== undefined;
  });
}

import type { Ledger } from '@/db/ledger';
import { deleteRecord, restoreRecord } from '@/db/records';
import type { EntityType } from '@/domain/entities';

import type { Deletion } from './hooks/useDeletion';

export type DeletionHandlers = Pick<Deletion, 'onDelete' | 'onUndo'>;

/** Returns the handlers for a record that is deleted without any linked record. */
export function buildDeletionHandlers(ledger: Ledger, entityType: EntityType, id: string): DeletionHandlers {
  return {
    onDelete: () => deleteRecord(ledger, entityType, id),
    onUndo: () => restoreRecord(ledger, entityType, id),
  };
}

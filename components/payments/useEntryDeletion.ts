import type { Deletion } from '@/components/common/hooks/useDeletion';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { deleteRecord, restoreRecord } from '@/db/records';

/** Describes the deletion of a stored entry for `FormScreen`. A new entry has no `id` and no deletion. */
export function useEntryDeletion(
  entityType: 'payment' | 'farmerAdjustment',
  id: string | undefined,
): Deletion | undefined {
  const { t } = useLocalizer();
  const ledger = useLedger();
  if (id === undefined) return undefined;
  return {
    title: t('payments.deleteTitle'),
    message: t('payments.deleteMessage'),
    onDelete: () => deleteRecord(ledger, entityType, id),
    onUndo: () => restoreRecord(ledger, entityType, id),
  };
}

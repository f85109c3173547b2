import type { Deletion } from '@/components/common/hooks/useDeletion';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { buildDeletionHandlers, type DeletionHandlers } from '@/components/common/recordDeletion';
import type { Ledger } from '@/db/ledger';
import { deletePayment, restorePayment } from '@/db/repositories/paymentDeletion';
import type { ShiftSettlement } from '@/domain/entities';

function buildPaymentDeletionHandlers(ledger: Ledger, paymentId: string): DeletionHandlers {
  let linkedSettlements: ShiftSettlement[] = [];
  return {
    onDelete: () => {
      linkedSettlements = deletePayment(ledger, paymentId);
    },
    onUndo: () => restorePayment(ledger, paymentId, linkedSettlements),
  };
}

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
    ...(entityType === 'payment'
      ? buildPaymentDeletionHandlers(ledger, id)
      : buildDeletionHandlers(ledger, entityType, id)),
  };
}

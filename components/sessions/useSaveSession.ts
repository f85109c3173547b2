import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';
import { useOverpaymentConfirmation } from '@/components/payments/useOverpaymentConfirmation';
import type { SessionPrefill } from '@/components/sessions/routes';
import type { SessionOutput } from '@/components/sessions/sessionSchema';
import { runWrite, updateRecord } from '@/db/records';
import { findFarmerBalance } from '@/db/repositories/farmerBalances';
import { deletePendingTranscript } from '@/db/repositories/pendingTranscripts';
import { listSessionPayments, saveSessionPayment } from '@/db/repositories/sessionPayments';
import { saveSession } from '@/db/repositories/sessions';
import { saveWorkTimer } from '@/db/repositories/workTimer';
import type { Payment, WorkSession } from '@/domain/entities';
import { sumPaise } from '@/domain/money';
import { calculateSessionAmountPaise } from '@/domain/sessionAmount';

export interface SavedSession {
  session: WorkSession;
  payment: Payment | null;
}

/** Returns a function that writes the form in one transaction. It resolves with `null` if the owner cancels. */
export function useSaveSession(
  editedSession: WorkSession | null,
  prefill?: SessionPrefill,
): (output: SessionOutput) => Promise<SavedSession | null> {
  const { t, format } = useLocalizer();
  const ledger = useLedger();
  const requestConfirmation = useConfirmation();
  const confirmOverpayment = useOverpaymentConfirmation();
  const newSessionSource = prefill?.source === 'timer' ? undefined : prefill?.source;
  const source = editedSession?.source ?? newSessionSource ?? 'manual';

  async function confirmReceivedAmount(output: SessionOutput): Promise<boolean> {
    if (!output.receivedPaise || output.contractId) return true;
    const balancePaise = findFarmerBalance(ledger, output.farmerId)?.balancePaise ?? 0;
    const excessPaise =
      output.receivedPaise - Math.max(0, balancePaise + calculateSessionAmountPaise(output));
    return confirmOverpayment(excessPaise);
  }

  /** A job written under the wrong farmer usually has its payment there too. */
  async function choosePaymentsToMove(farmerId: string): Promise<Payment[]> {
    if (!editedSession || editedSession.farmerId === farmerId) return [];
    const payments = listSessionPayments(ledger, editedSession);
    if (payments.length === 0) return [];
    const amount = format.rupees(sumPaise(payments.map((payment) => payment.amountPaise)));
    const isConfirmed = await requestConfirmation({
      title: t('sessions.movePayment.title'),
      message: t('sessions.movePayment.message', { amount }),
      confirmLabel: t('sessions.movePayment.confirm'),
      cancelLabel: t('sessions.movePayment.cancel'),
    });
    return isConfirmed ? payments : [];
  }

  return async (output) => {
    if (!(await confirmReceivedAmount(output))) return null;
    const movedPayments = await choosePaymentsToMove(output.farmerId);
    const { receivedPaise, paymentMode, ...input } = output;

    return runWrite(ledger, () => {
      const session = saveSession(ledger, { ...input, source }, editedSession?.id);
      const payment = receivedPaise
        ? saveSessionPayment(ledger, session, { amountPaise: receivedPaise, mode: paymentMode })
        : null;
      for (const { id } of movedPayments) updateRecord(ledger, 'payment', id, { farmerId: session.farmerId });
      if (prefill?.source === 'timer') saveWorkTimer(ledger, null);
      if (prefill?.transcriptId) deletePendingTranscript(ledger, prefill.transcriptId);
      return { session, payment };
    });
  };
}

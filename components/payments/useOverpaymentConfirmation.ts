import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';

/** Returns a function that resolves with whether to save a payment, asking first when `excessPaise` is positive. */
export function useOverpaymentConfirmation(): (excessPaise: number) => Promise<boolean> {
  const { t, format } = useLocalizer();
  const requestConfirmation = useConfirmation();
  return async (excessPaise) =>
    excessPaise <= 0 ||
    requestConfirmation({
      title: t('payments.overpayment.title'),
      message: t('payments.overpayment.message', { amount: format.rupees(excessPaise) }),
      confirmLabel: t('payments.overpayment.confirm'),
    });
}

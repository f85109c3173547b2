import { StackActions, useNavigation } from '@react-navigation/native';

import type { SaveHandler, SaveResult } from '@/components/common/form/useFormSubmission';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useFarmerContact } from '@/components/farmers/useFarmerContact';
import type { PaymentDraft, PaymentFormOutput } from '@/components/payments/paymentDraft';
import { findPaymentTarget, listPaymentTargets, NO_PAYMENT_LINK } from '@/components/payments/paymentTargets';
import { useOverpaymentConfirmation } from '@/components/payments/useOverpaymentConfirmation';
import { getBalanceExcludingEntry } from '@/db/repositories/farmerLedger';
import { savePayment, savePaymentWithDiscount } from '@/db/repositories/payments';
import type { Payment } from '@/domain/entities';

export function usePaymentSave({
  payment: storedPayment,
  initialLink,
}: PaymentDraft): SaveHandler<PaymentFormOutput> {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const ledger = useLedger();
  const navigation = useNavigation();
  const confirmOverpayment = useOverpaymentConfirmation();
  const { sendReceipt } = useFarmerContact();

  /** A new payment leads to the farmer's ledger; an edit or a contract's payment returns to where it started. */
  function buildSaveResult({ id, farmerId, amountPaise }: Payment): SaveResult {
    const receipt = { paymentId: id };
    const message = t('payments.saved', { amount: format.rupees(amountPaise) });
    if (storedPayment || initialLink.contractId) {
      return {
        message,
        toastAction: { label: t('payments.sendReceipt'), onPress: () => sendReceipt(farmerId, receipt) },
      };
    }
    return {
      message,
      leaveScreen: () => navigation.dispatch(StackActions.popTo('FarmerLedger', { farmerId, receipt })),
    };
  }

  return async ({ linkId, discountsRemainder, ...fields }) => {
    const { farmerId, amountPaise } = fields;
    const target = findPaymentTarget(listPaymentTargets(ledger, farmerId, localizer), linkId);
    const duePaise = Math.max(0, getBalanceExcludingEntry(ledger, farmerId, storedPayment?.id));
    const expectedPaise = duePaise + (target?.isToken ? target.unpaidPaise : 0);
    const isAlreadyAccepted =
      storedPayment?.farmerId === farmerId && amountPaise <= storedPayment.amountPaise;
    if (!isAlreadyAccepted && !(await confirmOverpayment(amountPaise - expectedPaise))) return null;

    const input = { ...fields, ...(linkId === null ? NO_PAYMENT_LINK : (target?.link ?? initialLink)) };
    const payment =
      discountsRemainder && duePaise > amountPaise
        ? savePaymentWithDiscount(ledger, input, duePaise - amountPaise)
        : savePayment(ledger, input, storedPayment?.id);
    return buildSaveResult(payment);
  };
}

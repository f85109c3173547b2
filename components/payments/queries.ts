import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { listPaymentTargets, type PaymentTarget } from '@/components/payments/paymentTargets';
import { getBalanceExcludingEntry } from '@/db/repositories/farmerLedger';

export function usePaymentTargets(farmerId: string | null): UseQueryResult<PaymentTarget[]> {
  const localizer = useLocalizer();
  return useLedgerQuery(['paymentTargets', farmerId, localizer.language], (ledger) =>
    farmerId ? listPaymentTargets(ledger, farmerId, localizer) : [],
  );
}

export function useBalanceBeforePayment(
  farmerId: string | null,
  paymentId?: string,
): UseQueryResult<number | null> {
  return useLedgerQuery(['balanceBeforePayment', farmerId, paymentId], (ledger) =>
    farmerId ? getBalanceExcludingEntry(ledger, farmerId, paymentId) : null,
  );
}

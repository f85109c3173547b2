import { useNavigation } from '@react-navigation/native';

import { useLedger } from '@/components/common/hooks/useLedger';
import { findFillByPayment } from '@/db/repositories/fuelFills';
import type { AccountEntry } from '@/db/schema';

/** Returns a function that opens the record that an account entry derives from. */
export function useEntryNavigation(): (entry: Pick<AccountEntry, 'sourceType' | 'sourceId'>) => void {
  const ledger = useLedger();
  const navigation = useNavigation();

  /** Diesel from a farmer is a payment and a fill, and the fill's form edits both. */
  function openPayment(paymentId: string): void {
    const fill = findFillByPayment(ledger, paymentId);
    if (fill) navigation.navigate('FuelFillForm', { fillId: fill.id });
    else navigation.navigate('PaymentForm', { paymentId });
  }

  return ({ sourceType, sourceId }) => {
    switch (sourceType) {
      case 'workSession':
        return navigation.navigate('SessionForm', { sessionId: sourceId });
      case 'payment':
        return openPayment(sourceId);
      case 'farmerAdjustment':
        return navigation.navigate('AdjustmentForm', { adjustmentId: sourceId });
      case 'contract':
        return navigation.navigate('Contract', { contractId: sourceId });
      case 'shiftSettlement':
        return navigation.navigate('SettlementForm', { settlementId: sourceId });
    }
  };
}

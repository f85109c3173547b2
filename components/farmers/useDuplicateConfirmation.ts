import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';
import type { FarmerIdentity } from '@/components/farmers/farmerSchema';
import { findDuplicateWarning } from '@/components/farmers/findDuplicateWarning';

/** Returns a function that resolves with whether to save `identity`, asking first when it resembles another farmer. */
export function useDuplicateConfirmation(): (
  identity: FarmerIdentity,
  farmerId?: string,
) => Promise<boolean> {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const requestConfirmation = useConfirmation();
  return async (identity, farmerId) => {
    const warning = findDuplicateWarning(ledger, identity, t, farmerId);
    return (
      !warning ||
      requestConfirmation({
        ...warning,
        icon: 'account-multiple-outline',
        confirmLabel: t('farmers.duplicate.confirm'),
      })
    );
  };
}

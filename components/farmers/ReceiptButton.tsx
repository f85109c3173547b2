import type { ReactElement } from 'react';

import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { TextButton } from '@/components/common/TextButton';
import { useFarmerContact } from '@/components/farmers/useFarmerContact';
import { loadFarmerReceipt, type ReceiptSource } from '@/db/repositories/farmerStatement';

interface ReceiptButtonProps {
  farmerId: string;
  source: ReceiptSource;
}

/** Sends a text receipt for the entries of `source`. It disappears when they are deleted. */
export function ReceiptButton({ farmerId, source }: ReceiptButtonProps): ReactElement | null {
  const { t } = useLocalizer();
  const { sendReceipt } = useFarmerContact();
  const { data: receipt } = useLedgerQuery(['farmerReceipt', farmerId, source], (ledger) =>
    loadFarmerReceipt(ledger, farmerId, source),
  );
  if (receipt?.entries.length === 0) return null;
  return (
    <TextButton
      icon="whatsapp"
      label={t('payments.sendReceipt')}
      onPress={() => sendReceipt(farmerId, source)}
      className="my-1 justify-center rounded-3xl bg-success-background px-4"
    />
  );
}

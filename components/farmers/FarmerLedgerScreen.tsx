import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { describeFarmer } from '@/components/farmers/describeFarmer';
import { FarmerLoader } from '@/components/farmers/FarmerLoader';
import { FarmerMenu } from '@/components/farmers/FarmerMenu';
import { LedgerEntryList } from '@/components/farmers/LedgerEntryList';
import { LedgerSummary } from '@/components/farmers/LedgerSummary';
import { ReceiptButton } from '@/components/farmers/ReceiptButton';
import type { FarmerBalance } from '@/db/repositories/farmerBalances';
import type { ReceiptSource } from '@/db/repositories/farmerStatement';

interface FarmerLedgerProps {
  farmer: FarmerBalance;
  receipt?: ReceiptSource;
}

function LedgerButtons({ farmerId }: { farmerId: string }): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  return (
    <Columns minColumnWidth={100}>
      <Button
        label={t('farmers.ledger.newSession')}
        onPress={() => navigation.navigate('SessionForm', { farmerId })}
        className="grow"
      />
      <Button
        variant="accent"
        label={t('payments.add')}
        onPress={() => navigation.navigate('PaymentForm', { farmerId })}
        className="grow"
      />
    </Columns>
  );
}

function FarmerLedger({ farmer, receipt }: FarmerLedgerProps): ReactElement {
  const { t } = useLocalizer();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const listHeader = (
    <>
      <LedgerSummary farmer={farmer} />
      {receipt && <ReceiptButton farmerId={farmer.id} source={receipt} />}
    </>
  );
  return (
    <Screen
      title={farmer.name}
      subtitle={describeFarmer(farmer, t)}
      headerAction={{ icon: 'dots-vertical', label: t('common.more'), onPress: () => setIsMenuOpen(true) }}
      footer={<LedgerButtons farmerId={farmer.id} />}
    >
      <LedgerEntryList farmerId={farmer.id} header={listHeader} />
      <FarmerMenu farmer={farmer} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Screen>
  );
}

export function FarmerLedgerScreen({ route }: ScreenProps<'FarmerLedger'>): ReactElement {
  const { farmerId, receipt } = route.params;
  return (
    <FarmerLoader key={farmerId} farmerId={farmerId}>
      {(farmer) => <FarmerLedger farmer={farmer} receipt={receipt} />}
    </FarmerLoader>
  );
}

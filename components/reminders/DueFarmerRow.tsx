import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { IconAction } from '@/components/common/action';
import { AppText } from '@/components/common/AppText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { useFarmerContact } from '@/components/farmers/useFarmerContact';
import type { FarmerBalance } from '@/db/repositories/farmerBalances';

interface DueFarmerRowProps {
  farmer: FarmerBalance;
  /** The text that follows the balance. */
  children: ReactNode;
  leading?: ReactNode;
  /** Shown before the call button. */
  extraActions?: IconAction[];
}

/** A farmer's dues with a call button. A press opens the ledger. */
export function DueFarmerRow({
  farmer,
  children,
  leading,
  extraActions = [],
}: DueFarmerRowProps): ReactElement {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const { callFarmer } = useFarmerContact();
  const callAction: IconAction = {
    icon: 'phone',
    label: t('common.call'),
    onPress: () => callFarmer(farmer),
  };
  return (
    <ListRow
      title={farmer.name}
      subtitle={
        <>
          <AppText variant="label" tone="danger">
            {format.rupees(farmer.balancePaise)}
          </AppText>
          {' · '}
          {children}
        </>
      }
      leading={leading}
      actions={[...extraActions, callAction].map((action) => (
        <IconButton key={action.icon} {...action} label={`${action.label}: ${farmer.name}`} />
      ))}
      onPress={() => navigation.navigate('FarmerLedger', { farmerId: farmer.id })}
    />
  );
}

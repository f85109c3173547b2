import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { ListRow } from '@/components/common/ListRow';
import { BALANCE_TONES } from '@/components/farmers/balanceTone';
import { describeDueAge, describeFather } from '@/components/farmers/describeFarmer';
import type { FarmerBalance } from '@/db/repositories/farmerBalances';
import { getBalanceStatus } from '@/domain/balanceStatus';

/** A farmer with a balance badge. It opens the farmer's ledger. */
export function FarmerRow({ farmer }: { farmer: FarmerBalance }): ReactElement {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const today = useToday();
  const status = getBalanceStatus(farmer.balancePaise);
  const details = [farmer.village, describeDueAge(farmer, today, t), farmer.archived && t('common.archived')];
  const lines = [describeFather(farmer, t), details.filter(Boolean).join(' · ')];
  return (
    <ListRow
      title={farmer.name}
      subtitle={lines.filter(Boolean).join('\n')}
      leading={<Avatar name={farmer.name} />}
      trailing={
        <>
          <Badge
            variant="strong"
            tone={BALANCE_TONES[status]}
            label={format.rupees(Math.abs(farmer.balancePaise))}
          />
          <AppText variant="caption" className="px-2.5">
            {t(`farmers.badge.${status}`)}
          </AppText>
        </>
      }
      onPress={() => navigation.navigate('FarmerLedger', { farmerId: farmer.id })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { useFarmerContact } from '@/components/farmers/useFarmerContact';
import { describePromise } from '@/components/reminders/describePromise';
import type { FarmerBalance } from '@/db/repositories/farmerBalances';
import { countDaysBetween } from '@/domain/dates';

export function FarmerReminderRow({ farmer }: { farmer: FarmerBalance }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const navigation = useNavigation();
  const today = useToday();
  const { callFarmer } = useFarmerContact();
  const promise = describePromise(farmer, today, localizer);
  const ageDays = countDaysBetween(farmer.oldestUnpaidDate ?? today, today);
  return (
    <ListRow
      title={farmer.name}
      subtitle={
        <>
          <AppText variant="label" tone="danger">
            {format.rupees(farmer.balancePaise)}
          </AppText>
          {` · ${promise ?? t('reminders.dueFor', { count: ageDays })}`}
        </>
      }
      leading={<Avatar name={farmer.name} />}
      actions={
        <IconButton
          icon="phone"
          label={`${t('common.call')}: ${farmer.name}`}
          onPress={() => callFarmer(farmer)}
        />
      }
      onPress={() => navigation.navigate('FarmerLedger', { farmerId: farmer.id })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { IconAction } from '@/components/common/action';
import { AppText } from '@/components/common/AppText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { describeDueAge, describeFather } from '@/components/farmers/describeFarmer';
import { useFarmerContact } from '@/components/farmers/useFarmerContact';
import { describePromise } from '@/components/reminders/describePromise';
import type { FarmerBalance } from '@/db/repositories/farmerBalances';

export function CollectionRow({ farmer }: { farmer: FarmerBalance }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const navigation = useNavigation();
  const today = useToday();
  const { callFarmer, sendReminder } = useFarmerContact();
  const detailLines = [describeDueAge(farmer, today, t), describeFather(farmer, t)];
  const promise = describePromise(farmer, today, localizer);
  const actions: IconAction[] = [
    {
      icon: 'calendar-clock',
      label: t('reminders.promisedDate'),
      onPress: () => navigation.navigate('ReminderForm', { farmerId: farmer.id }),
    },
    { icon: 'whatsapp', label: t('reminders.sendMessage'), onPress: () => sendReminder(farmer.id) },
    { icon: 'phone', label: t('common.call'), onPress: () => callFarmer(farmer) },
  ];
  return (
    <ListRow
      title={farmer.name}
      subtitle={
        <>
          <AppText variant="label" tone="danger">
            {format.rupees(farmer.balancePaise)}
          </AppText>
          {` · ${detailLines.filter(Boolean).join('\n')}`}
          {promise && <AppText variant="label" tone="primary">{`\n${promise}`}</AppText>}
        </>
      }
      actions={actions.map((action) => (
        <IconButton key={action.icon} {...action} label={`${action.label}: ${farmer.name}`} />
      ))}
      onPress={() => navigation.navigate('FarmerLedger', { farmerId: farmer.id })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { IconAction } from '@/components/common/action';
import { AppText } from '@/components/common/AppText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { describeDueAge, describeFather } from '@/components/farmers/describeFarmer';
import { useFarmerContact } from '@/components/farmers/useFarmerContact';
import { describePromise } from '@/components/reminders/describePromise';
import { DueFarmerRow } from '@/components/reminders/DueFarmerRow';
import type { FarmerBalance } from '@/db/repositories/farmerBalances';

export function CollectionRow({ farmer }: { farmer: FarmerBalance }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const today = useToday();
  const { sendReminder } = useFarmerContact();
  const detailLines = [describeDueAge(farmer, today, t), describeFather(farmer, t)];
  const promise = describePromise(farmer, today, localizer);
  const actions: IconAction[] = [
    {
      icon: 'calendar-clock',
      label: t('reminders.promisedDate'),
      onPress: () => navigation.navigate('ReminderForm', { farmerId: farmer.id }),
    },
    { icon: 'whatsapp', label: t('reminders.sendMessage'), onPress: () => sendReminder(farmer.id) },
  ];
  return (
    <DueFarmerRow farmer={farmer} extraActions={actions}>
      {detailLines.filter(Boolean).join('\n')}
      {promise && <AppText variant="label" tone="primary">{`\n${promise}`}</AppText>}
    </DueFarmerRow>
  );
}

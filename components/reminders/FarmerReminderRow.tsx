import type { ReactElement } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { describePromise } from '@/components/reminders/describePromise';
import { DueFarmerRow } from '@/components/reminders/DueFarmerRow';
import type { FarmerBalance } from '@/db/repositories/farmerBalances';
import { countDaysBetween } from '@/domain/dates';

export function FarmerReminderRow({ farmer }: { farmer: FarmerBalance }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const promise = describePromise(farmer, today, localizer);
  const ageDays = countDaysBetween(farmer.oldestUnpaidDate ?? today, today);
  return (
    <DueFarmerRow farmer={farmer} leading={<Avatar name={farmer.name} />}>
      {promise ?? t('reminders.dueFor', { count: ageDays })}
    </DueFarmerRow>
  );
}

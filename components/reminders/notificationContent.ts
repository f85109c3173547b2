import { z } from 'zod';

import type { Reminder } from '@/domain/notificationPlan';
import type { Localizer } from '@/i18n/localizer';
import type { LocalNotification } from '@/services/notifier/Notifier';

/** The screen that a tap opens. It is parsed again on a tap, since an earlier release may have scheduled it. */
export const notificationTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('FarmerLedger'), farmerId: z.string() }),
  z.object({ screen: z.literal('CollectionList') }),
  z.object({ screen: z.literal('Maintenance'), tractorId: z.string() }),
]);

interface ReminderNotification extends LocalNotification {
  data: z.output<typeof notificationTargetSchema>;
}

export function buildReminderNotification(
  reminder: Reminder,
  { t, format }: Localizer,
): ReminderNotification {
  const { id } = reminder;
  switch (reminder.kind) {
    case 'farmer':
      return {
        id,
        title: t('reminders.notification.farmerTitle', {
          name: reminder.debtor.name,
          amount: format.rupees(reminder.debtor.balancePaise),
        }),
        body: t('reminders.notification.farmerBody'),
        data: { screen: 'FarmerLedger', farmerId: reminder.debtor.id },
      };
    case 'collection':
      return {
        id,
        title: t('reminders.notification.collectionTitle', { number: reminder.farmerCount }),
        body: t('reminders.notification.collectionBody', { amount: format.rupees(reminder.totalPaise) }),
        data: { screen: 'CollectionList' },
      };
    case 'maintenance':
      return {
        id,
        title: t(`reminders.maintenance.${reminder.state}`, { task: reminder.cycle.taskName }),
        body: reminder.cycle.tractorName,
        data: { screen: 'Maintenance', tractorId: reminder.cycle.tractorId },
      };
  }
}

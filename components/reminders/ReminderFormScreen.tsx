import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { AppText } from '@/components/common/AppText';
import { BalanceCard } from '@/components/common/BalanceCard';
import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { ChipField } from '@/components/common/form/ChipField';
import { DateField } from '@/components/common/form/DateField';
import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { TimeBox } from '@/components/common/form/TimeBox';
import { useAppForm } from '@/components/common/form/useAppForm';
import type { SaveResult } from '@/components/common/form/useFormSubmission';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { useToday } from '@/components/common/hooks/useToday';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { EmptyState } from '@/components/common/states/EmptyState';
import { useFarmerContact } from '@/components/farmers/useFarmerContact';
import { NotificationsOffBanner } from '@/components/reminders/NotificationsOffBanner';
import { updateRecord } from '@/db/records';
import { type FarmerBalance, findFarmerBalance } from '@/db/repositories/farmerBalances';
import { addDays, type BusinessDate, toBusinessDate, toLocalDate } from '@/domain/dates';
import {
  FIRST_REMINDER_AGE_DAYS,
  getNextReminderTime,
  getPendingReminderTime,
  REMINDER_HOUR,
} from '@/domain/reminders';

const PRESET_DAY_COUNTS = [1, 3, 7, 15, 30];
const DEFAULT_DAY_COUNT = 3;

type ReminderValues = { date: BusinessDate; time: Date };

function toReminderTime({ date, time }: ReminderValues): Date {
  const reminderTime = toLocalDate(date, time.getHours());
  reminderTime.setMinutes(time.getMinutes());
  return reminderTime;
}

function ReminderForm({ farmer }: { farmer: FarmerBalance }): ReactElement {
  const { t, format } = useLocalizer();
  const ledger = useLedger();
  const navigation = useNavigation();
  const today = useToday();
  const { clock, notifier } = useServices();
  const { sendReminder } = useFarmerContact();
  const promisedTime = getPendingReminderTime(farmer.reminderAt, clock.getNow());
  const nextTime = getNextReminderTime(farmer, clock.getNow());
  const initialTime = promisedTime ?? toLocalDate(addDays(today, DEFAULT_DAY_COUNT), REMINDER_HOUR);
  const form = useAppForm(
    () =>
      z
        .object({ date: z.string(), time: z.date() })
        .refine((values) => toReminderTime(values) > clock.getNow(), {
          path: ['time'],
          message: t('reminders.pastTime'),
        }),
    { date: toBusinessDate(initialTime), time: initialTime },
  );
  const { control } = form;
  const { field: timeField, fieldState: timeState } = useController({ control, name: 'time' });

  async function saveReminder(values: ReminderValues): Promise<SaveResult> {
    const canRequestPermission = (await notifier.getPermission()) === 'undetermined';
    updateRecord(ledger, 'farmer', farmer.id, { reminderAt: toReminderTime(values).toISOString() });
    const explainPermission = (): void => navigation.dispatch(StackActions.replace('NotificationPermission'));
    return {
      message: t('reminders.saved'),
      leaveScreen: canRequestPermission ? explainPermission : undefined,
    };
  }

  function removeReminder(): SaveResult {
    updateRecord(ledger, 'farmer', farmer.id, { reminderAt: null });
    return { message: t('reminders.removed') };
  }

  return (
    <FormScreen
      title={t('farmers.ledger.remind')}
      subtitle={farmer.name}
      form={form}
      onSave={saveReminder}
      saveLabel={t('reminders.set')}
      secondarySave={promisedTime ? { label: t('reminders.remove'), onSave: removeReminder } : undefined}
    >
      <BalanceCard
        tone="danger"
        label={t('farmers.balance.owes')}
        amount={format.rupees(farmer.balancePaise)}
        caption={
          nextTime ? t('reminders.next', { time: format.relativeDateTime(nextTime, today) }) : undefined
        }
      />
      <Button
        variant="outline"
        icon="whatsapp"
        label={t('reminders.sendMessage')}
        onPress={() => sendReminder(farmer.id)}
      />
      <ChipField
        control={control}
        name="date"
        label={t('reminders.when')}
        options={PRESET_DAY_COUNTS.map((count) => ({
          value: addDays(today, count),
          label: t('reminders.inDays', { count }),
        }))}
      />
      <Columns>
        <DateField control={control} name="date" label={t('reminders.promisedDate')} minimumDate={today} />
        <TimeBox
          label={t('reminders.time')}
          value={timeField.value}
          onChange={timeField.onChange}
          errorMessage={timeState.error?.message}
        />
      </Columns>
      <NotificationsOffBanner />
      <AppText variant="caption">{t('reminders.explanation', { days: FIRST_REMINDER_AGE_DAYS })}</AppText>
    </FormScreen>
  );
}

export function ReminderFormScreen({ route, navigation }: ScreenProps<'ReminderForm'>): ReactElement {
  const { t } = useLocalizer();
  return (
    <FormLoader loadData={(ledger) => findFarmerBalance(ledger, route.params.farmerId)}>
      {(farmer) =>
        farmer.balancePaise > 0 ? (
          <ReminderForm farmer={farmer} />
        ) : (
          <Screen title={t('farmers.ledger.remind')} subtitle={farmer.name}>
            <ScrollBody>
              <EmptyState
                illustration="check"
                title={t('statement.today.settled')}
                message={t('reminders.nothingDue')}
                action={{ label: t('common.close'), onPress: navigation.goBack }}
              />
            </ScrollBody>
          </Screen>
        )
      }
    </FormLoader>
  );
}

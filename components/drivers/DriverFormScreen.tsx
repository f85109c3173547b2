import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { SwitchField } from '@/components/common/form/SwitchField';
import { AmountField, NameField, TextField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { restoreRecord, saveRecord } from '@/db/records';
import { deleteDriver, findDriver, type DriverBalance } from '@/db/repositories/drivers';
import { formatPositiveRupeeInput } from '@/domain/money';
import { formatPhone } from '@/domain/phone';

function DriverForm({ driver }: { driver?: DriverBalance }): ReactElement {
  const { t, language } = useLocalizer();
  const ledger = useLedger();
  const navigation = useNavigation();
  const form = useAppForm(
    (fields) =>
      z.object({
        name: fields.text(t('common.name')),
        phone: fields.optional(fields.phone()),
        dailyWage: fields.optional(fields.amount(t('drivers.dailyWage'), { allowsZero: true })),
        archived: z.boolean(),
      }),
    {
      name: driver?.name ?? '',
      phone: driver?.phone ? formatPhone(driver.phone) : '',
      dailyWage: formatPositiveRupeeInput(driver?.dailyWagePaise, language),
      archived: driver?.archived ?? false,
    },
  );
  const { control } = form;

  return (
    <FormScreen
      title={t(driver ? 'drivers.edit' : 'drivers.add')}
      form={form}
      onSave={({ dailyWage, ...details }) => {
        saveRecord(ledger, 'driver', { ...details, dailyWagePaise: dailyWage }, driver?.id);
        return {};
      }}
      deletion={
        driver && !driver.hasEntries
          ? {
              title: t('drivers.deleteTitle', { name: driver.name }),
              onDelete: () => deleteDriver(ledger, driver.id),
              onUndo: () => restoreRecord(ledger, 'driver', driver.id),
              leaveScreen: () => navigation.dispatch(StackActions.popTo('Drivers')),
            }
          : undefined
      }
    >
      <NameField control={control} name="name" label={t('common.name')} autoFocus={!driver} />
      <TextField control={control} name="phone" label={t('common.phone')} inputMode="tel" isOptional />
      <AmountField
        control={control}
        name="dailyWage"
        label={t('drivers.dailyWage')}
        hint={t('drivers.dailyWageHint')}
        isOptional
      />
      {driver && (
        <SwitchField
          control={control}
          name="archived"
          label={t('common.archive')}
          hint={t('drivers.archiveHint')}
        />
      )}
    </FormScreen>
  );
}

export function DriverFormScreen({ route }: ScreenProps<'DriverForm'>): ReactElement {
  const driverId = route.params?.driverId;
  if (!driverId) return <DriverForm />;
  return (
    <FormLoader loadData={(ledger) => findDriver(ledger, driverId)}>
      {(driver) => <DriverForm driver={driver} />}
    </FormLoader>
  );
}

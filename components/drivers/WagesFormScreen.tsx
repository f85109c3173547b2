import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FieldFrame } from '@/components/common/form/FieldFrame';
import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { FormTotal } from '@/components/common/form/FormTotal';
import { AmountField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { findDriver } from '@/db/repositories/drivers';
import { postWages } from '@/db/repositories/wages';
import type { Driver } from '@/domain/entities';
import { formatPositiveRupeeInput, parseRupeeInput } from '@/domain/money';

import { WageCalendar } from './WageCalendar';

function WagesForm({ driver }: { driver: Driver }): ReactElement {
  const { t, format, language } = useLocalizer();
  const ledger = useLedger();
  const form = useAppForm(
    (fields) =>
      z.object({
        wage: fields.amount(t('drivers.dailyWage')),
        dates: z.array(z.string()).min(1, t('drivers.wages.noDays')),
      }),
    { wage: formatPositiveRupeeInput(driver.dailyWagePaise, language), dates: [] },
  );
  const { control } = form;
  const {
    field: { value: selectedDates, onChange: setSelectedDates },
    fieldState,
  } = useController({ control, name: 'dates' });
  const wagePaise = parseRupeeInput(useWatch({ control, name: 'wage' }), language) ?? 0;
  const dayCount = selectedDates.length;

  return (
    <FormScreen
      title={t('drivers.wages.add')}
      subtitle={driver.name}
      form={form}
      onSave={({ wage, dates }) => {
        postWages(ledger, { driverId: driver.id, dates, amountPaise: wage });
        return {};
      }}
      summary={
        <FormTotal
          label={t('common.total')}
          caption={`${t('dates.days', { count: dayCount })} × ${format.rupees(wagePaise)}`}
          value={format.rupees(dayCount * wagePaise)}
        />
      }
    >
      <AmountField control={control} name="wage" label={t('drivers.dailyWage')} />
      <FieldFrame label={t('drivers.wages.days')} errorMessage={fieldState.error?.message}>
        <WageCalendar driverId={driver.id} selectedDates={selectedDates} onChange={setSelectedDates} />
      </FieldFrame>
    </FormScreen>
  );
}

export function WagesFormScreen({ route }: ScreenProps<'WagesForm'>): ReactElement {
  return (
    <FormLoader loadData={(ledger) => findDriver(ledger, route.params.driverId)}>
      {(driver) => <WagesForm driver={driver} />}
    </FormLoader>
  );
}

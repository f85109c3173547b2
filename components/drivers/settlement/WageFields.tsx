import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/common/Banner';
import { SwitchField } from '@/components/common/form/SwitchField';
import { AmountField } from '@/components/common/form/TextField';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useDailyWage } from '@/components/drivers/queries';

import type { SettlementForm } from './settlementSchema';

interface WageFieldsProps {
  form: SettlementForm;
  driverId: string;
  settlementId?: string;
}

/** Offers the day's wage, unless another settlement or the wages form has posted it. */
export function WageFields({ form, driverId, settlementId }: WageFieldsProps): ReactElement {
  const { t, format } = useLocalizer();
  const { control, setValue, resetField } = form;
  const [date, postsWage] = useWatch({ control, name: ['date', 'postsWage'] });
  const { data: wage } = useDailyWage(driverId, date);
  const otherWage = wage && wage.settlementId !== settlementId ? wage : null;

  useEffect(() => {
    if (otherWage) setValue('postsWage', false);
  }, [otherWage, setValue]);

  // Invalid text in the hidden amount field would block saving with no visible error.
  useEffect(() => {
    if (!postsWage) resetField('wage');
  }, [postsWage, resetField]);

  if (otherWage) {
    return (
      <Banner
        tone="success"
        message={t('drivers.settlement.wagePosted', { amount: format.rupees(otherWage.amountPaise) })}
      />
    );
  }
  return (
    <>
      <SwitchField control={control} name="postsWage" label={t('drivers.settlement.postWage')} />
      {postsWage && <AmountField control={control} name="wage" label={t('drivers.dailyWage')} />}
    </>
  );
}

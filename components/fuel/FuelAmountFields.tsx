import type { ReactElement } from 'react';

import { Columns } from '@/components/common/Columns';
import { AmountField, NumberField } from '@/components/common/form/TextField';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';

import type { FuelFillForm } from './fuelFillSchema';
import type { PrefilledFieldName } from './routes';
import { useAmountDerivation } from './useAmountDerivation';

interface FuelAmountFieldsProps {
  form: FuelFillForm;
  uncertainFields: PrefilledFieldName[];
}

export function FuelAmountFields({ form, uncertainFields }: FuelAmountFieldsProps): ReactElement {
  const { t } = useLocalizer();
  const deriveAmount = useAmountDerivation(form);
  return (
    <>
      <Columns>
        <NumberField
          control={form.control}
          name="litres"
          label={t('fuel.form.litres')}
          isUncertain={uncertainFields.includes('litres')}
          onChangeText={() => deriveAmount('litres')}
        />
        <AmountField
          control={form.control}
          name="pricePerLitrePaise"
          label={t('fuel.form.price')}
          isUncertain={uncertainFields.includes('pricePerLitrePaise')}
          onChangeText={() => deriveAmount('pricePerLitrePaise')}
        />
      </Columns>
      <AmountField
        control={form.control}
        name="totalPaise"
        label={t('common.total')}
        hint={t('fuel.form.anyTwo')}
        isUncertain={uncertainFields.includes('totalPaise')}
        onChangeText={() => deriveAmount('totalPaise')}
      />
    </>
  );
}

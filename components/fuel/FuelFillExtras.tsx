import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipField } from '@/components/common/form/ChipField';
import { SwitchField } from '@/components/common/form/SwitchField';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { TextButton } from '@/components/common/TextButton';
import { FarmerField } from '@/components/farmers/FarmerField';

import {
  METER_CONDITIONS,
  type FuelFillForm,
  type FuelFillValues,
  type MeterCondition,
} from './fuelFillSchema';
import { FuelPhotoField } from './FuelPhotoField';

function hasExtras({
  meterCondition,
  isAfterMissedFill,
  hasSupplier,
  photoId,
  newPhoto,
}: FuelFillValues): boolean {
  return (
    meterCondition !== 'working' || isAfterMissedFill || hasSupplier || photoId !== null || newPhoto !== null
  );
}

/** The fields that most fills do not need. They start collapsed unless one of them is set. */
export function FuelFillExtras({ form }: { form: FuelFillForm }): ReactElement {
  const { t } = useLocalizer();
  const { control } = form;
  const [isExpanded, setIsExpanded] = useState(() => hasExtras(form.getValues()));
  const hasSupplier = useWatch({ control, name: 'hasSupplier' });

  function resetReading(meterCondition: MeterCondition): void {
    form.clearErrors('hourMeter');
    if (meterCondition === 'broken') form.setValue('hourMeter', '');
  }

  if (!isExpanded)
    return <TextButton icon="plus" label={t('fuel.form.moreDetails')} onPress={() => setIsExpanded(true)} />;
  return (
    <>
      <SwitchField
        control={control}
        name="hasSupplier"
        label={t('fuel.form.fromFarmer')}
        hint={t('fuel.form.fromFarmerHint')}
      />
      {hasSupplier && <FarmerField control={control} name="supplierFarmerId" />}
      <SwitchField
        control={control}
        name="isAfterMissedFill"
        label={t('fuel.form.missedFill')}
        hint={t('fuel.form.missedFillHint')}
      />
      <ChipField
        control={control}
        name="meterCondition"
        label={t('fuel.form.meterCondition')}
        options={METER_CONDITIONS.map((value) => ({ value, label: t(`fuel.meterConditions.${value}`) }))}
        onChange={resetReading}
      />
      <FuelPhotoField form={form} />
    </>
  );
}

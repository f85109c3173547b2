import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { HourMeterField } from '@/components/fleet/HourMeterField';
import type { FuelFill } from '@/domain/entities';

import type { FuelFillForm } from './fuelFillSchema';
import { usePreviousReading } from './queries';

interface FuelReadingFieldProps {
  control: FuelFillForm['control'];
  editedFill: FuelFill | null;
}

/** The meter reading, with the previous one as its hint. It is hidden while the meter is broken. */
export function FuelReadingField({ control, editedFill }: FuelReadingFieldProps): ReactElement | null {
  const { t, format } = useLocalizer();
  const [tractorId, date, meterCondition] = useWatch({
    control,
    name: ['tractorId', 'date', 'meterCondition'],
  });
  const { data: previousReading } = usePreviousReading(
    tractorId === null ? null : { tractorId, date, record: editedFill },
  );
  if (meterCondition === 'broken') return null;

  const previousReadingHint =
    previousReading && t('fuel.form.lastReading', { hours: format.hours(previousReading) });
  return (
    <HourMeterField
      control={control}
      name="hourMeter"
      label={t('fleet.hourMeter')}
      hint={meterCondition === 'new' ? t('fuel.form.newMeterHint') : previousReadingHint}
    />
  );
}

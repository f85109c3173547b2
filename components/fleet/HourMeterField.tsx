import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { NumberField, type TextFieldProps } from '@/components/common/form/TextField';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { MAX_HOUR_METER } from '@/domain/limits';

export const HOUR_METER_RULES = { max: MAX_HOUR_METER, allowsZero: true };

export function HourMeterField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { t } = useLocalizer();
  return <NumberField suffix={t('fleet.hoursSuffix')} {...props} />;
}

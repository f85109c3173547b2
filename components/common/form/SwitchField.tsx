import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { FieldProps } from './fieldProps';
import { SwitchRow } from './SwitchRow';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow label={label} hint={hint} isOn={field.value} onChange={field.onChange} />;
}

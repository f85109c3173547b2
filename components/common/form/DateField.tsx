import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { DateBox, type DateLimits } from './DateBox';
import type { FieldProps } from './fieldProps';

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...dateBoxProps
}: FieldProps<Values, Output> & DateLimits): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateBox
      {...dateBoxProps}
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}

import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { ChipGroup } from '../ChipGroup';
import type { Option } from '../option';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

interface ChipFieldProps<Values extends FieldValues, Output, Value> extends FieldProps<Values, Output> {
  options: readonly Option<Value>[];
  /** Called for the user's choice only, after the form holds it. */
  onChange?: (value: Value) => void;
}

export function ChipField<Values extends FieldValues, Output, Value>({
  control,
  name,
  options,
  onChange,
  ...frameProps
}: ChipFieldProps<Values, Output, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <ChipGroup<Value>
        options={options}
        value={field.value}
        onChange={(value) => {
          field.onChange(value);
          onChange?.(value);
        }}
      />
    </FieldFrame>
  );
}

import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type PickerContentProps, PickerSheet } from '../overlay/PickerSheet';
import type { FieldProps } from './fieldProps';
import { SelectBox } from './SelectBox';

interface SelectFieldProps<Values extends FieldValues, Output, Value>
  extends FieldProps<Values, Output>, PickerContentProps<Value> {
  placeholder?: string;
  /** Called for the user's choice only, after the form holds it. */
  onChange?: (value: Value) => void;
}

/** A choice in a bottom sheet. To let the user clear it, add an option whose value is `null`. */
export function SelectField<Values extends FieldValues, Output, Value>({
  control,
  name,
  label,
  hint,
  isOptional,
  placeholder,
  onChange,
  ...pickerProps
}: SelectFieldProps<Values, Output, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = pickerProps.options.find((option) => option.value === field.value);
  return (
    <>
      <SelectBox
        label={label}
        hint={hint}
        isOptional={isOptional}
        text={selectedOption?.label}
        placeholder={placeholder}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet<Value>
        {...pickerProps}
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={field.value}
        onSelect={(value) => {
          field.onChange(value);
          onChange?.(value);
        }}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { useLocalizer } from '../hooks/useLocalizer';
import type { FieldBinding } from './fieldProps';
import { getAmountInputProps, NUMBER_INPUT_PROPS } from './numberInputProps';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<TextBoxProps, 'value' | 'errorMessage' | 'onBlur' | 'ref'>;

/** `onChangeText` is called for the user's typing only, after the form holds the new text. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...textBoxProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextBox
      ref={ref}
      value={value}
      errorMessage={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      {...textBoxProps}
    />
  );
}

/** For a proper name, which autocorrection would replace with a dictionary word. */
export function NameField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField autoCapitalize="words" autoCorrect={false} {...props} />;
}

/** Opens the number pad. The form holds the text as typed; the schema parses it. */
export function NumberField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField {...NUMBER_INPUT_PROPS} {...props} />;
}

export function AmountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { language } = useLocalizer();
  return <TextField {...getAmountInputProps(language)} {...props} />;
}

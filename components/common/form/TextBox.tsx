import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from '../AppText';
import { COLORS } from '../theme';
import { FieldFrame, getPillClassName } from './FieldFrame';
import type { FieldLabelProps } from './fieldProps';

export interface TextBoxProps extends FieldLabelProps, Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  errorMessage?: string;
  prefix?: string;
  suffix?: string;
  /** Larger, bold text, for a quantity or an amount. */
  isEmphasized?: boolean;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

/** A labelled pill input that belongs to no form. Forms use `TextField`. */
export function TextBox({
  label,
  hint,
  isOptional,
  isUncertain,
  errorMessage,
  prefix,
  suffix,
  isEmphasized = false,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // A line height shifts the text of an iOS input downwards, so only the font size is set.
  const fontClassName = isEmphasized ? 'text-[18px] font-bold' : 'text-[16px]';
  return (
    <FieldFrame
      label={label}
      hint={hint}
      isOptional={isOptional}
      isUncertain={isUncertain}
      errorMessage={errorMessage}
    >
      <View className={getPillClassName({ isFocused, isUncertain, hasError: Boolean(errorMessage) })}>
        {prefix ? <AppText variant="title">{prefix}</AppText> : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={COLORS['text-secondary']}
          cursorColor={COLORS.primary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          className={`min-w-12 flex-1 px-0 text-text ${fontClassName} ${inputProps.multiline ? 'min-h-24 py-3' : 'min-h-12 py-1'}`}
          {...inputProps}
        />
        {suffix ? (
          <AppText variant="caption" className="shrink">
            {suffix}
          </AppText>
        ) : null}
      </View>
    </FieldFrame>
  );
}

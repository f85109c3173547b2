import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from '../AppText';
import { FittedText } from '../FittedText';
import { COLORS } from '../theme';
import { FieldFrame, getPillBackgroundClassName, getPillClassName } from './FieldFrame';
import type { FieldLabelProps } from './fieldProps';

export interface TextBoxProps extends FieldLabelProps, Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  errorMessage?: string;
  prefix?: string;
  suffix?: string;
  /** Larger, bold text, for a quantity or an amount. */
  isEmphasized?: boolean;
  /** Its result covers the unfocused input. Replacing the input's own text would reset the selection on focus. */
  formatUnfocusedText?: (text: string) => string | null;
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
  formatUnfocusedText,
  selectTextOnFocus = false,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // A line height shifts the text of an iOS input downwards, so only the font size is set.
  const fontClassName = isEmphasized ? 'text-[18px] font-bold' : 'text-[16px]';
  const unfocusedText = isFocused ? null : formatUnfocusedText?.(inputProps.value ?? '');
  const pillState = { isFocused, isUncertain, hasError: Boolean(errorMessage) };
  return (
    <FieldFrame
      label={label}
      hint={hint}
      isOptional={isOptional}
      isUncertain={isUncertain}
      errorMessage={errorMessage}
    >
      <View className={getPillClassName(pillState)}>
        {prefix ? <AppText variant="title">{prefix}</AppText> : null}
        <View className="min-w-12 flex-1">
          <TextInput
            aria-label={label}
            placeholderTextColor={COLORS['text-secondary']}
            cursorColor={COLORS.primary}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            // Android selects again at the first layout after focus, and the next key would erase the typed digits.
            selectTextOnFocus={selectTextOnFocus && !isFocused}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            className={`px-0 text-text ${fontClassName} ${inputProps.multiline ? 'min-h-24 py-3' : 'min-h-12 py-1'}`}
            {...inputProps}
          />
          {unfocusedText ? (
            <View
              aria-hidden
              pointerEvents="none"
              className={`absolute bottom-1 left-0 right-0 top-1 justify-center ${getPillBackgroundClassName(pillState)}`}
            >
              <FittedText variant={isEmphasized ? 'title' : 'body'}>{unfocusedText}</FittedText>
            </View>
          ) : null}
        </View>
        {suffix ? (
          <AppText variant="caption" className="shrink">
            {suffix}
          </AppText>
        ) : null}
      </View>
    </FieldFrame>
  );
}

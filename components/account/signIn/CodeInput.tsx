import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { toAsciiDigits } from '@/domain/digits';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  isDisabled: boolean;
  /** Receives up to `CODE_LENGTH` ASCII digits. */
  onChange: (code: string) => void;
}

function getCellClassName(isActive: boolean, hasError: boolean): string {
  if (hasError) return 'border-2 border-danger bg-background';
  return isActive ? 'border-2 border-primary bg-background' : 'border border-border-strong bg-surface';
}

/** Draws a cell per digit beneath one transparent input, so that paste, autofill and backspace work natively. */
export function CodeInput({ code, hasError, isDisabled, onChange }: CodeInputProps): ReactElement {
  const { t } = useLocalizer();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !isDisabled ? code.length : null;

  // `readOnly` would close the keyboard, and a wrong code would then need a tap to reopen it.
  function changeText(text: string): void {
    if (!isDisabled) onChange(toAsciiDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH));
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`min-h-[60px] flex-1 items-center justify-center rounded-2xl ${getCellClassName(index === activeIndex, hasError)}`}
          >
            <AppText variant="heading">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('account.code.label')}
        value={code}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        // iOS sends no touch to a view with an opacity below 0.01.
        className="absolute inset-0 text-[16px] opacity-[0.011]"
      />
    </View>
  );
}

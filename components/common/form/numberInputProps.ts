import type { Language } from '@/domain/language';

import { groupAmountText } from './groupAmountText';
import type { TextBoxProps } from './TextBox';

type InputProps = Pick<
  TextBoxProps,
  'inputMode' | 'isEmphasized' | 'selectTextOnFocus' | 'prefix' | 'formatUnfocusedText'
>;

export const NUMBER_INPUT_PROPS: InputProps = {
  inputMode: 'decimal',
  isEmphasized: true,
  selectTextOnFocus: true,
};

/** The editable text gets no separators: one backspace would turn `1,200` into `1,20`, which is ₹1.20. */
export function getAmountInputProps(language: Language): InputProps {
  return {
    ...NUMBER_INPUT_PROPS,
    prefix: '₹',
    formatUnfocusedText: (text) => groupAmountText(text, language),
  };
}

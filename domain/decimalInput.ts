import Big from 'big.js';

import { toAsciiDigits } from './digits';
import type { Language } from './language';

const MAX_INPUT_LENGTH = 40;

/** Whitespace, and the zero-width and direction marks of pasted text. */
const BLANK_CHARACTERS = /[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

const CURRENCY = String.raw`(₹|inr|रुपये|(rs|रु)\.?)`;
const CURRENCY_NOTATION = new RegExp(`^${CURRENCY}|(${CURRENCY}|/-){1,2}$`, 'gi');

/** Each pattern captures the integer part, with any group separators, and the fraction. */
const DECIMAL_POINT = /^(\d*)(?:\.(\d*))?$/;
const WESTERN_GROUPING = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const INDIAN_GROUPING = /^([1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/;
const SHORT_DECIMAL_COMMA = /^(\d*),(\d{1,2})$/;
const SPANISH_GROUPING = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;
const DECIMAL_COMMA = /^(\d*),(\d*)$/;

const DEFAULT_PATTERNS = [DECIMAL_POINT, WESTERN_GROUPING, INDIAN_GROUPING, SHORT_DECIMAL_COMMA];
const SPANISH_PATTERNS = [SPANISH_GROUPING, DECIMAL_COMMA, DECIMAL_POINT];

function stripCurrencyNotation(text: string): string {
  return text.replace(BLANK_CHARACTERS, '').replace(CURRENCY_NOTATION, '');
}

/**
 * Parses typed text into a canonical non-negative decimal such as `"1250.5"`.
 * Returns `null` when `text` is empty or ambiguous. Range and precision are the caller's checks.
 */
export function parseDecimalInput(text: string, language: Language): string | null {
  if (text.length > MAX_INPUT_LENGTH) return null;
  const numberText = stripCurrencyNotation(toAsciiDigits(text));
  if (!/\d/.test(numberText)) return null;

  for (const pattern of language === 'es' ? SPANISH_PATTERNS : DEFAULT_PATTERNS) {
    const match = pattern.exec(numberText);
    if (match) {
      const [, integerPart = '', fraction = ''] = match;
      return new Big(`0${integerPart.replace(/\D/g, '')}.${fraction}0`).toFixed();
    }
  }
  return null;
}

/** Formats a canonical decimal as ungrouped field text that `parseDecimalInput` reads back unchanged. */
export function formatDecimalInput(decimal: string, language: Language): string {
  return language === 'es' ? decimal.replace('.', ',') : decimal;
}

export function countDecimalPlaces(decimal: string): number {
  return decimal.split('.')[1]?.length ?? 0;
}

import moment from 'moment';

import { type BusinessDate, toBusinessDate } from '@/domain/dates';
import { parseDecimalInput } from '@/domain/decimalInput';
import { toAsciiDigits } from '@/domain/digits';
import type { Language } from '@/domain/language';
import { MAX_AMOUNT_PAISE, MAX_NAME_LENGTH } from '@/domain/limits';
import { parseRupeeInput } from '@/domain/money';
import { parsePhone } from '@/domain/phone';

export type CellErrorReason =
  | 'tooLong'
  | 'lostCharacters'
  | 'invalidPhone'
  | 'invalidAmount'
  | 'ambiguousAmount'
  | 'negativeAmount'
  | 'amountTooLarge'
  | 'invalidDate'
  | 'futureDate';

export type CellResult<Value> = { value: Value } | { reason: CellErrorReason };

const BLANK_MARKER = /^(₹? ?[-–—]+|[=*_`.]{3,}|n\/?a|nil|null|none)$/i;
const TIME_SUFFIX = /[ T]\d{1,2}:\d{2}.*$/;
/** A numeric month never comes first. */
const DATE_FORMATS = [
  'DD MM YYYY',
  'DD MM YY',
  'YYYY MM DD',
  'DD MMM YYYY',
  'DD MMM YY',
  'DD MMMM YYYY',
  'MMM DD YYYY',
  'MMMM DD YYYY',
];
const EARLIEST_DATE = '1970-01-01';

/** Collapses white space, removes a spreadsheet's text markers (`'98765`, `="98765"`), and blanks `-`, `===` and `N/A`. */
export function cleanCell(cell: string): string {
  const text = cell
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'/, '');
  return BLANK_MARKER.test(text) ? '' : text;
}

export function parseTextCell(text: string): CellResult<string> {
  if (text.length > MAX_NAME_LENGTH) return { reason: 'tooLong' };
  // Excel's plain CSV format writes a question mark for every Indic letter.
  return /\?\?|\ufffd/.test(text) ? { reason: 'lostCharacters' } : { value: text };
}

export function parsePhoneCell(text: string): CellResult<string> {
  const phone = parsePhone(text.replace(/\.0+$/, ''));
  return phone === null ? { reason: 'invalidPhone' } : { value: phone };
}

/** `1.250` is a valid decimal, but rupees have two decimal places, so it may mean 1250. */
function isAmbiguousAmount(text: string, language: Language): boolean {
  const decimal = parseDecimalInput(text, language);
  return (
    decimal !== null && Number(decimal) < 1000 && /[1-9]\d{0,2}[.,]\d{3}(?!\d)/.test(toAsciiDigits(text))
  );
}

export function parseAmountCell(text: string, language: Language): CellResult<number> {
  if (/^(₹|inr|(rs|रु)\.?)? ?[-−(]|\d-$/i.test(text)) return { reason: 'negativeAmount' };
  if (isAmbiguousAmount(text, language)) return { reason: 'ambiguousAmount' };
  const paise = parseRupeeInput(text, language);
  if (paise === null) return { reason: 'invalidAmount' };
  return paise > MAX_AMOUNT_PAISE ? { reason: 'amountTooLarge' } : { value: paise };
}

export function parseDateCell(text: string, maximumDate?: BusinessDate): CellResult<BusinessDate> {
  const paddedParts = toAsciiDigits(text)
    .replace(TIME_SUFFIX, '')
    .replace(/[-/., ]+/g, ' ')
    .replace(/\b\d\b/g, '0$&');
  const format = DATE_FORMATS.find((candidate) => moment(paddedParts, candidate, 'en', true).isValid());
  const date = format && toBusinessDate(moment(paddedParts, format, 'en', true).toDate());
  if (!date || date < EARLIEST_DATE) return { reason: 'invalidDate' };
  return maximumDate !== undefined && date > maximumDate ? { reason: 'futureDate' } : { value: date };
}

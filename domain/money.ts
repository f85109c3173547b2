import Big from 'big.js';

import { countDecimalPlaces, formatDecimalInput, parseDecimalInput } from './decimalInput';
import { MINUTES_PER_HOUR } from './duration';
import type { Language } from './language';

export const PAISE_PER_RUPEE = 100;
const RUPEE_DECIMAL_PLACES = 2;
const MINUS_SIGN = '−';

const INDIAN_SCALES = [
  { rupees: 10_000_000, suffix: 'Cr' },
  { rupees: 100_000, suffix: 'L' },
  { rupees: 1_000, suffix: 'K' },
];
const SPANISH_SCALES = [
  { rupees: 1_000_000, suffix: 'M' },
  { rupees: 1_000, suffix: 'K' },
];

function roundToInteger(value: Big): number {
  return value.round(0, Big.roundHalfUp).toNumber();
}

export function calculateAmountPaise(quantity: string, ratePaise: number): number {
  return roundToInteger(new Big(quantity).times(ratePaise));
}

export function calculateHourlyAmountPaise(durationMinutes: number, ratePaise: number): number {
  return roundToInteger(new Big(durationMinutes).times(ratePaise).div(MINUTES_PER_HOUR));
}

export function sumPaise(amountsPaise: readonly number[]): number {
  return amountsPaise.reduce((total, amount) => total + amount, 0);
}

/** Drops the paise of an estimate. Rounding to the paisa first removes floating-point error. */
export function roundDownToRupee(paise: number): number {
  return Math.floor(Math.round(paise) / PAISE_PER_RUPEE) * PAISE_PER_RUPEE;
}

/** Converts a canonical decimal of rupees to paise, rounding half up. */
export function convertRupeesToPaise(rupees: string): number {
  return calculateAmountPaise(rupees, PAISE_PER_RUPEE);
}

/** Returns `"1400"` for whole rupees and `"978.50"` otherwise. */
export function convertPaiseToRupees(paise: number): string {
  const decimalPlaces = paise % PAISE_PER_RUPEE === 0 ? 0 : RUPEE_DECIMAL_PLACES;
  return new Big(paise).div(PAISE_PER_RUPEE).toFixed(decimalPlaces);
}

/** Parses typed rupees into paise. Returns `null` for invalid text or a fraction of a paisa. */
export function parseRupeeInput(text: string, language: Language): number | null {
  const rupees = parseDecimalInput(text, language);
  if (rupees === null || countDecimalPlaces(rupees) > RUPEE_DECIMAL_PLACES) return null;
  return convertRupeesToPaise(rupees);
}

export function formatRupeeInput(paise: number, language: Language): string {
  return formatDecimalInput(convertPaiseToRupees(paise), language);
}

/** Returns blank field text unless `paise` is positive. */
export function formatPositiveRupeeInput(paise: number | null | undefined, language: Language): string {
  return paise && paise > 0 ? formatRupeeInput(paise, language) : '';
}

/** Groups a canonical decimal. `Intl` is avoided because Hermes leaves grouping and digits to the OS. */
export function formatDecimal(decimal: string, language: Language): string {
  const [integerPart = '', fraction] = decimal.split('.');
  const groupedPart =
    language === 'es'
      ? integerPart.replace(/\B(?=(\d{3})+$)/g, '.')
      : integerPart.replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
  if (fraction === undefined) return groupedPart;
  return `${groupedPart}${language === 'es' ? ',' : '.'}${fraction}`;
}

function getCurrencyPrefix(paise: number): string {
  return paise < 0 ? `${MINUS_SIGN}₹` : '₹';
}

export function formatRupees(paise: number, language: Language): string {
  return getCurrencyPrefix(paise) + formatDecimal(convertPaiseToRupees(Math.abs(paise)), language);
}

/** Formats a rounded amount for chart axes: `₹950`, `₹12.5K`, `₹1.8L`, `₹2Cr`. */
export function formatCompactRupees(paise: number, language: Language): string {
  const rupees = new Big(Math.abs(paise)).div(PAISE_PER_RUPEE).round();
  const scales = language === 'es' ? SPANISH_SCALES : INDIAN_SCALES;
  const scale = scales.find((candidate) => rupees.prec(3).gte(candidate.rupees)) ?? { rupees: 1, suffix: '' };
  const scaledValue = rupees.div(scale.rupees).round(1).toFixed();
  return getCurrencyPrefix(paise) + formatDecimal(scaledValue, language) + scale.suffix;
}

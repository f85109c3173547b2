import type { Language } from '@/domain/language';
import { convertPaiseToRupees, formatDecimal, parseRupeeInput } from '@/domain/money';

/** Returns typed rupees as the app displays amounts, such as `1,25,000`, or `null` if `text` is no amount. */
export function groupAmountText(text: string, language: Language): string | null {
  const paise = parseRupeeInput(text, language);
  if (paise === null || !Number.isSafeInteger(paise)) return null;
  return formatDecimal(convertPaiseToRupees(paise), language);
}

import type { Language } from '@/domain/language';
import { formatRupeeInput } from '@/domain/money';

/** Formats the amount that a field starts with. Nothing is suggested unless `amountPaise` is positive. */
export function formatSuggestedAmount(amountPaise: number, language: Language): string {
  return amountPaise > 0 ? formatRupeeInput(amountPaise, language) : '';
}

import { formatDecimalInput, parseDecimalInput } from '@/domain/decimalInput';
import type { FuelAmounts, PartialFuelAmounts } from '@/domain/fuelAmounts';
import type { Language } from '@/domain/language';
import { formatRupeeInput, parseRupeeInput } from '@/domain/money';

export type AmountFieldName = keyof FuelAmounts;
type AmountTexts = Record<AmountFieldName, string>;

/** Blank or invalid text becomes `null`. */
export function parseAmountTexts(texts: AmountTexts, language: Language): PartialFuelAmounts {
  return {
    litres: parseDecimalInput(texts.litres, language),
    pricePerLitrePaise: parseRupeeInput(texts.pricePerLitrePaise, language),
    totalPaise: parseRupeeInput(texts.totalPaise, language),
  };
}

export function formatAmountTexts(
  { litres, pricePerLitrePaise, totalPaise }: PartialFuelAmounts,
  language: Language,
): AmountTexts {
  return {
    litres: litres === null ? '' : formatDecimalInput(litres, language),
    pricePerLitrePaise: pricePerLitrePaise === null ? '' : formatRupeeInput(pricePerLitrePaise, language),
    totalPaise: totalPaise === null ? '' : formatRupeeInput(totalPaise, language),
  };
}

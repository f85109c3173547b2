import type { ConverterOptions } from 'to-words/types';

import type { Language } from '@/domain/language';
import { PAISE_PER_RUPEE } from '@/domain/money';

import { INFLECTION_RULES } from './numberInflections';

interface LocaleModule {
  toCurrency: (amount: number, options?: ConverterOptions) => string;
}

const LOCALE_LOADERS: Record<Language, () => Promise<LocaleModule>> = {
  hi: () => import('to-words/hi-IN'),
  en: () => import('to-words/en-IN'),
  mr: () => import('to-words/mr-IN'),
  gu: () => import('to-words/gu-IN'),
  pa: () => import('to-words/pa-IN'),
  bn: () => import('to-words/bn-IN'),
  ta: () => import('to-words/ta-IN'),
  te: () => import('to-words/te-IN'),
  kn: () => import('to-words/kn-IN'),
  es: () => import('to-words/es-MX'),
};

/** The Indian locales default to rupees; the Spanish one defaults to pesos. */
const CONVERTER_OPTIONS: Partial<Record<Language, ConverterOptions>> = {
  es: {
    gender: 'feminine',
    currencyOptions: {
      name: 'Rupia',
      singular: 'Rupia',
      plural: 'Rupias',
      symbol: '₹',
      fractionalUnit: { name: 'Paisa', singular: 'Paisa', plural: 'Paisas', symbol: '' },
    },
  },
};

/** Spells `amountPaise` as rupees and paise, such as "One Lakh Rupees Only". */
export async function formatAmountInWords(amountPaise: number, language: Language): Promise<string> {
  const { toCurrency } = await LOCALE_LOADERS[language]();
  const words = toCurrency(amountPaise / PAISE_PER_RUPEE, CONVERTER_OPTIONS[language]);
  const rules = INFLECTION_RULES[language] ?? [];
  return rules.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), words);
}

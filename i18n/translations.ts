/* eslint-disable @typescript-eslint/no-require-imports -- A language is evaluated on first use, synchronously. */
import type { Language } from '@/domain/language';

export type Translations = typeof import('./locales/en');

const TRANSLATION_LOADERS: Partial<Record<Language, () => Translations>> = {
  hi: () => require('./locales/hi'),
  en: () => require('./locales/en'),
  mr: () => require('./locales/mr'),
  gu: () => require('./locales/gu'),
  pa: () => require('./locales/pa'),
  bn: () => require('./locales/bn'),
  ta: () => require('./locales/ta'),
  te: () => require('./locales/te'),
  kn: () => require('./locales/kn'),
  es: () => require('./locales/es'),
};

export const TRANSLATED_LANGUAGES = Object.keys(TRANSLATION_LOADERS) as Language[];

export function loadTranslations(language: Language): Translations {
  const load = TRANSLATION_LOADERS[language];
  if (!load) throw new Error(`no translations for language "${language}"`);
  return { ...load() };
}

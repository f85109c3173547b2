import type { Language } from '@/domain/language';
import { loadTranslations } from '@/i18n/translations';

function flattenTexts(node: object, prefix: string): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** Returns every text of `language` by its dotted key. */
export const listTexts = (language: Language) =>
  Object.fromEntries(flattenTexts(loadTranslations(language), ''));

export const removePluralSuffix = (key: string) => key.replace(/_(zero|one|two|few|many|other)$/, '');

export const listPlaceholders = (text: string) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();

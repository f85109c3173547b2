import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listPlaceholders, listTexts, removePluralSuffix } from '@/test/translationTexts';

import { TRANSLATED_LANGUAGES } from './translations';

const ENGLISH_TEXTS = listTexts('en');
const SCRIPTS = {
  hi: 'Devanagari',
  mr: 'Devanagari',
  gu: 'Gujarati',
  pa: 'Gurmukhi',
  bn: 'Bengali',
  ta: 'Tamil',
  te: 'Telugu',
  kn: 'Kannada',
  es: 'Latin',
  en: 'Latin',
};
/** Names and abbreviations that owners read in Latin letters in every language. */
const LATIN_TERMS = /\S+@\S+|\b(UPI|ID|QR|PDF|SMS|OTP|HP|CSV|UTF|MB|DSCR|EMI|AI|AM|PM|WhatsApp|Excel)\b/g;
/** Words, unit symbols and names that Spanish spells as English does. */
const SHARED_SPANISH_TERMS =
  /\b(no|total|tractor|acre|bigha|guntha|kanal|quintal|h|min|L|Halbahi|Madhya Pradesh)\b/gi;

const removeFixedParts = (text: string) => text.replace(/\{\{.*?\}\}/g, '').replace(LATIN_TERMS, '');

function findKeys(texts: Record<string, string>, isDefective: (text: string, key: string) => boolean) {
  return Object.keys(texts).filter((key) => isDefective(texts[key], key));
}

function listPermissionPromptKeys(language: string) {
  const filePath = path.join(__dirname, 'permissionPrompts', `${language}.json`);
  return Object.keys(JSON.parse(readFileSync(filePath, 'utf8')).ios).sort();
}

describe.each(TRANSLATED_LANGUAGES)('%s', (language) => {
  const texts = listTexts(language);

  it('has exactly the English keys', () => {
    const listBaseKeys = (source: object) => [...new Set(Object.keys(source).map(removePluralSuffix))].sort();

    expect(listBaseKeys(texts)).toEqual(listBaseKeys(ENGLISH_TEXTS));
  });

  it('has no blank text', () => {
    expect(findKeys(texts, (text) => text.trim() === '')).toEqual([]);
  });

  it('has the English placeholders in every text', () => {
    const hasOtherPlaceholders = (text: string, key: string) => {
      const englishText = ENGLISH_TEXTS[`${removePluralSuffix(key)}_other`] ?? ENGLISH_TEXTS[key] ?? '';
      return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
    };

    expect(findKeys(texts, hasOtherPlaceholders)).toEqual([]);
  });

  it('has every plural form of the language, and no other', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(ENGLISH_TEXTS)
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) => pluralCategories.map((category) => `${removePluralSuffix(key)}_${category}`));

    expect(findKeys(texts, (_, key) => key !== removePluralSuffix(key)).sort()).toEqual(expectedKeys.sort());
  });

  it('has letters of its own script only', () => {
    const foreignLetter = new RegExp(
      `(?![\\p{Script_Extensions=${SCRIPTS[language]}}\\p{Script=Inherited}])[\\p{L}\\p{M}]`,
      'u',
    );

    expect(findKeys(texts, (text) => foreignLetter.test(removeFixedParts(text)))).toEqual([]);
  });

  it('has exactly the English permission prompt keys', () => {
    expect(listPermissionPromptKeys(language)).toEqual(listPermissionPromptKeys('en'));
  });
});

it('leaves no Spanish text in English', () => {
  const hasTranslatableWord = (text: string) =>
    /\p{L}/u.test(removeFixedParts(text).replace(SHARED_SPANISH_TERMS, ''));
  const isUntranslated = (text: string, key: string) =>
    text === ENGLISH_TEXTS[key] && hasTranslatableWord(text);

  expect(findKeys(listTexts('es'), isUntranslated)).toEqual([]);
});

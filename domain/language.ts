export const LANGUAGES = ['hi', 'en', 'mr', 'gu', 'pa', 'bn', 'ta', 'te', 'kn', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}

/** Returns the first of `languageCodes` that is in `LANGUAGES`, and English if there is none. */
export function chooseLanguage(languageCodes: readonly (string | null)[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}

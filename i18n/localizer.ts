// Hermes has no Intl.PluralRules, and i18next needs it.
import 'intl-pluralrules';

import { createInstance, type i18n, type TFunction } from 'i18next';

import type { Language } from '@/domain/language';

import { createFormatter, type Formatter } from './formatter';
import { loadTranslations } from './translations';

/** Texts and formats in one language. A document can use another language than the screens. */
export interface Localizer {
  language: Language;
  i18n: i18n;
  t: TFunction;
  format: Formatter;
}

const localizersByLanguage = new Map<Language, Localizer>();

function createLocalizer(language: Language): Localizer {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: loadTranslations(language) } },
    initAsync: false,
    // React renders text as text, and the PDF templates escape for themselves.
    interpolation: { escapeValue: false },
  });
  return { language, i18n: instance, t: instance.t, format: createFormatter(language, instance.t) };
}

export function getLocalizer(language: Language): Localizer {
  const localizer = localizersByLanguage.get(language) ?? createLocalizer(language);
  localizersByLanguage.set(language, localizer);
  return localizer;
}

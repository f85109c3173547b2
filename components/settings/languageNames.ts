import type { Language } from '@/domain/language';

/** The same in every app language, so that an owner can find theirs whichever one is showing. */
export const LANGUAGE_NAMES: Record<Language, { native: string; english: string }> = {
  hi: { native: 'हिन्दी', english: 'Hindi' },
  en: { native: 'English', english: 'English' },
  mr: { native: 'मराठी', english: 'Marathi' },
  gu: { native: 'ગુજરાતી', english: 'Gujarati' },
  pa: { native: 'ਪੰਜਾਬੀ', english: 'Punjabi' },
  bn: { native: 'বাংলা', english: 'Bengali' },
  ta: { native: 'தமிழ்', english: 'Tamil' },
  te: { native: 'తెలుగు', english: 'Telugu' },
  kn: { native: 'ಕನ್ನಡ', english: 'Kannada' },
  es: { native: 'Español', english: 'Spanish' },
};

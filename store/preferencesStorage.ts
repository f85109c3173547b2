import { chooseLanguage } from '@/domain/language';
import type { Services } from '@/services/Services';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import type { Preferences } from './preferencesSlice';

const LANGUAGE_KEY = 'language';
const ONBOARDING_KEY = 'hasFinishedOnboarding';

/** The first launch takes the phone's language. */
export async function loadPreferences({
  settingsStorage,
  device,
}: Pick<Services, 'settingsStorage' | 'device'>): Promise<Preferences> {
  const [storedLanguage, onboardingFlag] = await Promise.all([
    settingsStorage.getItem(LANGUAGE_KEY),
    settingsStorage.getItem(ONBOARDING_KEY),
  ]);
  return {
    language: chooseLanguage([storedLanguage, ...device.getLanguageCodes()]),
    hasFinishedOnboarding: onboardingFlag === 'true',
  };
}

export async function savePreferences(
  settingsStorage: KeyValueStorage,
  preferences: Preferences,
): Promise<void> {
  await Promise.all([
    settingsStorage.setItem(LANGUAGE_KEY, preferences.language),
    settingsStorage.setItem(ONBOARDING_KEY, String(preferences.hasFinishedOnboarding)),
  ]);
}

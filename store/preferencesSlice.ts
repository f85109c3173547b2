import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@/domain/language';

/** Settings of this phone. They are never synced. */
export interface Preferences {
  language: Language;
  hasFinishedOnboarding: boolean;
}

const initialState: Preferences = { language: 'en', hasFinishedOnboarding: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setLanguage(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    finishOnboarding(state) {
      state.hasFinishedOnboarding = true;
    },
    restartOnboarding(state) {
      state.hasFinishedOnboarding = false;
    },
  },
});

export const { setLanguage, finishOnboarding, restartOnboarding } = preferencesSlice.actions;

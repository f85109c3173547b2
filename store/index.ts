import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type EnhancedStore,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import type { Services } from '@/services/Services';

import { preferencesSlice } from './preferencesSlice';
import { loadPreferences, savePreferences } from './preferencesStorage';
import { signInSlice } from './signInSlice';
import { syncStatusSlice } from './syncStatusSlice';

const rootReducer = combineSlices(preferencesSlice, signInSlice, syncStatusSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;

/** Builds the store from the saved preferences, and saves them whenever they change. */
export async function loadStore(services: Services): Promise<AppStore> {
  const listener = createListenerMiddleware<RootState>({
    onError: (error) => services.crashReporter.reportError(error),
  });
  listener.startListening({
    predicate: (_action, state, previousState) => state.preferences !== previousState.preferences,
    effect: (_action, { getState }) => savePreferences(services.settingsStorage, getState().preferences),
  });
  return configureStore({
    reducer: rootReducer,
    preloadedState: { preferences: await loadPreferences(services) },
    middleware: (getDefaultMiddleware) => getDefaultMiddleware().prepend(listener.middleware),
  });
}

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Language } from '@/domain/language';
import type { AppDriver, OpenOptions } from '@/e2e/driver/AppDriver';
import { waitUntilIdle } from '@/e2e/driver/waitUntilIdle';

/** One state of one screen. Each file in e2e/screens/ exports its feature's states as `SCREEN_STATES`. */
export interface ScreenState extends Omit<OpenOptions, 'language'> {
  /** `<screen>-<state>`, which is also the screenshot's file name. */
  name: string;
  /** A name so long that an ellipsis may shorten it. */
  truncatableText?: string;
  /** Takes the app from its first screen to this state. */
  arrange?: (app: AppDriver) => Promise<void>;
}

const SCREENS_DIRECTORY = path.join(__dirname, 'screens');

/** Longer than the search box's debounce. */
const FINAL_IDLE_MS = 200;

export function listScreenStates(): (ScreenState & { feature: string })[] {
  const loadModule = createRequire(__filename);
  return readdirSync(SCREENS_DIRECTORY).flatMap((fileName) => {
    const states: ScreenState[] = loadModule(path.join(SCREENS_DIRECTORY, fileName)).SCREEN_STATES;
    return states.map((state) => ({ ...state, feature: path.parse(fileName).name }));
  });
}

export async function showScreenState(app: AppDriver, state: ScreenState, language: Language) {
  await app.open({ ...state, language });
  await state.arrange?.(app);
  await waitUntilIdle(app.page, FINAL_IDLE_MS);
}

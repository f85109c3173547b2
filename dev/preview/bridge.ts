import type { PayloadInput } from '@/db/records';
import type { PreviewOutput } from '@/dev/preview/outputs';
import type { PreviewState } from '@/dev/preview/state';
import type { EntityType } from '@/domain/entities';
import type { Language } from '@/domain/language';

/** Passed as JSON in the `launch` query parameter. The data options apply once, not again after a reload. */
export interface LaunchOptions {
  /** The phone's language. */
  language?: Language;
  /** Skips onboarding and opens this ledger. `none` is a first launch. */
  ledger?: 'none' | 'empty' | 'demo';
  phone?: Partial<PreviewState>;
  apiBaseUrl?: string;
}

export type RecordInput = {
  [Type in EntityType]: { type: Type; id?: string; payload: PayloadInput<Type> };
}[EntityType];

/** What the preview exposes to browser tests as `window.preview`. */
export interface PreviewBridge {
  outputs: PreviewOutput[];
  getRouteName: () => string | undefined;
  navigate: (routeName: string, params?: object) => void;
  updatePhone: (changes: Partial<PreviewState>) => void;
  saveRecords: (records: RecordInput[]) => void;
  executeSql: (statement: string) => void;
  waitUntilPersisted: () => Promise<unknown>;
}

declare global {
  interface Window {
    preview: PreviewBridge;
  }
}

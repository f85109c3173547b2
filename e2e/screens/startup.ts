import type { ScreenState } from '@/e2e/catalogue';

export const SCREEN_STATES: ScreenState[] = [
  { name: 'startup-open-failed', ledger: 'empty', phone: { hasOpenFault: true } },
];

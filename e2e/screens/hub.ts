import type { ScreenState } from '@/e2e/catalogue';

export const SCREEN_STATES: ScreenState[] = [
  { name: 'hub-default', arrange: (app) => app.openTab('Hub') },
  { name: 'hub-empty', ledger: 'empty', arrange: (app) => app.openTab('Hub') },
  {
    name: 'hub-tools',
    arrange: async (app) => {
      await app.openTab('Hub');
      await app.scrollTo(app.t('hub.groups.tools'));
    },
  },
  {
    name: 'hub-error',
    arrange: async (app) => {
      await app.updatePhone({ hasReadFault: true });
      await app.openTab('Hub');
    },
  },
];

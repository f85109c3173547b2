import type { ScreenState } from '@/e2e/catalogue';
import type { AppDriver } from '@/e2e/driver/AppDriver';

async function searchFor(app: AppDriver, query: string) {
  await app.navigate('Search');
  await app.fill(app.t('search.placeholder'), query);
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'search-empty', ledger: 'empty', arrange: (app) => app.navigate('Search') },
  { name: 'search-recent', arrange: (app) => app.navigate('Search') },
  { name: 'search-results', arrange: (app) => searchFor(app, 'ram') },
  { name: 'search-notes', arrange: (app) => searchFor(app, 'canal') },
  { name: 'search-no-results', ledger: 'empty', arrange: (app) => searchFor(app, 'xyzq') },
];

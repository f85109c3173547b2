import { auditScreen } from '@/e2e/audit/auditScreen';
import { listScreenStates, showScreenState } from '@/e2e/catalogue';
import { expect, test } from '@/e2e/driver/fixtures';

for (const state of listScreenStates()) {
  test(`${state.feature}/${state.name} passes the screen audit`, async ({ app }) => {
    await showScreenState(app, state, 'en');

    expect(await auditScreen(app.page, state.truncatableText)).toEqual([]);
  });
}

test.describe('in Tamil at 320 dp with 130% text', () => {
  test.use({ viewport: { width: 320, height: 780 } });

  for (const state of listScreenStates().filter(({ feature }) => feature === 'limits')) {
    test(`${state.name} passes the screen audit`, async ({ app }) => {
      await showScreenState(app, { ...state, phone: { fontScale: 1.3 } }, 'ta');

      expect(await auditScreen(app.page, state.truncatableText)).toEqual([]);
    });
  }
});

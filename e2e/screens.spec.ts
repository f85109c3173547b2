import { auditScreen } from '@/e2e/audit/auditScreen';
import { listScreenStates, showScreenState } from '@/e2e/catalogue';
import { expect, test } from '@/e2e/driver/fixtures';

for (const state of listScreenStates()) {
  test(`${state.feature}/${state.name} passes the screen audit`, async ({ app }) => {
    await showScreenState(app, state, 'en');

    expect(await auditScreen(app.page, state.truncatableText)).toEqual([]);
  });
}

import { type AppDriver, TODAY } from '@/e2e/driver/AppDriver';
import { waitUntilIdle } from '@/e2e/driver/waitUntilIdle';
import { TEST_LOGIN_CODE } from '@/test/server/devServer';
import { acceptAllRecords, STUB_OWNER } from '@/test/server/stubApi';
import { buildPulledPage } from '@/test/syncBuilders';

/** The responses that `signIn` needs when no server runs. */
export const SIGN_IN_STUBS = {
  '/auth/otp/request': { status: 204 },
  '/auth/otp/verify': { json: { token: 'token', ownerId: STUB_OWNER.ownerId } },
  '/sync/pull': { json: buildPulledPage([]) },
};

export async function requestCode(app: AppDriver, phone = STUB_OWNER.phone) {
  await app.fill(app.t('common.phone'), phone.replace('+91', ''));
  await app.press(app.t('account.signIn.sendCode'));
}

/** Completes both steps, starting from the phone step. */
export async function signIn(app: AppDriver, phone?: string) {
  await requestCode(app, phone);
  await app.fill(app.t('account.code.label'), TEST_LOGIN_CODE);
}

/** Restarts the open app as signed in and fully backed up, with no server. */
export async function restartSignedIn(app: AppDriver) {
  app.stubApi('/sync/pull', SIGN_IN_STUBS['/sync/pull']);
  app.stubApi('/sync/push', acceptAllRecords);
  await app.executeSql(
    `insert into local_values values ('ownerId', '"${STUB_OWNER.ownerId}"'), ('ownerPhone', '"${STUB_OWNER.phone}"')`,
  );
  const credentials = { ...STUB_OWNER, token: 'token', issuedAt: `${TODAY}T00:00:00.000Z` };
  await app.page.evaluate((json) => localStorage.setItem('credentials', json), JSON.stringify(credentials));

  const firstPull = app.page.waitForResponse('**/api/sync/pull*');
  await app.restart();
  await firstPull;
  await waitUntilIdle(app.page);
}

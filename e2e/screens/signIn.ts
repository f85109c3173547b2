import type { ScreenState } from '@/e2e/catalogue';
import type { AppDriver } from '@/e2e/driver/AppDriver';
import type { ApiStub } from '@/e2e/driver/previewServer';
import { requestCode, SIGN_IN_STUBS, signIn } from '@/e2e/driver/signIn';
import { buildErrorResponse } from '@/test/server/stubApi';

/** A state of onboarding that `arrange` reaches from the phone step. */
function defineState(
  name: string,
  arrange?: (app: AppDriver) => Promise<void>,
  api: Record<string, ApiStub> = {},
): ScreenState {
  return {
    name,
    ledger: 'none',
    api: { ...SIGN_IN_STUBS, ...api },
    arrange: async (app) => {
      await app.press(app.t('common.continue'));
      await arrange?.(app);
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'onboarding-language', ledger: 'none' },
  defineState('onboarding-business', (app) => app.press(app.t('account.signIn.continueOffline'))),
  defineState('sign-in-empty'),
  { ...defineState('sign-in-offline'), phone: { isOnline: false } },
  defineState('sign-in-country', (app) => app.getText('+91').click()),
  defineState('sign-in-invalid', (app) => requestCode(app, '98765')),
  defineState('sign-in-sending', requestCode, { '/auth/otp/request': 'pending' }),
  defineState('sign-in-unreachable', requestCode, { '/auth/otp/request': { status: 502 } }),
  defineState('code-typing', async (app) => {
    await requestCode(app);
    await app.fill(app.t('account.code.label'), '482');
  }),
  defineState('code-verifying', signIn, { '/auth/otp/verify': 'pending' }),
  defineState('code-wrong', signIn, {
    '/auth/otp/verify': buildErrorResponse(400, 'code_incorrect', { remainingAttempts: 3 }),
  }),
  defineState('code-expired', signIn, { '/auth/otp/verify': buildErrorResponse(400, 'code_expired') }),
  defineState('code-locked', signIn, {
    '/auth/otp/verify': buildErrorResponse(429, 'code_locked', { retryAfterSeconds: 900 }),
  }),
  defineState('first-download-running', signIn, { '/sync/pull': 'pending' }),
  defineState('first-download-stopped', signIn, { '/sync/pull': { status: 502 } }),
];

import { act, screen, waitFor } from '@testing-library/react-native';

import { getProfile } from '@/db/repositories/profile';
import { createTestLedger } from '@/test/createTestLedger';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { renderApp } from '@/test/renderApp';
import { createSignedInServices } from '@/test/server/signedInServices';
import { buildErrorResponse, startStubApi, type StubApi } from '@/test/server/stubApi';
import { enterCode, requestCode } from '@/test/signInActions';
import { buildPulledPage, buildServerRecord } from '@/test/syncBuilders';
import { pressButton } from '@/test/userActions';

let api: StubApi;

beforeEach(async () => {
  api = await startStubApi();
});

afterEach(() => api.stop());

async function openPhoneStep() {
  const app = await renderApp({
    services: createFakeServices({ apiBaseUrl: api.baseUrl }),
    keepsPreferences: true,
  });
  await pressButton('Continue');
  return app;
}

async function openCodeStep() {
  const app = await openPhoneStep();
  await requestCode('98765 43210');
  await screen.findByText('Enter the code');
  return app;
}

describe('the phone step', () => {
  it('sends a number typed in Devanagari digits as E.164', async () => {
    await openPhoneStep();

    await requestCode('०९८७६५ ४३२१०');
    await screen.findByText('+91 98765 43210');

    expect(api.listRequests('/auth/otp/request')).toMatchObject([{ body: '{"phone":"+919876543210"}' }]);
  });

  it('refuses an incomplete number at the field', async () => {
    await openPhoneStep();

    await requestCode('98765');

    expect(await screen.findByText('Enter a 10-digit phone number.')).toBeOnTheScreen();
  });

  it('lets the user continue offline when the server is unreachable', async () => {
    api.setResponse('/auth/otp/request', { status: 502, text: 'Bad Gateway' });
    await openPhoneStep();
    await requestCode('98765 43210');
    await screen.findByText(/Could not reach Halbahi/);

    await pressButton('Continue offline');

    expect(await screen.findByText('Your business')).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  it('signs in with the code from an SMS without any typing', async () => {
    const { services } = await openCodeStep();

    await act(async () => services.otpReader.emitCode('123456'));

    expect(await screen.findByText('Your business')).toBeOnTheScreen();
  });

  it('shows the remaining tries after a wrong code', async () => {
    api.setResponse('/auth/otp/verify', buildErrorResponse(400, 'code_incorrect', { remainingAttempts: 4 }));
    await openCodeStep();

    await enterCode('000000');

    expect(await screen.findByText('That code is wrong. Tries left: 4')).toBeOnTheScreen();
  });

  it('offers a new code at once when the code has expired', async () => {
    api.setResponse('/auth/otp/verify', buildErrorResponse(400, 'code_expired'));
    await openCodeStep();

    await enterCode();

    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });

  it('counts down the lock after too many wrong codes', async () => {
    api.setResponse('/auth/otp/verify', buildErrorResponse(429, 'code_locked', { retryAfterSeconds: 900 }));
    await openCodeStep();

    await enterCode();

    expect(await screen.findByText('You can ask for a new code in 15:00')).toBeOnTheScreen();
  });

  it('sends a new code once 30 seconds have passed', async () => {
    const { services } = await openCodeStep();

    services.clock.advanceTime(30_000);
    await pressButton('Send a new code');

    expect(await screen.findByText('New code sent')).toBeOnTheScreen();
  });

  it('does not ask for a business profile that the account already has', async () => {
    const profile = buildServerRecord('profile', getProfile(createTestLedger()), {
      businessName: 'Patil Tractors',
    });
    api.setResponse('/sync/pull', { json: buildPulledPage([profile]) });
    await openCodeStep();

    await enterCode();

    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('a refused token', () => {
  it('opens sign-in, from which the user can return to the open ledger', async () => {
    api.setResponse('/sync/pull', buildErrorResponse(401, 'unauthorized'));
    const { getCurrentRoute } = await renderApp({
      services: await createSignedInServices({ apiBaseUrl: api.baseUrl }),
    });
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('SignIn'));

    await pressButton('Continue offline');

    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  });
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { renderSignedInApp } from '@/test/server/renderSignedInApp';
import { buildErrorResponse, startStubApi, type StubApi } from '@/test/server/stubApi';
import { openTab, pressButton } from '@/test/userActions';

let api: StubApi;

beforeEach(async () => {
  api = await startStubApi();
});

afterEach(() => api.stop());

async function openScanner(response = {}) {
  api.setResponse('/ai/scan', response);
  const app = await renderSignedInApp(api);
  await app.openRoute('Scanner');
  return app;
}

it('marks the low-confidence fields of a fuel bill', async () => {
  const { getCurrentRoute } = await openScanner({
    json: { fuelBill: { litres: '40', totalPaise: 370_000 }, lowConfidenceFields: ['totalPaise'] },
  });

  await pressButton('Take photo');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'FuelFillForm',
      params: { prefill: { litres: '40', uncertainFields: ['totalPaise'] } },
    }),
  );
});

it('opens the session form for a job slip from the gallery', async () => {
  await openScanner({
    json: { session: { unit: 'acre', quantity: '2', ratePaise: 120_000 }, lowConfidenceFields: [] },
  });

  await openTab('Job slip');
  await pressButton('Choose from gallery');

  expect(await screen.findByText('₹2,400')).toBeOnTheScreen();
});

it.each([
  ['This could not be read', { json: { fuelBill: {}, lowConfidenceFields: [] } }],
  ['Scanning is not set up on the server.', buildErrorResponse(404, 'feature_unavailable')],
  ['Try again', buildErrorResponse(504, 'timeout')],
])('shows "%s" for the response %j', async (expected, response) => {
  await openScanner(response);

  await pressButton('Take photo');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('turns the torch on', async () => {
  await openScanner();

  await pressButton('Turn torch on');

  expect(screen.getByTestId('camera-torch')).toBeOnTheScreen();
});

it('starts the camera on return from the system settings', async () => {
  const { services, openRoute } = await renderSignedInApp(api);
  services.camera.setPermission('denied');
  await openRoute('Scanner');
  await pressButton('Open settings');

  services.camera.setPermission('granted');
  await act(async () => services.appLifecycle.emitForeground());

  expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
});

it('offers sign-in to an owner who is signed out', async () => {
  const { openRoute, getCurrentRoute } = await renderApp();
  await openRoute('Scanner');

  await pressButton('Sign in');

  expect(getCurrentRoute().name).toBe('SignIn');
});

it('offers typing to an owner who cannot scan', async () => {
  const { openRoute, getCurrentRoute } = await renderApp();
  await openRoute('Scanner');
  await screen.findByText('Sign in to use this');

  await pressButton('Type it instead');

  expect(getCurrentRoute().name).toBe('FuelFillForm');
});

import { waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { createNetInfoNetwork } from '@/services/network/netInfoNetwork';
import { describeOnPlatform } from '@/test/native/describeOnPlatform';
import { emitNativeEvent, netInfoModule } from '@/test/native/nativeModules';

const DISCONNECTED = { type: 'none', isConnected: false };
/** Only Android reports reachability itself. */
const CONNECTED = {
  type: 'cellular',
  isConnected: true,
  isInternetReachable: Platform.select({ android: true }),
};

const fetchMock = jest.fn(async (_url: string) => ({ ok: true }));
Object.assign(globalThis, { fetch: fetchMock });
const network = createNetInfoNetwork('https://api.halbahi.test');

const emitState = (state: object) => emitNativeEvent('netInfo.networkStatusDidChange', state);
const waitUntilOnline = () => waitFor(() => expect(network.isOnline()).toBe(true));

afterEach(() => emitState(DISCONNECTED));

test('a subscriber is called once when the connection returns', async () => {
  const listener = jest.fn();
  network.subscribe(listener);

  emitState(CONNECTED);
  await waitUntilOnline();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('the state is read again on a return to the foreground', async () => {
  const [, changeAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  netInfoModule.getCurrentState.mockResolvedValueOnce(CONNECTED);
  expect(network.isOnline()).toBe(false);

  changeAppState('active');

  await waitUntilOnline();
});

describeOnPlatform('ios', () => {
  it('checks reachability against our health route only', async () => {
    fetchMock.mockClear();

    emitState(CONNECTED);
    await waitUntilOnline();

    expect(fetchMock.mock.calls.map(([url]) => url)).toEqual(['https://api.halbahi.test/healthz']);
  });
});

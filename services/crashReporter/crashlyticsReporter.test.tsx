import { inspect } from 'node:util';

import { waitFor } from '@testing-library/react-native';

import { createCrashlyticsReporter } from '@/services/crashReporter/crashlyticsReporter';
import { crashlyticsModule } from '@/test/native/nativeModules';

const LEDGER_TEXT = 'Ramesh Patil';

// React Native's own handler turns a fatal error into a native crash, which Crashlytics also uploads.
const defaultErrorHandler = jest.fn();
ErrorUtils.setGlobalHandler(defaultErrorHandler);
let rejectionTracker;
globalThis.HermesInternal = { enablePromiseRejectionTracker: (options) => (rejectionTracker = options) };
const reporter = createCrashlyticsReporter();

/** Serialises every argument that has left JavaScript. */
function serializeNativeCalls() {
  const mocks = [...Object.values(crashlyticsModule), defaultErrorHandler].filter(jest.isMockFunction);
  return inspect(
    mocks.map(({ mock }) => mock.calls),
    { depth: null, showHidden: true },
  );
}

beforeEach(() => jest.clearAllMocks());

test('reports are tagged with the user id', async () => {
  reporter.setUserId('owner-1');

  await waitFor(() => expect(crashlyticsModule.setUserId).toHaveBeenCalledWith('owner-1'));
});

test('signing out clears the user id', async () => {
  reporter.setUserId(null);

  await waitFor(() => expect(crashlyticsModule.setUserId).toHaveBeenCalledWith(''));
});

test('a non-fatal error is sent with its type and stack, and no ledger text', async () => {
  reporter.reportError(new RangeError(LEDGER_TEXT, { cause: new Error(LEDGER_TEXT) }));
  await waitFor(() => expect(crashlyticsModule.recordErrorPromise).toHaveBeenCalled());

  expect(serializeNativeCalls()).toMatch(/RangeError.*crashlyticsReporter\.test\.tsx/s);
  expect(serializeNativeCalls()).not.toContain(LEDGER_TEXT);
});

test.each([
  ['error', new TypeError(LEDGER_TEXT)],
  ['string', LEDGER_TEXT],
])('an uncaught %s is sent without ledger text', async (_kind, thrownValue) => {
  ErrorUtils.getGlobalHandler()(thrownValue, true);
  await waitFor(() => expect(defaultErrorHandler).toHaveBeenCalled());

  expect(crashlyticsModule.recordErrorPromise).toHaveBeenCalledTimes(1);
  expect(serializeNativeCalls()).not.toContain(LEDGER_TEXT);
});

describe('an unhandled promise rejection', () => {
  async function rejectWithoutHandler(reason: unknown) {
    rejectionTracker.onUnhandled(1, reason);
    await waitFor(() => expect(crashlyticsModule.recordErrorPromise).toHaveBeenCalledTimes(1));
  }

  it('is tracked for every error type', () => {
    expect(rejectionTracker.allRejections).toBe(true);
  });

  it('is sent as a non-fatal error with its type and stack', async () => {
    await rejectWithoutHandler(new RangeError(LEDGER_TEXT));

    expect(serializeNativeCalls()).toMatch(/RangeError.*crashlyticsReporter\.test\.tsx/s);
    expect(defaultErrorHandler).not.toHaveBeenCalled();
  });

  it.each([
    ['an error', new TypeError(LEDGER_TEXT)],
    ['a string', LEDGER_TEXT],
    ['an object', { name: LEDGER_TEXT, message: LEDGER_TEXT }],
  ])('with %s is sent without ledger text', async (_kind, reason) => {
    await rejectWithoutHandler(reason);

    expect(serializeNativeCalls()).not.toContain(LEDGER_TEXT);
  });
});

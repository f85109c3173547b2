import { randomUUID } from 'node:crypto';

import { createEmitter } from '@/services/subscription';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { createFakeContacts } from '@/test/fakes/fakeContacts';
import { createFakeCrashReporter } from '@/test/fakes/fakeCrashReporter';
import { createFakeDatabaseFiles } from '@/test/fakes/fakeDatabaseFiles';
import { createFakeFiles } from '@/test/fakes/fakeFiles';
import { createFakeLinks } from '@/test/fakes/fakeLinks';
import { createFakeNetwork } from '@/test/fakes/fakeNetwork';
import { createFakeNotifier } from '@/test/fakes/fakeNotifier';
import { createFakePdf } from '@/test/fakes/fakePdf';
import { createFakePhotos } from '@/test/fakes/fakePhotos';
import { createFakeSharing } from '@/test/fakes/fakeSharing';
import { createFakeSpeech } from '@/test/fakes/fakeSpeech';
import { createFakeStorage } from '@/test/fakes/fakeStorage';
import { createFakeWebSockets } from '@/test/fakes/fakeWebSockets';

/** Nothing can listen on port 0, so a test that starts no server reaches none. */
const UNREACHABLE_API_BASE_URL = 'http://127.0.0.1:0';

export interface FakeServicesOptions {
  apiBaseUrl?: string;
  now?: Date | string;
  isOnline?: boolean;
  languageCodes?: string[];
  deviceName?: string;
}

/** The fakes that render nothing, and so also load without React Native. */
export function createHeadlessServices(options: FakeServicesOptions = {}) {
  const foregroundEvents = createEmitter();
  const backgroundEvents = createEmitter();
  const smsCodes = createEmitter<string>();
  return {
    apiBaseUrl: options.apiBaseUrl ?? UNREACHABLE_API_BASE_URL,
    appLifecycle: {
      subscribeToForeground: foregroundEvents.subscribe,
      emitForeground: foregroundEvents.emit,
      subscribeToBackground: backgroundEvents.subscribe,
      emitBackground: backgroundEvents.emit,
    },
    clock: createFakeClock(options.now),
    contacts: createFakeContacts(),
    crashReporter: createFakeCrashReporter(),
    databaseFiles: createFakeDatabaseFiles(),
    device: {
      getLanguageCodes: () => options.languageCodes ?? ['en'],
      deviceName: options.deviceName ?? 'Test phone',
      appVersion: '1.0.0',
    },
    files: createFakeFiles(),
    haptics: { notifySuccess: (): void => undefined, notifyError: (): void => undefined },
    ids: { createId: (): string => randomUUID() },
    links: createFakeLinks(),
    network: createFakeNetwork(options.isOnline),
    notifier: createFakeNotifier(),
    otpReader: { subscribeToCode: smsCodes.subscribe, emitCode: smsCodes.emit },
    pdf: createFakePdf(),
    photos: createFakePhotos(),
    secureStorage: createFakeStorage(),
    settingsStorage: createFakeStorage(),
    sharing: createFakeSharing(),
    speech: createFakeSpeech(),
    splashScreen: { hide: (): void => undefined },
    webSockets: createFakeWebSockets(),
  };
}

export type HeadlessServices = ReturnType<typeof createHeadlessServices>;

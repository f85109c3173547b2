// Stand-ins for the Kotlin and Swift halves of packages, written from their source. Each package's own
// JavaScript runs above them. jest-expo supplies the modules that are not listed here.
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createSqliteModule } from '@/test/native/sqliteModule';

export const emitNativeEvent = (eventName: string, payload?: unknown) =>
  DeviceEventEmitter.emit(eventName, payload);

function registerExpoModule<Members extends object>(name: string, members: Members): Members {
  const addListener = DeviceEventEmitter.addListener.bind(DeviceEventEmitter);
  globalThis.expo.modules[name] = {
    __expo_module_name__: name,
    addListener,
    emit: emitNativeEvent,
    ...members,
  };
  return members;
}

function registerTurboModule<Members extends object>(name: string, members: Members): Members {
  const value = { addListener: jest.fn(), removeListeners: jest.fn(), getConstants: () => ({}), ...members };
  Object.defineProperty(NativeModules, name, { value });
  return members;
}

const createAsyncMock = (result?: unknown) => jest.fn(async (..._args: unknown[]) => result);
const createPermissionMock = () =>
  createAsyncMock({ status: 'undetermined', granted: false, canAskAgain: true });
const createDialogModule = () => ({ open: createAsyncMock(), dismiss: createAsyncMock(false) });

export const DATABASE_DIRECTORY = path.join(tmpdir(), `halbahi-sqlite-${randomUUID()}`);
registerExpoModule('ExpoSQLite', createSqliteModule(DATABASE_DIRECTORY));

export const cameraModule = registerExpoModule('ExpoCamera', {
  getCameraPermissionsAsync: createPermissionMock(),
  requestCameraPermissionsAsync: createPermissionMock(),
});
export const contactsModule = registerExpoModule('ExpoContactsNext', {
  Contact: class {
    static presentPicker = createAsyncMock(null);
    constructor(
      private readonly fullName: string | null,
      private readonly phones: { number: string | null }[],
    ) {}
    async getFullName() {
      return this.fullName;
    }
    async getPhones() {
      return this.phones;
    }
  },
});
export const documentPickerModule = registerExpoModule('ExpoDocumentPicker', {
  getDocumentAsync: createAsyncMock({ canceled: true, assets: null }),
});
export const hapticsModule = registerExpoModule('ExpoHaptics', { notificationAsync: createAsyncMock() });
export const imageManipulatorModule = registerExpoModule('ExpoImageManipulator', { manipulate: jest.fn() });
export const imagePickerModule = registerExpoModule('ExponentImagePicker', {
  launchCameraAsync: createAsyncMock({ canceled: true, assets: null }),
  launchImageLibraryAsync: createAsyncMock({ canceled: true, assets: null }),
});
registerExpoModule('ExpoNotificationChannelGroupManager', {});
export const notificationChannelModule = registerExpoModule('ExpoNotificationChannelManager', {
  setNotificationChannelAsync: createAsyncMock(),
});
export const notificationEmitterModule = registerExpoModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: jest.fn((): unknown => null),
  clearLastNotificationResponse: jest.fn(),
});
export const notificationHandlerModule = registerExpoModule('ExpoNotificationsHandlerModule', {
  handleNotificationAsync: createAsyncMock(),
});
registerExpoModule('ExpoNotificationPermissionsModule', { getPermissionsAsync: createPermissionMock() });
export const notificationSchedulerModule = registerExpoModule('ExpoNotificationScheduler', {
  getAllScheduledNotificationsAsync: createAsyncMock([]),
  scheduleNotificationAsync: createAsyncMock(),
});
export const printModule = registerExpoModule('ExpoPrint', {
  print: createAsyncMock(),
  printToFileAsync: createAsyncMock(),
});
export const secureStoreModule = registerExpoModule('ExpoSecureStore', {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: createAsyncMock(null),
  setValueWithKeyAsync: createAsyncMock(),
});
export const shareSheetModule = registerExpoModule('ExpoSharing', { shareAsync: createAsyncMock() });
export const speechModule = registerExpoModule('ExpoSpeechRecognition', {
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
});
export const splashScreenModule = registerExpoModule('ExpoSplashScreen', {
  preventAutoHideAsync: createAsyncMock(true),
  hide: jest.fn(),
});

export const datePickerModule = registerTurboModule('RNCDatePicker', createDialogModule());
for (const name of ['RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  registerTurboModule(name, createDialogModule());
}
export const netInfoModule = registerTurboModule('RNCNetInfo', {
  configure: jest.fn(),
  getCurrentState: createAsyncMock({ type: 'none', isConnected: false }),
});
export const smsRetrieverModule = registerTurboModule('OtpVerify', { getOtp: createAsyncMock(true) });
export const socialShareModule = registerTurboModule('RNShare', {
  isBase64File: createAsyncMock(false),
  isPackageInstalled: createAsyncMock(false),
  shareSingle: createAsyncMock({ success: true }),
});
registerTurboModule('NativeRNFBTurboApp', {
  getConstants: () => ({ NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }] }),
});
export const crashlyticsModule = registerTurboModule('NativeRNFBTurboCrashlytics', {
  getConstants: () => ({
    isCrashlyticsCollectionEnabled: true,
    isErrorGenerationOnJSCrashEnabled: true,
    isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  }),
  logPromise: createAsyncMock(),
  recordErrorPromise: createAsyncMock(),
  setAttribute: createAsyncMock(),
  setUserId: createAsyncMock(),
});

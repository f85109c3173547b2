import { Platform } from 'react-native';

import { EmptyAdBanner } from '@/services/adBanner/EmptyAdBanner';
import { nativeAppLifecycle } from '@/services/appLifecycle/nativeAppLifecycle';
import { expoCamera } from '@/services/camera/expoCamera';
import { systemClock } from '@/services/clock/systemClock';
import { expoContacts } from '@/services/contacts/expoContacts';
import { consoleCrashReporter } from '@/services/crashReporter/consoleCrashReporter';
import { createCrashlyticsReporter } from '@/services/crashReporter/crashlyticsReporter';
import { expoDatabaseFiles } from '@/services/databaseFiles/expoDatabaseFiles';
import { AndroidDateTimeDialog } from '@/services/dateTimePicker/AndroidDateTimeDialog';
import { IosDateTimeSheet } from '@/services/dateTimePicker/IosDateTimeSheet';
import { expoDevice } from '@/services/device/expoDevice';
import { expoFiles } from '@/services/files/expoFiles';
import { expoHaptics } from '@/services/haptics/expoHaptics';
import { expoIdGenerator } from '@/services/ids/expoIdGenerator';
import { expoLinks } from '@/services/links/expoLinks';
import { createNetInfoNetwork } from '@/services/network/netInfoNetwork';
import { createExpoNotifier } from '@/services/notifier/expoNotifier';
import { smsRetrieverOtpReader } from '@/services/otpReader/smsRetrieverOtpReader';
import { expoPdf } from '@/services/pdf/expoPdf';
import { expoPhotos } from '@/services/photos/expoPhotos';
import type { Services } from '@/services/Services';
import { nativeSharing } from '@/services/sharing/nativeSharing';
import { expoSpeech } from '@/services/speech/expoSpeech';
import { createExpoSplashScreen } from '@/services/splashScreen/expoSplashScreen';
import { asyncSettingsStorage } from '@/services/storage/asyncSettingsStorage';
import { expoSecureStorage } from '@/services/storage/expoSecureStorage';
import { standardWebSockets } from '@/services/webSockets/standardWebSockets';

interface DeviceServicesOptions {
  apiBaseUrl: string;
  /** Whether this build includes a Firebase project for Crashlytics. */
  hasFirebaseConfig?: boolean;
}

/** Builds the adapters of an Android phone or an iPhone. */
export function createDeviceServices({ apiBaseUrl, hasFirebaseConfig }: DeviceServicesOptions): Services {
  return {
    apiBaseUrl,
    AdBanner: EmptyAdBanner,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimeDialog : IosDateTimeSheet,
    appLifecycle: nativeAppLifecycle,
    camera: expoCamera,
    clock: systemClock,
    contacts: expoContacts,
    crashReporter: hasFirebaseConfig ? createCrashlyticsReporter() : consoleCrashReporter,
    databaseFiles: expoDatabaseFiles,
    device: expoDevice,
    files: expoFiles,
    haptics: expoHaptics,
    ids: expoIdGenerator,
    links: expoLinks,
    network: createNetInfoNetwork(apiBaseUrl),
    notifier: createExpoNotifier(),
    otpReader: smsRetrieverOtpReader,
    pdf: expoPdf,
    photos: expoPhotos,
    secureStorage: expoSecureStorage,
    settingsStorage: asyncSettingsStorage,
    sharing: nativeSharing,
    speech: expoSpeech,
    splashScreen: createExpoSplashScreen(),
    webSockets: standardWebSockets,
  };
}

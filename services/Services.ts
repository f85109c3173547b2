import type { AdBanner } from '@/services/adBanner/AdBanner';
import type { AppLifecycle } from '@/services/appLifecycle/AppLifecycle';
import type { Camera } from '@/services/camera/Camera';
import type { Clock } from '@/services/clock/Clock';
import type { Contacts } from '@/services/contacts/Contacts';
import type { CrashReporter } from '@/services/crashReporter/CrashReporter';
import type { DatabaseFiles } from '@/services/databaseFiles/DatabaseFiles';
import type { DateTimePicker } from '@/services/dateTimePicker/DateTimePicker';
import type { Device } from '@/services/device/Device';
import type { Files } from '@/services/files/Files';
import type { Haptics } from '@/services/haptics/Haptics';
import type { IdGenerator } from '@/services/ids/IdGenerator';
import type { Links } from '@/services/links/Links';
import type { Network } from '@/services/network/Network';
import type { Notifier } from '@/services/notifier/Notifier';
import type { OtpReader } from '@/services/otpReader/OtpReader';
import type { Pdf } from '@/services/pdf/Pdf';
import type { Photos } from '@/services/photos/Photos';
import type { Sharing } from '@/services/sharing/Sharing';
import type { Speech } from '@/services/speech/Speech';
import type { SplashScreen } from '@/services/splashScreen/SplashScreen';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import type { WebSockets } from '@/services/webSockets/WebSockets';

/** Everything that the app needs from the device. An entry point builds it and passes it to `App`. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiBaseUrl: string;
  AdBanner: AdBanner;
  DateTimePicker: DateTimePicker;
  appLifecycle: AppLifecycle;
  camera: Camera;
  clock: Clock;
  contacts: Contacts;
  crashReporter: CrashReporter;
  databaseFiles: DatabaseFiles;
  device: Device;
  files: Files;
  haptics: Haptics;
  ids: IdGenerator;
  links: Links;
  network: Network;
  notifier: Notifier;
  otpReader: OtpReader;
  pdf: Pdf;
  photos: Photos;
  /** The keychain or keystore. It holds the sign-in token and is left out of device backups. */
  secureStorage: KeyValueStorage;
  /** Preferences only, never ledger data. */
  settingsStorage: KeyValueStorage;
  sharing: Sharing;
  speech: Speech;
  splashScreen: SplashScreen;
  webSockets: WebSockets;
}

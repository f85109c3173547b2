import { getDevApiBaseUrl } from '@/dev/apiAddress';
import { PlaceholderAdBanner } from '@/dev/PlaceholderAdBanner';
import type { LaunchOptions } from '@/dev/preview/bridge';
import { CalendarPicker } from '@/dev/preview/CalendarPicker';
import { SimulatedCameraPreview } from '@/dev/preview/camera';
import { previewFiles, previewLinks, previewPdf, previewSharing } from '@/dev/preview/files';
import { previewNotifier } from '@/dev/preview/notifier';
import {
  previewAppLifecycle,
  previewClock,
  previewNetwork,
  previewPermission,
  previewSpeech,
  previewStorage,
} from '@/dev/preview/phone';
import { previewPhotos } from '@/dev/preview/photos';
import { previewState } from '@/dev/preview/state';
import type { DatabaseFiles } from '@/services/databaseFiles/DatabaseFiles';
import { expoDevice } from '@/services/device/expoDevice';
import type { Services } from '@/services/Services';
import { standardWebSockets } from '@/services/webSockets/standardWebSockets';

const PICKED_CONTACT = { name: 'Dattu Bhujbal', phoneNumbers: ['098220 45678'] };

export function createPreviewServices(
  { apiBaseUrl, language }: LaunchOptions,
  databaseFiles: DatabaseFiles,
): Services {
  return {
    apiBaseUrl: apiBaseUrl ?? getDevApiBaseUrl(location.host),
    AdBanner: PlaceholderAdBanner,
    DateTimePicker: CalendarPicker,
    appLifecycle: previewAppLifecycle,
    camera: { ...previewPermission, Preview: SimulatedCameraPreview },
    clock: previewClock,
    contacts: { ...previewPermission, pickContact: async () => PICKED_CONTACT },
    crashReporter: {
      setUserId: () => undefined,
      reportError: (error) => {
        const isInjectedFault =
          previewState.isDiskFull || previewState.hasOpenFault || previewState.hasReadFault;
        if (!isInjectedFault) console.error('Crash report:', error);
      },
    },
    databaseFiles,
    device: {
      ...expoDevice,
      deviceName: 'Browser preview',
      getLanguageCodes: () => (language ? [language] : expoDevice.getLanguageCodes()),
    },
    files: previewFiles,
    haptics: { notifySuccess: () => undefined, notifyError: () => undefined },
    ids: { createId: () => crypto.randomUUID() },
    links: previewLinks,
    network: previewNetwork,
    notifier: previewNotifier,
    otpReader: { subscribeToCode: () => () => undefined },
    pdf: previewPdf,
    photos: previewPhotos,
    secureStorage: previewStorage,
    settingsStorage: previewStorage,
    sharing: previewSharing,
    speech: previewSpeech,
    splashScreen: { hide: () => undefined },
    webSockets: standardWebSockets,
  };
}

import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { Device } from '@/services/device/Device';

export const expoDevice: Device = {
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  deviceName: Constants.deviceName ?? Platform.select({ ios: 'iPhone', default: 'Android' }),
  appVersion: Constants.expoConfig?.version ?? '',
};

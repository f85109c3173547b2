import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import englishPrompts from './i18n/permissionPrompts/en.json';
import { version } from './package.json';
import googleServices from './plugins/googleServices';

const APPLICATION_ID = 'com.halbahi.app';
const BRAND_COLOR = '#00614A';

const apiBaseUrl = process.env.API_BASE_URL;
if (apiBaseUrl && !apiBaseUrl.startsWith('https://')) {
  throw new Error(`API_BASE_URL must start with "https://", received "${apiBaseUrl}"`);
}

/** Maps each language to the file that holds its iOS permission prompts. */
function listLocales(): Record<string, string> {
  const directory = './i18n/permissionPrompts';
  const fileNames = readdirSync(path.join(__dirname, directory));
  return Object.fromEntries(
    fileNames.map((fileName) => [path.parse(fileName).name, `${directory}/${fileName}`]),
  );
}

const firebasePlugins: ExpoConfig['plugins'] = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Halbahi',
  slug: 'halbahi',
  scheme: 'halbahi',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: '#FFFFFF',
  primaryColor: BRAND_COLOR,
  icon: './assets/brand/icon.png',
  locales: listLocales(),
  extra: { apiBaseUrl, hasFirebaseConfig: googleServices.isConfigured },
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    googleServicesFile: googleServices.androidFile,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // The template and the libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '2',
    googleServicesFile: googleServices.iosFile,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...englishPrompts.ios, CFBundleAllowMixedLocalizations: true },
  },
  plugins: [
    './plugins/withAndroidTheme',
    './plugins/withLedgerBackup',
    './plugins/withOptionalHardware',
    './plugins/withoutPushEntitlement',
    '@react-native-community/datetimepicker',
    ['expo-camera', { barcodeScannerEnabled: false }],
    'expo-contacts',
    'expo-font',
    'expo-image-picker',
    // All ten languages run left to right, also on a phone that is set to Urdu.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    'expo-speech-recognition',
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 192, backgroundColor: BRAND_COLOR },
    ],
    'expo-sqlite',
    ['react-native-share', { android: ['com.whatsapp', 'com.whatsapp.w4b'] }],
    ...(googleServices.isConfigured ? firebasePlugins : []),
  ],
};

export default config;

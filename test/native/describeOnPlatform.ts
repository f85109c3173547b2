import { Platform } from 'react-native';

/** Defines the tests only in the Jest project of `platform`. */
export function describeOnPlatform(platform: 'android' | 'ios', defineTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';

interface IntrospectedModResults {
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
  ios: { infoPlist: Record<string, unknown> };
}

// expo-image-picker needs WRITE_EXTERNAL_STORAGE to open the camera on Android 9 and earlier.
const EXPECTED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'INTERNET',
  'READ_CONTACTS',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_PERMISSIONS = ['Camera', 'Contacts', 'Microphone', 'PhotoLibrary', 'SpeechRecognition'];

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
});
const { android, ios }: IntrospectedModResults = JSON.parse(output)._internal.modResults;

const androidPermissions = android.manifest.manifest['uses-permission']
  .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
  .map(({ $: attributes }) => attributes['android:name']?.replace('android.permission.', ''));
const iosPermissions = Object.keys(ios.infoPlist)
  .flatMap((key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? [])
  // expo-dev-client adds this one to find Metro, and strips it from release builds.
  .filter((permission) => permission !== 'LocalNetwork');

assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
assert.deepEqual(iosPermissions.sort(), EXPECTED_IOS_PERMISSIONS);
console.log(`Android permissions: ${androidPermissions.join(', ')}`);
console.log(`iOS permissions: ${iosPermissions.join(', ')}`);

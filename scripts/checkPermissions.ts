import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '@/package.json';

interface IntrospectedModResults {
  android: { manifest: { manifest: { 'uses-permission': { $: PermissionAttributes }[] } } };
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
}

interface PermissionAttributes {
  'android:name': string;
  'tools:node'?: string;
}

// docs/release.md gives the use of each permission.
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CONTACTS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_PERMISSIONS = ['Camera', 'Contacts', 'Microphone', 'PhotoLibrary', 'SpeechRecognition'];

function listPackagePermissions(packageName: string): string[] {
  const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  const xml = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission\s+android:name="([^"]+)"/g)].flatMap((match) => match[1] ?? []);
}

/** Merges the app's manifest with those of its packages, as Gradle does. */
function listAndroidPermissions({ manifest }: IntrospectedModResults['android']): string[] {
  const permissions = new Set(Object.keys(dependencies).flatMap(listPackagePermissions));
  for (const { $: attributes } of manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].map((permission) => permission.replace('android.permission.', '')).sort();
}

function listIosPermissions({ infoPlist }: IntrospectedModResults['ios']): string[] {
  const permissions = Object.keys(infoPlist).flatMap(
    (key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? [],
  );
  // expo-dev-client adds LocalNetwork to find Metro, and strips it from release builds.
  return permissions.filter((permission) => permission !== 'LocalNetwork').sort();
}

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
});
const { android, ios }: IntrospectedModResults = JSON.parse(output)._internal.modResults;
const androidPermissions = listAndroidPermissions(android);
const iosPermissions = listIosPermissions(ios);

assert.deepEqual(androidPermissions, EXPECTED_ANDROID_PERMISSIONS);
assert.deepEqual(iosPermissions, EXPECTED_IOS_PERMISSIONS);
assert.deepEqual(ios.entitlements, {});
console.log(`Android permissions: ${androidPermissions.join(', ')}`);
console.log(`iOS permissions: ${iosPermissions.join(', ')}`);

import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { LOCALES } from '@chairwell/common/enums/userEnums.js';
import { PROJECT_DIRECTORY, runExpoCommand } from './runExpo.mjs';

const EXCLUDED_ENTRIES = ['android', 'ios', 'node_modules'];

// Prebuild runs on a copy, so that it never replaces a developer's own native projects.
const directory = mkdtempSync(path.join(os.tmpdir(), 'chairwell-prebuild-'));
after(() => rmSync(directory, { recursive: true }));
cpSync(PROJECT_DIRECTORY, directory, {
  recursive: true,
  filter: (sourcePath) => !EXCLUDED_ENTRIES.includes(path.relative(PROJECT_DIRECTORY, sourcePath)),
});
symlinkSync(path.join(PROJECT_DIRECTORY, '../node_modules'), path.join(directory, 'node_modules'));
await runExpoCommand(['expo', 'prebuild', '--no-install'], { directory });

function readProjectFile(filePath) {
  return readFileSync(path.join(directory, filePath), 'utf8');
}

function listUsageKeys(filePath) {
  return readProjectFile(filePath)
    .match(/NS\w+UsageDescription/g)
    .sort();
}

async function listLinkedMapLibraries(platform) {
  const output = await runExpoCommand([
    'expo-modules-autolinking',
    'react-native-config',
    '--json',
    '--platform',
    platform,
  ]);
  return Object.keys(JSON.parse(output).dependencies).filter((packageName) => packageName.includes('map'));
}

const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const androidManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

test('dependency versions match the Expo SDK', async () => {
  assert.match(await runExpoCommand(['expo', 'install', '--check']), /Dependencies are up to date/);
});

test('the Android manifest requests only the permissions that the app uses', () => {
  const permissionNames = androidManifest
    .match(/<uses-permission [^>]+>/g)
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => element.match(/permission\.(\w+)/)[1]);

  assert.deepEqual(permissionNames.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('the Android project has no Google Maps key or dependency', () => {
  assert.doesNotMatch(
    androidManifest + readProjectFile('android/app/build.gradle'),
    /com\.google\.android\.geo|play-services-maps/,
  );
});

for (const { platform, expectedLibrary } of [
  { platform: 'android', expectedLibrary: '@maplibre/maplibre-react-native' },
  { platform: 'ios', expectedLibrary: 'react-native-maps' },
]) {
  test(`${platform} links ${expectedLibrary} as its only map library`, async () => {
    assert.deepEqual(await listLinkedMapLibraries(platform), [expectedLibrary]);
  });
}

test('Info.plist describes only the permissions that the app uses', () => {
  // expo-dev-client adds the local network key, and strips it from release builds.
  const expectedKeys = [...IOS_USAGE_KEYS, 'NSLocalNetworkUsageDescription'].sort();

  assert.deepEqual(listUsageKeys('ios/Chairwell/Info.plist'), expectedKeys);
});

for (const locale of LOCALES) {
  test(`the iOS permission texts are localized for "${locale}"`, () => {
    assert.deepEqual(
      listUsageKeys(`ios/Chairwell/Supporting/${locale}.lproj/InfoPlist.strings`),
      IOS_USAGE_KEYS,
    );
  });
}

test('the iOS privacy manifest declares no tracking', () => {
  assert.match(
    readProjectFile('ios/Chairwell/PrivacyInfo.xcprivacy'),
    /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
  );
});

test('the iOS app has no push entitlement', () => {
  assert.doesNotMatch(readProjectFile('ios/Chairwell/Chairwell.entitlements'), /aps-environment/);
});

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies, version } from '../../package.json';
import { introspectConfig, PROJECT_DIRECTORY } from './expo-cli';

const config = introspectConfig();

describe('Android', () => {
  const { manifest: manifestDocument, gradleProperties } = config._internal.modResults.android;
  const application = manifestDocument.manifest.application[0];
  const permissions = manifestDocument.manifest['uses-permission'].map((element) => element.$);
  const listedNames = permissions.map((permission) => permission['android:name']);
  const blockedNames = permissions
    .filter((permission) => permission['tools:node'] === 'remove')
    .map((permission) => permission['android:name']);

  function readLibraryPermissionNames(packageName) {
    const manifestPath = path.join(
      PROJECT_DIRECTORY,
      'node_modules',
      packageName,
      'android/src/main/AndroidManifest.xml',
    );
    if (!existsSync(manifestPath)) return [];
    const matches = readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g);
    return [...matches].map((match) => match[1]);
  }

  it('requests only the permissions that the app uses', () => {
    expect(listedNames.filter((name) => !blockedNames.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it("requests or blocks each permission in the dependencies' manifests", () => {
    const libraryNames = Object.keys(dependencies).flatMap(readLibraryPermissionNames);

    expect(libraryNames).not.toHaveLength(0);
    expect(listedNames).toEqual(expect.arrayContaining(libraryNames));
  });

  it('blocks the push permission of Firebase Messaging', () => {
    expect(blockedNames).toContain('com.google.android.c2dm.permission.RECEIVE');
  });

  it('limits SCHEDULE_EXACT_ALARM to Android 12', () => {
    expect(permissions).toContainEqual({
      'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
      'android:maxSdkVersion': '32',
    });
  });

  it('declares no background service', () => {
    expect(application.service ?? []).toEqual([]);
  });

  it('disables Auto Backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('raises the AsyncStorage limit to 256 MB', () => {
    expect(gradleProperties).toContainEqual({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' });
  });
});

describe('iOS', () => {
  const { infoPlist, entitlements } = config._internal.modResults.ios;

  it('has a purpose string only for when-in-use location', () => {
    const purposeKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(purposeKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  it('requests reduced location accuracy', () => {
    expect(infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
  });

  it('declares no background mode', () => {
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  it('has no push or other entitlement', () => {
    expect(entitlements).toEqual({});
  });

  it('declares English, Italian and Spanish', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'it', 'es']);
  });

  it.each(['it', 'es'])('translates the location purpose string into %s', (language) => {
    const locale = JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, config.locales[language]), 'utf8'));

    expect(locale.ios.NSLocationWhenInUseUsageDescription).toContain('Roastcast');
    expect(locale.ios.NSLocationWhenInUseUsageDescription).not.toBe(infoPlist.NSLocationWhenInUseUsageDescription);
  });

  it('takes its version from package.json', () => {
    expect(infoPlist.CFBundleShortVersionString).toBe(version);
  });
});

it('refers only to images that exist', () => {
  const imagePaths = JSON.stringify(config).match(/\.\/assets\/[^"]+\.png/g);

  expect(imagePaths.filter((imagePath) => !existsSync(path.join(PROJECT_DIRECTORY, imagePath)))).toEqual([]);
});

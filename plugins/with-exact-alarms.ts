import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** USE_EXACT_ALARM exists from Android 13 (API 33); Android 12 needs SCHEDULE_EXACT_ALARM. */
const EXACT_ALARM_PERMISSIONS = [
  { $: { 'android:name': 'android.permission.USE_EXACT_ALARM' } },
  { $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' } },
];

/** Declares the exact-alarm permissions, without which Android delivers a notification up to an hour late. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const exactAlarmNames = EXACT_ALARM_PERMISSIONS.map((permission) => permission.$['android:name']);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !exactAlarmNames.includes(permission.$['android:name']),
    );
    manifest['uses-permission'] = [...otherPermissions, ...EXACT_ALARM_PERMISSIONS];
    return modConfig;
  });

export default withExactAlarms;

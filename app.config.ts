import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.roastcast';

const config: ExpoConfig = {
  name: 'Roastcast',
  slug: 'roastcast',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: { package: APPLICATION_ID, allowBackup: false },
  experiments: { reactCompiler: true },
};

export default config;

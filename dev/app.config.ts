import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Roastcast Dev',
  slug: 'roastcast-dev',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { bundler: 'metro' },
  experiments: { reactCompiler: true },
};

export default config;

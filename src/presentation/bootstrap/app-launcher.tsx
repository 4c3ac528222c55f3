import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import type { App } from '@application/app';
import { launchApp } from '@application/launch-app';
import type { Services } from '@application/services';
import type { Result } from '@core/result';
import { createDefaultSettings } from '@domain/settings/settings';
import { AppContext } from '@presentation/base/hooks/app-context';
import { FONT_ASSETS } from '@presentation/base/theme/typography';

import { AppearanceProvider } from './appearance-provider';
import { FailureScreen } from './failure-screen';
import { LaunchedApp } from './launched-app';

/** Keeps the splash screen up until the fonts and the settings have loaded. */
export function AppLauncher({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [launch, setLaunch] = useState<Result<App, 'unavailable'> | null>(null);
  const isReady = launch !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void launchApp(services).then(setLaunch);
  }, [services]);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  if (!launch.ok) {
    return (
      <AppearanceProvider {...createDefaultSettings('C')} device={services.device}>
        <FailureScreen cause="storage" onRetry={() => void launchApp(services).then(setLaunch)} />
      </AppearanceProvider>
    );
  }
  return (
    <AppContext value={launch.value}>
      <LaunchedApp />
    </AppContext>
  );
}

import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from '@presentation/bootstrap/appearance-provider';

import type { DevEnvironment } from './create-dev-environment';
import { DevMenu } from './menu/dev-menu';
import { SimulatedStoreSheet } from './menu/simulated-store-sheet';
import { persistBehavior } from './persist-behavior';

/** Returns a root component that shows `App` with the dev menu and the simulated store sheet above it. */
export function createDevRoot(App: ComponentType, environment: DevEnvironment): ComponentType {
  return function DevRoot(): ReactElement {
    const [isAppMounted, setIsAppMounted] = useState(false);

    useEffect(() => {
      void persistBehavior(environment.behavior).then(() => setIsAppMounted(true));
    }, []);

    async function relaunchAfter(task: () => Promise<unknown>): Promise<void> {
      setIsAppMounted(false);
      await task();
      setIsAppMounted(true);
    }

    return (
      <SafeAreaProvider>
        {isAppMounted && <App />}
        <AppearanceProvider language="en" theme="system" unit="C" device={environment.services.device}>
          <DevMenu environment={environment} relaunchAfter={relaunchAfter} />
          <SimulatedStoreSheet storeSheet={environment.storeSheet} />
        </AppearanceProvider>
      </SafeAreaProvider>
    );
  };
}

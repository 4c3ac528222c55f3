import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@application/services';
import { DateTimeInputContext, type DateTimeInput } from '@presentation/base/widgets/inputs/date-time-input';

import { AppLauncher } from './app-launcher';

export interface AppServices extends Services {
  DateTimeInput: DateTimeInput;
}

/** Returns the root component. Each mount of it is one launch of the app. */
export function createApp(services: AppServices): ComponentType {
  void preventAutoHideAsync();

  return function RoastcastApp(): ReactElement {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider preload={false}>
            <DateTimeInputContext value={services}>
              <AppLauncher services={services} />
            </DateTimeInputContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

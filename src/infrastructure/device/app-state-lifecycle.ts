import { AppState } from 'react-native';

import type { AppLifecycle } from '@domain/device/device-ports';

export const appStateLifecycle: AppLifecycle = {
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // On iOS, `inactive` (Control Center, a permission prompt) leaves the app visible and running.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

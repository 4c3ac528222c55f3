import type { Connectivity } from '@domain/device/device-ports';

import type { FakeBehaviorStore } from './fake-behavior';

export function createFakeConnectivity(behavior: FakeBehaviorStore): Connectivity {
  const isOnline = (): boolean => behavior.getState().network !== 'offline';
  return {
    isOnline: () => Promise.resolve(isOnline()),
    subscribe: (listener) => {
      listener(isOnline());
      return behavior.subscribe(() => listener(isOnline()));
    },
  };
}

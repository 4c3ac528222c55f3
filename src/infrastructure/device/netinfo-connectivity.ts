import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from '@domain/device/device-ports';

/** An unknown state counts as online, so that the request itself decides. */
function isOnline({ isConnected }: NetInfoState): boolean {
  return isConnected !== false;
}

export function createNetInfoConnectivity(): Connectivity {
  // By default netinfo requests a Google URL every 60 s on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: () => NetInfo.fetch().then(isOnline, () => true),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}

import { fail, succeed } from '@core/result';
import type { LocationSource } from '@domain/device/location-source';

import type { FakeBehaviorStore } from './fake-behavior';

const MILAN = { latitude: 45.464211, longitude: 9.191383 };

export function createFakeLocationSource(behavior: FakeBehaviorStore): LocationSource {
  return {
    getCoordinates: () => {
      const { location } = behavior.getState();
      return Promise.resolve(location === 'granted' ? succeed(MILAN) : fail(location));
    },
  };
}

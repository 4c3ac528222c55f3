import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle } from '@domain/device/device-ports';
import type { Clock } from '@domain/time/clock';
import { addMs } from '@domain/time/iso-date-time';
import type { TipProduct } from '@domain/tips/tip-billing';
import type { AppServices } from '@presentation/bootstrap/create-app';
import { createProductionServices } from '@presentation/bootstrap/create-production-services';

import { createBrowserAdapters } from './browser/create-browser-adapters';
import { createFakeBehaviorStore, type FakeBehaviorStore } from './fakes/fake-behavior';
import { createFakeConnectivity } from './fakes/fake-connectivity';
import { createFakeLocationSource } from './fakes/fake-location-source';
import { createFakeTipBilling, type FakeTipBilling } from './fakes/fake-tip-billing';
import { createFakeWeatherSource } from './fakes/fake-weather-source';

interface PurchaseRequest {
  product: TipProduct;
  respond: (isConfirmed: boolean) => void;
}

export interface DevEnvironment {
  services: AppServices;
  behavior: FakeBehaviorStore;
  tipBilling: FakeTipBilling;
  /** Holds a request while the simulated store sheet is open. */
  storeSheet: StoreApi<{ request: PurchaseRequest | null }>;
}

function createOffsetClock(clock: Clock, behavior: FakeBehaviorStore): Clock {
  return { ...clock, getNow: () => addMs(clock.getNow(), behavior.getState().clockOffsetMs) };
}

/** Reports each change of the clock offset as a return to the foreground, after which the app reads the time. */
function createOffsetLifecycle(lifecycle: AppLifecycle, behavior: FakeBehaviorStore): AppLifecycle {
  return {
    subscribe: (listener) => {
      const subscriptions = [
        lifecycle.subscribe(listener),
        behavior.subscribe((state, previous) => {
          if (state.clockOffsetMs !== previous.clockOffsetMs) listener(true);
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Returns the production services with fakes for everything that needs a network or an account. */
export function createDevEnvironment(): DevEnvironment {
  const production = createProductionServices();
  const behavior = createFakeBehaviorStore();
  const clock = createOffsetClock(production.clock, behavior);
  const storeSheet: DevEnvironment['storeSheet'] = createStore(() => ({ request: null }));
  const tipBilling = createFakeTipBilling({
    behavior,
    clock,
    createId: production.createId,
    confirmPurchase: (product) => new Promise((respond) => storeSheet.setState({ request: { product, respond } })),
  });

  const services: AppServices = {
    ...production,
    ...(Platform.OS === 'web' && createBrowserAdapters()),
    clock,
    tipBilling,
    lifecycle: createOffsetLifecycle(production.lifecycle, behavior),
    connectivity: createFakeConnectivity(behavior),
    locationSource: createFakeLocationSource(behavior),
    weatherSource: createFakeWeatherSource(behavior, clock),
  };
  return { services, behavior, tipBilling, storeSheet };
}

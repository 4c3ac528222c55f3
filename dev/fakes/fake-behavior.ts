import { createStore, type StoreApi } from 'zustand/vanilla';

export const NETWORK_BEHAVIORS = ['fixed', 'slow', 'timeout', 'offline', 'refused'] as const;
export const LOCATION_BEHAVIORS = [
  'granted',
  'permissionDenied',
  'permissionBlocked',
  'servicesOff',
  'positionUnavailable',
] as const;
export const BILLING_BEHAVIORS = ['available', 'slow', 'unavailable', 'pending', 'failed'] as const;

export interface FakeBehavior {
  network: (typeof NETWORK_BEHAVIORS)[number];
  location: (typeof LOCATION_BEHAVIORS)[number];
  billing: (typeof BILLING_BEHAVIORS)[number];
  /** The current conditions that the weather fake reports. */
  temperatureC: number;
  humidityPct: number;
  /** Added to the device clock. */
  clockOffsetMs: number;
}

export type FakeBehaviorStore = StoreApi<FakeBehavior>;

export const SLOW_RESPONSE_MS = 4000;

export function createFakeBehaviorStore(overrides: Partial<FakeBehavior> = {}): FakeBehaviorStore {
  return createStore<FakeBehavior>(() => ({
    network: 'fixed',
    location: 'granted',
    billing: 'available',
    temperatureC: 10,
    humidityPct: 70,
    clockOffsetMs: 0,
    ...overrides,
  }));
}

export function waitMs(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

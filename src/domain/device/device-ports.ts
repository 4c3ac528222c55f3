import type { TemperatureUnit } from '@domain/weather/weather-conditions';

export type Unsubscribe = () => void;

export interface Connectivity {
  isOnline: () => Promise<boolean>;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppLifecycle {
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  temperatureUnit: TemperatureUnit;
  uses24HourClock: boolean;
}

export interface Device {
  appVersion: string;
  getLocale: () => DeviceLocale;
  openSystemSettings: () => void;
  openUrl: (url: string) => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
}

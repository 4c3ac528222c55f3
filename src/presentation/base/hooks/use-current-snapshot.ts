import type { WeatherSnapshot } from '@domain/weather/weather-snapshot';

import { useAppStore } from './app-context';

export function useCurrentSnapshot(): WeatherSnapshot | null {
  const lastWeatherId = useAppStore('settings', (settings) => settings.lastWeatherId);
  return useAppStore('records', ({ snapshots }) => snapshots.find(({ id }) => id === lastWeatherId) ?? null);
}

import { getExpiresAt } from '@domain/weather/weather-snapshot';

import { NOW } from './time';

/** Returns a forecast snapshot of 10 °C and 70 %, which has difficulty 41. */
export function buildSnapshot({ fetchedAt = NOW, ...overrides } = {}) {
  return {
    id: 'snapshot-1',
    fetchedAt,
    expiresAt: getExpiresAt(fetchedAt),
    source: 'forecast',
    latitude: 45.46,
    longitude: 9.19,
    temperatureC: 10,
    humidityPct: 70,
    hourly: [],
    forecastHourAt: null,
    ...overrides,
  };
}

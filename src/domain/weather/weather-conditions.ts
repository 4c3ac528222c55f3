import { roundHalfUp, type Range } from '@core/math';

export interface WeatherConditions {
  temperatureC: number;
  humidityPct: number;
}

export type TemperatureUnit = 'C' | 'F';

/** Applies to typed and imported values. A forecast outside it is valid. */
export const AMBIENT_TEMPERATURE_RANGE_C: Range = { min: -20, max: 50 };
export const HUMIDITY_RANGE_PCT: Range = { min: 0, max: 100 };

/** The conditions under which a plan needs no adjustment. */
export const NEUTRAL_WEATHER: WeatherConditions = { temperatureC: 20, humidityPct: 50 };

/** The result is not rounded, so a value typed in °F converts back unchanged. */
export function convertToCelsius(temperature: number, unit: TemperatureUnit): number {
  return unit === 'C' ? temperature : ((temperature - 32) * 5) / 9;
}

/** Returns the temperature in `unit`, rounded to the one decimal that the app displays. */
export function convertFromCelsius(temperatureC: number, unit: TemperatureUnit): number {
  return roundHalfUp(unit === 'C' ? temperatureC : (temperatureC * 9) / 5 + 32, 1);
}

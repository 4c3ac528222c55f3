import { isInRange, roundHalfUp, type Range } from '@core/math';
import { MOISTURE_RANGE_PCT } from '@domain/beans/bean';
import { WEIGHT_RANGE_G } from '@domain/input/field-schemas';
import { AMBIENT_TEMPERATURE_RANGE_C, convertToCelsius, HUMIDITY_RANGE_PCT } from '@domain/weather/weather-conditions';

import { readList, readNonZeroNumber, readText, type ArtisanProfile } from './artisan-fields';

/** Each is rounded to one decimal, and null if unset or impossible. */
interface ArtisanMeasurements {
  chargeWeightG: number | null;
  endWeightG: number | null;
  weatherTempC: number | null;
  weatherHumidityPct: number | null;
  moisturePct: number | null;
}

const GRAMS_PER_UNIT = new Map([
  ['g', 1],
  ['kg', 1000],
  ['lb', 453.59237],
  ['oz', 28.349523125],
]);

function roundWithinRange(value: number | null, range: Range): number | null {
  if (value === null) return null;
  const roundedValue = roundHalfUp(value, 1);
  return isInRange(roundedValue, range) ? roundedValue : null;
}

function readWeightG(value: unknown, unit: unknown): number | null {
  const weight = readNonZeroNumber(value);
  const gramsPerUnit = GRAMS_PER_UNIT.get(readText(unit).toLowerCase());
  if (weight === null || gramsPerUnit === undefined) return null;
  return roundWithinRange(weight * gramsPerUnit, WEIGHT_RANGE_G);
}

function readAmbientTemperatureC(profile: ArtisanProfile): number | null {
  const temperature = readNonZeroNumber(profile['ambientTemp']);
  if (temperature === null) return null;
  const temperatureC = convertToCelsius(temperature, profile['mode'] === 'F' ? 'F' : 'C');
  return roundWithinRange(temperatureC, AMBIENT_TEMPERATURE_RANGE_C);
}

export function readArtisanMeasurements(profile: ArtisanProfile): ArtisanMeasurements {
  const [chargeWeight, endWeight, unit] = readList(profile['weight']);
  const chargeWeightG = readWeightG(chargeWeight, unit);
  const endWeightG = readWeightG(endWeight, unit);
  return {
    chargeWeightG,
    endWeightG: endWeightG !== null && endWeightG < (chargeWeightG ?? 0) ? endWeightG : null,
    weatherTempC: readAmbientTemperatureC(profile),
    weatherHumidityPct: roundWithinRange(readNonZeroNumber(profile['ambient_humidity']), HUMIDITY_RANGE_PCT),
    moisturePct: roundWithinRange(readNonZeroNumber(profile['moisture_greens']), MOISTURE_RANGE_PCT),
  };
}

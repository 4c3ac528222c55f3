import { roundHalfUp } from '@core/math';
import { calculateWeatherFactors } from '@domain/plan/phase-factors';

import { NEUTRAL_WEATHER, type WeatherConditions } from './weather-conditions';

interface WeatherSummary {
  temperature: 'cool' | 'mild' | 'warm';
  humidity: 'dry' | 'average' | 'damp';
  dryingEffect: 'shorter' | 'unchanged' | 'longer';
  /** The size of the effect, in whole percent. */
  dryingChangePct: number;
}

const NOTICEABLE_TEMPERATURE_C = 3;
const NOTICEABLE_HUMIDITY_PCT = 10;

function classifyDeviation<Label>(
  deviation: number,
  threshold: number,
  [below, within, above]: [Label, Label, Label],
): Label {
  if (deviation <= -threshold) return below;
  return deviation >= threshold ? above : within;
}

export function summarizeWeather(weather: WeatherConditions): WeatherSummary {
  const changePct = roundHalfUp((calculateWeatherFactors('drying', weather).multiplier - 1) * 100);
  return {
    temperature: classifyDeviation(weather.temperatureC - NEUTRAL_WEATHER.temperatureC, NOTICEABLE_TEMPERATURE_C, [
      'cool',
      'mild',
      'warm',
    ]),
    humidity: classifyDeviation(weather.humidityPct - NEUTRAL_WEATHER.humidityPct, NOTICEABLE_HUMIDITY_PCT, [
      'dry',
      'average',
      'damp',
    ]),
    dryingEffect: classifyDeviation(changePct, 1, ['shorter', 'unchanged', 'longer']),
    dryingChangePct: Math.abs(changePct),
  };
}

import { clamp, type Range } from '@core/math';
import type { BeanProperties } from '@domain/beans/bean';
import { NEUTRAL_WEATHER, type WeatherConditions } from '@domain/weather/weather-conditions';

/** The phases that weather and bean affect. Development depends on the profile alone. */
export type AdjustedPhase = 'drying' | 'maillard';

export interface WeatherFactors {
  /** Signed fractions before clamping: 0.08 lengthens the phase by 8 %. */
  temperatureEffect: number;
  humidityEffect: number;
  multiplier: number;
  isClamped: boolean;
}

/** Multipliers; 1 leaves the phase unchanged. */
export interface BeanFactors {
  density: number;
  process: number;
  moisture: number;
}

const WEATHER_MULTIPLIER_RANGE: Range = { min: 0.85, max: 1.2 };
const WEATHER_COEFFICIENTS = {
  drying: { perDegree: 0.008, perHumidityPct: 0.002 },
  maillard: { perDegree: 0.003, perHumidityPct: 0.001 },
};
const DENSITY_MULTIPLIERS = { low: 0.97, medium: 1, high: 1.04 };
const PROCESS_MULTIPLIERS = { washed: 1, natural: 1.02, honey: 1.01, other: 1 };
const NEUTRAL_MOISTURE_PCT = 11;

export function calculateWeatherFactors(phase: AdjustedPhase, weather: WeatherConditions): WeatherFactors {
  const { perDegree, perHumidityPct } = WEATHER_COEFFICIENTS[phase];
  const temperatureEffect = perDegree * (NEUTRAL_WEATHER.temperatureC - weather.temperatureC);
  const humidityEffect = perHumidityPct * (weather.humidityPct - NEUTRAL_WEATHER.humidityPct);
  const unclampedMultiplier = 1 + temperatureEffect + humidityEffect;
  const multiplier = clamp(unclampedMultiplier, WEATHER_MULTIPLIER_RANGE);
  return { temperatureEffect, humidityEffect, multiplier, isClamped: multiplier !== unclampedMultiplier };
}

export function calculateBeanFactors(phase: AdjustedPhase, bean: BeanProperties): BeanFactors {
  const density = DENSITY_MULTIPLIERS[bean.density];
  if (phase === 'maillard') return { density, process: 1, moisture: 1 };

  const excessMoisturePct = Math.max(0, (bean.moisturePct ?? 0) - NEUTRAL_MOISTURE_PCT);
  return { density, process: PROCESS_MULTIPLIERS[bean.process], moisture: 1 + 0.01 * excessMoisturePct };
}

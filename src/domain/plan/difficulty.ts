import { roundHalfUp } from '@core/math';
import type { BeanProperties } from '@domain/beans/bean';
import { NEUTRAL_WEATHER, type WeatherConditions } from '@domain/weather/weather-conditions';

export type DifficultyLevel = 'easy' | 'moderate' | 'hard';

export const MAX_DIFFICULTY_INDEX = 100;
const HIGH_DENSITY_BONUS = 10;

/** A null `bean` is the generic bean, which adds nothing. */
export function calculateDifficultyIndex(weather: WeatherConditions, bean: BeanProperties | null = null): number {
  const weatherIndex = roundHalfUp(
    2.5 * Math.abs(weather.temperatureC - NEUTRAL_WEATHER.temperatureC) +
      0.8 * Math.abs(weather.humidityPct - NEUTRAL_WEATHER.humidityPct),
  );
  return Math.min(MAX_DIFFICULTY_INDEX, weatherIndex + (bean?.density === 'high' ? HIGH_DENSITY_BONUS : 0));
}

export function getDifficultyLevel(difficultyIndex: number): DifficultyLevel {
  if (difficultyIndex < 30) return 'easy';
  return difficultyIndex < 60 ? 'moderate' : 'hard';
}

import fc from 'fast-check';

import { GENERIC_BEAN } from '@domain/beans/bean';
import { DEFAULT_PROFILE } from '@domain/profiles/roast-profile';

import { calculateRoastPlan, calculateTargetDropSec, calculateUnadjustedDurations } from '../calculate-roast-plan';
import { getDifficultyLevel } from '../difficulty';
import { sumPhaseDurations } from '../phase';
import { calculateBeanFactors, calculateWeatherFactors } from '../phase-factors';
import planVectors from './plan-vectors.json';

const weatherArbitrary = fc.record({
  temperatureC: fc.integer({ min: -60, max: 60 }),
  humidityPct: fc.integer({ min: 0, max: 100 }),
});

function planMedium(weather, bean = null) {
  return calculateRoastPlan({ profile: DEFAULT_PROFILE, baseTotalSec: 630, bean, weather });
}

describe('calculateRoastPlan', () => {
  it.each(planVectors)('matches the exact result: $name', ({ input, expected }) => {
    expect(calculateRoastPlan(input)).toEqual(expected);
  });

  it('keeps development the same in any weather', () => {
    fc.assert(fc.property(weatherArbitrary, (weather) => expect(planMedium(weather).developmentSec).toBe(113)));
  });

  it('never shortens drying when the air gets colder', () => {
    fc.assert(
      fc.property(weatherArbitrary, (weather) => {
        const colderWeather = { ...weather, temperatureC: weather.temperatureC - 1 };
        expect(planMedium(colderWeather).dryingSec).toBeGreaterThanOrEqual(planMedium(weather).dryingSec);
      }),
    );
  });

  it('keeps the difficulty within 100 after the high-density bonus', () => {
    const denseBean = { ...GENERIC_BEAN, density: 'high' };

    expect(planMedium({ temperatureC: -18, humidityPct: 50 }, denseBean).difficultyIndex).toBe(100);
  });
});

it('totals the three rounded phases, which can exceed the base time', () => {
  const durations = calculateUnadjustedDurations({ dryingPct: 40, maillardPct: 37, developmentPct: 23 }, 750);

  expect(sumPhaseDurations(durations)).toBe(751);
});

it('targets a drop at 11:45 for first crack at 9:38 and 18 % development', () => {
  expect(calculateTargetDropSec(578, 18)).toBe(705);
});

it.each([
  [29, 'easy'],
  [30, 'moderate'],
  [59, 'moderate'],
  [60, 'hard'],
])('labels difficulty %p as %p', (difficultyIndex, expected) => {
  expect(getDifficultyLevel(difficultyIndex)).toBe(expected);
});

describe('phase factors', () => {
  it('reports the effects of temperature and humidity separately', () => {
    expect(calculateWeatherFactors('drying', { temperatureC: 10, humidityPct: 70 })).toEqual({
      temperatureEffect: expect.closeTo(0.08),
      humidityEffect: expect.closeTo(0.04),
      multiplier: expect.closeTo(1.12),
      isClamped: false,
    });
  });

  it.each([
    [-20, 1.2],
    [50, 0.85],
  ])('clamps the drying multiplier at %p °C to %p', (temperatureC, multiplier) => {
    expect(calculateWeatherFactors('drying', { temperatureC, humidityPct: 50 })).toMatchObject({
      multiplier,
      isClamped: true,
    });
  });

  it('applies only the density of a bean to Maillard', () => {
    const bean = { density: 'high', process: 'natural', moisturePct: 13 };

    expect(calculateBeanFactors('maillard', bean)).toEqual({ density: 1.04, process: 1, moisture: 1 });
  });
});

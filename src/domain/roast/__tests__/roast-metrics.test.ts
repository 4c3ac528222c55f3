import { PHASES } from '@domain/plan/phase';
import { buildCompletedRoast } from '@test/builders/roast';

import {
  calculateDevelopmentRatioPct,
  calculateWeightLossPct,
  getActualDurations,
  getActualPhaseSec,
} from '../roast-metrics';

it.each([
  [500, 425, 15],
  [300, 258.3, 13.9],
  [400, 341.8, 14.6],
  [500, null, null],
  [null, 425, null],
])('calculates the weight loss from %p g to %p g as %p', (chargeWeightG, endWeightG, expected) => {
  expect(calculateWeightLossPct({ chargeWeightG, endWeightG })).toBe(expected);
});

it.each([
  [{ firstCrackSec: 540, totalSec: 660 }, 18.2],
  [{ firstCrackSec: null }, null],
  [{ dryEndSec: 0, firstCrackSec: 0, totalSec: 0 }, null],
])('calculates the development ratio of %j as %p', (times, expected) => {
  expect(calculateDevelopmentRatioPct(buildCompletedRoast(times))).toBe(expected);
});

it('returns the actual duration of each phase', () => {
  expect(PHASES.map((phase) => getActualPhaseSec(buildCompletedRoast(), phase))).toEqual([300, 240, 120]);
});

it('returns all actual durations of a fully marked roast', () => {
  expect(getActualDurations(buildCompletedRoast())).toEqual({ dryingSec: 300, maillardSec: 240, developmentSec: 120 });
});

it.each(['dryEndSec', 'firstCrackSec'])('returns no actual durations without %s', (field) => {
  expect(getActualDurations(buildCompletedRoast({ [field]: null }))).toBeNull();
});

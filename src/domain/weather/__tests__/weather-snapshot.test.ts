import { buildSnapshot } from '@test/builders/snapshot';
import { getTimeAfterSec, NOW } from '@test/builders/time';

import { isSnapshotStale, shouldRefreshSilently } from '../weather-snapshot';

it.each([
  [21_600, false],
  [21_601, true],
])('at an age of %p s, isSnapshotStale is %p', (ageSec, expected) => {
  expect(isSnapshotStale(buildSnapshot(), getTimeAfterSec(ageSec))).toBe(expected);
});

it.each([
  ['forecast', 1800, false],
  ['forecast', 1801, true],
  ['manual', 21_600, false],
  ['manual', 21_601, true],
])('for a %s snapshot of age %p s, shouldRefreshSilently is %p', (source, ageSec, expected) => {
  expect(shouldRefreshSilently(buildSnapshot({ source }), getTimeAfterSec(ageSec))).toBe(expected);
});

it('refreshes values from a cached forecast hour at any age', () => {
  expect(shouldRefreshSilently(buildSnapshot({ forecastHourAt: NOW }), NOW)).toBe(true);
});

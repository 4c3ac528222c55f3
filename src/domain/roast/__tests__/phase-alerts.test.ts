import { buildPlannedRoast, buildRunningRoast } from '@test/builders/roast';

import { findDueAlert } from '../phase-alerts';
import { getCurrentPhase } from '../phase-progress';
import { markNextEvent } from '../roast-timer';

it.each([
  ['warns 30 s before the phase end', 287, 288, { kind: 'warning', phase: 'drying' }],
  ['alerts at the phase end', 317, 318, { kind: 'phaseEnd', phase: 'drying' }],
  ['alerts on a tick that is 2 s late', 317, 320, { kind: 'phaseEnd', phase: 'drying' }],
  ['does not repeat an alert', 318, 319, null],
  ['does not replay a missed alert', 100, 321, null],
])('%s', (_, previousElapsedSec, elapsedSec, expected) => {
  expect(findDueAlert(buildRunningRoast(), previousElapsedSec, elapsedSec)).toEqual(expected);
});

it('counts Maillard from the actual dry end', () => {
  const roast = markNextEvent(buildRunningRoast(), 400);

  expect(findDueAlert(roast, 644, 645)).toEqual({ kind: 'phaseEnd', phase: 'maillard' });
});

it('counts development from the actual first crack', () => {
  const roast = markNextEvent(markNextEvent(buildRunningRoast(), 300), 500);

  expect(findDueAlert(roast, 612, 613)).toEqual({ kind: 'phaseEnd', phase: 'development' });
});

it('puts a roast that has not started in drying', () => {
  expect(getCurrentPhase(buildPlannedRoast())).toBe('drying');
});

import fc from 'fast-check';

import { addMs } from '@domain/time/iso-date-time';
import { buildPlannedRoast } from '@test/builders/roast';
import { NOW } from '@test/builders/time';

import {
  completeRoast,
  correctClockRollback,
  getElapsedMs,
  getElapsedSec,
  markNextEvent,
  pauseRoast,
  resumeRoast,
  startRoast,
  undoLastMark,
} from '../roast-timer';

const ACTIONS = {
  pause: pauseRoast,
  resume: resumeRoast,
  mark: (roast, now) => markNextEvent(roast, getElapsedSec(roast, now)),
  undo: undoLastMark,
  relaunch: (roast, now) => correctClockRollback(JSON.parse(JSON.stringify(roast)), roast.recordedElapsedMs, now),
};

function createStepsArbitrary(minDelayMs) {
  const step = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    delayMs: fc.integer({ min: minDelayMs, max: 200_000 }),
  });
  return fc.array(step, { maxLength: 30, size: 'max' });
}

/** Applies `steps` to a started roast. `runningMs` is the sum of the delays outside pauses, counted independently. */
function runSteps(steps) {
  let roast = startRoast(buildPlannedRoast(), NOW);
  let now = NOW;
  let runningMs = 0;
  let isRunning = true;
  for (const { action, delayMs } of steps) {
    now = addMs(now, delayMs);
    if (isRunning) runningMs += delayMs;
    if (action === 'pause' || action === 'resume') isRunning = action === 'resume';
    roast = ACTIONS[action](roast, now);
  }
  const log = completeRoast(roast, 'finished', getElapsedSec(roast, now));
  const phasesSec = [log.actualDryingSec, log.actualMaillardSec, log.actualDevelopmentSec].map((sec) => sec ?? 0);
  return { elapsedMs: getElapsedMs(roast, now), runningMs, phasesSec, totalSec: log.totalSec };
}

it('does not drift by a millisecond over any sequence of actions', () => {
  fc.assert(
    fc.property(createStepsArbitrary(0), (steps) => {
      const { elapsedMs, runningMs } = runSteps(steps);
      expect(elapsedMs).toBe(runningMs);
    }),
  );
});

it('records phases that sum to the total over any sequence of actions', () => {
  fc.assert(
    fc.property(createStepsArbitrary(0), (steps) => {
      const { phasesSec, totalSec } = runSteps(steps);
      expect(phasesSec[0] + phasesSec[1] + phasesSec[2]).toBe(totalSec);
    }),
  );
});

it('records no negative phase while the clock jumps in both directions', () => {
  fc.assert(
    fc.property(createStepsArbitrary(-200_000), (steps) => {
      expect(Math.min(...runSteps(steps).phasesSec)).toBeGreaterThanOrEqual(0);
    }),
  );
});

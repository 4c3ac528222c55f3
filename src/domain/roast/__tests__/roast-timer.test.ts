import { buildRunningRoast } from '@test/builders/roast';
import { getTimeAfterSec } from '@test/builders/time';

import {
  completeRoast,
  correctClockRollback,
  getElapsedSec,
  markNextEvent,
  pauseRoast,
  resumeRoast,
  undoLastMark,
} from '../roast-timer';

function buildMarkedRoast(...marksSec) {
  return marksSec.reduce((roast, markSec) => markNextEvent(roast, markSec), buildRunningRoast());
}

describe('elapsed time', () => {
  it('counts whole seconds since the start', () => {
    expect(getElapsedSec(buildRunningRoast(), getTimeAfterSec(30.999))).toBe(30);
  });

  it('stands still while paused', () => {
    expect(getElapsedSec(pauseRoast(buildRunningRoast(), getTimeAfterSec(30)), getTimeAfterSec(300))).toBe(30);
  });

  it('excludes the paused interval after resuming', () => {
    const roast = resumeRoast(pauseRoast(buildRunningRoast(), getTimeAfterSec(30)), getTimeAfterSec(300));

    expect(getElapsedSec(roast, getTimeAfterSec(310))).toBe(40);
  });

  it('is unaffected by a daylight saving change', () => {
    const roast = buildRunningRoast({ startedAt: '2027-10-31T02:55:00+02:00' });

    expect(getElapsedSec(roast, '2027-10-31T02:05:00+01:00')).toBe(600);
  });

  it('is never negative after the clock is set back', () => {
    expect(getElapsedSec(buildRunningRoast(), getTimeAfterSec(-3600))).toBe(0);
  });

  it('is never less than the last mark after the clock is set back', () => {
    expect(getElapsedSec(buildMarkedRoast(300), getTimeAfterSec(-3600))).toBe(300);
  });
});

describe('correctClockRollback', () => {
  it('continues from the expected elapsed time', () => {
    const roast = correctClockRollback(buildRunningRoast(), 100_000, getTimeAfterSec(-3500));

    expect(getElapsedSec(roast, getTimeAfterSec(-3490))).toBe(110);
  });

  it('ignores a difference below one second', () => {
    const roast = buildRunningRoast();

    expect(correctClockRollback(roast, 100_000, getTimeAfterSec(99.5))).toBe(roast);
  });

  it('leaves a paused roast paused', () => {
    const roast = pauseRoast(buildRunningRoast(), getTimeAfterSec(100));

    expect(correctClockRollback(roast, 100_000, getTimeAfterSec(-3500))).toBe(roast);
  });
});

describe('marks', () => {
  it.each([
    [[300], { currentPhase: 'maillard', dryEndSec: 300, actualDryingSec: 300, actualMaillardSec: null }],
    [[300, 540], { currentPhase: 'development', firstCrackSec: 540, actualMaillardSec: 240 }],
    [[300, 540, 650], { currentPhase: 'development', secondCrackSec: 650, actualDevelopmentSec: null }],
  ])('records the marks %j in event order', (marksSec, expected) => {
    expect(buildMarkedRoast(...marksSec)).toMatchObject(expected);
  });

  it('ignores a mark after second crack', () => {
    expect(buildMarkedRoast(300, 540, 650, 660)).toEqual(buildMarkedRoast(300, 540, 650));
  });

  it('undoes only the last mark', () => {
    expect(undoLastMark(buildMarkedRoast(300, 301))).toMatchObject({
      currentPhase: 'maillard',
      dryEndSec: 300,
      firstCrackSec: null,
      actualMaillardSec: null,
    });
  });

  it('changes nothing if there is no mark to undo', () => {
    expect(undoLastMark(buildRunningRoast())).toEqual(buildRunningRoast());
  });
});

describe('completeRoast', () => {
  it.each([
    ['drying', [], [660, null, null]],
    ['maillard', [300], [300, 360, null]],
    ['development', [300, 540], [300, 240, 120]],
  ])('ends in %s and leaves later phases null', (_, marksSec, expected) => {
    const log = completeRoast(buildMarkedRoast(...marksSec), 'finished', 660);

    expect([log.actualDryingSec, log.actualMaillardSec, log.actualDevelopmentSec]).toEqual(expected);
  });

  it.each(['excludedMs', 'recordedElapsedMs'])('leaves the timer field %s out of the log', (field) => {
    expect(completeRoast(buildRunningRoast(), 'aborted', 10)).not.toHaveProperty(field);
  });
});

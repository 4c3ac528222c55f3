import { applyEventTimes } from '@domain/roast/event-times';
import { createBlankLog } from '@domain/roast/roast-log';
import { startRoast } from '@domain/roast/roast-timer';

import { NOW } from './time';

/** Returns the Medium plan for the generic bean at 10 °C and 70 %: 318 s, 245 s and 113 s. */
export function buildPlannedRoast(overrides = {}) {
  return {
    ...createBlankLog('roast-1', 'timer', NOW),
    profileId: 'medium',
    weatherId: 'snapshot-1',
    weatherSource: 'forecast',
    weatherTempC: 10,
    weatherHumidityPct: 70,
    difficultyIndex: 41,
    planBasis: 'formula',
    baseTotalSec: 630,
    targetDevelopmentPct: 18,
    plannedDryingSec: 318,
    plannedMaillardSec: 245,
    plannedDevelopmentSec: 113,
    ...overrides,
  };
}

/** Returns that plan just after Start. */
export function buildRunningRoast(overrides = {}) {
  return { ...startRoast(buildPlannedRoast({ batchNumber: 1 }), NOW), ...overrides };
}

/**
 * Returns that plan finished, with dry end at 5:00, first crack at 9:00 and drop at 11:00. The actual phase durations
 * follow the event times in `overrides`.
 */
export function buildCompletedRoast(overrides = {}) {
  const log = buildPlannedRoast({
    state: 'finished',
    batchNumber: 1,
    startedAt: NOW,
    dryEndSec: 300,
    firstCrackSec: 540,
    totalSec: 660,
    ...overrides,
  });
  return { ...applyEventTimes(log, log), ...overrides };
}

/** Returns `count` completed roasts, newest first and one day apart, with ids from `log-1` for the oldest. */
export function buildCompletedRoasts(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildCompletedRoast({
      id: `log-${count - index}`,
      batchNumber: count - index,
      startedAt: new Date(Date.parse(NOW) - (index + 1) * 86_400_000).toISOString(),
      ...overrides,
    }),
  );
}

import { DEFAULT_PROFILE } from '@domain/profiles/roast-profile';
import { buildBean } from '@test/builders/bean';
import { buildCompletedRoast, buildCompletedRoasts } from '@test/builders/roast';
import { buildSnapshot } from '@test/builders/snapshot';
import { getTimeAfterSec, NOW } from '@test/builders/time';

import { suggestFromHistory } from '../history-suggestion';
import { HISTORY_WINDOW_SIZE } from '../predict-phase-durations';

function getSuggestion(logs, bean = null) {
  const selection = { profile: DEFAULT_PROFILE, bean, baseTotalSec: 630, chargeWeightG: null };
  return suggestFromHistory(logs, selection, buildSnapshot(), NOW);
}

it('takes drying and Maillard from the logs and development from the profile', () => {
  expect(getSuggestion(buildCompletedRoasts(3, { dryEndSec: 300, firstCrackSec: 578 }))).toEqual({
    durations: { dryingSec: 300, maillardSec: 278, developmentSec: 127 },
    sampleCount: 3,
  });
});

it('suggests nothing from two roasts', () => {
  expect(getSuggestion(buildCompletedRoasts(2))).toBeNull();
});

it.each([
  ['were aborted', { state: 'aborted' }],
  ['have no dry end', { dryEndSec: null }],
  ['have no first crack', { firstCrackSec: null }],
])('ignores roasts that %s', (_, overrides) => {
  expect(getSuggestion(buildCompletedRoasts(5, overrides))).toBeNull();
});

it('follows the newest roasts of a long history', () => {
  const newLogs = buildCompletedRoasts(10, { dryEndSec: 250 });
  const oldLogs = buildCompletedRoasts(100, { dryEndSec: 350 }).slice(10);

  expect(getSuggestion([...newLogs, ...oldLogs])).toMatchObject({
    durations: { dryingSec: 250 },
    sampleCount: HISTORY_WINDOW_SIZE,
  });
});

it('favors roasts of the selected bean over slightly newer ones', () => {
  const bean = buildBean();
  const otherLogs = buildCompletedRoasts(2, { dryEndSec: 250 });
  const beanLogs = buildCompletedRoasts(4, { dryEndSec: 350, beanId: bean.id }).slice(2);

  expect(getSuggestion([...otherLogs, ...beanLogs], bean).durations.dryingSec).toBe(350);
});

it('counts an aborted roast as the warm-up of the next one', () => {
  const buildLog = (minutesAgo, overrides) =>
    buildCompletedRoast({ startedAt: getTimeAfterSec(-60 * minutesAgo), ...overrides });
  const logs = [
    buildLog(20, { state: 'aborted' }),
    buildLog(1420, { dryEndSec: 250 }),
    buildLog(1440, { dryEndSec: 350 }),
    buildLog(2880, { dryEndSec: 350 }),
  ];

  expect(getSuggestion(logs).durations.dryingSec).toBe(250);
});

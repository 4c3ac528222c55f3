import fc from 'fast-check';

import { buildCompletedRoast } from '@test/builders/roast';
import { getTimeAfterSec } from '@test/builders/time';

import { sortLogs, upsertLog, upsertLogs } from '../log-order';

function buildLog(id, startedAtSec, overrides = {}) {
  return buildCompletedRoast({ id, startedAt: getTimeAfterSec(startedAtSec), ...overrides });
}

it('sorts by the start of the roast, not by when its plan was saved', () => {
  const plannedFirst = buildLog('a', 60, { createdAt: getTimeAfterSec(-3600) });
  const roastedFirst = buildLog('b', 0);

  expect(sortLogs([roastedFirst, plannedFirst])).toEqual([plannedFirst, roastedFirst]);
});

it('keeps the order of roasts that started at the same instant', () => {
  expect(sortLogs([buildLog('b', 0), buildLog('a', 0)]).map(({ id }) => id)).toEqual(['b', 'a']);
});

it('replaces and adds several logs in order', () => {
  const logs = upsertLogs([buildLog('a', 20), buildLog('b', 10)], [buildLog('b', 30), buildLog('c', 0)]);

  expect(logs).toEqual([buildLog('b', 30), buildLog('a', 20), buildLog('c', 0)]);
});

it('keeps the last version of each log, newest first, after any single changes', () => {
  const changesArbitrary = fc.uniqueArray(fc.tuple(fc.constantFrom('a', 'b', 'c', 'd'), fc.nat(100)), {
    selector: ([, startedAtSec]) => startedAtSec,
  });
  fc.assert(
    fc.property(changesArbitrary, (changes) => {
      const versions = changes.map(([id, startedAtSec]) => buildLog(id, startedAtSec));
      const lastVersions = [...new Map(versions.map((log) => [log.id, log])).values()];

      expect(versions.reduce((logs, log) => upsertLog(logs, log), [])).toEqual(sortLogs(lastVersions));
    }),
  );
});

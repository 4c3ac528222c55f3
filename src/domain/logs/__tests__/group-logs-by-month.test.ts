import { buildCompletedRoast } from '@test/builders/roast';

import { groupLogsByMonth, isMonthHeader } from '../group-logs-by-month';

function groupByStartTimes(...startTimes) {
  return groupLogsByMonth(startTimes.map((startedAt) => buildCompletedRoast({ startedAt })));
}

it('puts a header with the log count before each month', () => {
  const items = groupByStartTimes('2027-01-20T09:00:00.000Z', '2027-01-05T09:00:00.000Z', '2026-01-05T09:00:00.000Z');

  expect(items.map((item) => (isMonthHeader(item) ? item.logCount : 'log'))).toEqual([2, 'log', 'log', 1, 'log']);
});

it('starts a month at local midnight', () => {
  expect(groupByStartTimes('2026-12-31T23:00:00.000Z', '2026-12-31T22:59:59.999Z').filter(isMonthHeader)).toEqual([
    { monthStartsAt: '2026-12-31T23:00:00.000Z', logCount: 1 },
    { monthStartsAt: '2026-11-30T23:00:00.000Z', logCount: 1 },
  ]);
});

it('returns no header for no logs', () => {
  expect(groupLogsByMonth([])).toEqual([]);
});

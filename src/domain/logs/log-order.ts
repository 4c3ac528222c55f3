import type { CompletedRoast } from '@domain/roast/roast-log';

function compareNewestFirst(first: CompletedRoast, second: CompletedRoast): number {
  if (first.startedAt === second.startedAt) return 0;
  return first.startedAt > second.startedAt ? -1 : 1;
}

/** Sorts `logs` in place. */
export function sortLogs(logs: CompletedRoast[]): CompletedRoast[] {
  return logs.sort(compareNewestFirst);
}

/** Returns `logs` with `log` added or replaced, in order and without sorting all of them again. */
export function upsertLog(logs: readonly CompletedRoast[], log: CompletedRoast): CompletedRoast[] {
  const result = logs.slice();
  const previousIndex = result.findIndex(({ id }) => id === log.id);
  if (previousIndex !== -1) result.splice(previousIndex, 1);

  const olderLogIndex = result.findIndex(({ startedAt }) => startedAt <= log.startedAt);
  result.splice(olderLogIndex === -1 ? result.length : olderLogIndex, 0, log);
  return result;
}

export function upsertLogs(logs: readonly CompletedRoast[], changedLogs: readonly CompletedRoast[]): CompletedRoast[] {
  const changedIds = new Set(changedLogs.map(({ id }) => id));
  return sortLogs(logs.filter(({ id }) => !changedIds.has(id)).concat(changedLogs));
}

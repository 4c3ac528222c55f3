import type { CompletedRoast } from '@domain/roast/roast-log';

function compareNewestFirst(first: CompletedRoast, second: CompletedRoast): number {
  if (first.startedAt === second.startedAt) return 0;
  return first.startedAt > second.startedAt ? -1 : 1;
}

/** Sorts `logs` in place. */
export function sortLogs(logs: CompletedRoast[]): CompletedRoast[] {
  return logs.sort(compareNewestFirst);
}

/** Returns the index of the first of the sorted `logs` that is not newer than `log`, by binary search. */
function findInsertionIndex(logs: readonly CompletedRoast[], log: CompletedRoast): number {
  let lowIndex = 0;
  let highIndex = logs.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((logs[middleIndex]?.startedAt ?? '') > log.startedAt) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns `logs` with `log`, whose id they lack, added in order. */
export function insertLog(logs: readonly CompletedRoast[], log: CompletedRoast): CompletedRoast[] {
  const index = findInsertionIndex(logs, log);
  return logs.slice(0, index).concat([log], logs.slice(index));
}

/** Returns `logs` with `log` added or replaced, in order and without sorting all of them again. */
export function upsertLog(logs: readonly CompletedRoast[], log: CompletedRoast): CompletedRoast[] {
  const result = logs.slice();
  // An edit rarely changes the date, so the previous version is usually at the insertion index.
  const insertionIndex = findInsertionIndex(logs, log);
  const previousIndex =
    logs[insertionIndex]?.id === log.id ? insertionIndex : logs.findIndex(({ id }) => id === log.id);
  if (previousIndex !== -1) result.splice(previousIndex, 1);

  result.splice(findInsertionIndex(result, log), 0, log);
  return result;
}

/** As `upsertLog`, for many logs. Only `changedLogs` are sorted, since an import calls this for every batch. */
export function upsertLogs(logs: readonly CompletedRoast[], changedLogs: readonly CompletedRoast[]): CompletedRoast[] {
  const changedIds = new Set(changedLogs.map(({ id }) => id));
  const pendingLogs = sortLogs([...changedLogs]);
  const result: CompletedRoast[] = [];
  let pendingIndex = 0;
  for (const log of logs) {
    if (changedIds.has(log.id)) continue;
    let pendingLog = pendingLogs[pendingIndex];
    while (pendingLog !== undefined && pendingLog.startedAt > log.startedAt) {
      result.push(pendingLog);
      pendingIndex += 1;
      pendingLog = pendingLogs[pendingIndex];
    }
    result.push(log);
  }
  return result.concat(pendingLogs.slice(pendingIndex));
}

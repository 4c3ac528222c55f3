import type { CompletedRoast } from '@domain/roast/roast-log';
import type { IsoDateTime } from '@domain/time/iso-date-time';

export interface MonthHeader {
  monthStartsAt: IsoDateTime;
  logCount: number;
}

export type LogListItem = MonthHeader | CompletedRoast;

export function isMonthHeader(item: LogListItem): item is MonthHeader {
  return 'monthStartsAt' in item;
}

function getLocalMonthStart(instant: IsoDateTime): IsoDateTime {
  const date = new Date(instant);
  return new Date(date.getFullYear(), date.getMonth()).toISOString();
}

/** Returns `logs`, which are newest first, with a header before each local month. */
export function groupLogsByMonth(logs: readonly CompletedRoast[]): LogListItem[] {
  const items: LogListItem[] = [];
  let header: MonthHeader | null = null;
  for (const log of logs) {
    if (header === null || log.startedAt < header.monthStartsAt) {
      header = { monthStartsAt: getLocalMonthStart(log.startedAt), logCount: 0 };
      items.push(header);
    }
    header.logCount += 1;
    items.push(log);
  }
  return items;
}

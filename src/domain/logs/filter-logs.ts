import { foldText } from '@core/text';
import type { CompletedRoast } from '@domain/roast/roast-log';

import type { LogNames } from './log-names';

/** As `LogFilter.beanId`, selects the roasts of the generic bean. */
export const GENERIC_BEAN_ID = 'generic';

export interface LogFilter {
  /** Null selects all. */
  beanId: string | null;
  profileId: string | null;
  searchText: string;
}

export const NO_FILTER: LogFilter = { beanId: null, profileId: null, searchText: '' };

export function isFilterActive({ beanId, profileId, searchText }: LogFilter): boolean {
  return beanId !== null || profileId !== null || searchText.trim() !== '';
}

function matchesBean(log: CompletedRoast, beanId: string | null): boolean {
  if (beanId === GENERIC_BEAN_ID) return log.beanId === null && log.deletedBeanName === null;
  return beanId === null || log.beanId === beanId;
}

/** Returns a test for one folded search term against a log's names and notes, or its batch number as `#12`. */
function createTermMatcher(term: string, names: LogNames): (log: CompletedRoast) => boolean {
  if (/^#\d+$/.test(term)) {
    const wholeNumber = new RegExp(`${term}(?!\\d)`);
    return (log) => `#${log.batchNumber ?? ''}` === term || wholeNumber.test(log.notes);
  }

  // Thousands of logs share a few names, so each name is folded once.
  const nameMatches = new Map<string | null, boolean>([[null, false]]);
  function matchesName(name: string | null): boolean {
    const isMatch = nameMatches.get(name) ?? foldText(name ?? '').includes(term);
    nameMatches.set(name, isMatch);
    return isMatch;
  }
  return (log) =>
    matchesName(names.getBeanName(log)) || matchesName(names.getProfileName(log)) || foldText(log.notes).includes(term);
}

/** Every word of the search text must occur, in any order, ignoring case and accents. */
export function filterLogs(
  logs: readonly CompletedRoast[],
  filter: LogFilter,
  names: LogNames,
): readonly CompletedRoast[] {
  const terms = foldText(filter.searchText)
    .split(/\s+/)
    .filter((term) => term !== '');
  let matches = logs.filter(
    (log) => matchesBean(log, filter.beanId) && (filter.profileId === null || log.profileId === filter.profileId),
  );
  for (const term of terms) matches = matches.filter(createTermMatcher(term, names));
  return matches;
}

import type { RoastLog } from './roast-log';

/** The header is the same in every language, and the notes after it stay whole. */
function addNotesHeader(notes: string, name: string): string {
  return notes === '' ? `[${name}]` : `[${name}]\n${notes}`;
}

export function detachBean<Log extends RoastLog>(log: Log, beanName: string): Log {
  return { ...log, beanId: null, deletedBeanName: beanName, notes: addNotesHeader(log.notes, beanName) };
}

export function detachProfile<Log extends RoastLog>(log: Log, profileName: string): Log {
  return { ...log, profileId: null, deletedProfileName: profileName, notes: addNotesHeader(log.notes, profileName) };
}

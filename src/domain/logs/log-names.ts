import type { RoastLog } from '@domain/roast/roast-log';

interface NamedRecord {
  id: string;
  name: string;
}

/** Each function returns the current name, the last name after a deletion, or null if the log has none. */
export interface LogNames {
  getBeanName: (log: RoastLog) => string | null;
  getProfileName: (log: RoastLog) => string | null;
}

export function createLogNames(beans: readonly NamedRecord[], profiles: readonly NamedRecord[]): LogNames {
  const beanNames = new Map<string | null, string>(beans.map(({ id, name }) => [id, name]));
  const profileNames = new Map<string | null, string>(profiles.map(({ id, name }) => [id, name]));
  return {
    getBeanName: (log) => beanNames.get(log.beanId) ?? log.deletedBeanName,
    getProfileName: (log) => profileNames.get(log.profileId) ?? log.deletedProfileName,
  };
}

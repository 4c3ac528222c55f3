import { useTranslation } from 'react-i18next';

import { foldText } from '@core/text';
import type { Bean } from '@domain/beans/bean';
import { createLogNames, type LogNames } from '@domain/logs/log-names';
import { BUILT_IN_PROFILES, isBuiltInProfileId, type RoastProfile } from '@domain/profiles/roast-profile';
import type { RoastLog } from '@domain/roast/roast-log';

import { useAppStore } from './app-context';

/** Compares folded names, because `localeCompare` is a slow native call on Hermes. */
function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: foldText(item.name) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ item }) => item);
}

/** Returns the beans in alphabetical order. */
export function useBeans(): Bean[] {
  const beans = useAppStore('records', (state) => state.beans);
  return sortByName(beans);
}

export function useBean(beanId: string | null): Bean | null {
  return useAppStore('records', ({ beans }) => beans.find(({ id }) => id === beanId) ?? null);
}

/** Returns the built-in profiles with translated names, then the custom ones in alphabetical order. */
export function useProfiles(): RoastProfile[] {
  const { t } = useTranslation();
  const customProfiles = useAppStore('records', (state) => state.profiles);
  return [...BUILT_IN_PROFILES, ...sortByName(customProfiles)].map((profile) =>
    isBuiltInProfileId(profile.id) ? { ...profile, name: t(`level.${profile.id}`) } : profile,
  );
}

export interface DisplayedLogNames extends LogNames {
  getBeanName: (log: RoastLog) => string;
}

export function useLogNames(): DisplayedLogNames {
  const { t } = useTranslation();
  const beans = useAppStore('records', (state) => state.beans);
  const profiles = useProfiles();
  const { getBeanName, getProfileName } = createLogNames(beans, profiles);
  const genericName = t('bean.generic');
  // A log has a bean id but no name only while the stored beans are unreadable.
  const unknownName = t('bean.unknown');
  return {
    getProfileName,
    getBeanName: (log) => getBeanName(log) ?? (log.beanId === null ? genericName : unknownName),
  };
}

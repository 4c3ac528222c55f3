import { DEFAULT_PROFILE } from '@domain/profiles/roast-profile';
import type { RoastLog } from '@domain/roast/roast-log';
import { toIsoDateTime, type IsoDateTime } from '@domain/time/iso-date-time';
import type { TemperatureUnit } from '@domain/weather/weather-conditions';

export const LANGUAGES = ['en', 'it', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEMES = ['system', 'light', 'dark'] as const;

/** The user's choices. A backup carries these and none of the other settings. */
export interface Preferences {
  unit: TemperatureUnit;
  language: 'system' | Language;
  theme: (typeof THEMES)[number];
  loggingEnabled: boolean;
  hapticAlertsEnabled: boolean;
  toneAlertsEnabled: boolean;
  spokenAlertsEnabled: boolean;
  historyPlanningEnabled: boolean;
}

export interface Settings extends Preferences {
  id: 'settings';
  updatedAt: IsoDateTime;
  preferencesUpdatedAt: IsoDateTime;
  timerMuted: boolean;
  notificationPermissionRequested: boolean;
  lastWeatherId: string | null;
  lastProfileId: string;
  lastBeanId: string | null;
  lastChargeWeightG: number | null;
  lastBatchNumber: number;
  lastBackupAt: IsoDateTime | null;
}

export function createDefaultSettings(unit: TemperatureUnit): Settings {
  return {
    id: 'settings',
    updatedAt: toIsoDateTime(0),
    preferencesUpdatedAt: toIsoDateTime(0),
    unit,
    language: 'system',
    theme: 'system',
    loggingEnabled: true,
    hapticAlertsEnabled: true,
    toneAlertsEnabled: true,
    spokenAlertsEnabled: false,
    historyPlanningEnabled: false,
    timerMuted: false,
    notificationPermissionRequested: false,
    lastWeatherId: null,
    lastProfileId: DEFAULT_PROFILE.id,
    lastBeanId: null,
    lastChargeWeightG: null,
    lastBatchNumber: 0,
    lastBackupAt: null,
  };
}

/** Returns the settings that make the Plan builder open on the selection of `plan`. */
export function getRememberedSelection(
  plan: RoastLog,
): Pick<Settings, 'lastProfileId' | 'lastBeanId' | 'lastChargeWeightG'> {
  return {
    lastProfileId: plan.profileId ?? DEFAULT_PROFILE.id,
    lastBeanId: plan.beanId,
    lastChargeWeightG: plan.chargeWeightG,
  };
}

/** Returns the number that a roast started now would get, or null if it would not be logged. */
export function getUpcomingBatchNumber({ loggingEnabled, lastBatchNumber }: Settings): number | null {
  return loggingEnabled ? lastBatchNumber + 1 : null;
}

/** Returns the app language, and the device's regional variant of it (such as `es-MX`) for numbers and dates. */
export function resolveLanguage(
  preference: Preferences['language'],
  deviceLanguageTags: readonly string[],
): { language: Language; languageTag: string } {
  const candidates = preference === 'system' ? LANGUAGES : [preference];
  for (const languageTag of deviceLanguageTags) {
    const language = candidates.find((candidate) => candidate === languageTag.split('-')[0]);
    if (language) return { language, languageTag };
  }
  return { language: candidates[0], languageTag: candidates[0] };
}

import { LANGUAGES, THEMES, type Preferences, type Settings } from '@domain/settings/settings';

import { createEnumReader, createRecordReader, readBoolean, readTimestamp, readWholeNumber } from './field-readers';

export type BackupSettings = Preferences & Pick<Settings, 'preferencesUpdatedAt' | 'lastBatchNumber'>;

export function selectPreferences(settings: Preferences): Preferences {
  return {
    unit: settings.unit,
    language: settings.language,
    theme: settings.theme,
    loggingEnabled: settings.loggingEnabled,
    hapticAlertsEnabled: settings.hapticAlertsEnabled,
    toneAlertsEnabled: settings.toneAlertsEnabled,
    spokenAlertsEnabled: settings.spokenAlertsEnabled,
    historyPlanningEnabled: settings.historyPlanningEnabled,
  };
}

export function selectBackupSettings(settings: Settings): BackupSettings {
  const { preferencesUpdatedAt, lastBatchNumber } = settings;
  return { ...selectPreferences(settings), preferencesUpdatedAt, lastBatchNumber };
}

export const readBackupSettings = createRecordReader<BackupSettings>({
  unit: createEnumReader(['C', 'F']),
  language: createEnumReader(['system', ...LANGUAGES]),
  theme: createEnumReader(THEMES),
  loggingEnabled: readBoolean,
  hapticAlertsEnabled: readBoolean,
  toneAlertsEnabled: readBoolean,
  spokenAlertsEnabled: readBoolean,
  historyPlanningEnabled: readBoolean,
  preferencesUpdatedAt: readTimestamp,
  lastBatchNumber: readWholeNumber,
});

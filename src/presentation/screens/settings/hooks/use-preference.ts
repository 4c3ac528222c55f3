import { updatePreferences } from '@application/settings/settings-operations';
import type { Preferences } from '@domain/settings/settings';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const app = useApp();
  const value = useAppStore('settings', (settings) => settings[name]);
  return [value, (newValue) => void updatePreferences(app, { [name]: newValue })];
}

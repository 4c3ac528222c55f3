import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import type { AppLifecycle, Device } from '@domain/device/device-ports';
import { resolveLanguage, type Preferences } from '@domain/settings/settings';
import { createFormatter } from '@presentation/base/formatting/create-formatter';
import { FormatterContext } from '@presentation/base/formatting/formatter-context';
import { THEME_BY_NAME, ThemeContext } from '@presentation/base/theme/theme-context';
import { getI18n } from '@presentation/i18n/get-i18n';

import { useDeviceLocale } from './use-device-locale';

interface AppearanceProviderProps extends Pick<Preferences, 'language' | 'theme' | 'unit'> {
  device: Device;
  /** Set to follow a change of the device locale. */
  lifecycle?: AppLifecycle;
  children: ReactNode;
}

/** Provides the theme, the translations and the number and date formats. */
export function AppearanceProvider({
  language,
  theme,
  unit,
  device,
  lifecycle,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { languageTags, uses24HourClock } = useDeviceLocale(device, lifecycle);
  const resolved = resolveLanguage(language, languageTags);

  return (
    <I18nextProvider i18n={getI18n(resolved.language)}>
      <FormatterContext value={createFormatter(resolved.languageTag, unit, uses24HourClock)}>
        <ThemeContext value={THEME_BY_NAME[theme === 'system' ? systemScheme : theme]}>{children}</ThemeContext>
      </FormatterContext>
    </I18nextProvider>
  );
}

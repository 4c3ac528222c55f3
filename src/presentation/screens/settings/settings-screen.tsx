import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@presentation/base/widgets/layout/screen';

import { AboutSection } from './components/about-section';
import { AlertSection } from './components/alert-section';
import { DataSection } from './components/data-section';
import { DisplaySection } from './components/display-section';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <DisplaySection />
      <AlertSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}

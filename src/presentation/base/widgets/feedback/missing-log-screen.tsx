import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@presentation/base/hooks/app-context';
import { Screen } from '@presentation/base/widgets/layout/screen';

import { EmptyState, LoadingState } from './empty-state';

/** Shown by a screen whose log has not loaded yet, or no longer exists. */
export function MissingLogScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useAppStore('logs', (state) => state.isLoaded);
  return (
    <Screen title={title}>
      {isLoaded ? (
        <EmptyState icon="journal-outline" title={t('log.missing.title')} message={t('log.missing.message')} />
      ) : (
        <LoadingState label={t('logs.loading')} />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@presentation/base/widgets/buttons/button';
import { EmptyState } from '@presentation/base/widgets/feedback/empty-state';
import { useAppNavigation } from '@presentation/navigation/routes';
import { useOpenPlanBuilder } from '@presentation/navigation/use-open-plan-builder';

export function NoLogsState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openPlanBuilder = useOpenPlanBuilder();
  return (
    <EmptyState icon="journal-outline" title={t('logs.empty.title')} message={t('logs.empty.message')}>
      <Button icon="flame" label={t('plan.title')} onPress={() => openPlanBuilder()} />
      <Button isSmall variant="plain" label={t('logs.empty.import')} onPress={() => navigation.navigate('Import')} />
    </EmptyState>
  );
}

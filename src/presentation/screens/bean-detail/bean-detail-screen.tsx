import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteBean } from '@application/catalog/catalog-operations';
import { describeBean } from '@presentation/base/formatting/describe-records';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { joinParts } from '@presentation/base/formatting/join-parts';
import { useApp } from '@presentation/base/hooks/app-context';
import { useBean } from '@presentation/base/hooks/use-catalog';
import { Button } from '@presentation/base/widgets/buttons/button';
import { DeleteButton } from '@presentation/base/widgets/buttons/delete-button';
import { IconButton } from '@presentation/base/widgets/buttons/icon-button';
import { Screen } from '@presentation/base/widgets/layout/screen';
import { Column } from '@presentation/base/widgets/layout/stack';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { PageTitle } from '@presentation/base/widgets/text/page-title';
import type { ScreenProps } from '@presentation/navigation/routes';
import { useOpenPlanBuilder } from '@presentation/navigation/use-open-plan-builder';

import { BeanHistory } from './components/bean-history';

export function BeanDetailScreen({ navigation, route }: ScreenProps<'BeanDetail'>): ReactElement | null {
  const { beanId } = route.params;
  const { t } = useTranslation();
  const app = useApp();
  const { formatPercent } = useFormatter();
  const openPlanBuilder = useOpenPlanBuilder();
  const bean = useBean(beanId);
  // The bean is missing only while the screen closes after its deletion.
  if (!bean) return null;

  const deleteAndLeave = (): void => {
    void deleteBean(app, bean);
    navigation.goBack();
  };

  return (
    <Screen
      title={t('bean.label')}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('BeanForm', { beanId })}
          />
          <DeleteButton
            title={t('bean.delete.title')}
            message={t('common.deleteKeepsLogs', { name: bean.name })}
            confirmLabel={t('bean.delete.confirm')}
            onConfirm={deleteAndLeave}
          />
        </>
      }
      footer={<Button icon="flame" label={t('bean.planRoast')} onPress={() => openPlanBuilder({ beanId })} />}
    >
      <Column>
        <PageTitle title={bean.name} />
        <AppText color="textSecondary">
          {joinParts(
            describeBean(t, bean),
            bean.moisturePct !== null && t('bean.moistureValue', { moisture: formatPercent(bean.moisturePct) }),
          )}
        </AppText>
      </Column>
      <BeanHistory beanId={beanId} />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateBeanStatistics } from '@domain/beans/bean-statistics';
import { MAX_RATING } from '@domain/roast/roast-log';
import { NO_VALUE } from '@presentation/base/formatting/format-duration';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { useAppStore } from '@presentation/base/hooks/app-context';
import { Button } from '@presentation/base/widgets/buttons/button';
import { StatTile } from '@presentation/base/widgets/cards/stat-tile';
import { EmptyState, LoadingState } from '@presentation/base/widgets/feedback/empty-state';
import { Grid } from '@presentation/base/widgets/layout/grid';
import { Section } from '@presentation/base/widgets/layout/section';
import { Caption } from '@presentation/base/widgets/text/app-text';
import { useAppNavigation } from '@presentation/navigation/routes';

import { BestRoast } from './best-roast';
import { RoastTrendChart } from './roast-trend-chart';

export function BeanHistory({ beanId }: { beanId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatNumber, formatRatio } = useFormatter();
  const logs = useAppStore('logs', (state) => state.logs);
  const isLoaded = useAppStore('logs', (state) => state.isLoaded);
  const { roasts, meanRating, meanWeightLossPct, meanDevelopmentRatioPct, bestRoast } = calculateBeanStatistics(
    logs,
    beanId,
  );

  if (!isLoaded) return <LoadingState label={t('logs.loading')} />;
  if (roasts.length === 0)
    return (
      <EmptyState icon="analytics-outline" title={t('bean.noRoasts.title')} message={t('bean.noRoasts.message')} />
    );

  return (
    <>
      <Grid>
        <StatTile value={formatNumber(roasts.length)} label={t('bean.statistics.roastCount')} />
        <StatTile
          value={meanRating === null ? NO_VALUE : `${formatNumber(meanRating)}\u00a0/\u00a0${MAX_RATING}`}
          label={t('bean.statistics.rating')}
        />
        <StatTile value={formatRatio(meanWeightLossPct)} label={t('bean.statistics.weightLoss')} />
        <StatTile value={formatRatio(meanDevelopmentRatioPct)} label={t('bean.statistics.developmentRatio')} />
      </Grid>
      <Section title={t('bean.trend.title')}>
        {roasts.length > 1 ? <RoastTrendChart roasts={roasts} /> : <Caption>{t('bean.trend.sparse')}</Caption>}
      </Section>
      <Section title={t('bean.best.title')}>
        {bestRoast ? <BestRoast log={bestRoast} /> : <Caption>{t('bean.best.none')}</Caption>}
      </Section>
      <Button
        isSmall
        variant="plain"
        label={t('bean.showLogs')}
        onPress={() => navigation.navigate('Logs', { beanId })}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CompletedRoast } from '@domain/roast/roast-log';
import { getActualDurations } from '@domain/roast/roast-metrics';
import { useLogNames } from '@presentation/base/hooks/use-catalog';
import { Button } from '@presentation/base/widgets/buttons/button';
import { LogCard } from '@presentation/base/widgets/roast/log-card';
import { WeatherAttribution } from '@presentation/base/widgets/roast/weather-attribution';
import { Caption } from '@presentation/base/widgets/text/app-text';
import { getLogPlanParams } from '@presentation/navigation/plan-params';
import { useAppNavigation } from '@presentation/navigation/routes';
import { useOpenPlanBuilder } from '@presentation/navigation/use-open-plan-builder';

export function BestRoast({ log }: { log: CompletedRoast }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const names = useLogNames();
  const openPlanBuilder = useOpenPlanBuilder();
  return (
    <>
      <LogCard log={log} names={names} onPress={() => navigation.navigate('LogDetail', { logId: log.id })} />
      {getActualDurations(log) ? (
        <Button
          isSmall
          variant="tonal"
          icon="repeat"
          label={t('bean.best.repeat')}
          onPress={() => openPlanBuilder({ ...getLogPlanParams(log), repeatedLogId: log.id })}
        />
      ) : (
        <Caption>{t('bean.best.incomplete')}</Caption>
      )}
      {log.weatherSource === 'forecast' && <WeatherAttribution />}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CompletedRoast } from '@domain/roast/roast-log';
import { calculateDevelopmentRatioPct, calculateWeightLossPct } from '@domain/roast/roast-metrics';
import { formatDuration, NO_VALUE } from '@presentation/base/formatting/format-duration';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { StatTile } from '@presentation/base/widgets/cards/stat-tile';
import { Grid } from '@presentation/base/widgets/layout/grid';
import { WeatherAttribution } from '@presentation/base/widgets/roast/weather-attribution';

export function LogStatistics({ log }: { log: CompletedRoast }): ReactElement {
  const { t } = useTranslation();
  const { formatRatio, formatConditions } = useFormatter();
  return (
    <>
      <Grid>
        <StatTile value={formatDuration(log.totalSec)} label={t('roast.totalTime')} />
        <StatTile value={formatRatio(calculateDevelopmentRatioPct(log))} label={t('roast.developmentRatio')} />
        <StatTile value={formatRatio(calculateWeightLossPct(log))} label={t('roast.weightLoss')} />
        <StatTile
          value={formatConditions(log.weatherTempC, log.weatherHumidityPct) || NO_VALUE}
          label={
            log.difficultyIndex === null ? t('weather.label') : t('difficulty.value', { index: log.difficultyIndex })
          }
        />
      </Grid>
      {log.weatherSource === 'forecast' && <WeatherAttribution />}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeatherConditions } from '@domain/weather/weather-conditions';
import { summarizeWeather } from '@domain/weather/weather-summary';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { AppText } from '@presentation/base/widgets/text/app-text';

/** Says in one sentence how `conditions` change Drying. */
export function WeatherEffect({ conditions }: { conditions: WeatherConditions }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { temperature, humidity, dryingEffect, dryingChangePct } = summarizeWeather(conditions);
  return (
    <AppText variant="control">
      {t(`weather.effect.${dryingEffect}`, {
        conditions: t(`weather.summary.${temperature}.${humidity}`),
        change: formatPercent(dryingChangePct),
      })}
    </AppText>
  );
}

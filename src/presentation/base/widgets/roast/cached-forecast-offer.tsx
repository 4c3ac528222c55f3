import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { saveForecastHour } from '@application/weather/weather-operations';
import { findCurrentHour } from '@domain/weather/roasting-hours';
import { findCachedForecast, isSnapshotStale } from '@domain/weather/weather-snapshot';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { useCurrentSnapshot } from '@presentation/base/hooks/use-current-snapshot';
import { useNow } from '@presentation/base/hooks/use-now';
import { Notice } from '@presentation/base/widgets/feedback/notice';
import { Column } from '@presentation/base/widgets/layout/stack';

import { WeatherAttribution } from './weather-attribution';

/** Offline with a stale snapshot, offers the cached forecast for the current hour. */
export function CachedForecastOffer({ onAccept }: { onAccept?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const app = useApp();
  const { formatConditions, formatTime } = useFormatter();
  const snapshot = useCurrentSnapshot();
  const isOnline = useAppStore('weather', (weather) => weather.isOnline);
  const cachedForecast = useAppStore('records', ({ snapshots }) => findCachedForecast(snapshots));
  const now = useNow(snapshot?.expiresAt);

  if (isOnline || !snapshot || !cachedForecast || !isSnapshotStale(snapshot, now)) return null;
  const hour = findCurrentHour(cachedForecast.hourly, now);
  if (!hour) return null;

  const acceptOffer = (): void => {
    void saveForecastHour(app, hour, cachedForecast.hourly);
    onAccept?.();
  };
  return (
    <Column gap="xs">
      <Notice
        icon="time-outline"
        message={t('weather.cachedOffer', {
          time: formatTime(hour.startsAt),
          conditions: formatConditions(hour.temperatureC, hour.humidityPct),
        })}
        action={{ label: t('weather.useCached'), onPress: acceptOffer }}
      />
      <WeatherAttribution />
    </Column>
  );
}

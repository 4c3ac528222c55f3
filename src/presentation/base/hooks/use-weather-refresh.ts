import { useTranslation } from 'react-i18next';

import { refreshWeather, type RefreshFailure } from '@application/weather/weather-operations';
import { showErrorToast } from '@presentation/base/widgets/feedback/toast';

import { useApp, useAppStore } from './app-context';

const LOCATION_FAILURES = ['permissionDenied', 'permissionBlocked', 'servicesOff', 'positionUnavailable'] as const;

export function isLocationFailure(failure: RefreshFailure | undefined): failure is (typeof LOCATION_FAILURES)[number] {
  return LOCATION_FAILURES.some((locationFailure) => locationFailure === failure);
}

interface WeatherRefresh {
  isRefreshing: boolean;
  /** Resolves to the failure, or null. A failure that is not about the location is shown as a toast. */
  runRefresh: () => Promise<RefreshFailure | null>;
}

export function useWeatherRefresh(): WeatherRefresh {
  const { t } = useTranslation();
  const app = useApp();
  const isRefreshing = useAppStore('weather', (weather) => weather.isRefreshing);

  async function runRefresh(): Promise<RefreshFailure | null> {
    const result = await refreshWeather(app);
    if (result.ok) return null;
    if (!isLocationFailure(result.error)) showErrorToast(t(`weather.failure.${result.error}`));
    return result.error;
  }

  return { isRefreshing, runRefresh };
}

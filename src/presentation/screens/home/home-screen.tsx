import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@presentation/base/hooks/app-context';
import { useCurrentSnapshot } from '@presentation/base/hooks/use-current-snapshot';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Screen } from '@presentation/base/widgets/layout/screen';
import { Badge } from '@presentation/base/widgets/text/badge';
import { CachedForecastOffer } from '@presentation/base/widgets/roast/cached-forecast-offer';
import { useOpenPlanBuilder } from '@presentation/navigation/use-open-plan-builder';

import { ActiveRoastCard } from './components/active-roast-card';
import { EasiestHourCard } from './components/easiest-hour-card';
import { NoWeatherCard } from './components/no-weather-card';
import { SavedPlans } from './components/saved-plans';
import { ShortcutTiles } from './components/shortcut-tiles';
import { UnreadableDataNotice } from './components/unreadable-data-notice';
import { WeatherCard } from './components/weather-card';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const snapshot = useCurrentSnapshot();
  const isOnline = useAppStore('weather', (weather) => weather.isOnline);
  const openPlanBuilder = useOpenPlanBuilder();

  return (
    <Screen
      isRoot
      title="Roastcast"
      actions={!isOnline && <Badge tone="warning" label={t('home.offline')} />}
      footer={<Button icon="flame" label={t('plan.title')} onPress={() => openPlanBuilder()} />}
    >
      <UnreadableDataNotice />
      <ActiveRoastCard />
      {snapshot ? <WeatherCard snapshot={snapshot} /> : <NoWeatherCard />}
      <CachedForecastOffer />
      {snapshot && <EasiestHourCard hourly={snapshot.hourly} />}
      <ShortcutTiles />
      <SavedPlans />
    </Screen>
  );
}

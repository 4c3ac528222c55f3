import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { saveManualWeather } from '@application/weather/weather-operations';
import { convertFromCelsius } from '@domain/weather/weather-conditions';
import { createWeatherFormSchema, readWeatherForm, type WeatherForm } from '@domain/weather/weather-form';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { createResolver } from '@presentation/base/forms/create-resolver';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { useCurrentSnapshot } from '@presentation/base/hooks/use-current-snapshot';
import { useDiscardGuard } from '@presentation/base/hooks/use-discard-guard';
import { useValidatedForm } from '@presentation/base/hooks/use-validated-form';
import { useWeatherRefresh } from '@presentation/base/hooks/use-weather-refresh';
import { Button } from '@presentation/base/widgets/buttons/button';
import { TemperatureField } from '@presentation/base/widgets/inputs/temperature-field';
import { TextField } from '@presentation/base/widgets/inputs/text-field';
import { Screen } from '@presentation/base/widgets/layout/screen';
import { CachedForecastOffer } from '@presentation/base/widgets/roast/cached-forecast-offer';
import { AppText } from '@presentation/base/widgets/text/app-text';
import type { ScreenProps } from '@presentation/navigation/routes';

import { DifficultyPreview } from './components/difficulty-preview';
import { LocationFailureNotice } from './components/location-failure-notice';

export function ManualWeatherScreen({ navigation, route }: ScreenProps<'ManualWeather'>): ReactElement {
  const { failure, nextPlan } = route.params;
  const { t } = useTranslation();
  const app = useApp();
  const { formatInput } = useFormatter();
  const unit = useAppStore('settings', (settings) => settings.unit);
  const snapshot = useCurrentSnapshot();
  const { isRefreshing, runRefresh } = useWeatherRefresh();

  const lastEntry = snapshot?.source === 'manual' ? snapshot : null;
  const { control, handleSubmit } = useValidatedForm<WeatherForm>(createResolver(createWeatherFormSchema(unit, true)), {
    temperature: formatInput(lastEntry && convertFromCelsius(lastEntry.temperatureC, unit)),
    humidity: formatInput(lastEntry && lastEntry.humidityPct),
  });
  const { leaveScreen, discardSheet } = useDiscardGuard(control);

  function closeScreen(): void {
    leaveScreen(() => (nextPlan ? navigation.replace('PlanBuilder', nextPlan) : navigation.goBack()));
  }

  function saveWeather(form: WeatherForm): void {
    const conditions = readWeatherForm(form, unit);
    if (conditions) void saveManualWeather(app, conditions);
    closeScreen();
  }

  async function fetchLocalWeather(): Promise<void> {
    const newFailure = await runRefresh();
    if (!navigation.isFocused()) return;
    if (newFailure) navigation.setParams({ failure: newFailure });
    else closeScreen();
  }

  return (
    <Screen
      title={t('weather.manualTitle')}
      footer={<Button label={t('common.save')} onPress={() => void handleSubmit(saveWeather)()} />}
    >
      <LocationFailureNotice failure={failure} />
      <CachedForecastOffer onAccept={closeScreen} />
      <AppText color="textSecondary">{nextPlan ? t('weather.neededForPlan') : t('weather.manualHelp')}</AppText>
      <TemperatureField control={control} name="temperature" />
      <TextField control={control} name="humidity" kind="decimal" label={t('weather.humidity')} unit="%" />
      <DifficultyPreview control={control} unit={unit} />
      {(nextPlan !== undefined || failure !== undefined) && (
        <Button
          isSmall
          variant="plain"
          icon="navigate-outline"
          label={t('weather.useLocation')}
          isBusy={isRefreshing}
          onPress={() => void fetchLocalWeather()}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

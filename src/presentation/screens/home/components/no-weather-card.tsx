import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii } from '@presentation/base/theme/metrics';
import { Card } from '@presentation/base/widgets/cards/card';
import { EmptyState } from '@presentation/base/widgets/feedback/empty-state';

import { WeatherActions } from './weather-actions';

export function NoWeatherCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <EmptyState icon="partly-sunny-outline" title={t('home.noWeather.title')} message={t('home.noWeather.message')} />
      <WeatherActions refreshVariant="tonal" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.largeCard, gap: 4 },
});

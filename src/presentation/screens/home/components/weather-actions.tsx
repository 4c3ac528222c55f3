import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isLocationFailure, useWeatherRefresh } from '@presentation/base/hooks/use-weather-refresh';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Row } from '@presentation/base/widgets/layout/stack';
import { useAppNavigation } from '@presentation/navigation/routes';

export function WeatherActions({ refreshVariant }: { refreshVariant: 'tonal' | 'outlined' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isRefreshing, refresh } = useWeatherRefresh();

  async function refreshOrEnterManually(): Promise<void> {
    const failure = await refresh();
    const shouldEnterManually = failure !== null && (failure === 'offline' || isLocationFailure(failure));
    // A slow failure must not pull the user away from a screen that they opened in the meantime.
    if (shouldEnterManually && navigation.isFocused()) navigation.navigate('ManualWeather', { failure });
  }

  return (
    <Row canWrap>
      <View style={styles.action}>
        <Button
          isSmall
          variant={refreshVariant}
          icon="refresh"
          label={t('weather.refresh')}
          isBusy={isRefreshing}
          onPress={() => void refreshOrEnterManually()}
        />
      </View>
      <View style={styles.action}>
        <Button
          isSmall
          variant="outlined"
          icon="create-outline"
          label={t('weather.enterManually')}
          onPress={() => navigation.navigate('ManualWeather', {})}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1 },
});

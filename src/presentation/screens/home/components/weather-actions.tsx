import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isLocationFailure, useWeatherRefresh } from '@presentation/base/hooks/use-weather-refresh';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Row } from '@presentation/base/widgets/layout/stack';
import { useAppNavigation } from '@presentation/navigation/routes';

/** On a narrower screen, the buttons fit side by side only without their icons. */
const MIN_WIDTH_WITH_ICONS = 390;

export function WeatherActions({ refreshVariant }: { refreshVariant: 'tonal' | 'outlined' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isRefreshing, runRefresh } = useWeatherRefresh();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;

  async function refreshOrEnterManually(): Promise<void> {
    const failure = await runRefresh();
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
          icon={hasIcons ? 'refresh' : undefined}
          label={t('weather.refresh')}
          isBusy={isRefreshing}
          onPress={() => void refreshOrEnterManually()}
        />
      </View>
      <View style={styles.action}>
        <Button
          isSmall
          variant="outlined"
          icon={hasIcons ? 'create-outline' : undefined}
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

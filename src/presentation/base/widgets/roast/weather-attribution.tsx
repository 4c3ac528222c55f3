import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApp } from '@presentation/base/hooks/app-context';
import { spacing } from '@presentation/base/theme/metrics';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { Caption } from '@presentation/base/widgets/text/app-text';

const OPEN_METEO_URL = 'https://open-meteo.com/';

/** Open-Meteo's CC BY 4.0 license requires this link beside every display of its data. */
export function WeatherAttribution(): ReactElement {
  const { t } = useTranslation();
  const { device } = useApp().services;
  return (
    <Touchable role="link" hitSlop={spacing.md} onPress={() => device.openUrl(OPEN_METEO_URL)} style={styles.link}>
      <Caption isCentered maxFontSizeMultiplier={1.3} style={styles.text}>
        {t('weather.attribution')}
      </Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', paddingVertical: 1 },
  text: { fontSize: 12, textDecorationLine: 'underline' },
});

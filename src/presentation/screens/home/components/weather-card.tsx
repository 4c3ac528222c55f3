import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { calculateDifficultyIndex } from '@domain/plan/difficulty';
import { countCalendarDays } from '@domain/time/iso-date-time';
import { convertFromCelsius } from '@domain/weather/weather-conditions';
import { isSnapshotStale, type WeatherSnapshot } from '@domain/weather/weather-snapshot';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { useAppStore } from '@presentation/base/hooks/app-context';
import { useNow } from '@presentation/base/hooks/use-now';
import { WEATHER_GRADIENT } from '@presentation/base/theme/colors';
import { radii, spacing } from '@presentation/base/theme/metrics';
import { THEME_BY_NAME, ThemeContext } from '@presentation/base/theme/theme-context';
import { Column, Row } from '@presentation/base/widgets/layout/stack';
import { DifficultyGauge } from '@presentation/base/widgets/roast/difficulty-gauge';
import { WeatherAttribution } from '@presentation/base/widgets/roast/weather-attribution';
import { WeatherEffect } from '@presentation/base/widgets/roast/weather-effect';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';
import { Badge } from '@presentation/base/widgets/text/badge';
import { Icon } from '@presentation/base/widgets/text/icon';

import { WeatherActions } from './weather-actions';

interface SnapshotProps {
  snapshot: WeatherSnapshot;
}

function SnapshotOrigin({ snapshot }: SnapshotProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDay } = useFormatter();
  const now = useNow(snapshot.expiresAt);
  const instant = snapshot.forecastHourAt ?? snapshot.fetchedAt;
  const time =
    countCalendarDays(instant, now) === 0 ? formatTime(instant) : `${formatDay(instant)}, ${formatTime(instant)}`;
  return (
    <Row canWrap style={styles.origin}>
      {isSnapshotStale(snapshot, now) && <Badge tone="warning" label={t('weather.stale')} />}
      <Caption style={styles.shrinkable}>
        {t(`weather.origin.${snapshot.forecastHourAt ? 'cached' : snapshot.source}`, { time })}
      </Caption>
    </Row>
  );
}

const MAX_TEMPERATURE_FONT_SIZE = 58;
/** The margins, the card's padding and the gauge. */
const WIDTH_BESIDE_TEMPERATURE = 176;
/** In em: the widest digit, and the unit at half size. */
const DIGIT_WIDTH_EM = 0.6;
const UNIT_WIDTH_EM = 0.8;

/** The font shrinks for a long value on a narrow screen, so that the unit stays on its line. */
function Temperature({ temperatureC }: { temperatureC: number }): ReactElement {
  const { formatNumber } = useFormatter();
  const { width } = useWindowDimensions();
  const unit = useAppStore('settings', (settings) => settings.unit);
  const text = formatNumber(convertFromCelsius(temperatureC, unit));
  const fittedSize = (width - WIDTH_BESIDE_TEMPERATURE) / (text.length * DIGIT_WIDTH_EM + UNIT_WIDTH_EM);
  const fontSize = Math.min(MAX_TEMPERATURE_FONT_SIZE, fittedSize);

  return (
    <AppText variant="figure" allowFontScaling={false} style={[styles.temperature, { fontSize }]}>
      {text}
      <AppText
        variant="title"
        allowFontScaling={false}
        style={[styles.temperature, { fontSize: fontSize / 2 }]}
      >{`\u00a0°${unit}`}</AppText>
    </AppText>
  );
}

export function WeatherCard({ snapshot }: SnapshotProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();

  return (
    <ThemeContext value={THEME_BY_NAME.weatherCard}>
      <LinearGradient colors={WEATHER_GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
        <Row>
          <Column isFlexible>
            <SnapshotOrigin snapshot={snapshot} />
            <Temperature temperatureC={snapshot.temperatureC} />
            <Row gap="xs">
              <Icon name="water" size={15} color="textPrimary" />
              <AppText variant="bodyStrong" style={styles.shrinkable}>
                {t('weather.humidityValue', { humidity: formatPercent(snapshot.humidityPct) })}
              </AppText>
            </Row>
          </Column>
          <DifficultyGauge difficultyIndex={calculateDifficultyIndex(snapshot)} />
        </Row>
        <WeatherEffect conditions={snapshot} />
        <WeatherActions refreshVariant="outlined" />
        {snapshot.source === 'forecast' && <WeatherAttribution />}
      </LinearGradient>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.largeCard, padding: spacing.lg, gap: spacing.md },
  origin: { rowGap: 2 },
  shrinkable: { flexShrink: 1 },
  temperature: { lineHeight: 70 },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDifficultyLevel } from '@domain/plan/difficulty';
import { countCalendarDays, type IsoDateTime } from '@domain/time/iso-date-time';
import { findEasiestHour, getRoastingHours, type RoastingHour } from '@domain/weather/roasting-hours';
import type { HourlyForecast } from '@domain/weather/weather-snapshot';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { joinParts } from '@presentation/base/formatting/join-parts';
import { useNow } from '@presentation/base/hooks/use-now';
import { sizes, spacing } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { Card } from '@presentation/base/widgets/cards/card';
import { Row } from '@presentation/base/widgets/layout/stack';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';
import { Badge } from '@presentation/base/widgets/text/badge';

const MIN_BAR_HEIGHT = 8;
const MAX_BAR_HEIGHT = 38;
/** The chart is scaled to at least this index, so that an easy day has low bars. */
const MIN_SCALE_INDEX = 40;
const HOURS_PER_AXIS_LABEL = 4;

export function EasiestHourCard({ hourly }: { hourly: readonly HourlyForecast[] }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime, formatDay, formatConditions } = useFormatter();
  const now = useNow();
  const [selectedStartsAt, setSelectedStartsAt] = useState<IsoDateTime | null>(null);

  const hours = getRoastingHours(hourly, now);
  const easiestHour = findEasiestHour(hours);
  if (!easiestHour) return null;

  const selectedHour = hours.find(({ startsAt }) => startsAt === selectedStartsAt);
  const scaleIndex = Math.max(MIN_SCALE_INDEX, ...hours.map(({ difficultyIndex }) => difficultyIndex));

  const formatAxisLabel = ({ startsAt }: RoastingHour): string =>
    startsAt <= now ? t('home.hours.now') : formatTime(startsAt);
  const formatHour = (hour: RoastingHour): string => {
    const dayCount = countCalendarDays(now, hour.startsAt);
    if (dayCount <= 0) return formatAxisLabel(hour);
    return `${dayCount === 1 ? t('home.hours.tomorrow') : formatDay(hour.startsAt)} ${formatTime(hour.startsAt)}`;
  };
  const describeHour = (hour: RoastingHour): string =>
    joinParts(
      formatHour(hour),
      formatConditions(hour.temperatureC, hour.humidityPct),
      t('difficulty.value', { index: hour.difficultyIndex }),
    );
  const getBarColor = (hour: RoastingHour): string => {
    if (hour === easiestHour) return colors.primary;
    return hour === selectedHour ? colors.textSecondary : `${colors.phaseMaillard}4D`;
  };

  return (
    <Card style={styles.card}>
      <Row isSpread>
        <AppText role="heading" variant="bodyStrong">
          {t('home.hours.title')}
        </AppText>
        <Badge
          label={joinParts(formatHour(easiestHour), t(`difficulty.${getDifficultyLevel(easiestHour.difficultyIndex)}`))}
        />
      </Row>
      <View style={styles.chart}>
        {hours.map((hour) => (
          <Touchable
            key={hour.startsAt}
            aria-label={describeHour(hour)}
            onPress={() => setSelectedStartsAt(hour === selectedHour ? null : hour.startsAt)}
            style={styles.barTarget}
          >
            <View
              style={[
                styles.bar,
                {
                  backgroundColor: getBarColor(hour),
                  height: MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * hour.difficultyIndex) / scaleIndex,
                },
              ]}
            />
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {hours.map(
          (hour, index) =>
            index % HOURS_PER_AXIS_LABEL === 0 && (
              <Caption
                key={hour.startsAt}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={[styles.axisLabel, { flex: Math.min(HOURS_PER_AXIS_LABEL, hours.length - index) }]}
              >
                {formatAxisLabel(hour)}
              </Caption>
            ),
        )}
      </View>
      {selectedHour && <AppText variant="captionStrong">{describeHour(selectedHour)}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  chart: { flexDirection: 'row', marginHorizontal: -2 },
  barTarget: { flex: 1, height: sizes.touchTarget, justifyContent: 'flex-end', paddingHorizontal: 2 },
  bar: { borderRadius: 5 },
  axis: { flexDirection: 'row' },
  axisLabel: { fontSize: 12 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { calculateUnadjustedDurations } from '@domain/plan/calculate-roast-plan';
import { calculateDifficultyIndex } from '@domain/plan/difficulty';
import { PHASES, sumPhaseDurations, type Phase } from '@domain/plan/phase';
import type { PlanSelection, PlanTimes } from '@domain/plan/planned-roast';
import { isSnapshotStale, type WeatherSnapshot } from '@domain/weather/weather-snapshot';
import { formatDuration, formatSignedDuration } from '@presentation/base/formatting/format-duration';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { joinParts } from '@presentation/base/formatting/join-parts';
import { useNow } from '@presentation/base/hooks/use-now';
import { spacing } from '@presentation/base/theme/metrics';
import { TEXT_STYLES } from '@presentation/base/theme/typography';
import { Card } from '@presentation/base/widgets/cards/card';
import { Notice } from '@presentation/base/widgets/feedback/notice';
import { Section } from '@presentation/base/widgets/layout/section';
import { Column, Row } from '@presentation/base/widgets/layout/stack';
import { TextWithAside } from '@presentation/base/widgets/layout/text-with-aside';
import { DividedRows } from '@presentation/base/widgets/lists/row-group';
import { DifficultyGauge } from '@presentation/base/widgets/roast/difficulty-gauge';
import { PhaseBar, PhaseDot } from '@presentation/base/widgets/roast/phase-bar';
import { WeatherAttribution } from '@presentation/base/widgets/roast/weather-attribution';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';
import { Badge } from '@presentation/base/widgets/text/badge';

import { describePhaseFactors } from '../describe-phase-factors';

interface PlanPreviewProps {
  selection: PlanSelection;
  times: PlanTimes;
  weather: WeatherSnapshot;
}

function PhaseRow({ phase, selection, times, weather }: PlanPreviewProps & { phase: Phase }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const durationSec = times.durations[`${phase}Sec`];
  const deltaSec = durationSec - calculateUnadjustedDurations(selection.profile, selection.baseTotalSec)[`${phase}Sec`];

  return (
    <Row accessible gap="md" style={styles.phaseRow}>
      <Row style={styles.dot}>
        <PhaseDot phase={phase} />
      </Row>
      <Column isFlexible>
        <Row isSpread>
          <AppText variant="bodyStrong">{t(`phase.${phase}`)}</AppText>
          <Row gap="md">
            {deltaSec !== 0 && <Badge label={formatSignedDuration(deltaSec)} />}
            <AppText variant="header" isTabular>
              {formatDuration(durationSec)}
            </AppText>
          </Row>
        </Row>
        <Caption>{describePhaseFactors(t, formatter, { phase, basis: times.basis, selection, weather })}</Caption>
      </Column>
    </Row>
  );
}

export function PlanPreview(props: PlanPreviewProps): ReactElement {
  const { selection, times, weather } = props;
  const { t } = useTranslation();
  const { formatConditions } = useFormatter();
  const now = useNow(weather.expiresAt);
  const { durations } = times;

  return (
    <Section title={joinParts(t('plan.today'), formatConditions(weather.temperatureC, weather.humidityPct))}>
      {isSnapshotStale(weather, now) && <Notice tone="warning" icon="time-outline" message={t('plan.staleWeather')} />}
      <Card style={styles.card}>
        <TextWithAside aside={<DifficultyGauge difficultyIndex={calculateDifficultyIndex(weather, selection.bean)} />}>
          <Caption>{t('plan.estimatedTotal')}</Caption>
          <AppText variant="figure" isTabular>
            {formatDuration(sumPhaseDurations(durations))}
          </AppText>
          <Caption>
            {t('plan.firstCrackAt', { time: formatDuration(durations.dryingSec + durations.maillardSec) })}
          </Caption>
        </TextWithAside>
        <Column gap="xs">
          <PhaseBar durations={durations} height={20} />
          <DividedRows>
            {PHASES.map((phase) => (
              <PhaseRow key={phase} {...props} phase={phase} />
            ))}
          </DividedRows>
        </Column>
      </Card>
      {weather.source === 'forecast' && <WeatherAttribution />}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  phaseRow: { alignItems: 'flex-start', paddingVertical: spacing.sm },
  dot: { height: TEXT_STYLES.header.lineHeight },
});

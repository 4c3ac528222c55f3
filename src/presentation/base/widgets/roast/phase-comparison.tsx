import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { clamp, type Range } from '@core/math';
import { PHASES, type Phase } from '@domain/plan/phase';
import { calculateSharePct } from '@domain/roast/roast-metrics';
import { formatDuration, formatSignedDuration } from '@presentation/base/formatting/format-duration';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { spacing } from '@presentation/base/theme/metrics';
import { Card } from '@presentation/base/widgets/cards/card';
import { Column, Row } from '@presentation/base/widgets/layout/stack';
import { DividedRows } from '@presentation/base/widgets/lists/row-group';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';

import { PhaseBar, PhaseDot } from './phase-bar';
import type { PhaseTimes } from './phase-times';

/** The three value columns have one width, so that they line up across the rows. */
const COLUMN_WIDTH_SHARE = 0.14;
const COLUMN_WIDTH_RANGE: Range = { min: 44, max: 80 };
/** Lets a time of five characters fit the widest column. */
const MAX_TIME_FONT_SCALE = 1.7;

interface LabelledTimes extends PhaseTimes {
  label: string;
}

interface PhaseComparisonProps {
  /** Null shows `subject` alone. */
  reference: LabelledTimes | null;
  subject: LabelledTimes;
}

function LabelledBar({
  times,
  scaleSec,
  isMuted,
}: {
  times: LabelledTimes;
  scaleSec: number;
  isMuted: boolean;
}): ReactElement {
  const textProps = isMuted
    ? ({ variant: 'caption', color: 'textSecondary' } as const)
    : ({ variant: 'captionStrong' } as const);
  return (
    <Column gap="xs">
      <Row>
        <AppText {...textProps} numberOfLines={2} style={styles.barLabel}>
          {times.label}
        </AppText>
        <AppText {...textProps} isTabular>
          {formatDuration(times.totalSec)}
        </AppText>
      </Row>
      <PhaseBar durations={times.durations} totalSec={times.totalSec} scaleSec={scaleSec} isMuted={isMuted} />
    </Column>
  );
}

/** One phase, or the whole roast if `phase` is null. */
function ComparisonRow({ phase, reference, subject }: PhaseComparisonProps & { phase: Phase | null }): ReactElement {
  const { t } = useTranslation();
  const { formatRatio, formatSignedPercent } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const column = { minWidth: clamp(width * COLUMN_WIDTH_SHARE * fontScale, COLUMN_WIDTH_RANGE) };
  const getSec = (times: PhaseTimes): number | null => (phase ? times.durations[`${phase}Sec`] : times.totalSec);
  const subjectSec = getSec(subject);
  const referenceSec = reference && getSec(reference);
  const differenceSec = subjectSec === null || referenceSec === null ? null : subjectSec - referenceSec;
  const differencePct = calculateSharePct(differenceSec, referenceSec ?? 0);
  const sharePct = phase && calculateSharePct(subjectSec, subject.totalSec);

  return (
    <Row accessible isSpread style={styles.row}>
      <Row>
        {phase && <PhaseDot phase={phase} />}
        <Column>
          <AppText variant="control">{phase ? t(`phase.${phase}`) : t('roast.total')}</AppText>
          {sharePct !== null && <Caption>{formatRatio(sharePct)}</Caption>}
        </Column>
      </Row>
      <Row gap="xs" style={styles.values}>
        {reference && (
          <AppText
            color="textSecondary"
            isTabular
            maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
            style={[styles.time, column]}
          >
            {formatDuration(referenceSec)}
          </AppText>
        )}
        <AppText
          variant="bodyStrong"
          isTabular
          maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
          style={[styles.time, column]}
        >
          {formatDuration(subjectSec)}
        </AppText>
        {reference && (
          <Column style={[styles.difference, column]}>
            {differenceSec !== null && (
              <AppText variant="captionStrong" isTabular>
                {formatSignedDuration(differenceSec)}
              </AppText>
            )}
            {differencePct !== null && <Caption isTabular>{formatSignedPercent(Math.round(differencePct))}</Caption>}
          </Column>
        )}
      </Row>
    </Row>
  );
}

/** Two phase bars on one scale, with the differences of `subject` from `reference`. */
export function PhaseComparison({ reference, subject }: PhaseComparisonProps): ReactElement {
  const scaleSec = Math.max(subject.totalSec, reference?.totalSec ?? 0);
  return (
    <Card style={styles.card}>
      {reference && <LabelledBar times={reference} scaleSec={scaleSec} isMuted />}
      <LabelledBar times={subject} scaleSec={scaleSec} isMuted={false} />
      <DividedRows>
        {PHASES.map((phase) => (
          <ComparisonRow key={phase} phase={phase} reference={reference} subject={subject} />
        ))}
        {reference && <ComparisonRow phase={null} reference={reference} subject={subject} />}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  barLabel: { flex: 1 },
  row: { minHeight: 52, paddingVertical: spacing.sm, columnGap: 0 },
  values: { flexGrow: 1, maxWidth: '100%', justifyContent: 'flex-end' },
  time: { textAlign: 'right' },
  difference: { alignItems: 'flex-end' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PHASES, type Phase } from '@domain/plan/phase';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { PHASE_COLOR_NAMES } from '@presentation/base/theme/colors';
import { radii } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';

/** How the three labels under a phase bar are aligned. */
export const PHASE_LABEL_ALIGNMENTS = { drying: 'flex-start', maillard: 'center', development: 'flex-end' } as const;

/** A null phase was not recorded. */
export type OptionalPhaseDurations = Record<`${Phase}Sec`, number | null>;

interface PhaseBarProps {
  durations: OptionalPhaseDurations;
  /** Time that belongs to no recorded phase is drawn in a neutral color. */
  totalSec?: number;
  /** The duration of the full width, to draw several bars on one scale. */
  scaleSec?: number;
  height?: number;
  isMuted?: boolean;
}

export function PhaseBar({ durations, totalSec = 0, scaleSec = 0, height = 14, isMuted }: PhaseBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const segments = PHASES.map((phase) => ({
    color: colors[PHASE_COLOR_NAMES[phase]],
    durationSec: durations[`${phase}Sec`] ?? 0,
  }));
  const recordedSec = segments.reduce((sum, { durationSec }) => sum + durationSec, 0);
  // Only the phases before Development can be missing between two known times.
  segments.splice(2, 0, { color: colors.border, durationSec: totalSec - recordedSec });

  const barSec = Math.max(totalSec, recordedSec);
  const summary = PHASES.map((phase) => `${t(`phase.${phase}`)} ${formatDuration(durations[`${phase}Sec`])}`).join(
    ', ',
  );
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={[
        styles.bar,
        { height, width: `${scaleSec > barSec ? (barSec / scaleSec) * 100 : 100}%` },
        isMuted && styles.muted,
      ]}
    >
      {segments.map(
        ({ color, durationSec }, index) =>
          durationSec > 0 && (
            <View key={index} style={[styles.segment, { flex: durationSec, backgroundColor: color }]} />
          ),
      )}
    </View>
  );
}

export function PhaseDot({ phase }: { phase: Phase }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[PHASE_COLOR_NAMES[phase]] }]} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  muted: { opacity: 0.5 },
  segment: { minWidth: 3, borderRadius: 6 },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});

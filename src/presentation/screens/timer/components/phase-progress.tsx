import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { PHASES, type Phase } from '@domain/plan/phase';
import { getPhaseStartSec } from '@domain/roast/phase-progress';
import type { PlannedRoast } from '@domain/roast/roast-log';
import { getActualPhaseSec, getPlannedDurations } from '@domain/roast/roast-metrics';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { useAppStore } from '@presentation/base/hooks/app-context';
import { PHASE_COLOR_NAMES, TIMER_COLORS } from '@presentation/base/theme/colors';
import { spacing, TRANSITION_MS } from '@presentation/base/theme/metrics';
import { PHASE_LABEL_ALIGNMENTS } from '@presentation/base/widgets/roast/phase-bar';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';

const MAX_FONT_SCALE = 1.1;

interface PhaseProps {
  roast: PlannedRoast;
  phase: Phase;
}

interface PhaseTime {
  plannedSec: number;
  /** Null for a phase that has not begun. */
  actualSec: number | null;
  isCurrent: boolean;
  isOver: boolean;
}

/** Only the current phase follows the clock, so the other two do not re-render. */
function usePhaseTime({ roast, phase }: PhaseProps): PhaseTime {
  const isCurrent = roast.currentPhase === phase;
  const plannedSec = getPlannedDurations(roast)[`${phase}Sec`];
  const actualSec = useAppStore('timer', ({ elapsedSec }) =>
    isCurrent ? elapsedSec - getPhaseStartSec(roast) : getActualPhaseSec(roast, phase),
  );
  return { plannedSec, actualSec, isCurrent, isOver: isCurrent && (actualSec ?? 0) >= plannedSec };
}

function PhaseSegment(props: PhaseProps): ReactElement {
  const { plannedSec, actualSec, isCurrent, isOver } = usePhaseTime(props);
  const isComplete = isOver || (!isCurrent && actualSec !== null);
  const fraction = isComplete ? 1 : (actualSec ?? 0) / Math.max(1, plannedSec);
  const animatedFraction = useSharedValue(fraction);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: animatedFraction.get() }] }));

  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: TRANSITION_MS }));
  }, [animatedFraction, fraction]);

  return (
    <View style={[styles.segment, { flex: plannedSec }]}>
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: TIMER_COLORS[isOver ? 'warning' : PHASE_COLOR_NAMES[props.phase]] },
          fillStyle,
        ]}
      />
    </View>
  );
}

function PhaseLabel(props: PhaseProps): ReactElement {
  const { t } = useTranslation();
  const { plannedSec, actualSec, isCurrent, isOver } = usePhaseTime(props);
  const timeProps = { variant: 'bodyStrong', isTabular: true, maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  return (
    <View accessible style={[styles.label, { alignItems: PHASE_LABEL_ALIGNMENTS[props.phase] }]}>
      <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>{t(`phase.${props.phase}`)}</Caption>
      <AppText {...timeProps} numberOfLines={1} color={actualSec === null ? 'textSecondary' : 'textPrimary'}>
        {isOver ? (
          <AppText {...timeProps} color="warning">
            {formatDuration(actualSec)}
          </AppText>
        ) : (
          formatDuration(actualSec ?? plannedSec)
        )}
        {isCurrent && ` / ${formatDuration(plannedSec)}`}
      </AppText>
    </View>
  );
}

export function PhaseProgress({ roast }: { roast: PlannedRoast }): ReactElement {
  return (
    <View style={styles.progress}>
      <View aria-hidden style={styles.row}>
        {PHASES.map((phase) => (
          <PhaseSegment key={phase} roast={roast} phase={phase} />
        ))}
      </View>
      <View style={styles.row}>
        {PHASES.map((phase) => (
          <PhaseLabel key={phase} roast={roast} phase={phase} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: { height: 22, borderRadius: 7, overflow: 'hidden', backgroundColor: TIMER_COLORS.border },
  fill: { flex: 1, transformOrigin: 'left' },
  label: { flexGrow: 1, flexShrink: 1, minWidth: '30%' },
});

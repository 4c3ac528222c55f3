import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getCurrentPhase } from '@domain/roast/phase-progress';
import type { PlannedRoast } from '@domain/roast/roast-log';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { PHASE_COLOR_NAMES } from '@presentation/base/theme/colors';
import { spacing } from '@presentation/base/theme/metrics';

import { useElapsedSec } from '../hooks/use-elapsed-sec';
import { ReadoutScaleContext, ReadoutText } from './readout-text';
import { RemainingTime } from './remaining-time';
import { RoastTargets } from './roast-targets';

/** The readout's size at scale 1, and the height of its slots. Fixed slots keep the elapsed time in place. */
const READOUT_WIDTH = 390;
const SLOT_HEIGHTS = { phase: 36, elapsed: 128, remaining: 60, targets: 72 };
const READOUT_HEIGHT = Object.values(SLOT_HEIGHTS).reduce((sum, height) => sum + height);
/** The header, the progress bar and the controls. */
const SURROUNDING_HEIGHT = 376;
const MAX_SCALE = 1.7;

const ELAPSED_FONT_SIZE = 120;
/** The length of `00:00`. A longer time gets a smaller font. */
const FULL_SIZE_LENGTH = 5;

function ElapsedTime({ isPaused }: { isPaused: boolean }): ReactElement {
  const text = formatDuration(useElapsedSec());
  return (
    <ReadoutText
      role="timer"
      variant="figure"
      isTabular
      color={isPaused ? 'textSecondary' : 'textPrimary'}
      size={ELAPSED_FONT_SIZE * Math.min(1, FULL_SIZE_LENGTH / text.length)}
      style={styles.elapsed}
    >
      {text}
    </ReadoutText>
  );
}

export function TimerReadout({ roast }: { roast: PlannedRoast }): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableHeight = height - insets.top - insets.bottom - SURROUNDING_HEIGHT;
  const scale = Math.min(MAX_SCALE, width / READOUT_WIDTH, availableHeight / READOUT_HEIGHT);
  const phase = getCurrentPhase(roast);

  return (
    <ReadoutScaleContext value={scale}>
      <View style={styles.readout}>
        <View style={[styles.slot, styles.phaseSlot, { height: SLOT_HEIGHTS.phase * scale }]}>
          <ReadoutText
            role="heading"
            size={28}
            color={roast.state === 'planned' ? 'textSecondary' : PHASE_COLOR_NAMES[phase]}
          >
            {roast.state === 'planned' ? t('timer.ready') : t(`phase.${phase}`)}
          </ReadoutText>
          {roast.state === 'paused' && <ReadoutText size={28}>{t('timer.paused')}</ReadoutText>}
        </View>
        <View style={[styles.slot, { height: SLOT_HEIGHTS.elapsed * scale }]}>
          <ElapsedTime isPaused={roast.state === 'paused'} />
        </View>
        <View style={[styles.slot, { height: SLOT_HEIGHTS.remaining * scale }]}>
          <RemainingTime roast={roast} />
        </View>
        <View style={[styles.slot, { height: SLOT_HEIGHTS.targets * scale }]}>
          <RoastTargets roast={roast} />
        </View>
      </View>
    </ReadoutScaleContext>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, justifyContent: 'center' },
  slot: { alignItems: 'center', justifyContent: 'center' },
  phaseSlot: { flexDirection: 'row', gap: spacing.lg },
  // The line box is taller than its slot. Positioned absolutely, it is centered and not clipped to the slot.
  elapsed: { position: 'absolute', letterSpacing: 0 },
});

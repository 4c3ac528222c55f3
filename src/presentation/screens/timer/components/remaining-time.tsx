import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WARNING_LEAD_SEC } from '@domain/roast/phase-alerts';
import { getPhaseEndSec } from '@domain/roast/phase-progress';
import type { PlannedRoast } from '@domain/roast/roast-log';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { TIMER_COLORS } from '@presentation/base/theme/colors';
import { spacing } from '@presentation/base/theme/metrics';
import { getPlannedTimes } from '@presentation/base/widgets/roast/phase-times';

import { useElapsedSec } from '../hooks/use-elapsed-sec';
import { ReadoutText } from './readout-text';

const APPEARANCES = {
  onTime: { time: 'textPrimary', word: 'textSecondary', frame: null },
  ending: { time: 'warning', word: 'warning', frame: { borderColor: TIMER_COLORS.warning } },
  over: {
    time: 'onPrimary',
    word: 'onPrimary',
    frame: { borderColor: TIMER_COLORS.warning, backgroundColor: TIMER_COLORS.warning },
  },
} as const;

function TimePill({
  time,
  word,
  status,
}: {
  time: string;
  word: string;
  status: keyof typeof APPEARANCES;
}): ReactElement {
  const appearance = APPEARANCES[status];
  return (
    <View accessible style={[styles.pill, appearance.frame]}>
      <ReadoutText size={42} isTabular color={appearance.time}>
        {time}
      </ReadoutText>
      <ReadoutText size={20} variant="control" color={appearance.word}>
        {word}
      </ReadoutText>
    </View>
  );
}

/** The time left in the current phase, or by how much it is over. */
export function RemainingTime({ roast }: { roast: PlannedRoast }): ReactElement {
  const { t } = useTranslation();
  const remainingSec = getPhaseEndSec(roast) - useElapsedSec();

  if (roast.state === 'planned') {
    return (
      <TimePill status="onTime" time={formatDuration(getPlannedTimes(roast).totalSec)} word={t('timer.planned')} />
    );
  }
  if (remainingSec <= 0) {
    return <TimePill status="over" time={`+${formatDuration(Math.abs(remainingSec))}`} word={t('timer.over')} />;
  }
  return (
    <TimePill
      status={remainingSec <= WARNING_LEAD_SEC ? 'ending' : 'onTime'}
      time={formatDuration(remainingSec)}
      word={t('timer.left')}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: 18,
    paddingHorizontal: spacing.lg,
  },
});

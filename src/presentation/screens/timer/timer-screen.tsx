import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlannedRoast } from '@domain/roast/roast-log';
import { useAppStore } from '@presentation/base/hooks/app-context';
import { TIMER_COLORS } from '@presentation/base/theme/colors';
import { contentColumn, spacing } from '@presentation/base/theme/metrics';
import { THEME_BY_NAME, ThemeContext } from '@presentation/base/theme/theme-context';
import { SystemBars } from '@presentation/base/widgets/layout/system-bars';
import type { ScreenProps } from '@presentation/navigation/routes';

import { PhaseProgress } from './components/phase-progress';
import { TimerControls } from './components/timer-controls';
import { TimerHeader } from './components/timer-header';
import { TimerReadout } from './components/timer-readout';
import { useKeepAwake } from './hooks/use-keep-awake';
import { useNotificationPermission } from './hooks/use-notification-permission';
import { usePhaseAnnouncement } from './hooks/use-phase-announcement';
import { OverdueRoastSheet } from './sheets/overdue-roast-sheet';

function Timer({ roast }: { roast: PlannedRoast }): ReactElement {
  const insets = useSafeAreaInsets();
  useKeepAwake();
  useNotificationPermission();
  usePhaseAnnouncement(roast.currentPhase);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <SystemBars />
      <TimerHeader roast={roast} />
      <TimerReadout roast={roast} />
      <View style={styles.bottom}>
        <PhaseProgress roast={roast} />
        <TimerControls roast={roast} />
      </View>
      <OverdueRoastSheet />
    </View>
  );
}

export function TimerScreen({ navigation, route }: ScreenProps<'Timer'>): ReactElement {
  const isFocused = useIsFocused();
  const roast = useAppStore('timer', (timer) => timer.roast) ?? route.params?.plan;

  // The roast was discarded, or found at launch to be logged already.
  useEffect(() => {
    if (!roast && isFocused) navigation.popToTop();
  }, [roast, isFocused, navigation]);

  return <ThemeContext value={THEME_BY_NAME.timer}>{roast && <Timer roast={roast} />}</ThemeContext>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: TIMER_COLORS.background },
  bottom: { ...contentColumn, gap: spacing.lg, paddingHorizontal: spacing.lg },
});

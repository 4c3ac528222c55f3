import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { useApp } from '@presentation/base/hooks/app-context';
import { showToast } from '@presentation/base/widgets/feedback/toast';

import type { Routes } from './routes';

const ALERT_TOAST_DURATION_MS = 8000;

/** Puts each phase alert into words on whichever screen is showing, and opens the Timer from a notification. */
export function useRoastAlerts(navigation: NavigationContainerRefWithCurrent<Routes>): void {
  const { t } = useTranslation();
  const { languageTag } = useFormatter();
  const { services, stores } = useApp();

  useEffect(() => {
    function openTimer(): void {
      if (stores.timer.getState().roast) navigation.navigate('Timer', undefined, { pop: true });
    }

    const unsubscribeTaps = services.phaseNotifier.subscribeToTaps(openTimer);
    const unsubscribeAlerts = stores.timer.subscribe(({ lastAlert }, previous) => {
      if (!lastAlert || lastAlert === previous.lastAlert) return;

      const message = t(`alert.${lastAlert.kind}.${lastAlert.phase}`);
      const { spokenAlertsEnabled, timerMuted } = stores.settings.getState();
      if (spokenAlertsEnabled && !timerMuted) services.alertOutput.speak(message, languageTag);

      if (navigation.getCurrentRoute()?.name === 'Timer') AccessibilityInfo.announceForAccessibility(message);
      else
        showToast({
          message,
          icon: 'timer-outline',
          durationMs: ALERT_TOAST_DURATION_MS,
          action: { label: t('timer.open'), onPress: openTimer },
        });
    });
    return () => {
      unsubscribeTaps();
      unsubscribeAlerts();
    };
  }, [navigation, services, stores, t, languageTag]);
}

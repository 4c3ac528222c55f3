import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getPhaseEndSec } from '@domain/roast/phase-progress';
import { getElapsedMs } from '@domain/roast/roast-timer';
import { SECOND_MS } from '@domain/time/iso-date-time';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';

/** Keeps the local notification at the planned end of the running phase, and cancels it when there is none. */
export function PhaseNotificationScheduler(): null {
  const { t } = useTranslation();
  const { clock, phaseNotifier } = useApp().services;
  const roast = useAppStore('timer', (timer) => timer.roast);
  const isSilent = useAppStore('settings', (settings) => settings.timerMuted || !settings.toneAlertsEnabled);

  useEffect(() => {
    const delayMs =
      roast?.state === 'running' ? getPhaseEndSec(roast) * SECOND_MS - getElapsedMs(roast, clock.getNow()) : 0;
    void phaseNotifier.setNotification(
      roast && delayMs > 0
        ? { delayMs, isSilent, title: t(`alert.phaseEnd.${roast.currentPhase}`), body: t('alert.notificationBody') }
        : null,
    );
  }, [roast, isSilent, t, clock, phaseNotifier]);

  return null;
}

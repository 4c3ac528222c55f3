import type { App } from '@application/app';
import type { Unsubscribe } from '@domain/device/device-ports';
import { findDueAlert, type PhaseAlert } from '@domain/roast/phase-alerts';
import { correctClockRollback, getElapsedMs, type ActiveRoast } from '@domain/roast/roast-timer';
import { SECOND_MS } from '@domain/time/iso-date-time';

import { saveActiveRoast } from './active-roast';

function raiseAlert(app: App, alert: PhaseAlert): void {
  const { hapticAlertsEnabled, toneAlertsEnabled, timerMuted } = app.stores.settings.getState();
  if (hapticAlertsEnabled) app.services.alertOutput.playHaptic(alert.kind);
  if (toneAlertsEnabled && !timerMuted) app.services.alertOutput.playTone(alert.kind);
  app.stores.timer.setState({ lastAlert: alert });
}

/** Updates `elapsedSec` on each full second of `roast` and raises its alerts, until stopped. */
function tickRoast(app: App, roast: ActiveRoast): Unsubscribe {
  const { clock, lifecycle } = app.services;
  let previousElapsedMs = getElapsedMs(roast, clock.getNow());
  let previousMonotonicMs = clock.getMonotonicMs();
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    timeout = setTimeout(() => handleTick(true), SECOND_MS - (previousElapsedMs % SECOND_MS));
  }

  function handleTick(canAlert: boolean): void {
    const now = clock.getNow();
    const monotonicMs = clock.getMonotonicMs();
    const correctedRoast = correctClockRollback(roast, previousElapsedMs + monotonicMs - previousMonotonicMs, now);
    const elapsedMs = Math.max(previousElapsedMs, getElapsedMs(correctedRoast, now));
    const elapsedSec = Math.floor(elapsedMs / SECOND_MS);
    const alert = findDueAlert(roast, Math.floor(previousElapsedMs / SECOND_MS), elapsedSec);
    previousElapsedMs = elapsedMs;
    previousMonotonicMs = monotonicMs;

    scheduleTick();
    if (correctedRoast === roast) app.stores.timer.setState({ elapsedSec });
    else void saveActiveRoast(app, correctedRoast);
    if (alert && canAlert) raiseAlert(app, alert);
  }

  scheduleTick();
  // In the background the local notification takes the place of the alerts.
  const unsubscribeLifecycle = lifecycle.subscribe((isForeground) => {
    clearTimeout(timeout);
    if (isForeground) handleTick(false);
  });
  return () => {
    clearTimeout(timeout);
    unsubscribeLifecycle();
  };
}

/** Ticks while a roast is running. No timeout is pending otherwise. */
export function runTimerTicker(app: App): Unsubscribe {
  let stopTicking: Unsubscribe | null = null;

  function followRoast(roast: ActiveRoast | null): void {
    stopTicking?.();
    stopTicking = roast?.state === 'running' ? tickRoast(app, roast) : null;
  }

  followRoast(app.stores.timer.getState().roast);
  const unsubscribe = app.stores.timer.subscribe(({ roast }, previous) => {
    if (roast !== previous.roast) followRoast(roast);
  });
  return () => {
    unsubscribe();
    followRoast(null);
  };
}

import type { App } from '@application/app';
import { deleteLog, loadLogs, saveLog } from '@application/logs/log-operations';
import { removeRecords } from '@application/records';
import { updateSettings } from '@application/settings/settings-operations';
import { succeed } from '@core/result';
import type { CompletedRoast, PlannedRoast } from '@domain/roast/roast-log';
import {
  completeRoast,
  getElapsedSec,
  markNextEvent,
  pauseRoast,
  recordElapsedSec,
  resumeRoast,
  startRoast,
  undoLastMark,
  type ActiveRoast,
} from '@domain/roast/roast-timer';
import { getRememberedSelection, getUpcomingBatchNumber } from '@domain/settings/settings';
import type { WriteResult } from '@domain/storage/database';
import { addMs, MINUTE_MS, type IsoDateTime } from '@domain/time/iso-date-time';

import { clearActiveRoast, saveActiveRoast } from './active-roast';

export const RESUME_WINDOW_MS = 2 * MINUTE_MS;

const NO_WRITE = succeed(undefined);

function confirmTap(app: App): void {
  if (app.stores.settings.getState().hapticAlertsEnabled) app.services.alertOutput.playHaptic('tap');
}

/** Returns the second on display, which trails the clock when a tap arrives just before a tick. */
function getDisplayedSec(app: App, roast: ActiveRoast): number {
  const { elapsedSec } = app.stores.timer.getState();
  const clockSec = getElapsedSec(roast, app.services.clock.getNow());
  return clockSec - elapsedSec > 1 ? clockSec : elapsedSec;
}

async function changeActiveRoast(
  app: App,
  change: (roast: ActiveRoast, now: IsoDateTime, displayedSec: number) => ActiveRoast,
): Promise<WriteResult> {
  const { roast } = app.stores.timer.getState();
  if (!roast) return NO_WRITE;
  confirmTap(app);
  const displayedSec = getDisplayedSec(app, roast);
  return saveActiveRoast(app, change(recordElapsedSec(roast, displayedSec), app.services.clock.getNow(), displayedSec));
}

/** Does nothing while another roast is active. */
export async function startTimer(app: App, plan: PlannedRoast): Promise<WriteResult> {
  if (app.stores.timer.getState().roast) return NO_WRITE;
  confirmTap(app);
  const batchNumber = getUpcomingBatchNumber(app.stores.settings.getState());
  void updateSettings(app, {
    ...getRememberedSelection(plan),
    ...(batchNumber !== null && { lastBatchNumber: batchNumber }),
    // The Timer asks for the permission while it waits for the first Start.
    notificationPermissionRequested: true,
  });
  app.stores.timer.setState({ resumable: null });
  void saveActiveRoast(app, startRoast({ ...plan, batchNumber }, app.services.clock.getNow()));
  return removeRecords(app, 'plans', [plan.id]);
}

export function pauseTimer(app: App): Promise<WriteResult> {
  return changeActiveRoast(app, pauseRoast);
}

export function resumeTimer(app: App): Promise<WriteResult> {
  return changeActiveRoast(app, resumeRoast);
}

export function markEvent(app: App): Promise<WriteResult> {
  return changeActiveRoast(app, (roast, _now, displayedSec) => markNextEvent(roast, displayedSec));
}

export function undoMark(app: App): Promise<WriteResult> {
  return changeActiveRoast(app, undoLastMark);
}

/** Replaces the active roast with its `log`. The log is written first, so an interruption cannot lose the roast. */
export async function logActiveRoast(app: App, log: CompletedRoast): Promise<WriteResult> {
  app.stores.timer.setState({ roast: null });
  await loadLogs(app);
  // Saving an edit ends the offer to resume; this first save must not.
  const { resumable } = app.stores.timer.getState();
  void saveLog(app, log);
  app.stores.timer.setState({ resumable });
  return clearActiveRoast(app, log.id);
}

export async function discardActiveRoast(app: App): Promise<WriteResult> {
  const { roast } = app.stores.timer.getState();
  return roast ? clearActiveRoast(app, roast.id) : NO_WRITE;
}

/** Finishes or aborts the active roast, and logs it if logging is on. */
export async function stopTimer(app: App, state: CompletedRoast['state']): Promise<WriteResult> {
  const { roast } = app.stores.timer.getState();
  if (!roast) return NO_WRITE;
  confirmTap(app);

  const totalSec = getDisplayedSec(app, roast);
  if (state === 'finished') {
    const expiresAt = addMs(app.services.clock.getNow(), RESUME_WINDOW_MS);
    app.stores.timer.setState({ resumable: { roast: recordElapsedSec(roast, totalSec), expiresAt } });
  }
  if (!app.stores.settings.getState().loggingEnabled) return discardActiveRoast(app);
  return logActiveRoast(app, completeRoast(roast, state, totalSec));
}

/** Undoes Finish, with the clock where it would have been. Resolves to false if that is no longer possible. */
export async function resumeFinishedRoast(app: App): Promise<boolean> {
  await loadLogs(app);
  const { resumable } = app.stores.timer.getState();
  if (!resumable || app.services.clock.getNow() > resumable.expiresAt) return false;

  void saveActiveRoast(app, resumable.roast);
  void deleteLog(app, resumable.roast.id);
  return true;
}

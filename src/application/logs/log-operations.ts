import type { App } from '@application/app';
import { loadRecords } from '@application/records';
import { reserveBatchNumber, updateSettings } from '@application/settings/settings-operations';
import { clearActiveRoast } from '@application/timer/active-roast';
import { insertLog, sortLogs, upsertLog, upsertLogs } from '@domain/logs/log-order';
import { findHighestBatchNumber, type CompletedRoast } from '@domain/roast/roast-log';
import type { WriteResult } from '@domain/storage/database';

/** Raises the batch counter above every number in `logs`, which were imported or whose settings were lost. */
function raiseBatchCounter(app: App, logs: readonly CompletedRoast[]): void {
  const lastBatchNumber = findHighestBatchNumber(logs);
  if (lastBatchNumber > app.stores.settings.getState().lastBatchNumber) void updateSettings(app, { lastBatchNumber });
}

async function readLogs(app: App): Promise<void> {
  const logs = sortLogs(await loadRecords(app, 'logs'));
  raiseBatchCounter(app, logs);

  // Finish writes the log and then removes the active roast; the app may have been killed in between.
  const { roast } = app.stores.timer.getState();
  if (roast && logs.some(({ id }) => id === roast.id)) void clearActiveRoast(app, roast.id);
  app.stores.logs.setState({ logs, isLoaded: true });
}

/** Loads the logs on the first call. Every call resolves once they are in the store. */
export function loadLogs(app: App): Promise<void> {
  const loading = app.stores.logs.getState().loading ?? readLogs(app);
  app.stores.logs.setState({ loading });
  return loading;
}

export function getLogs(app: App): readonly CompletedRoast[] {
  return app.stores.logs.getState().logs;
}

function forgetResumableRoast(app: App, logId: string): void {
  if (app.stores.timer.getState().resumable?.roast.id === logId) app.stores.timer.setState({ resumable: null });
}

/** Stores a new or edited log, and numbers it if it has no batch number. The logs must be loaded. */
export function saveLog(app: App, log: CompletedRoast): Promise<WriteResult> {
  const savedLog = {
    ...log,
    batchNumber: log.batchNumber ?? reserveBatchNumber(app),
    updatedAt: app.services.clock.getNow(),
  };
  forgetResumableRoast(app, log.id);
  // For a new log, `upsertLog` would compare the id of every log.
  const addLog = app.database.hasRecord('logs', log.id) ? upsertLog : insertLog;
  app.stores.logs.setState({ logs: addLog(getLogs(app), savedLog) });
  return app.database.save('logs', [savedLog]);
}

/** Stores `logs` exactly as given, including `updatedAt`. The logs must be loaded. */
export function saveLogs(app: App, logs: readonly CompletedRoast[]): Promise<WriteResult> {
  raiseBatchCounter(app, logs);
  app.stores.logs.setState({ logs: upsertLogs(getLogs(app), logs) });
  return app.database.save('logs', logs);
}

/** The logs must be loaded. */
export function deleteLog(app: App, logId: string): Promise<WriteResult> {
  forgetResumableRoast(app, logId);
  app.stores.logs.setState({ logs: getLogs(app).filter(({ id }) => id !== logId) });
  return app.database.remove('logs', [logId]);
}

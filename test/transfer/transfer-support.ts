import { getLogs } from '@application/logs/log-operations';
import { exportBackup, exportLogs } from '@application/transfer/export-operations';
import { applyImport, previewImport } from '@application/transfer/import-operations';
import { createTestApp } from '@test/support/create-test-app';
import { launchTestApp } from '@test/support/create-test-services';

export function ignoreProgress() {}

/** As `createTestApp`, with a function that launches the app again on the same storage. */
export async function launchAppWithData(data = {}) {
  const context = await createTestApp(data);
  return { ...context, relaunchApp: () => launchTestApp(context.services) };
}

/** Returns everything that a backup holds, except the settings. */
export function getAppData(app) {
  const { beans, profiles, plans } = app.stores.records.getState();
  return { beans, profiles, plans, logs: getLogs(app) };
}

export function buildFile(text, name = 'import.json') {
  return { name, sizeBytes: Buffer.byteLength(text), readText: async () => text };
}

export async function exportBackupText(app) {
  await exportBackup(app, ignoreProgress);
  return app.services.fileSharer.sharedFiles.at(-1).text;
}

/** Returns the backup of an app that stores `data`. */
export async function createBackupText(data) {
  const { app } = await launchAppWithData(data);
  return exportBackupText(app);
}

/** Returns the log export of an app that stores `data`. */
export async function createExportText(data, format = 'json') {
  const { app, fileSharer } = await launchAppWithData(data);
  await exportLogs(app, getLogs(app), format, ignoreProgress);
  return fileSharer.sharedFiles[0].text;
}

export function previewTexts(app, ...texts) {
  return previewImport(
    app,
    texts.map((text) => buildFile(text)),
    ignoreProgress,
  );
}

/** Previews and applies one file for each of `texts`, and returns the preview. */
export async function importTexts(app, ...texts) {
  const preview = await previewTexts(app, ...texts);
  await applyImport(app, preview, ignoreProgress);
  return preview;
}

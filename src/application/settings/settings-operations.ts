import type { App } from '@application/app';
import type { Preferences, Settings } from '@domain/settings/settings';
import type { WriteResult } from '@domain/storage/database';

export function updateSettings(app: App, changes: Partial<Settings>): Promise<WriteResult> {
  app.stores.settings.setState({ ...changes, updatedAt: app.services.clock.getNow() });
  return app.database.save('settings', [app.stores.settings.getState()]);
}

export function updatePreferences(app: App, changes: Partial<Preferences>): Promise<WriteResult> {
  return updateSettings(app, { ...changes, preferencesUpdatedAt: app.services.clock.getNow() });
}

/** Returns the next batch number. A number is never given out twice, also after its log is deleted. */
export function reserveBatchNumber(app: App): number {
  const batchNumber = app.stores.settings.getState().lastBatchNumber + 1;
  void updateSettings(app, { lastBatchNumber: batchNumber });
  return batchNumber;
}

import { succeed, type Result } from '@core/result';
import { createDefaultSettings } from '@domain/settings/settings';

import { createStores, type App } from './app';
import { loadRecords, removeRecords } from './records';
import type { Services } from './services';
import { restoreActiveRoast } from './timer/active-roast';

/** Loads everything that Home and the Timer need. Logs load later, through `loadLogs`. */
export async function launchApp(services: Services): Promise<Result<App, 'unavailable'>> {
  const stores = createStores(createDefaultSettings(services.device.getLocale().temperatureUnit));
  const database = await services.openDatabase((result) => stores.storage.setState({ hasFailedWrite: !result.ok }));
  if (!database.ok) return database;

  const app: App = { services, database: database.value, stores };
  const [[settings], activeRoasts, beans, profiles, plans, snapshots, tips] = await Promise.all([
    loadRecords(app, 'settings'),
    loadRecords(app, 'activeRoasts'),
    loadRecords(app, 'beans'),
    loadRecords(app, 'profiles'),
    loadRecords(app, 'plans'),
    loadRecords(app, 'snapshots'),
    loadRecords(app, 'tips'),
  ]);
  if (settings) stores.settings.setState(settings);
  stores.records.setState({ beans, profiles, plans, snapshots, tips });

  const activeRoast = activeRoasts.at(-1);
  if (activeRoast) {
    restoreActiveRoast(app, activeRoast);
    // Start writes the active roast and then removes its saved plan; the app may have been killed in between.
    void removeRecords(app, 'plans', [activeRoast.id]);
  }
  return succeed(app);
}

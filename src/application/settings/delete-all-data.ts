import type { App } from '@application/app';
import { loadLogs } from '@application/logs/log-operations';
import { cancelWeatherRefresh } from '@application/weather/weather-operations';
import type { WriteResult } from '@domain/storage/database';

export async function deleteAllData(app: App): Promise<WriteResult> {
  // A load that finished after the erase would put the logs back.
  await loadLogs(app);
  cancelWeatherRefresh(app);

  const { settings, records, logs, timer, storage } = app.stores;
  timer.setState(timer.getInitialState());
  logs.setState({ logs: [] });
  records.setState(records.getInitialState());
  settings.setState(settings.getInitialState());
  storage.setState(storage.getInitialState());

  const eraseResult = await app.database.eraseAll();
  const cacheResult = app.services.fileSharer.clearCachedFiles();
  return eraseResult.ok ? cacheResult : eraseResult;
}

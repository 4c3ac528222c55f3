import { launchApp } from '@application/launch-app';
import { loadLogs, saveLogs } from '@application/logs/log-operations';
import { saveRecords } from '@application/records';
import type { Services } from '@application/services';

import type { SampleData } from './create-sample-data';

/** Adds `data` to storage. No other instance of the app may be running on the same storage. */
export async function storeSampleData(services: Services, data: SampleData): Promise<void> {
  const launch = await launchApp(services);
  if (!launch.ok) throw new Error(`Cannot store sample data: storage is ${launch.error}`);

  const app = launch.value;
  await loadLogs(app);
  void saveRecords(app, 'beans', data.beans);
  void saveRecords(app, 'profiles', data.profiles);
  void saveRecords(app, 'plans', data.plans);
  await saveLogs(app, data.logs);
}

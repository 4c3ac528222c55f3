import type { CompletedRoast } from '@domain/roast/roast-log';

import { useAppStore } from './app-context';

/** Returns null while the logs load, and if there is no log with `logId`. */
export function useLog(logId: string | null): CompletedRoast | null {
  const logs = useAppStore('logs', (state) => state.logs);
  return logId === null ? null : (logs.find(({ id }) => id === logId) ?? null);
}

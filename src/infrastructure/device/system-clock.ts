import type { Clock } from '@domain/time/clock';

export const systemClock: Clock = {
  getNow: () => new Date().toISOString(),
  getMonotonicMs: () => performance.now(),
};

import type { IsoDateTime } from './iso-date-time';

export interface Clock {
  getNow: () => IsoDateTime;
  /** Never decreases, whatever the device clock is set to. It can stall while the device sleeps. */
  getMonotonicMs: () => number;
}

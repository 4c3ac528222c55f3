import { SECOND_MS } from '@domain/time/iso-date-time';
import { NOW } from '@test/builders/time';

/** Runs each test of the calling file on Jest's fake timers, from `NOW`. */
export function installFakeTime() {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse(NOW) });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

/** Lets `durationSec` pass, running every timer and promise that becomes due. */
export function advanceTimeSec(durationSec) {
  return jest.advanceTimersByTimeAsync(durationSec * SECOND_MS);
}

/** Moves the device clock. Timers and the monotonic clock are unaffected. */
export function shiftDeviceClockSec(offsetSec) {
  jest.setSystemTime(Date.now() + offsetSec * SECOND_MS);
}

/** Resolves once all queued work that waits for no timer, such as storage writes, has finished. */
export function flushPromises() {
  return advanceTimeSec(0);
}

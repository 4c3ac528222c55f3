import { SECOND_MS } from '@domain/time/iso-date-time';
import { NOW } from '@test/builders/time';

const FRAME_MS = 50;

/** The default under Jest runs a frame every millisecond, which makes a roast of simulated minutes slow. */
function requestFrame(callback) {
  return setTimeout(() => callback(performance.now()), FRAME_MS);
}

/** Runs each test of the calling file on Jest's fake timers, from `NOW`. */
export function installFakeTime() {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse(NOW) });
    globalThis.requestAnimationFrame = requestFrame;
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

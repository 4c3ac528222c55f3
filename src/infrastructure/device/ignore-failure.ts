/** For effects that the app works without, such as a haptic on a device that has no motor. */
export function ignoreFailure(effect: Promise<unknown>): void {
  effect.catch(() => undefined);
}

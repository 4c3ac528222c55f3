import type { PhaseNotification, PhaseNotifier } from '@domain/device/alert-ports';

export interface FakePhaseNotifier extends PhaseNotifier {
  /** How the user answers the permission prompt. */
  shouldGrantPermission: boolean;
  promptCount: number;
  scheduledNotification: PhaseNotification | null;
  tapNotification: () => void;
}

/** Records the scheduled notification and never shows one. */
export function createFakePhaseNotifier(): FakePhaseNotifier {
  const tapListeners = new Set<() => void>();
  const notifier: FakePhaseNotifier = {
    shouldGrantPermission: true,
    promptCount: 0,
    scheduledNotification: null,
    tapNotification: () => tapListeners.forEach((listener) => listener()),
    requestPermission: () => {
      notifier.promptCount += 1;
      return Promise.resolve(notifier.shouldGrantPermission);
    },
    isPermissionGranted: () => Promise.resolve(notifier.shouldGrantPermission),
    setNotification: (notification) => {
      notifier.scheduledNotification = notification;
      return Promise.resolve();
    },
    subscribeToTaps: (listener) => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return notifier;
}

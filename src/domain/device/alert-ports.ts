import type { AlertKind } from '@domain/roast/phase-alerts';

import type { Unsubscribe } from './device-ports';

/** `tap` confirms a Timer control. */
export type HapticKind = AlertKind | 'tap';

/** No method throws: a failed alert must not disturb the timer. */
export interface AlertOutput {
  playHaptic: (kind: HapticKind) => void;
  playTone: (kind: AlertKind) => void;
  speak: (text: string, languageTag: string) => void;
}

export interface PhaseNotification {
  delayMs: number;
  title: string;
  body: string;
  isSilent: boolean;
}

/** The names that Android's system settings show for the notification channels. */
export interface NotificationChannelNames {
  audible: string;
  silent: string;
}

/** Holds at most one local notification. No method rejects. */
export interface PhaseNotifier {
  /** Prompts if the system still allows it. Resolves to whether notifications are allowed. */
  requestPermission: (channelNames: NotificationChannelNames) => Promise<boolean>;
  isPermissionGranted: () => Promise<boolean>;
  /** Replaces the scheduled notification; null cancels it. */
  setNotification: (notification: PhaseNotification | null) => Promise<void>;
  subscribeToTaps: (listener: () => void) => Unsubscribe;
}

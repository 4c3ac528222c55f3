import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationChannelNames, PhaseNotification, PhaseNotifier } from '@domain/device/alert-ports';

const NOTIFICATION_ID = 'phase-end';
const AUDIBLE_CHANNEL_ID = 'phase-end';
const SILENT_CHANNEL_ID = 'phase-end-silent';

async function createChannels(names: NotificationChannelNames): Promise<void> {
  const options = { importance: Notifications.AndroidImportance.HIGH, vibrationPattern: [0, 400, 200, 400] };
  await Notifications.setNotificationChannelAsync(AUDIBLE_CHANNEL_ID, { ...options, name: names.audible });
  await Notifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, { ...options, name: names.silent, sound: null });
}

async function requestPermission(channelNames: NotificationChannelNames): Promise<boolean> {
  // Android shows the permission prompt only once a channel exists.
  if (Platform.OS === 'android') await createChannels(channelNames);

  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
}

async function replaceNotification(notification: PhaseNotification | null, requestedAtMs: number): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
  await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
  if (!notification) return;

  const { title, body, isSilent, delayMs } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { title, body, sound: !isSilent },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: requestedAtMs + delayMs,
      channelId: isSilent ? SILENT_CHANNEL_ID : AUDIBLE_CHANNEL_ID,
    },
  });
}

/** No notification handler is set, so the system shows nothing while the app is in front and alerts by itself. */
export function createExpoPhaseNotifier(): PhaseNotifier {
  // Chained, so that a cancel cannot overtake the schedule before it.
  let lastChange = Promise.resolve();

  return {
    requestPermission: (channelNames) => requestPermission(channelNames).catch(() => false),
    isPermissionGranted: () =>
      Notifications.getPermissionsAsync().then(
        ({ granted }) => granted,
        () => false,
      ),
    setNotification: (notification) => {
      const requestedAtMs = Date.now();
      lastChange = lastChange.then(() => replaceNotification(notification, requestedAtMs)).catch(() => undefined);
      return lastChange;
    },
    subscribeToTaps: (listener) => {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}

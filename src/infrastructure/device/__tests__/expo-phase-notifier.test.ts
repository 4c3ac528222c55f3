import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { NOW } from '@test/builders/time';
import { installFakeTime } from '@test/support/fake-time';

import { createExpoPhaseNotifier } from '../expo-phase-notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

installFakeTime();

const CHANNEL_NAMES = { audible: 'Phase end', silent: 'Phase end (silent)' };
const NOTIFICATION = { delayMs: 318_000, title: 'Drying', body: 'Planned end', isSilent: false };

/** The pending notifications of the operating system, by identifier. */
const scheduledRequests = new Map();

beforeEach(() => {
  jest.clearAllMocks();
  scheduledRequests.clear();
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.set(request.identifier, request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) => scheduledRequests.delete(id));
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('permission', () => {
  it("resolves to the user's answer", async () => {
    expect(await createExpoPhaseNotifier().requestPermission(CHANNEL_NAMES)).toBe(true);
  });

  it('creates the channels before the prompt, on Android only', async () => {
    const channelNamesAtPrompt = [];
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelNamesAtPrompt.push(...Notifications.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name));
      return { granted: true };
    });

    await createExpoPhaseNotifier().requestPermission(CHANNEL_NAMES);

    expect(channelNamesAtPrompt).toEqual(Platform.OS === 'android' ? Object.values(CHANNEL_NAMES) : []);
  });

  it.each([
    { granted: true, canAskAgain: true },
    { granted: false, canAskAgain: false },
  ])('does not prompt with the permission %j', async (permission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    expect(await createExpoPhaseNotifier().requestPermission(CHANNEL_NAMES)).toBe(permission.granted);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([true, false])('reads the permission as %p', async (granted) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted });

    expect(await createExpoPhaseNotifier().isPermissionGranted()).toBe(granted);
  });

  it.each(['requestPermission', 'isPermissionGranted'])('resolves %s to false on a native error', async (method) => {
    Notifications.getPermissionsAsync.mockRejectedValue(new Error('Module is unavailable'));

    expect(await createExpoPhaseNotifier()[method](CHANNEL_NAMES)).toBe(false);
  });
});

describe('setNotification', () => {
  it.each([
    [false, 'phase-end'],
    [true, 'phase-end-silent'],
  ])('with isSilent %p, schedules on the channel %p', async (isSilent, channelId) => {
    await createExpoPhaseNotifier().setNotification({ ...NOTIFICATION, isSilent });

    expect([...scheduledRequests.values()]).toMatchObject([
      {
        content: { title: 'Drying', body: 'Planned end', sound: !isSilent },
        trigger: { type: 'date', date: Date.parse(NOW) + 318_000, channelId },
      },
    ]);
  });

  it('replaces the notification of an earlier launch', async () => {
    await createExpoPhaseNotifier().setNotification(NOTIFICATION);

    await createExpoPhaseNotifier().setNotification({ ...NOTIFICATION, title: 'Maillard' });

    expect([...scheduledRequests.values()]).toMatchObject([{ content: { title: 'Maillard' } }]);
  });

  it('does not let a cancel overtake the schedule before it', async () => {
    const notifier = createExpoPhaseNotifier();

    await Promise.all([notifier.setNotification(NOTIFICATION), notifier.setNotification(null)]);

    expect(scheduledRequests.size).toBe(0);
  });

  it('keeps working after a native error', async () => {
    const notifier = createExpoPhaseNotifier();
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Trigger date is in the past'));

    await notifier.setNotification(NOTIFICATION);
    await notifier.setNotification(NOTIFICATION);

    expect(scheduledRequests.size).toBe(1);
  });

  it('sets no handler, so nothing is shown in the foreground', async () => {
    await createExpoPhaseNotifier().setNotification(NOTIFICATION);

    expect(Notifications.setNotificationHandler).not.toHaveBeenCalled();
  });
});

it('reports taps until it is unsubscribed', () => {
  const nativeListeners = new Set();
  Notifications.addNotificationResponseReceivedListener.mockImplementation((nativeListener) => {
    nativeListeners.add(nativeListener);
    return { remove: () => nativeListeners.delete(nativeListener) };
  });
  const emitTap = () => nativeListeners.forEach((nativeListener) => nativeListener({}));
  const listener = jest.fn();
  const unsubscribe = createExpoPhaseNotifier().subscribeToTaps(listener);

  emitTap();
  unsubscribe();
  emitTap();

  expect(listener).toHaveBeenCalledTimes(1);
});

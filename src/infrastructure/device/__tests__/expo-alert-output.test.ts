import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';

import { flushPromises, installFakeTime } from '@test/support/fake-time';

import { createExpoAlertOutput } from '../expo-alert-output';

jest.mock('@assets/sounds/phase-end.wav', () => 'phase-end.wav');
jest.mock('@assets/sounds/phase-warning.wav', () => 'phase-warning.wav');
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), seekTo: jest.fn(async () => undefined) })),
  setAudioModeAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));

installFakeTime();
beforeEach(() => jest.clearAllMocks());

async function playTones(...kinds) {
  const output = createExpoAlertOutput();
  for (const kind of kinds) {
    output.playTone(kind);
    await flushPromises();
  }
  return createAudioPlayer.mock.results.map(({ value }) => value);
}

it.each([
  ['tap', 'impactAsync', 'heavy'],
  ['warning', 'notificationAsync', 'warning'],
  ['phaseEnd', 'notificationAsync', 'error'],
])('plays the %s haptic as %s(%p)', (kind, method, style) => {
  createExpoAlertOutput().playHaptic(kind);

  expect(Haptics[method].mock.calls).toEqual([[style]]);
});

it('has a different tone for each alert', async () => {
  await playTones('warning', 'phaseEnd');

  expect(createAudioPlayer.mock.calls.map(([source]) => source)).toEqual(['phase-warning.wav', 'phase-end.wav']);
});

it("plays in silent mode without stopping the user's music", async () => {
  await playTones('warning');

  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
});

it('rewinds the same player to repeat a tone', async () => {
  const [player] = await playTones('warning', 'warning');

  expect(player.seekTo.mock.calls).toEqual([[0]]);
  expect(player.play).toHaveBeenCalledTimes(2);
});

it('plays the next tone after a native error', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('Audio session is busy'));

  const [player] = await playTones('warning', 'warning');

  expect(player.play).toHaveBeenCalledTimes(1);
});

it('speaks in the given language', async () => {
  createExpoAlertOutput().speak('Primo crack', 'it-IT');
  await flushPromises();

  expect(Speech.speak).toHaveBeenCalledWith('Primo crack', { language: 'it-IT' });
});

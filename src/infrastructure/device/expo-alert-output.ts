import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';

import phaseEndTone from '@assets/sounds/phase-end.wav';
import warningTone from '@assets/sounds/phase-warning.wav';
import type { AlertOutput, HapticKind } from '@domain/device/alert-ports';
import type { AlertKind } from '@domain/roast/phase-alerts';

import { ignoreFailure } from './ignore-failure';

const TONES: Record<AlertKind, number> = { warning: warningTone, phaseEnd: phaseEndTone };

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  // The error pattern is the longest and strongest that both platforms have.
  phaseEnd: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Makes sound audible in iOS silent mode, without stopping the user's music. */
function configureAudio(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}

export function createExpoAlertOutput(): AlertOutput {
  const players: Partial<Record<AlertKind, AudioPlayer>> = {};

  async function playTone(kind: AlertKind): Promise<void> {
    await configureAudio();
    const existingPlayer = players[kind];
    await existingPlayer?.seekTo(0);
    // Deactivating the audio session after the tone would cut off a spoken alert.
    const player = existingPlayer ?? createAudioPlayer(TONES[kind], { keepAudioSessionActive: true });
    players[kind] = player;
    player.play();
  }

  return {
    playHaptic: (kind) => ignoreFailure(HAPTICS[kind]()),
    playTone: (kind) => ignoreFailure(playTone(kind)),
    speak: (text, language) => ignoreFailure(configureAudio().then(() => Speech.speak(text, { language }))),
  };
}

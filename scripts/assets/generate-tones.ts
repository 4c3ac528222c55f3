import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { encodeWav } from './encode-wav';

interface Note {
  /** 0 is silence. */
  frequencyHz: number;
  durationSec: number;
}

const SAMPLE_RATE_HZ = 22_050;
/** A note without a fade starts and ends with a click. */
const FADE_SEC = 0.008;
const FUNDAMENTAL_GAIN = 0.82;
const OCTAVE_GAIN = 0.25;

// Hearing and phone speakers are most sensitive at 2–4 kHz, above the noise of a roaster's fan and drum.
const TONES: Record<string, Note[]> = {
  // Two short beeps at one pitch.
  'phase-warning.wav': [
    { frequencyHz: 2093, durationSec: 0.12 },
    { frequencyHz: 0, durationSec: 0.1 },
    { frequencyHz: 2093, durationSec: 0.12 },
  ],
  // Three rising notes, the last one held.
  'phase-end.wav': [
    { frequencyHz: 2093, durationSec: 0.15 },
    { frequencyHz: 0, durationSec: 0.03 },
    { frequencyHz: 2637, durationSec: 0.15 },
    { frequencyHz: 0, durationSec: 0.03 },
    { frequencyHz: 3136, durationSec: 0.5 },
  ],
};

export function generateTones(outputDirectory: string): void {
  for (const [fileName, notes] of Object.entries(TONES)) {
    writeFileSync(path.join(outputDirectory, fileName), encodeWav(notes.flatMap(synthesizeNote), SAMPLE_RATE_HZ));
  }
}

function synthesizeNote({ frequencyHz, durationSec }: Note): number[] {
  return Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const angle = 2 * Math.PI * frequencyHz * timeSec;
    const envelope = Math.min(1, timeSec / FADE_SEC, (durationSec - timeSec) / FADE_SEC);
    return envelope * (FUNDAMENTAL_GAIN * Math.sin(angle) + OCTAVE_GAIN * Math.sin(2 * angle));
  });
}

import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PACKS, type PackId } from '../contract/packs';

const SAMPLE_RATE = 22_050;
const PEAK = 0.6;
const ATTACK_S = 0.006;
const FADE_S = 0.08;

type Voice = {
  /** Each partial's frequency as a multiple of the note's, and its loudness. */
  partials: [ratio: number, gain: number][];
  /** Seconds in which a note falls to a third. Higher partials die sooner, as on a struck bar. */
  decay: number;
  /** The pitch starts this far off, as a fraction, and settles within a few hundredths of a second. */
  bend: number;
  /** In hertz: one for each buzz of the pack, so that sound and vibration keep time. */
  notes: number[];
};

const VOICES: Record<PackId, Voice> = {
  // A soft marimba, rising by a fourth.
  default: {
    partials: [
      [1, 1],
      [2, 0.12],
      [4, 0.18],
    ],
    decay: 0.14,
    bend: 0,
    notes: [659.26, 880],
  },
  // A phone's speaker has no bass, so the overtones carry the thump.
  heartbeat: {
    partials: [
      [1, 1],
      [2, 0.7],
      [3, 0.45],
      [4, 0.2],
    ],
    decay: 0.07,
    bend: 0.5,
    notes: [110, 130.81, 110, 130.81],
  },
  // Small bells on a major chord.
  chimes: {
    partials: [
      [1, 1],
      [2.76, 0.25],
      [5.4, 0.08],
    ],
    decay: 0.26,
    bend: 0,
    notes: [1046.5, 1318.51, 1567.98],
  },
  // A drop's bubble rises in pitch.
  raindrops: {
    partials: [
      [1, 1],
      [2, 0.06],
    ],
    decay: 0.045,
    bend: -0.4,
    notes: [1174.66, 880, 1318.51, 987.77, 1479.98],
  },
};

function noteAt(seconds: number, hertz: number, { partials, decay, bend }: Voice): number {
  if (seconds < 0) return 0;
  const settling = 0.025;
  const cycles = hertz * (seconds + bend * settling * (1 - Math.exp(-seconds / settling)));
  const tone = partials.reduce(
    (sum, [ratio, gain]) =>
      sum + gain * Math.sin(2 * Math.PI * ratio * cycles) * Math.exp((-seconds * Math.sqrt(ratio)) / decay),
    0,
  );
  return tone * Math.min(1, seconds / ATTACK_S);
}

function render(voice: Voice, pattern: readonly number[]): number[] {
  const notes = voice.notes.map((hertz, index) => ({
    hertz,
    start: pattern.slice(0, index * 2 + 1).reduce((sum, duration) => sum + duration) / 1000,
  }));
  const length = Math.max(...notes.map(({ start }) => start)) + voice.decay * 4 + FADE_S;
  const samples = Array.from({ length: Math.round(length * SAMPLE_RATE) }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const mix = notes.reduce((sum, { hertz, start }) => sum + noteAt(seconds - start, hertz, voice), 0);
    return mix * Math.min(1, (length - seconds) / FADE_S);
  });
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / loudest) * PEAK);
}

/** 16-bit mono PCM, which both iOS and Android take as a notification sound. */
function toWav(samples: number[]): Buffer {
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28);
  wav.writeUInt16LE(2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2));
  return wav;
}

const folder = path.join(__dirname, '../assets/sounds');
mkdirSync(folder, { recursive: true });
for (const { id, soundFile, hapticPattern } of Object.values(PACKS)) {
  writeFileSync(path.join(folder, soundFile), toWav(render(VOICES[id], hapticPattern)));
}

import { mkdirSync, writeFileSync } from 'node:fs';

const RATE_HZ = 22_050;
const LENGTH_S = 3;
const PEAK = 0.97;

/** Loudness at a time in seconds. */
type Voice = (timeS: number) => number;

const sine = (cycles: number) => Math.sin(2 * Math.PI * cycles);
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Fades in and out within its span, so that neither a note nor the loop's seam clicks. */
const note =
  (startS: number, lengthS: number, attackS: number, voice: Voice): Voice =>
  (timeS) => {
    const ageS = timeS - startS;
    const gain = Math.min(ageS / attackS, (lengthS - ageS) / 0.06, 1);
    return gain > 0 ? gain * voice(ageS) : 0;
  };

/** Three pipes in a minor chord, which slide up to pitch as the steam builds. */
const steam: Voice = (ageS) => {
  const phaseS = ageS + 0.004 * Math.exp(-ageS / 0.05) + 0.00006 * sine(9 * ageS);
  return sum([1175, 1397, 1760].map((hz) => sine(hz * phaseS) + 0.45 * sine(2 * hz * phaseS)));
};

/** Struck metal: each partial is `[ratio to the pitch, strength]`, and the higher die sooner. */
const struck =
  (pitchHz: number, decayS: number, partials: [number, number][]): Voice =>
  (ageS) =>
    sum(
      partials.map(
        ([ratio, strength]) =>
          strength * Math.exp((-ageS * Math.sqrt(ratio)) / decayS) * sine(pitchHz * ratio * ageS),
      ),
    );

const brassBell = struck(1320, 0.45, [
  [1, 1],
  [1.19, 0.6],
  [1.5, 0.4],
  [2, 0.7],
  [2.66, 0.5],
]);

const chimeBar = (pitchHz: number) =>
  struck(pitchHz, 0.6, [
    [1, 1],
    [2, 0.45],
  ]);

// Nearly all the energy lies between 1 and 4 kHz, where a small speaker and the ear do best.
const SOUNDS: Record<string, Voice[]> = {
  whistle: [note(0, 0.4, 0.03, steam), note(0.52, 0.4, 0.03, steam), note(1.04, 1.7, 0.03, steam)],
  bell: Array.from({ length: 12 }, (_, strike) => note(strike * 0.19, 0.8, 0.002, brassBell)),
  chime: [1047, 1319, 1568, 2093, 1568, 1319, 1568, 2093].map((pitchHz, index) =>
    note(index * 0.29, 0.85, 0.004, chimeBar(pitchHz)),
  ),
};

function render(notes: Voice[]): number[] {
  const raw = Array.from({ length: RATE_HZ * LENGTH_S }, (_, index) =>
    sum(notes.map((voice) => voice(index / RATE_HZ))),
  );
  const loudest = raw.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  // Soft clipping raises the average level, which is what wakes people.
  const drive = 3;
  return raw.map((sample) => (PEAK * Math.tanh((drive * sample) / loudest)) / Math.tanh(drive));
}

/** 16-bit mono PCM, which both systems accept as a notification's sound. */
function toWav(samples: number[]): Buffer {
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(RATE_HZ, 24);
  wav.writeUInt32LE(RATE_HZ * 2, 28);
  wav.writeUInt16LE(2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2));
  return wav;
}

mkdirSync('assets/sounds', { recursive: true });
for (const [name, notes] of Object.entries(SOUNDS)) {
  const samples = render(notes);
  const levelDb = 10 * Math.log10(sum(samples.map((sample) => sample ** 2)) / samples.length);
  writeFileSync(`assets/sounds/${name}.wav`, toWav(samples));
  console.log(`assets/sounds/${name}.wav: average level ${levelDb.toFixed(1)} dBFS`);
}

import { Asset } from 'expo-asset';
import { Vibration } from 'react-native';
import { downloadInTurn } from '../downloads';
import { SOUND_FILES } from './soundFiles';
import type { Player } from './types';
import { VIBRATION_PATTERN } from './vibration';

const PATTERN_MS = VIBRATION_PATTERN.reduce((sum, stepMs) => sum + stepMs);

/** Each sound is copied into memory as the page opens: by the ring there may be no signal. */
const copyUrls = new Map<string, string>();
for (const [sound, file] of Object.entries(SOUND_FILES)) {
  downloadInTurn(async () => {
    const reply = await fetch(Asset.fromModule(file).uri);
    if (reply.ok) copyUrls.set(sound, URL.createObjectURL(await reply.blob()));
  })
    // The ring then asks for the file itself.
    .catch(() => null);
}

let current: HTMLAudioElement | null = null;
let buzzing: ReturnType<typeof setInterval> | undefined;

/** A page that was reloaded may not play until it is touched, so the next touch tries again. */
function start() {
  current?.play().catch(() => document.addEventListener('click', start, { once: true }));
}

export const player: Player = {
  async play(tone) {
    clearInterval(buzzing);
    current?.pause();
    current = null;
    if (!tone) return;

    if (tone.vibrate) buzzing = setInterval(() => Vibration.vibrate(VIBRATION_PATTERN), PATTERN_MS);
    current = new Audio(copyUrls.get(tone.sound) ?? Asset.fromModule(SOUND_FILES[tone.sound]).uri);
    current.loop = true;
    start();
  },
};

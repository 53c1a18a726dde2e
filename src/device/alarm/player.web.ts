import { Asset } from 'expo-asset';
import { Vibration } from 'react-native';
import { SOUND_FILES } from './soundFiles';
import type { Player } from './types';
import { VIBRATION_PATTERN } from './vibration';

const PATTERN_MS = VIBRATION_PATTERN.reduce((sum, stepMs) => sum + stepMs);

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
    current = new Audio(Asset.fromModule(SOUND_FILES[tone.sound]).uri);
    current.loop = true;
    start();
  },
};

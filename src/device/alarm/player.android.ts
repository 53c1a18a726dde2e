import Sound from 'react-native-sound';
import { SECOND_MS } from '@/src/domain/time';
import type { Player } from './types';

/** react-native-sound reports an error as a normal end. No clip is as short as this. */
const SHORTEST_CLIP_MS = SECOND_MS;
const RETRY_MS = SECOND_MS;

let current: Sound | null = null;
let retry: ReturnType<typeof setTimeout> | undefined;

function stop() {
  clearTimeout(retry);
  current?.release();
  current = null;
}

/** Repeats from here, because a native loop could outlive the code behind Dismiss. */
function loop(file: string) {
  stop();
  // From `res/raw`, where expo-notifications' config plugin puts the sounds.
  const clip = new Sound(file, Sound.MAIN_BUNDLE, (error) => playOnce(!error));
  current = clip;

  function playOnce(isWorking: boolean) {
    const startedAtMs = Date.now();
    if (current !== clip) clip.release();
    // A player that has failed stays failed, so the retry loads a new one.
    else if (!isWorking) retry = setTimeout(() => loop(file), RETRY_MS);
    else clip.play(() => playOnce(Date.now() - startedAtMs >= SHORTEST_CLIP_MS));
  }
}

/** Plays beside the channel's sound, which Samsung mutes on silent and the open shade stops. */
export const player: Player = {
  async play(tone) {
    if (!tone) return stop();
    Sound.setCategory('Alarm', true);
    loop(`${tone.sound}.wav`);
  },
};

import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import { SECOND_MS } from '@/src/domain/time';
import { SOUND_FILES } from './soundFiles';
import type { Player } from './types';
import { VIBRATION_PATTERN } from './vibration';

const RESUME_EVERY_MS = 2 * SECOND_MS;

let current: AudioPlayer | null = null;
let resuming: ReturnType<typeof setTimeout> | undefined;

/** A call, Siri or unplugged earphones pause the player, and expo-audio does not resume it. */
function keepPlaying(clip: AudioPlayer) {
  resuming = setTimeout(() => keepPlaying(clip), RESUME_EVERY_MS);
  try {
    if (!clip.playing) clip.play();
  } catch (error) {
    // iOS refuses for as long as a call lasts.
    console.warn('Alarm:', error);
  }
}

/** For iOS, where only an app's own playback gets past the mute switch. */
export const player: Player = {
  async play(tone) {
    clearTimeout(resuming);
    Vibration.cancel();
    current?.pause();
    current?.remove();
    current = null;
    if (!tone) return;

    if (tone.vibrate) Vibration.vibrate(VIBRATION_PATTERN, true);
    // From the background iOS lets a session start only if it mixes with others.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    current = createAudioPlayer(SOUND_FILES[tone.sound]);
    current.loop = true;
    keepPlaying(current);
  },
};

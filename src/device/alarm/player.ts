import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import { SOUND_FILES } from './soundFiles';
import type { Player } from './types';
import { VIBRATION_PATTERN } from './vibration';

let current: AudioPlayer | null = null;

/** For iOS, where only an app's own playback gets past the mute switch. */
export const player: Player = {
  async play(tone) {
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
    current.play();
  },
};

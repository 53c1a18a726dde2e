import Sound from 'react-native-sound';
import type { Player } from './types';

let current: Sound | null = null;

/** From `res/raw`, where expo-notifications' config plugin puts the sounds. */
const load = (file: string) =>
  new Promise<Sound>((resolve, reject) => {
    const clip: Sound = new Sound(file, Sound.MAIN_BUNDLE, (error) =>
      error ? reject(error) : resolve(clip),
    );
  });

/** Plays beside the channel's sound, which Samsung mutes on silent and the open shade stops. */
export const player: Player = {
  async play(tone) {
    current?.release();
    current = null;
    if (!tone) return;

    Sound.setCategory('Alarm', true);
    const clip = await load(`${tone.sound}.wav`);
    current = clip;
    // Repeated from here, because a native loop could outlive the code behind Dismiss.
    const playOnce = () => clip.play((hasEnded) => hasEnded && current === clip && playOnce());
    playOnce();
  },
};

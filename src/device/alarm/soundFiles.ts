import type { Tone } from './types';

export const SOUND_FILES: Record<Tone['sound'], number> = {
  whistle: require('@/assets/sounds/whistle.wav'),
  bell: require('@/assets/sounds/bell.wav'),
  chime: require('@/assets/sounds/chime.wav'),
};

import type { Tone } from '@/src/device/alarm/types';
import { SECOND_MS } from '@/src/domain/time';
import type { AlarmSound } from '@/src/stores/settings';
import { phoneLayers, soundCheckStore } from './phoneLayers';
import { currentTone } from './texts';

/** Long enough to try the volume keys. */
const TEST_RING_MS = 8 * SECOND_MS;
/** Once through the sound. */
const PREVIEW_MS = 3 * SECOND_MS;

let timer: ReturnType<typeof setTimeout> | undefined;

async function setPlaying(playing: { tone: Tone; isTestRing: boolean } | null) {
  clearTimeout(timer);
  if (playing) timer = setTimeout(stopSoundCheck, playing.isTestRing ? TEST_RING_MS : PREVIEW_MS);
  soundCheckStore.setState({ playing });
  await Promise.all([phoneLayers.alert.sync(), phoneLayers.sound.sync()]);
}

/** Rings by the same notification and player as the real thing, then stops by itself. */
export const startTestRing = () => setPlaying({ tone: currentTone(), isTestRing: true });

export const previewSound = (sound: AlarmSound) =>
  setPlaying({ tone: { sound, vibrate: false }, isTestRing: false });

export async function stopSoundCheck() {
  if (soundCheckStore.getState().playing) await setPlaying(null);
}

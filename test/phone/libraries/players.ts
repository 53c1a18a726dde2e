import { readdirSync } from 'node:fs';
import type { AppProcess } from '../appProcess';
import type { Cancel } from '../clock';
import { CLIP_MS } from '../tray';

export const SOUND_FILES = readdirSync('assets/sounds');

export function requireSoundFile(file: string) {
  if (!SOUND_FILES.includes(file)) throw new Error(`The app has no sound called ${file}.`);
  return file;
}

export function reactNativeSound(process: AppProcess) {
  const { phone } = process;
  let category = 'Ambient';

  return class Sound {
    static MAIN_BUNDLE = '';
    static setCategory(chosen: string) {
      category = chosen;
    }

    private isOnAlarmStream = category === 'Alarm';
    private cancelEnd?: Cancel;

    constructor(
      readonly sound: string,
      _folder: string,
      onLoad: (error: null) => void,
    ) {
      requireSoundFile(sound);
      queueMicrotask(() => process.isAlive && onLoad(null));
    }

    // Android 17 mutes playback that has neither a screen nor a service.
    isAudible() {
      return phone.isAppProtected && (this.isOnAlarmStream || phone.settings.ringer === 'normal');
    }

    play(onEnd: (hasEnded: boolean) => void) {
      if (!process.isAlive) return;
      phone.players.add(this);
      this.cancelEnd = phone.clock.after(CLIP_MS, () => phone.players.delete(this) && onEnd(true));
    }

    release() {
      this.cancelEnd?.();
      phone.players.delete(this);
    }
  };
}

export function expoAudio(process: AppProcess) {
  const { phone } = process;
  let mode = { playsInSilentMode: false, shouldPlayInBackground: false, interruptionMode: '' };

  return {
    async setAudioModeAsync(chosen: typeof mode) {
      mode = chosen;
    },

    createAudioPlayer({ file }: { file: string }) {
      const player = {
        sound: file,
        loop: false,
        isAudible: () =>
          (mode.playsInSilentMode || phone.settings.ringer === 'normal') &&
          (phone.screen !== null ||
            (mode.shouldPlayInBackground && mode.interruptionMode !== 'doNotMix')),
        play() {
          if (process.isAlive) phone.players.add(player);
          if (!player.loop) phone.clock.after(CLIP_MS, player.pause);
        },
        pause: (): void => void phone.players.delete(player),
        remove() {},
      };
      return player;
    },
  };
}

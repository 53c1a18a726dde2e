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
    private isBroken = false;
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
      // The library reports an error as a normal end, and the player then stays broken.
      const end = () => {
        this.release();
        if (process.isAlive) onEnd(true);
      };
      if ((this.isBroken ||= phone.nowMs < phone.audioFailsUntilMs)) {
        this.cancelEnd = phone.clock.after(1, end);
        return void phone.warnings.push('A player failed.');
      }
      const fail = () => {
        this.isBroken = true;
        end();
      };
      const cancelEnd = phone.clock.after(CLIP_MS, end);
      process.events.on('audioInterrupted', fail);
      this.cancelEnd = () => {
        cancelEnd();
        process.events.off('audioInterrupted', fail);
      };
      phone.players.add(this);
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
        get playing(): boolean {
          return phone.players.has(player);
        },
        play() {
          if (phone.nowMs < phone.audioFailsUntilMs) throw new Error('Session activation failed');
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

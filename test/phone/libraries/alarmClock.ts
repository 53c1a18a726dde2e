import type { AlarmClock, LockedRing } from '@/modules/alarm-clock';
import { SECOND_MS } from '@/src/domain/time';
import type { AppProcess } from '../appProcess';
import type { Cancel } from '../clock';
import type { Phone } from '../phone';
import type { Posting } from '../tray';
import { requireSoundFile } from './players';

const WAITING_ID = 'locked-waiting';
const RINGING_ID = 'locked-ring';
const START_UP_LOCK_MS = 20 * SECOND_MS;

/** Android 17 ignores a change from an app with neither a screen nor a service. */
function raiseVolume({ settings }: Phone, least: number, isAllowed: boolean) {
  if (isAllowed) settings.volume = Math.max(settings.volume, least);
}

/** What the Kotlin of `modules/alarm-clock` does with no JavaScript running, step for step. */
export class LockedClock {
  /** In device-protected storage. */
  ring: LockedRing | null = null;

  private cancelRing?: Cancel;
  private isScreenOpen = false;

  constructor(private phone: Phone) {}

  /** Its activity's player. */
  get sounds() {
    return this.ring && this.isScreenOpen ? [requireSoundFile(`${this.ring.sound}.wav`)] : [];
  }

  onProcessStart() {
    if (this.phone.platform === 'android') this.phone.cpu.hold(START_UP_LOCK_MS);
  }

  onLockedBoot() {
    const ring = this.inForce;
    if (!ring) return;
    this.schedule(ring.atMs);
    this.post({ ...ring.waiting, id: WAITING_ID, buttons: [] });
  }

  onUnlock() {
    this.isScreenOpen = false;
    this.phone.tray.hide(WAITING_ID);
  }

  snooze() {
    const ring = this.inForce;
    if (ring) this.schedule(this.phone.ownNowMs + ring.repeatMs);
    this.silence();
  }

  private silence() {
    this.isScreenOpen = false;
    this.phone.tray.hide(RINGING_ID);
  }

  stop() {
    this.cancelRing?.();
    this.phone.tray.hide(WAITING_ID);
    this.silence();
  }

  private get inForce() {
    const { ring, phone } = this;
    return ring && phone.isAwaitingUnlock && phone.ownNowMs < ring.untilMs ? ring : null;
  }

  private schedule(atMs: number) {
    this.cancelRing?.();
    this.cancelRing = this.phone.tray.setAlarm(atMs, () => this.sound());
  }

  private sound() {
    const { phone, inForce: ring } = this;
    this.stop();
    if (!ring) return;
    this.schedule(phone.ownNowMs + ring.repeatMs);
    const buttons = [
      { id: 'unlock', label: ring.unlockLabel },
      { id: 'snooze', label: ring.snoozeLabel },
    ];
    this.post({ ...ring.ringing, id: RINGING_ID, loops: true, buttons });
    this.isScreenOpen = phone.tray.shown.has(RINGING_ID) && phone.settings.fullScreen;
    raiseVolume(phone, ring.leastVolume, this.isScreenOpen);
  }

  private post(posting: Omit<Posting, 'library'>) {
    this.phone.tray.post({ ...posting, library: 'alarmClock' });
  }
}

export function alarmClockModule(process: AppProcess): AlarmClock {
  const { phone } = process;
  let releaseLock: Cancel | undefined;

  return process.guard<AlarmClock>({
    async setLockedRing(json) {
      // Native calls take a moment, in which the app has put up its own ring.
      phone.clock.after(0, () => phone.isAwaitingUnlock || phone.lockedClock.stop());
      phone.lockedClock.ring = json === null ? null : JSON.parse(json);
    },
    getVolume: async () => phone.settings.volume,
    raiseVolume: async (least) => raiseVolume(phone, least, phone.isAppProtected),
    isMutedByDoNotDisturb: async () => phone.settings.mutesAlarms,
    acquireWakeLock(timeoutMs) {
      releaseLock?.();
      releaseLock = phone.cpu.hold(timeoutMs);
    },
    releaseWakeLock: () => releaseLock?.(),
  });
}

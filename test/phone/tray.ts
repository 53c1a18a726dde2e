import lockScreen from '@/src/device/alarm/lockScreen.json';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import type { Cancel } from './clock';
import type { Phone } from './phone';

export const CLIP_MS = 3 * SECOND_MS;
const INEXACT_DELAY_MS = [MINUTE_MS, HOUR_MS] as const;

interface Channel {
  isHighImportance: boolean;
  /** Many phones keep anything less off the lock screen. */
  isDefaultImportance: boolean;
  isAlarm: boolean;
  sound: string | null;
  vibrates: boolean;
}

export interface Posting {
  id: string;
  library: 'expo' | 'notifyKit' | 'alarmClock';
  title: string;
  body: string;
  data?: object;
  buttons: { id: string; label: string }[];
  channelId?: string;
  /** iOS only: on Android it is the channel's. */
  sound?: string | null;
  loops?: boolean;
  fullScreenActivity?: string;
  isPublic?: boolean;
  progress?: { max?: number; current?: number };
}

/** The system's notifications: channels, what is on show, and what is scheduled. */
export class Tray {
  readonly channels = new Map<string, Channel>();
  readonly categories = new Map<string, Posting['buttons']>();
  readonly shown = new Map<string, Posting & { soundsUntilMs: number }>();
  readonly scheduled = new Map<string, { atMs: number; posting: Posting; cancel: Cancel }>();
  /** The notification of notify-kit's service. */
  ongoing: Posting | null = null;

  constructor(private phone: Phone) {}

  /** Silent mode lets only alarm channels through, and iOS has none. */
  get audibleSounds(): string[] {
    const { ringer } = this.phone.settings;
    return [...this.shown.values()].flatMap(({ channelId = '', sound, soundsUntilMs }) => {
      const channel = this.channels.get(channelId);
      const getsThrough = ringer === 'normal' || (ringer === 'silent' && channel?.isAlarm);
      return (getsThrough && this.phone.nowMs < soundsUntilMs && (channel?.sound ?? sound)) || [];
    });
  }

  /** What the service's notification tells someone who has not unlocked the phone. */
  get onLockScreen() {
    const { ongoing, channels, phone } = this;
    const isShown = phone.services.has('notifyKit') && phone.settings.notifications;
    const isAllowed =
      ongoing?.isPublic && channels.get(ongoing.channelId ?? '')?.isDefaultImportance;
    return isShown && isAllowed ? ongoing : null;
  }

  post(posting: Posting) {
    const { phone } = this;
    const channel = this.channels.get(posting.channelId ?? '');
    if (!phone.settings.notifications) return;
    if (posting.library === 'notifyKit') phone.sendNotifyKitEvent('DELIVERED', posting);
    const isBlocked = !channel || phone.settings.blockedChannel === posting.channelId;
    if (phone.platform === 'android' && isBlocked) return;

    const soundsUntilMs = posting.loops ? Infinity : phone.nowMs + CLIP_MS;
    this.shown.set(posting.id, { ...posting, soundsUntilMs });
    const opensActivity =
      posting.fullScreenActivity === lockScreen.activityClass &&
      channel?.isHighImportance &&
      phone.settings.fullScreen &&
      phone.screen === null;
    if (opensActivity) phone.show('alarm');
  }

  hide(id: string) {
    const posting = this.shown.get(id);
    this.shown.delete(id);
    // Stands in for the Ringing screen, which closes its activity when the ring ends.
    if (posting?.fullScreenActivity && this.phone.screen === 'alarm') this.phone.show(null);
  }

  /** The system's alarm manager. `atMs` is by the phone's own clock. */
  setAlarm(atMs: number, fire: () => void): Cancel {
    const { platform, clock, random, clockErrorMs, hasExactAlarms } = this.phone;
    const isExact = platform === 'ios' || hasExactAlarms;
    const lateMs = isExact ? 0 : random.between(...INEXACT_DELAY_MS);
    return clock.at(atMs - clockErrorMs + lateMs, () => {
      if (isExact) this.phone.allowServiceStart();
      fire();
    });
  }

  schedule(atMs: number, posting: Posting) {
    this.unschedule(posting.id);
    const cancel = this.setAlarm(atMs, () => {
      this.scheduled.delete(posting.id);
      this.post(posting);
    });
    this.scheduled.set(posting.id, { atMs, posting, cancel });
  }

  unschedule(id: string) {
    this.scheduled.get(id)?.cancel();
    this.scheduled.delete(id);
  }

  openShade() {
    for (const posting of this.shown.values()) posting.soundsUntilMs = 0;
  }

  /** What power-off and force-stop do: nothing on show, and no schedule in force. */
  suspend() {
    this.shown.clear();
    for (const { cancel } of this.scheduled.values()) cancel();
  }

  restore() {
    for (const { atMs, posting } of [...this.scheduled.values()]) {
      const graceMs = posting.library === 'notifyKit' ? DAY_MS : 0;
      if (this.phone.ownNowMs - atMs < graceMs) this.schedule(atMs, posting);
      else this.unschedule(posting.id);
    }
  }
}

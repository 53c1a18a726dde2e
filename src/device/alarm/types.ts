import type { Fix, ReadinessItem } from '@/src/domain/alarm/alarm';
import type { RingButton } from '@/src/domain/alarm/decide';
import type { Fence } from '@/src/domain/alarm/plan';

/** `cancel` ends a successor, which has no ring to dismiss. */
export type AlarmButton = RingButton | 'cancel';

export interface Message {
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  channelName: string;
}

export interface Tone {
  sound: 'whistle' | 'bell' | 'chime';
  vibrate: boolean;
}

export interface AlarmMessage extends Message {
  /** Null for a test ring. */
  journeyId: string | null;
  /** The main one first. */
  buttons: { id: AlarmButton; label: string }[];
}

export interface RingAlert extends AlarmMessage {
  tone: Tone;
}

export interface WatchingStatus extends AlarmMessage {
  /** Null until the phone or the train has been seen. */
  progress: { percent: number; seenAtMs: number } | null;
}

/** For a phone that has restarted, and that nobody has unlocked since. */
export interface LockedTexts {
  waiting: Message;
  ringing: { title: string; body: string };
  unlockLabel: string;
  snoozeLabel: string;
}

/** `standby` keeps just enough registered for iOS to start the app when the phone moves. */
export type TrackingRequest = { intervalMs: number; message: Message } | 'standby';

export interface Tracker {
  /** Whether a sleeping alarm needs `standby`, because no clock can start the app. */
  needsStandby: boolean;
  /** Call at entry scope: the system can start the app for one event, with nothing mounted. */
  listen(handlers: {
    onFixes(fixes: Fix[]): Promise<void>;
    onFenceEntry(): Promise<void>;
    onWake(): Promise<void>;
  }): void;
  /** Null stops it. Rejects when it could not start, so that the caller tries again. */
  track(request: TrackingRequest | null): Promise<void>;
  setFences(fences: Fence[]): Promise<void>;
  /** Null when there is none to be had, or when it will come through `onFixes`. */
  freshFix(): Promise<Fix | null>;
  /** The system refused to let tracking run in the background. */
  isBlocked(): boolean;
}

/** Its times are true times. Each implementation converts them to the phone's clock. */
export interface Ringer {
  listen(handlers: {
    onButton(button: AlarmButton, journeyId: unknown): Promise<void>;
    onRingShown(): Promise<void>;
    onCheckShown(): Promise<void>;
    onWake(): Promise<void>;
  }): void;
  show(alert: RingAlert | null): Promise<void>;
  schedule(ring: { atMs: number; alert: RingAlert } | null): Promise<void>;
  /** The same ring, for a restart with no unlock. Only Android can give it. */
  scheduleWhileLocked(
    ring: { atMs: number; alert: RingAlert; texts: LockedTexts } | null,
  ): Promise<void>;
  scheduleCheck(
    check: { atMs: number; endsSleep: boolean; message: Message } | null,
  ): Promise<void>;
}

export interface Player {
  /** Loops until called with another tone, or with null. */
  play(tone: Tone | null): Promise<void>;
}

/** Android's foreground service: it keeps fixes at full rate, and shows the way that is left. */
export interface WatchingService {
  /** Call at entry scope: the service can start with nothing mounted. */
  register(): void;
  /** Starts or updates it, and null stops it. Rejects when it could not start. */
  show(status: WatchingStatus | null): Promise<void>;
  isRefused(): boolean;
  /** Every background task ends by awaiting this. */
  holdRuntime(): Promise<void>;
}

export interface Requirement {
  isMet(tone: Tone): Promise<boolean>;
  /** Shows the system's own question, if it is still willing to ask. */
  request?(): Promise<unknown>;
  openSettings?(): Promise<unknown>;
}

/** Only the items that exist on the platform. */
export type Requirements = Partial<Record<ReadinessItem, Requirement>>;

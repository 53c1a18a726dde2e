import type { Fix, ReadinessItem } from '@/src/domain/alarm/alarm';
import type { RingButton } from '@/src/domain/alarm/decide';
import type { Fence } from '@/src/domain/alarm/plan';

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

export interface RingAlert extends Message {
  /** Null for a test ring. */
  journeyId: string | null;
  tone: Tone;
  /** The main one first. */
  buttons: { id: RingButton; label: string }[];
}

export interface Tracker {
  /** Call at entry scope: the system can start the app for one event, with nothing mounted. */
  listen(handlers: {
    onFixes(fixes: Fix[]): Promise<void>;
    onFenceEntry(): Promise<void>;
    onWake(): Promise<void>;
  }): void;
  /** Null stops it. Rejects when it could not start, so that the caller tries again. */
  track(request: { intervalMs: number; message: Message } | null): Promise<void>;
  setFences(fences: Fence[]): Promise<void>;
  /** Null when there is none to be had, or when it will come through `onFixes`. */
  freshFix(): Promise<Fix | null>;
  /** The system refused to let tracking run in the background. */
  isBlocked(): boolean;
}

export interface Ringer {
  /** Whether a scheduled check starts the app, or only shows its message. */
  canWakeApp: boolean;
  listen(handlers: {
    onButton(button: RingButton, journeyId: unknown): Promise<void>;
    onRingShown(): Promise<void>;
    onCheckShown(): Promise<void>;
    onWake(): Promise<void>;
  }): void;
  show(alert: RingAlert | null): Promise<void>;
  schedule(ring: { atMs: number; alert: RingAlert } | null): Promise<void>;
  scheduleCheck(
    check: { atMs: number; endsSleep: boolean; message: Message } | null,
  ): Promise<void>;
}

export interface Player {
  /** Loops until called with another tone, or with null. */
  play(tone: Tone | null): Promise<void>;
}

/** Keeps tracking at full rate when expo-location's own service cannot be started. */
export interface StandInService {
  /** Call at entry scope: the system can restart the service with nothing mounted. */
  register(): void;
  start(message: Message): Promise<void>;
  stop(): Promise<void>;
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

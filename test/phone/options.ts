import type { RailRequest } from '@/src/api/client';
import type { Position } from '@/src/domain/geo';
import type { Station } from '@/src/domain/stations/catalogue';

export type Platform = 'android' | 'ios';

/** What the traveller can change in the system's settings. */
export interface SystemSettings {
  location: 'always' | 'whileInUse' | 'never';
  isPrecise: boolean;
  isLocationOn: boolean;
  notifications: boolean;
  blockedChannel: string | null;
  fullScreen: boolean;
  exactAlarms: boolean;
  isBatteryExempt: boolean;
  /** Samsung's silent mode mutes alarm channels too. */
  ringer: 'normal' | 'silent' | 'samsungSilent';
  /** Android's alarm volume and iOS's media volume, from 0 to 1. */
  volume: number;
  /** Android: Do Not Disturb is on, and alarms are not among its exceptions. */
  mutesAlarms: boolean;
  /** False for an iPhone that runs no JavaScript until the app is opened or a button is tapped. */
  relaunchesInBackground: boolean;
  /** False for a vendor that blocks autostart. */
  restoresAfterBoot: boolean;
}

export const ALL_GRANTED: SystemSettings = {
  location: 'always',
  isPrecise: true,
  isLocationOn: true,
  notifications: true,
  blockedChannel: null,
  fullScreen: true,
  exactAlarms: true,
  isBatteryExempt: true,
  ringer: 'silent',
  volume: 0.7,
  mutesAlarms: false,
  relaunchesInBackground: true,
  restoresAfterBoot: true,
};

interface Reply {
  status: number;
  data: unknown;
  headers?: Record<string, unknown>;
}

/** Everything outside the phone. */
export interface World {
  /** Null where the phone cannot find itself. */
  positionAt(atMs: number): Position | null;
  hasNetwork(atMs: number): boolean;
  /** The phone's time stands still until it has answered. */
  proxy(request: RailRequest, atMs: number): Reply | Promise<Reply>;
  /** In place of the bundled list, which a fresh clone has yet to build. */
  stations: Pick<Station, 'code' | 'name' | 'bundledPosition'>[];
}

export interface PhoneOptions {
  platform: Platform;
  startsAtMs: number;
  world: World;
  settings?: Partial<SystemSettings>;
  /** What the traveller chooses when asked. Whatever is left out stays as it is. */
  answers?: Partial<SystemSettings>;
  /** The share of geofence events that never come. */
  fenceLoss?: number;
  /** Every fix is off by up to this much, and reports this accuracy. */
  fixErrorM?: number;
  /** How far the phone's own clock is ahead of the true time. */
  clockErrorMs?: number;
  seed?: string;
}

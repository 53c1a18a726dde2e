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
  restoresAfterBoot: true,
};

/** Everything outside the phone. */
export interface World {
  /** Null where the phone cannot find itself. */
  positionAt(atMs: number): Position | null;
  hasNetwork(atMs: number): boolean;
  proxy(request: RailRequest, atMs: number): { status: number; data: unknown };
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
  seed?: string;
}

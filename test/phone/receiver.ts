import { haversineKm, type Position } from '@/src/domain/geo';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import type { Cancel } from './clock';
import type { Phone } from './phone';

/** What High accuracy falls back to when a restart loses the interval. */
const DEFAULT_INTERVAL_MS = 2 * SECOND_MS;
/** Android in the background, without a service. */
const THROTTLED_INTERVAL_MS = 20 * MINUTE_MS;
/** iOS ignores the interval. A real iPhone reports each second, which would only slow the tests. */
const IOS_INTERVAL_MS = { fine: 5 * SECOND_MS, coarse: MINUTE_MS, relaunch: 5 * MINUTE_MS };
const IOS_PAUSES_AFTER_MS = 2 * MINUTE_MS;
const SIGNIFICANT_CHANGE_KM = 3;
const COARSE_ACCURACY_M = 1400;
const TIME_TO_FIX_MS = 2 * SECOND_MS;
/** A receiver that has had no fix for this long needs up to this much longer for the next. */
const SLOW_STARTS = [
  { afterMs: HOUR_MS, extraMs: 25 * SECOND_MS },
  { afterMs: 4 * MINUTE_MS, extraMs: 6 * SECOND_MS },
];
const METRES_PER_DEGREE = 111_195;
const GIVES_UP_AFTER_MS = 30 * SECOND_MS;
/** About 3 km. */
const APPROXIMATE_GRID_DEGREES = 0.03;

export const Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5 };

export interface UpdateOptions {
  accuracy: number;
  timeInterval?: number;
  pausesUpdatesAutomatically?: boolean;
  foregroundService?: object;
}

export interface Reading extends Position {
  accuracyM?: number;
  atMs?: number;
  isMocked?: boolean;
  speedKmh?: number;
}

/** The location hardware, and the system's request that drives it. */
export class Receiver {
  task: { name: string; options: UpdateOptions } | null = null;
  /** Every position that the phone was asked for, whether or not it got one. */
  fixCount = 0;

  private cancelNext: Cancel | null = null;
  private lastTryAtMs = -Infinity;
  /** Null at first, when it is warm: Alarm Setup has just used it. */
  private lastFixAtMs: number | null = null;
  /** How much of a slow start the next fix suffers. */
  private slowness = 1;
  private newestAtMs = -Infinity;
  private latest: ReturnType<Receiver['toLocation']> | null = null;
  private pausedAt: Position | null = null;
  private rest: { position: Position; sinceMs: number } | null = null;

  constructor(private phone: Phone) {}

  get isWatching() {
    return this.cancelNext !== null;
  }

  /** A new request is answered at once, which makes every change of rate cost a fix. */
  start() {
    this.stop();
    if (!this.task || !this.phone.settings.isLocationOn) return;
    this.planNext(this.isThrottled ? undefined : this.phone.nowMs + TIME_TO_FIX_MS);
  }

  /** A restart loses what it knew of the satellites. */
  coolDown() {
    this.lastFixAtMs = -Infinity;
  }

  stop() {
    this.cancelNext?.();
    this.cancelNext = this.pausedAt = null;
  }

  /** For when a service or an activity has come or gone. */
  adjustRate() {
    if (this.isWatching) this.planNext();
  }

  /** A test can hand over a batch, or a stale, false or mocked fix. */
  deliver(readings: Reading[]) {
    const locations = readings
      .map((reading) => this.toLocation(reading))
      .filter(({ timestamp }) => this.phone.platform === 'ios' || timestamp > this.newestAtMs);
    if (!this.task || !this.isWatching || locations.length === 0) return;
    this.latest = locations.at(-1) ?? null;
    this.newestAtMs = Math.max(...locations.map(({ timestamp }) => timestamp));
    this.phone.sendTaskEvent(this.task.name, { locations });
  }

  async currentPosition(maxAgeMs = DEFAULT_INTERVAL_MS) {
    const { latest, phone } = this;
    if (latest && Math.abs(phone.ownNowMs - latest.timestamp) < maxAgeMs) return latest;
    this.fixCount++;
    const takesMs = phone.position
      ? TIME_TO_FIX_MS + this.slowStartMs(phone.nowMs)
      : GIVES_UP_AFTER_MS;
    await new Promise<void>((resolve) => phone.cpu.after(takesMs, resolve));
    if (!phone.position) throw new Error('Current location is unavailable');
    return this.toLocation(this.measure(phone.position));
  }

  private slowStartMs(atMs: number) {
    const idleMs = atMs - (this.lastFixAtMs ?? atMs);
    return (SLOW_STARTS.find(({ afterMs }) => idleMs >= afterMs)?.extraMs ?? 0) * this.slowness;
  }

  private measure(position: Position): Reading {
    const { fixErrorM, random, nowMs } = this.phone;
    this.lastFixAtMs = nowMs;
    this.slowness = random.between(0, 1);
    if (!fixErrorM) return position;
    const degrees = random.between(0, fixErrorM) / METRES_PER_DEGREE;
    const bearing = random.between(0, 2 * Math.PI);
    return {
      lat: position.lat + degrees * Math.cos(bearing),
      lng: position.lng + (degrees * Math.sin(bearing)) / Math.cos((position.lat * Math.PI) / 180),
      accuracyM: fixErrorM,
    };
  }

  private get isThrottled() {
    return this.phone.platform === 'android' && !this.phone.isAppProtected;
  }

  private get isCoarse() {
    return (this.task?.options.accuracy ?? Accuracy.High) <= Accuracy.Low;
  }

  private get intervalMs() {
    if (this.phone.platform === 'ios') {
      if (!this.phone.process || this.pausedAt) return IOS_INTERVAL_MS.relaunch;
      return IOS_INTERVAL_MS[this.isCoarse ? 'coarse' : 'fine'];
    }
    const askedMs = this.task?.options.timeInterval ?? DEFAULT_INTERVAL_MS;
    return Math.max(askedMs, this.isThrottled ? THROTTLED_INTERVAL_MS : 0);
  }

  private planNext(atMs = this.lastTryAtMs + this.intervalMs) {
    const { clock, nowMs } = this.phone;
    this.cancelNext?.();
    const triesAtMs = Math.max(atMs, nowMs + TIME_TO_FIX_MS);
    this.cancelNext = clock.at(triesAtMs + this.slowStartMs(triesAtMs), () => this.tryFix());
  }

  private tryFix() {
    const { position, nowMs } = this.phone;
    this.lastTryAtMs = nowMs;
    if (this.pausedAt) {
      // All that iOS still reports is a significant change, which costs no fix.
      if (position && haversineKm(this.pausedAt, position) >= SIGNIFICANT_CHANGE_KM) {
        this.pausedAt = position;
        this.deliver([{ ...position, accuracyM: COARSE_ACCURACY_M }]);
      }
      return this.adjustRate();
    }
    this.fixCount++;
    const coarsely = this.isCoarse && { accuracyM: COARSE_ACCURACY_M };
    if (position) this.deliver([{ ...this.measure(position), ...coarsely }]);
    if (position && this.pausesAt(position)) this.pausedAt = position;
    this.adjustRate();
  }

  private pausesAt(position: Position) {
    const { platform, nowMs } = this.phone;
    if (platform !== 'ios' || this.task?.options.pausesUpdatesAutomatically === false) return false;
    if (!this.rest || haversineKm(this.rest.position, position) > 0) {
      this.rest = { position, sinceMs: nowMs };
    }
    return nowMs - this.rest.sinceMs >= IOS_PAUSES_AFTER_MS;
  }

  private toLocation(reading: Reading) {
    const { lat, lng, accuracyM = 20, atMs = this.phone.nowMs, isMocked, speedKmh = 0 } = reading;
    const { isPrecise } = this.phone.settings;
    const blur = (degrees: number) =>
      isPrecise
        ? degrees
        : Math.round(degrees / APPROXIMATE_GRID_DEGREES) * APPROXIMATE_GRID_DEGREES;
    const accuracy = isPrecise ? accuracyM : Math.max(accuracyM, 2500);
    return {
      coords: { latitude: blur(lat), longitude: blur(lng), accuracy, speed: speedKmh / 3.6 },
      timestamp: atMs + this.phone.clockErrorMs,
      mocked: this.phone.platform === 'android' ? Boolean(isMocked) : undefined,
    };
  }
}

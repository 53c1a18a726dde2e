import { createStore } from 'zustand/vanilla';
import { player } from '@/src/device/alarm/player';
import { ringer } from '@/src/device/alarm/ringer';
import { tracker } from '@/src/device/alarm/tracker';
import type { Tone } from '@/src/device/alarm/types';
import { trueNowMs } from '@/src/device/clock';
import type { Alarm } from '@/src/domain/alarm/alarm';
import { planFor, type AlarmPlan } from '@/src/domain/alarm/plan';
import { alarmsStore } from '@/src/stores/alarms';
import { layer } from './layer';
import { currentTone, ringAlert, statusMessage, testAlert } from './texts';

/** A test ring or a preview that is playing. A real ring takes its place. */
export const soundCheckStore = createStore<{ playing: { tone: Tone; isTestRing: boolean } | null }>(
  () => ({ playing: null }),
);

/** One part of what the active alarm wants at this moment; null when there is no alarm. */
export function planned<T>(pick: (plan: AlarmPlan, alarm: Alarm) => T): T | null {
  const { active } = alarmsStore.getState();
  return active && pick(planFor(active, trueNowMs()), active);
}

export const wantedAlert = () =>
  planned(({ ringing }, alarm) => ringing && ringAlert(alarm, ringing)) ??
  (soundCheckStore.getState().playing?.isTestRing ? testAlert() : null);

const wantedTone = () =>
  planned(({ ringing }) => ringing && currentTone()) ??
  soundCheckStore.getState().playing?.tone ??
  null;

const wantedSchedule = () =>
  planned(({ scheduledRing: ring }, alarm) => ({
    atMs: ring.atMs,
    alert: ringAlert(alarm, ring.reason),
  }));

const wantedCheck = () =>
  planned(
    ({ check }, alarm) =>
      check && { ...check, message: statusMessage(alarm, check.endsSleep ? 'leaving' : 'blocked') },
  );

const wantedTracking = () =>
  planned(({ fixIntervalMs: intervalMs }, alarm) =>
    intervalMs === null ? null : { intervalMs, message: statusMessage(alarm, 'watching') },
  );

/** Where no clock can start the app, a sleeping alarm leaves its fences up to do so. */
const wantedFences = () =>
  planned(({ fences, check }) => (check?.endsSleep && ringer.canWakeApp ? [] : fences)) ?? [];

export const phoneLayers = {
  alert: layer(wantedAlert, ringer.show),
  sound: layer(wantedTone, player.play),
  scheduledRing: layer(wantedSchedule, ringer.schedule),
  check: layer(wantedCheck, ringer.scheduleCheck),
  tracking: layer(wantedTracking, tracker.track),
  fences: layer(wantedFences, tracker.setFences),
};

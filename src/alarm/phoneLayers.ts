import { createStore } from 'zustand/vanilla';
import { player } from '@/src/device/alarm/player';
import { requirements } from '@/src/device/alarm/requirements';
import { ringer } from '@/src/device/alarm/ringer';
import { tracker } from '@/src/device/alarm/tracker';
import type { Tone, TrackingRequest } from '@/src/device/alarm/types';
import { watchingService } from '@/src/device/alarm/watchingService';
import { trueNowMs } from '@/src/device/clock';
import type { Alarm } from '@/src/domain/alarm/alarm';
import { planFor, type AlarmPlan } from '@/src/domain/alarm/plan';
import { alarmsStore } from '@/src/stores/alarms';
import { layer } from './layer';
import { lockedTexts, watchingStatus } from './lockScreenTexts';
import { isFedPositions } from './positionFeed';
import { requestItem } from './readiness';
import { currentTone, ringAlert, statusMessage, testAlert } from './texts';

/** A test ring or a preview that is playing. A real ring takes its place. */
export const soundCheckStore = createStore<{ playing: { tone: Tone; isTestRing: boolean } | null }>(
  () => ({ playing: null }),
);

/** One part of what the active alarm wants at this moment; null when there is no alarm. */
export function planned<T>(pick: (plan: AlarmPlan, alarm: Alarm) => T): T | null {
  const { active } = alarmsStore.getState();
  if (!active) return null;
  const plan = planFor(active, trueNowMs());
  return pick(isFedPositions(active) ? { ...plan, fixIntervalMs: null, fences: [] } : plan, active);
}

export const wantedAlert = () =>
  planned(({ ringing }, alarm) => ringing && ringAlert(alarm, ringing)) ??
  (soundCheckStore.getState().playing?.isTestRing ? testAlert() : null);

const wantedTone = () =>
  planned(({ ringing }) => ringing && currentTone()) ??
  soundCheckStore.getState().playing?.tone ??
  null;

const wantedSchedule = () =>
  planned(
    ({ scheduledRing: ring }, alarm) => ring && { atMs: ring.atMs, alert: ringAlert(alarm, ring) },
  );

const wantedCheck = () =>
  planned(
    ({ check }, alarm) =>
      check && { ...check, message: statusMessage(alarm, check.endsSleep ? 'leaving' : 'blocked') },
  );

function wantedWhileLocked() {
  const [ring, { active }] = [wantedSchedule(), alarmsStore.getState()];
  return ring && active && { ...ring, texts: lockedTexts(active) };
}

const wantedTracking = () =>
  planned(({ fixIntervalMs: intervalMs, fences }, alarm): TrackingRequest | null => {
    if (intervalMs !== null) return { intervalMs, message: statusMessage(alarm, 'watching') };
    // Fences with no fixes: it is asleep, and will want them later.
    return fences.length > 0 && tracker.needsStandby ? 'standby' : null;
  });

const wantedStatus = () =>
  planned(({ fixIntervalMs }, alarm) =>
    fixIntervalMs === null ? null : watchingStatus(alarm, trueNowMs()),
  );

const wantedFences = () => planned(({ fences }) => fences) ?? [];

/** Once a ring, so that the volume keys still work. Android 17 can ignore it without a word. */
async function raiseVolumeIf(isRinging: boolean) {
  if (!isRinging || !('volume' in requirements)) return;
  if (!(await requestItem('volume'))) throw new Error('The alarm volume is still low.');
}

export const phoneLayers = {
  alert: layer(wantedAlert, ringer.show),
  sound: layer(wantedTone, player.play),
  volume: layer(() => wantedAlert() !== null, raiseVolumeIf),
  scheduledRing: layer(wantedSchedule, ringer.schedule),
  lockedRing: layer(wantedWhileLocked, ringer.scheduleWhileLocked),
  check: layer(wantedCheck, ringer.scheduleCheck),
  service: layer(wantedStatus, watchingService.show),
  tracking: layer(wantedTracking, tracker.track),
  fences: layer(wantedFences, tracker.setFences),
};

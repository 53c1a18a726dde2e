import { LANGUAGES } from '@/constants/i18n';
import { cancelAlarm, reportFix } from '@/src/alarm/actions';
import { loadActiveAlarm, newAlarmId } from '@/src/alarm/dispatch';
import { feedPositionsTo } from '@/src/alarm/positionFeed';
import { trueNowMs } from '@/src/device/clock';
import {
  createAlarm,
  DEFAULT_TRIGGER_KM,
  type Alarm,
  type AlarmDraft,
} from '@/src/domain/alarm/alarm';
import { HOUR_MS, SECOND_MS } from '@/src/domain/time';
import { alarmsStore, storeNewAlarm } from '@/src/stores/alarms';
import { stationName } from '@/src/stores/stations';

const ID_PREFIX = 'simulated-ride-';
const STATION = { code: 'KOTA', lat: 25.2236, lng: 75.8805 };
const KM_PER_DEGREE = 111.195;

/** Sped up as far as the circle, then at a true pace, so that Snooze behaves as on a train. */
const RUSH = { fromKm: 12, toKm: 4.8, lastsMs: 16 * SECOND_MS };
const TRUE_SPEED_KMH = 55;

/** Simulated fixes ring at once, so they must reach no alarm but the ride's own. */
export const isRide = (alarm: Alarm | null) => alarm?.journeyId.startsWith(ID_PREFIX) === true;

function kmLeftAfter(elapsedMs: number) {
  const rushedKm = (RUSH.fromKm - RUSH.toKm) * Math.min(elapsedMs / RUSH.lastsMs, 1);
  const rolledKm = (TRUE_SPEED_KMH * Math.max(elapsedMs - RUSH.lastsMs, 0)) / HOUR_MS;
  return Math.max(RUSH.fromKm - rushedKm - rolledKm, 0);
}

const rideDraft = (): AlarmDraft => ({
  trainNumber: null,
  trainName: null,
  isSample: true,
  run: null,
  report: null,
  destCode: STATION.code,
  destNames: Object.fromEntries(
    LANGUAGES.map((language) => [language, stationName(STATION.code, language)]),
  ),
  destLat: STATION.lat,
  destLng: STATION.lng,
  otherPosition: null,
});

/** Arms a real alarm and feeds it invented positions, so it needs no permission. */
export async function startRide() {
  if (await loadActiveAlarm()) return;
  const id = ID_PREFIX + newAlarmId();
  const startedAtMs = trueNowMs();
  feedPositionsTo(id);
  await storeNewAlarm(createAlarm(rideDraft(), DEFAULT_TRIGGER_KM, id, startedAtMs));

  function moveOn() {
    if (alarmsStore.getState().active?.journeyId !== id) return;
    const atMs = trueNowMs();
    const lat = STATION.lat - kmLeftAfter(atMs - startedAtMs) / KM_PER_DEGREE;
    void reportFix({ lat, lng: STATION.lng, accuracyM: 10, atMs, isMocked: true });
    setTimeout(moveOn, SECOND_MS);
  }
  moveOn();
}

/** A restart ends the positions, and the alarm left behind would ring by time. */
export async function endAbandonedRide() {
  if (isRide(await loadActiveAlarm())) await cancelAlarm();
}

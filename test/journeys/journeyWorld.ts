import type { LiveStatus } from '@/src/domain/records/live';
import type { Schedule } from '@/src/domain/records/schedule';
import { daysBetween, istClock, istDate, istInstant } from '@/src/domain/time';
import type { World } from '../phone/options';
import { isWithin, truePosition, type Journey } from './journey';

type Stop = Journey['stops'][number];

export const momentMs = (journey: Journey, atS: number) =>
  Date.parse(journey.startsAt) + Math.round(atS * 1000);

export const runDate = (journey: Journey) =>
  istDate(momentMs(journey, journey.stops[0]?.scheduled ?? 0));

function timetabled(journey: Journey, stop: Stop, index: number): Schedule['stops'][number] {
  const dueMs = momentMs(journey, stop.scheduled);
  return {
    seq: index + 1,
    stationCode: stop.code,
    stationName: stop.code,
    schArr: index > 0 ? istClock(dueMs) : null,
    schDep: index < journey.stops.length - 1 ? istClock(dueMs) : null,
    actArr: null,
    actDep: null,
    delayMin: null,
    haltMin: 0,
    distanceKm: Math.round(stop.km),
    platform: null,
    dayOffset: daysBetween(runDate(journey), istDate(dueMs)),
    coachOrder: null,
  };
}

function scheduleOf(journey: Journey): Schedule {
  const stops = journey.stops.map((stop, index) => timetabled(journey, stop, index));
  const path = journey.stops.map(({ code, km, lat, lng, scheduled }) => ({
    ...{ code, name: code, km, lat, lng, isHalt: true },
    elapsedMin: Math.floor((scheduled - (journey.stops[0]?.scheduled ?? 0)) / 60),
  }));
  const [fromCode = '', toCode = ''] = [path[0]?.code, path.at(-1)?.code];
  const train: Schedule['train'] = {
    number: journey.alarm.trainNumber ?? '',
    name: 'Replayed train',
    type: 'Express',
    ...{ fromCode, fromName: fromCode, toCode, toName: toCode },
    departs: stops[0]?.schDep ?? '00:00',
    arrives: stops.at(-1)?.schArr ?? '00:00',
    durationMin: path.at(-1)?.elapsedMin ?? 0,
    distanceKm: stops.at(-1)?.distanceKm ?? 0,
    runDays: Array(7).fill(true),
    classes: null,
  };
  return { train, stops, path, coachOrders: [] };
}

/** Knows only the halts reached so far: no position between them, and no forecast. */
function liveOf(journey: Journey, { train, stops }: Schedule, atS: number): LiveStatus {
  const lastIndex = journey.stops.findLastIndex(({ actual }) => actual <= atS);
  const last = journey.stops[lastIndex];
  const arrival = (stop: Stop) => istInstant(momentMs(journey, stop.actual));
  const delayMin = (stop: Stop) => Math.round((stop.actual - stop.scheduled) / 60);
  return {
    trainNumber: train.number,
    trainName: train.name,
    startDate: runDate(journey),
    runState: last ? 'running' : 'notStarted',
    isTracked: true,
    isDiverted: false,
    rescheduledTo: null,
    currentStationCode: last?.code ?? null,
    currentStationName: last?.code ?? null,
    nextStationCode: journey.stops[lastIndex + 1]?.code ?? null,
    lat: last?.lat ?? null,
    lng: last?.lng ?? null,
    positionKm: last?.km ?? null,
    delayMin: last ? delayMin(last) : null,
    speedKmh: null,
    platform: null,
    updatedAt: last ? arrival(last) : null,
    coachOrders: [],
    stops: stops.map((stop, index) => {
      const reached = index <= lastIndex ? journey.stops[index] : undefined;
      return {
        ...stop,
        ...(reached && { actArr: arrival(reached), delayMin: delayMin(reached) }),
        progress: reached ? 'passed' : 'ahead',
        expArr: null,
        expDep: null,
      };
    }),
  };
}

export function journeyWorld(journey: Journey): World {
  const { destCode, destLat, destLng } = journey.alarm;
  const schedule = scheduleOf(journey);
  const startsAtMs = momentMs(journey, 0);
  const toSeconds = (atMs: number) => (atMs - startsAtMs) / 1000;
  return {
    stations: [{ code: destCode, name: destCode, bundledPosition: { lat: destLat, lng: destLng } }],
    hasNetwork: (atMs) => !isWithin(journey.noNetwork, toSeconds(atMs)),
    positionAt: (atMs) =>
      isWithin(journey.noLocation, toSeconds(atMs))
        ? null
        : truePosition(journey.track, toSeconds(atMs)),
    proxy({ url }, atMs) {
      if (!url.includes('/trains/')) return { status: 503, data: null };
      const record = url.endsWith('/live') ? liveOf(journey, schedule, toSeconds(atMs)) : schedule;
      return { status: 200, data: { ...record, fetchedAt: istInstant(atMs) } };
    },
  };
}

import { haversineKm } from '@/src/domain/geo';
import { interpolate } from '@/src/domain/run/path';
import { DAY_MS, daysBetween, istClock, istDate, istInstant, SECOND_MS } from '@/src/domain/time';
import { momentMs, runDate, truePosition, type Journey } from './journey';

const EVERY_DAY = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

function wireSchedule(journey: Journey) {
  return {
    train: { number: journey.alarm.trainNumber, name: 'Replayed Express', runDays: EVERY_DAY },
    route: journey.stops.map(({ code, lat, lng, km, scheduled }, index) => {
      const dueMs = momentMs(journey, scheduled);
      const day = daysBetween(runDate(journey), istDate(dueMs)) + 1;
      return {
        sequence: index + 1,
        station: { code, name: code, lat, lng },
        isHalt: true,
        ...{ arrival: istClock(dueMs), departure: istClock(dueMs) },
        ...{ arrivalDay: day, departureDay: day },
        distance: km,
      };
    }),
  };
}

/** Where the train truly was, for a provider that tracks it between halts. */
function trackedPlace({ track, stops }: Journey, lastIndex: number, atS: number) {
  const coordinates = truePosition(track, atS);
  const [last, next = last] = stops.slice(lastIndex);
  if (!last || !next) return null;
  const [goneKm, leftKm] = [haversineKm(last, coordinates), haversineKm(coordinates, next)];
  const distanceFromOriginKm = interpolate(last.km, next.km, goneKm / (goneKm + leftKm) || 0);
  return { coordinates, distanceFromOriginKm, status: goneKm > 0 ? 'departed' : 'at-station' };
}

/** Every day's run keeps the journey's times. It has no forecast, and no actual before its time. */
function wireLive(journey: Journey, startDate: string, nowMs: number) {
  const { stops, reportAgeS } = journey;
  const startMs = momentMs(journey, 0) + daysBetween(runDate(journey), startDate) * DAY_MS;
  const instant = (atS: number) => istInstant(startMs + atS * SECOND_MS);
  const knownAtS = Math.floor((nowMs - startMs) / SECOND_MS) - (reportAgeS ?? 0);
  const lastIndex = stops.findLastIndex(({ actual }) => actual <= knownAtS);
  const last = stops[lastIndex];
  const tracked = last && reportAgeS != null ? trackedPlace(journey, lastIndex, knownAtS) : null;
  const lastStatus = tracked?.status ?? 'at-station';

  return {
    trainNumber: journey.alarm.trainNumber,
    startDate,
    status: !last ? 'not-started' : last === stops.at(-1) ? 'completed' : 'running',
    trackingMode: 'real-time',
    lastUpdatedAt: instant(last && !tracked ? last.actual : knownAtS),
    delayMinutes: last && Math.round((last.actual - last.scheduled) / 60),
    currentLocation: last && {
      stationCode: last.code,
      sequence: lastIndex + 1,
      status: lastStatus,
      distanceFromOriginKm: last.km,
      coordinates: { lat: last.lat, lng: last.lng },
      ...tracked,
    },
    route: stops.map(({ code, km, scheduled, actual }, index) => ({
      sequence: index + 1,
      stationCode: code,
      isHalt: true,
      status: index === lastIndex ? lastStatus : index < lastIndex ? 'departed' : 'upcoming',
      distance: km,
      scheduledArrival: index > 0 ? instant(scheduled) : null,
      scheduledDeparture: index < stops.length - 1 ? instant(scheduled) : null,
      actualArrival: index > 0 && index <= lastIndex ? instant(actual) : null,
    })),
  };
}

/** The `data` of RailRadar's reply about the journey's train; undefined for anything else. */
export function providerData(journey: Journey, { pathname, searchParams }: URL, nowMs: number) {
  const train = `/trains/${journey.alarm.trainNumber}`;
  if (pathname === '/trains/exceptions') return { trains: [] };
  if (pathname === train) return wireSchedule(journey);
  if (pathname === `${train}/live`) return wireLive(journey, searchParams.get('date') ?? '', nowMs);
}

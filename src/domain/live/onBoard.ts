import { clamp } from '../clamp';
import type { LiveStatus, LiveStop } from '../records/live';
import type { PathPoint, Schedule } from '../records/schedule';
import { istInstant, istMoment, MINUTE_MS } from '../time';
import { interpolate, legAtKm } from '../run/path';
import type { RideReading } from './ride';
import { runChoices } from './runs';

/** A train is up to 600 m long, and stops' distances are rounded to the kilometre. */
const AT_STATION_KM = 1;
const WALKING_PACE_KMH = 10;
/** Beyond these, the timetable being compared with is probably another day's. */
const EARLIEST_MIN = -120;
const LATEST_MIN = 12 * 60;

const isStandingAt = (km: number, reading: RideReading) =>
  Math.abs(km - reading.km) <= AT_STATION_KM && (reading.speed?.kmh ?? 0) <= WALKING_PACE_KMH;

const nearest = <T>(items: T[], distanceKm: (item: T) => number) =>
  [...items].sort((a, b) => Math.abs(distanceKm(a)) - Math.abs(distanceKm(b)))[0];

/** The timetabled minutes from the start between which the train should be at this place. */
function dueBetweenMin({ path, stops }: Schedule, reading: RideReading) {
  const timed = path.filter(
    (point): point is PathPoint & { elapsedMin: number } => point.elapsedMin !== null,
  );
  const halts = path.filter((point) => point.isHalt);
  const leavesMin = (point: (typeof timed)[number]) =>
    point.elapsedMin + (stops[halts.indexOf(point)]?.haltMin ?? 0);

  const halt = nearest(
    timed.filter((point) => point.isHalt && isStandingAt(point.km, reading)),
    (point) => point.km - reading.km,
  );
  if (halt) return { fromMin: halt.elapsedMin, toMin: leavesMin(halt) };
  const leg = legAtKm(timed, reading.km);
  const passesMin = leg ? interpolate(leavesMin(leg.from), leg.to.elapsedMin, leg.fraction) : 0;
  return { fromMin: passesMin, toMin: passesMin };
}

/** Negative when early. */
function minutesBehind(schedule: Schedule, startDate: string, reading: RideReading) {
  const { fromMin, toMin } = dueBetweenMin(schedule, reading);
  const elapsedMin = (reading.atMs - istMoment(startDate, schedule.train.departs)) / MINUTE_MS;
  return Math.round(elapsedMin - clamp(elapsedMin, fromMin, toMin)) || 0;
}

/**
 * The run that the traveller is on. The one on screen stands unless the phone's place makes
 * nonsense of it and sense of another, as when today's is open on the second day of a journey.
 */
export function riddenStartDate(
  schedule: Schedule,
  shown: Pick<LiveStatus, 'startDate' | 'delayMin'>,
  reading: RideReading,
): string {
  function fits(startDate: string, knownDelayMin = 0) {
    const behindMin = minutesBehind(schedule, startDate, reading);
    return behindMin >= EARLIEST_MIN && behindMin <= LATEST_MIN + knownDelayMin;
  }
  const isAtOrigin = reading.km <= AT_STATION_KM;
  if (isAtOrigin || fits(shown.startDate, shown.delayMin ?? 0)) return shown.startDate;
  const fitting = runChoices(schedule.train, reading.atMs).find(
    ({ startDate, state }) => state !== 'noRun' && fits(startDate),
  );
  return (fitting ?? shown).startDate;
}

function stopsAround(reading: RideReading, known: (Schedule['stops'][number] | LiveStop)[]) {
  const isServed = (stop: (typeof known)[number]) =>
    !('progress' in stop && stop.progress === 'skipped');
  const closest = nearest(known.filter(isServed), (stop) => stop.distanceKm - reading.km);
  const here = closest && isStandingAt(closest.distanceKm, reading) ? closest : null;

  function progressAt(stop: (typeof known)[number]): LiveStop['progress'] {
    if (!isServed(stop)) return 'skipped';
    if (stop === here) return 'here';
    return stop.distanceKm <= reading.km && stop !== known.at(-1) ? 'passed' : 'ahead';
  }

  // Forecasts are dropped, so that the delay measured now is carried to every stop ahead.
  return known.map((stop): LiveStop => {
    const progress = progressAt(stop);
    const actArr = progress === 'ahead' ? null : stop.actArr;
    const actDep = progress === 'passed' ? stop.actDep : null;
    return { ...stop, progress, actArr, actDep, expArr: null, expDep: null, delayMin: null };
  });
}

/**
 * The run's status from the phone's place on the saved route alone. A `report` from the provider,
 * however old, adds its platforms, past times and diversions.
 */
export function statusOnBoard(
  schedule: Schedule,
  startDate: string,
  reading: RideReading,
  report: LiveStatus | null,
): LiveStatus {
  const source = report && report.runState !== 'cancelled' ? report : schedule;
  const stops = stopsAround(reading, source.stops);
  const here = stops.find((stop) => stop.progress === 'here');
  const next = stops.find((stop) => stop.progress === 'ahead');
  const lastPlace = legAtKm(schedule.path, reading.km)?.from;

  const behindMin = minutesBehind(schedule, startDate, reading);
  const isWaiting = here === stops[0];
  const movingDelayMin = behindMin < EARLIEST_MIN ? null : behindMin;

  return {
    trainNumber: schedule.train.number,
    trainName: schedule.train.name,
    startDate,
    runState: isWaiting ? 'notStarted' : here && !next ? 'arrived' : 'running',
    isTracked: true,
    isDiverted: report?.isDiverted ?? false,
    isRescheduled: report?.isRescheduled,
    rescheduledTo: report?.rescheduledTo ?? null,
    notices: report?.notices,
    currentStationCode: here?.stationCode ?? lastPlace?.code ?? null,
    currentStationName: here?.stationName ?? lastPlace?.name ?? null,
    nextStationCode: next?.stationCode ?? null,
    lat: reading.lat,
    lng: reading.lng,
    positionKm: reading.km,
    delayMin: isWaiting ? Math.max(0, behindMin) : movingDelayMin,
    speedKmh: reading.speed?.kmh ?? null,
    platform: (here ?? next)?.platform ?? null,
    updatedAt: istInstant(reading.atMs),
    stops,
    coachOrders: source.coachOrders,
  };
}

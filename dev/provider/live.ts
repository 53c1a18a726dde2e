import { z } from 'zod';
import { runsOn } from '@/src/domain/runDays';
import { daysBetween, istDate, istInstant, minutesBetween } from '@/src/domain/time';
import { type Call, Refusal } from './call';
import { chance } from './chance';
import { diversionOf, platformAt, type Report, reportOf, runUnderWay } from './runs';
import { findTrain, momentOf, nextStartDate, type Stop } from './timetable';
import { clockOf, dayNumberOf, rounded, routeRow, runDayNames, trainProfile } from './wire';

const HISTORY_DAYS = 30;
const UNREPORTED_ARRIVAL_CHANCE = 0.04;

const named = ({ place, sequence }: Stop) => ({
  stationCode: place.code,
  stationName: place.name,
  sequence,
});

const haltSummary = (stop?: Stop) => stop && { ...named(stop), distance: stop.km };

function rowStatus(report: Report, stop: Stop) {
  if (report.train.isCancelled) return 'cancelled';
  if (!report.stops.some(({ place }) => place === stop.place)) return 'diverted';
  if (stop.km > report.last.km) return 'upcoming';
  return report.hasCome(stop.depMin) ? 'departed' : 'at-station';
}

/** As on RailRadar, `actual…` holds a forecast until the time has come. */
function timeFields(
  report: Report,
  event: 'Arrival' | 'Departure',
  minute: number,
  isReported: boolean,
) {
  const scheduledMs = momentOf(report.startDate, minute);
  const actualMs = isReported ? report.expectedMs(minute) : undefined;
  return {
    [`scheduled${event}`]: istInstant(scheduledMs),
    [`${event.toLowerCase()}Day`]: dayNumberOf(minute),
    ...(actualMs !== undefined && {
      [`actual${event}`]: istInstant(actualMs),
      [`delay${event}`]: minutesBetween(scheduledMs, actualMs),
    }),
  };
}

function liveRow(report: Report, stop: Stop, withCoordinates: boolean) {
  const { train, startDate } = report;
  const status = rowStatus(report, stop);
  const isReported =
    stop.isHalt && !train.isUntracked && !['cancelled', 'diverted'].includes(status);
  const isArrivalLost =
    report.hasCome(stop.arrMin) &&
    chance(startDate, train.number, stop.km) < UNREPORTED_ARRIVAL_CHANCE;
  return {
    ...routeRow(train, stop),
    ...named(stop),
    status,
    ...(withCoordinates && { lat: stop.place.lat, lng: stop.place.lng }),
    ...(stop !== train.origin &&
      timeFields(report, 'Arrival', stop.arrMin, isReported && !isArrivalLost)),
    ...(stop !== train.terminus && timeFields(report, 'Departure', stop.depMin, isReported)),
    ...(stop.isHalt && { platform: String(platformAt(report, stop)) }),
    ...(isReported && !report.hasCome(stop.arrMin) && { provenance: 'predicted' }),
  };
}

export function exceptionOf(report: Report) {
  const { train } = report;
  if (train.isCancelled) return { type: 'CANCELLED', message: 'Train is cancelled for track work' };
  if (train.rescheduledByMin) {
    const minute = train.origin.depMin + train.rescheduledByMin;
    const date = new Date(istDate(momentOf(report.startDate, minute)));
    return {
      type: 'RESCHEDULED',
      message: `Train is rescheduled to ${clockOf(minute)}`,
      // As on RailRadar, `originalTime` holds the new time and `newTime` its date.
      rescheduled: {
        originalTime: clockOf(minute),
        newTime: date.toUTCString().slice(5, 11).replace(' ', '-'),
        delayMinutes: train.rescheduledByMin,
      },
    };
  }
  const diversion = diversionOf(train);
  if (!diversion) return undefined;
  const { from, to, added, skipped, distanceKm } = diversion;
  const end = ({ place: { code, name }, sequence }: Stop) => ({ code, name, sequence });
  return {
    type: 'DIVERTED',
    message: `Train is diverted between ${from.place.name} and ${to.place.name}`,
    diverted: {
      from: end(from),
      to: end(to),
      divertedStations: added.map((stop, order) => ({ order, ...liveRow(report, stop, true) })),
      skippedStations: skipped.map(({ place: { code, name }, sequence }) => ({
        code,
        name,
        scheduledSequence: sequence,
      })),
      distanceKm,
    },
  };
}

function currentLocation(report: Report, withCoordinates: boolean) {
  const { train, last, km, position } = report;
  // RailRadar gives a speed for few moving trains.
  const hasGps = /Vande Bharat|Tejas/.test(train.type);
  return {
    ...named(last),
    status: report.hasCome(last.depMin) ? 'departed' : 'at-station',
    isHalt: last.isHalt,
    ...(withCoordinates && {
      coordinates: { lat: rounded(position.lat, 5), lng: rounded(position.lng, 5) },
    }),
    distanceFromOriginKm: rounded(km, 2),
    distanceFromLastStationKm: rounded(km - last.km, 2),
    segmentProgress: rounded(report.share, 2),
    ...((hasGps || !report.isMoving) && { speedKmh: rounded(report.speedKmh, 1) }),
    ...(hasGps && { isActualPosition: true }),
  };
}

export function liveReply({ params, nowMs }: Call) {
  const train = findTrain(params.number);
  const today = istDate(nowMs);
  const startDate = z.iso
    .date()
    .parse(params.date ?? runUnderWay(train, nowMs)?.startDate ?? today);
  if (daysBetween(startDate, today) > HISTORY_DAYS) {
    throw new Refusal(403, 'HISTORICAL_NOT_INCLUDED', `Runs are kept for ${HISTORY_DAYS} days.`);
  }
  if (!runsOn(train.runDays, startDate)) {
    throw new Refusal(422, 'TRAIN_NOT_RUNNING', `Train does not run on ${startDate}`, {
      runDays: runDayNames(train),
      candidates: [nextStartDate(train, startDate)],
    });
  }

  const report = reportOf({ train, startDate }, nowMs);
  const withCoordinates = params.includeCoordinates === 'true';
  const halts = report.stops.filter((stop) => stop.isHalt);
  const delayMinutes = train.isUntracked || train.isCancelled ? null : report.delayMin;
  const exception = exceptionOf(report);
  return {
    trainNumber: train.number,
    trainName: train.name,
    startDate,
    lastUpdatedAt: train.isUntracked
      ? null
      : istInstant(
          report.status === 'completed' ? report.expectedMs(train.terminus.arrMin) : report.atMs,
        ),
    status: report.status,
    train: trainProfile(train),
    isLive: !train.isUntracked,
    trackingMode: train.isUntracked ? 'simulated' : 'real-time',
    previousHalt: haltSummary(halts.slice(0, -1).findLast((halt) => report.hasCome(halt.depMin))),
    nextHalt: haltSummary(halts.find((halt) => halt.km > report.last.km) ?? train.terminus),
    delayMinutes,
    currentLocation: { ...currentLocation(report, withCoordinates), delayMinutes },
    ...(exception && { exceptions: [exception] }),
    route: (params.haltsOnly === 'true' ? train.halts : train.route).map((stop) =>
      liveRow(report, stop, withCoordinates),
    ),
  };
}

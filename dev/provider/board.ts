import { z } from 'zod';
import { HOUR_MS, istClock, istInstant, minutesBetween } from '@/src/domain/time';
import type { Call } from './call';
import { placeOf } from './places';
import { platformAt, type Report, reportOf, runsAround, stopsTravelled } from './runs';
import { momentOf, type Stop, TRAINS } from './timetable';
import { clockOf, dayNumberOf, trainHeading } from './wire';

const HOURS_BACK = 2;
const hoursSchema = z.enum(['2', '4', '6', '8']).default('4').transform(Number);

function liveType(report: Report, stop: Stop) {
  if (report.hasCome(stop.depMin)) return 'departed';
  // RailRadar says this of untracked trains too.
  if (report.status === 'not-started' || report.train.isUntracked) return 'not-started';
  return report.hasCome(stop.arrMin) ? 'at-station' : 'upcoming';
}

function boardRow(report: Report, stop: Stop) {
  const { train, startDate } = report;
  const [arrives, departs] = [stop !== train.origin, stop !== train.terminus];
  const arrivalMs = report.expectedMs(stop.arrMin);
  const departure = istInstant(report.expectedMs(stop.depMin));
  const type = liveType(report, stop);
  return {
    train: {
      ...trainHeading(train),
      source: train.origin.place.code,
      destination: train.terminus.place.code,
    },
    stop: {
      sequence: stop.sequence,
      arrival: arrives ? clockOf(stop.arrMin) : null,
      departure: departs ? clockOf(stop.depMin) : null,
      day: dayNumberOf(stop.arrMin),
      distance: stop.km,
      isHalt: true,
      platform: String(platformAt(report, stop)),
    },
    live: {
      type,
      startDate,
      ...(type === 'departed' && { departedAt: departure }),
      ...(arrives && { expectedArrivalTime: istInstant(arrivalMs) }),
      ...(departs && { expectedDepartureTime: departure }),
      delayMinutes: minutesBetween(momentOf(startDate, stop.arrMin), arrivalMs),
    },
  };
}

/** As on RailRadar, trains that have left are listed too, and nothing is in order of time. */
export function boardReply({ params, nowMs }: Call) {
  const station = placeOf(params.code ?? '');
  const hoursAhead = hoursSchema.parse(params.hours);
  const [fromMs, toMs] = [nowMs - HOURS_BACK * HOUR_MS, nowMs + hoursAhead * HOUR_MS];

  const trains = TRAINS.flatMap((train) => {
    const stop = stopsTravelled(train).find(({ place, isHalt }) => isHalt && place === station);
    if (!stop || train.isCancelled) return [];
    return runsAround(train, nowMs)
      .map((run) => reportOf(run, nowMs))
      .filter(
        ({ expectedMs }) => expectedMs(stop.depMin) >= fromMs && expectedMs(stop.arrMin) <= toMs,
      )
      .map((report) => boardRow(report, stop));
  });
  const window = { from: istClock(fromMs), to: istClock(toMs), hoursBack: HOURS_BACK, hoursAhead };
  return { station, window, trains, count: trains.length };
}

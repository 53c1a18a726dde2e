import type { LiveStatus, LiveStop } from '../records/live';
import type { ScheduleStop } from '../records/schedule';
import { bestArrival, bestDeparture, type BestTime } from '../run/bestTimes';
import { byCall } from '../run/calls';

export interface ScheduleRow {
  call: string;
  stop: ScheduleStop;
  /** The same call on the chosen run. */
  liveStop?: LiveStop;
  /** The first stop after a midnight. */
  opensDay: boolean;
  /** What happened on the run, or is forecast. Null where only the timetable is known. */
  arrival: BestTime | null;
  departure: BestTime | null;
  isSkipped: boolean;
  /** A halt of this run's diversion, which the timetable does not have. */
  isAdded: boolean;
}

const reported = (time: BestTime | null) => (time?.basis === 'timetable' ? null : time);

const reportedTimes = (live: LiveStatus | null, stop?: LiveStop) =>
  live && stop
    ? { arrival: reported(bestArrival(live, stop)), departure: reported(bestDeparture(live, stop)) }
    : { arrival: null, departure: null };

export function scheduleRows(timetabled: readonly ScheduleStop[], live: LiveStatus | null) {
  const liveStops = byCall(live?.stops ?? []);
  const usualStops = byCall(timetabled);
  const stops: readonly ScheduleStop[] = live?.isDiverted ? live.stops : timetabled;
  return [...byCall(stops)].map(([call, stop], index): ScheduleRow => {
    const liveStop = liveStops.get(call);
    return {
      call,
      stop,
      liveStop,
      opensDay: index > 0 && stops.find(({ dayOffset }) => dayOffset >= stop.dayOffset) === stop,
      ...reportedTimes(live, liveStop),
      // A cancellation is said once, above the table.
      isSkipped: liveStop?.progress === 'skipped' && live?.runState !== 'cancelled',
      isAdded: !usualStops.has(call),
    };
  });
}

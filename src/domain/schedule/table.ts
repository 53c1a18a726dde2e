import { bestArrival, bestDeparture, type BestTime } from '../run/bestTimes';
import { likeliestStartDate, runChoices } from '../live/runs';
import type { LiveStatus, LiveStop } from '../records/live';
import type { ScheduleStop } from '../records/schedule';
import type { TrainSummary } from '../records/train';

export interface ScheduleRow {
  stop: ScheduleStop;
  /** The first stop after a midnight. */
  opensDay: boolean;
  /** What happened on the current run, or is forecast. Null where only the timetable is known. */
  arrival: BestTime | null;
  departure: BestTime | null;
  platform: string | null;
  isSkipped: boolean;
}

/** The run that is under way, or has run today. Null when there are no actual times to ask for. */
export function currentStartDate(train: TrainSummary, nowMs: number) {
  const likeliest = likeliestStartDate(train, nowMs);
  const state = runChoices(train, nowMs).find(({ startDate }) => startDate === likeliest)?.state;
  return state === 'noRun' || state === 'notStarted' ? null : likeliest;
}

/** `seq` differs between replies, so a stop is known by its station and which call there it is. */
function byCall<Stop extends ScheduleStop>(stops: readonly Stop[]) {
  const callsAt = new Map<string, number>();
  return new Map(
    stops.map((stop) => {
      const call = (callsAt.get(stop.stationCode) ?? 0) + 1;
      callsAt.set(stop.stationCode, call);
      return [`${stop.stationCode} ${call}`, stop];
    }),
  );
}

const reported = (time: BestTime | null) => (time?.basis === 'timetable' ? null : time);

const reportedTimes = (live: LiveStatus | null, stop?: LiveStop) =>
  live && stop
    ? { arrival: reported(bestArrival(live, stop)), departure: reported(bestDeparture(live, stop)) }
    : { arrival: null, departure: null };

export function scheduleRows(stops: readonly ScheduleStop[], live: LiveStatus | null) {
  const liveStops = byCall(live?.stops ?? []);
  return [...byCall(stops)].map(([call, stop], index): ScheduleRow => {
    const liveStop = liveStops.get(call);
    return {
      stop,
      opensDay: stop.dayOffset !== (stops[index - 1]?.dayOffset ?? 0),
      ...reportedTimes(live, liveStop),
      platform: liveStop?.platform ?? stop.platform,
      // A cancellation is said once, above the table.
      isSkipped: liveStop?.progress === 'skipped' && live?.runState !== 'cancelled',
    };
  });
}

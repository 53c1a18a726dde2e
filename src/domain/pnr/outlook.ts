import type { LiveStatus } from '../records/live';
import type { Reply } from '../records/reply';
import { MINUTE_MS } from '../time';
import type { Journey } from './journey';
import { rideProgress, type RideProgress } from './rideProgress';

const REPORT_FRESH_MS = 15 * MINUTE_MS;

/** The next thing that happens on a journey, from live status or else from the timetable. */
export interface Outlook extends Omit<RideProgress, 'stop'> {
  stationCode: string;
  stationName: string | null;
  platform: string | null;
  /** The time of the live report, once it is old enough to matter. */
  oldReportAt: string | null;
}

function byTimetable({ ticket, leg }: Journey, nowMs: number): Outlook {
  const hasLeft = leg !== null && nowMs >= leg.departsAtMs;
  return {
    stage: hasLeft ? 'riding' : 'awaited',
    stationCode: hasLeft ? ticket.destCode : ticket.boardingCode,
    stationName: hasLeft ? ticket.destName : ticket.boardingName,
    time: leg && {
      atMs: hasLeft ? leg.arrivesAtMs : leg.departsAtMs,
      basis: 'timetable',
      delayMin: null,
    },
    platform: null,
    covered: null,
    oldReportAt: null,
  };
}

export function outlookOf(
  journey: Journey,
  live: Reply<LiveStatus> | null,
  nowMs: number,
): Outlook {
  const progress = live && rideProgress(journey.ticket, live);
  if (!progress) return byTimetable(journey, nowMs);

  const isOld = (at: string) => nowMs - Date.parse(at) > REPORT_FRESH_MS;
  const { stop, stage, time, covered } = progress;
  // The signal was lost before boarding, and by that last report the train has since left.
  const isOvertaken = stage === 'awaited' && isOld(live.fetchedAt) && time && time.atMs < nowMs;
  if (isOvertaken) return byTimetable(journey, nowMs);

  const reportAt = (live.runState === 'running' && live.updatedAt) || live.fetchedAt;
  const { stationCode, stationName, platform } = stop;
  const oldReportAt = isOld(reportAt) ? reportAt : null;
  return { stage, time, covered, stationCode, stationName, platform, oldReportAt };
}

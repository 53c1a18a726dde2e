import type { LiveStop } from '../records/live';
import type { ScheduleStop } from '../records/schedule';
import { HOUR_MS, istMoment } from '../time';
import { bestArrival, bestDeparture } from './bestTimes';
import { journeyStops, journeyTimes, type Ends } from './journey';
import { journeyReport, journeyState, leadingEnd, type JourneyState } from './state';
import type { RunStatus } from './status';

/** Closer than this, a traveller is getting ready to board or to get off. */
const SOON_MS = 2 * HOUR_MS;

/** The stops that the traveller has named, on one run. */
export interface OwnStops {
  from?: LiveStop;
  to?: LiveStop;
  /** The one that a screen leads with. Never one that the run misses. */
  leading?: LiveStop;
  state: JourneyState;
}

/** The stations that a route serves. Two in the wrong order are both dropped. */
export function endsOnRoute(stops: readonly ScheduleStop[], { fromCode, toCode }: Ends): Ends {
  if (journeyStops(stops, { fromCode, toCode })) return { fromCode, toCode };
  const isOnRoute = (code?: string | null) => stops.some((stop) => stop.stationCode === code);
  if (isOnRoute(fromCode) && isOnRoute(toCode)) return {};
  return [{ fromCode }, { toCode }].find((end) => journeyStops(stops, end)) ?? {};
}

/** A station that cannot be kept beside the new one is dropped. */
export function changedEnds(stops: readonly ScheduleStop[], ends: Ends, change: Ends): Ends {
  const both = { ...ends, ...change };
  return journeyStops(stops, both) ? both : change;
}

export function ownStops(
  status: RunStatus,
  ends: Ends & { isMeeting?: boolean },
  nowMs: number,
): OwnStops {
  const { stops, startDate, source } = status;
  const times = journeyTimes(stops, startDate, ends, status) ?? {
    departsAtMs: istMoment(startDate),
    arrivesAtMs: istMoment(startDate, '00:00', 1),
  };
  const state = journeyState(times, journeyReport(status, ends), nowMs);
  const found = journeyStops(stops, ends, status);
  const from = ends.fromCode ? found?.from : undefined;
  const to = ends.toCode ? found?.to : undefined;

  const isYetToBoard = leadingEnd(state) === 'from' && source !== 'phone' && !ends.isMeeting;
  // The timetable cannot know that the train has left, so the traveller may still be waiting.
  const inOrder = isYetToBoard ? [from, to] : [to, source === 'timetable' ? from : undefined];
  return { from, to, state, leading: inOrder.find((stop) => stop && stop.progress !== 'skipped') };
}

/** The departure where the traveller boards, and the arrival anywhere else. */
export const ownTime = (status: RunStatus, { from }: OwnStops, stop: LiveStop) =>
  (stop === from ? null : bestArrival(status, stop)) ?? bestDeparture(status, stop);

/** Hours from the traveller's station or from the start, so a report can wait. */
export function isHoursAway(status: RunStatus, own: OwnStops, nowMs: number) {
  const stop = own.leading ?? (status.runState === 'notStarted' ? status.stops[0] : undefined);
  const time = stop && ownTime(status, own, stop);
  return Boolean(time && time.atMs - nowMs > SOON_MS);
}

export const ownEndAt = ({ from, to }: OwnStops, stop?: LiveStop) =>
  stop && (stop === from ? 'from' : stop === to ? 'to' : undefined);

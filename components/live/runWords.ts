import type { LiveStatus, LiveStop } from '@/src/domain/records/live';
import type { TrainSummary } from '@/src/domain/records/train';
import { lastPassedStop, runPhase, standingStop } from '@/src/domain/run/progress';
import type { WordingContext } from '@/src/wording/runWording';

/** About what a small phone's title bar holds on one line. */
const LONGEST_ROUTE_LINE = 36;

export function routeLine(train: TrainSummary, { wording: { t }, stationName }: WordingContext) {
  const { number, fromCode, fromName, toCode, toName } = train;
  const line = (from: string, to: string) => t('live_route', { train: number, from, to });
  const named = line(stationName(fromCode, fromName), stationName(toCode, toName));
  return named.length > LONGEST_ROUTE_LINE ? line(fromCode, toCode) : named;
}

export const nameOf = (stop: LiveStop, { stationName }: WordingContext) =>
  stationName(stop.stationCode, stop.stationName);

export function originLine(live: LiveStatus, context: WordingContext, from = live.stops[0]) {
  const { t, date } = context.wording;
  return from
    ? t('live_starts_from', { station: nameOf(from, context), date: date(live.startDate) })
    : date(live.startDate);
}

/** Of a run that has not left. */
export function startWords(
  live: LiveStatus,
  { wording: { t, clock, moment }, nowMs }: WordingContext,
) {
  if (live.rescheduledTo)
    return t('run_rescheduled_to', { time: moment(live.rescheduledTo, nowMs) });
  if (runPhase(live) === 'rescheduled') return t('run_rescheduled_untimed');
  const dueOut = standingStop(live)?.schDep;
  return dueOut ? t('live_yet_to_start', { time: clock(dueOut) }) : t('live_yet_to_start_untimed');
}

export function lastSeen(live: LiveStatus, context: WordingContext) {
  const { t, time } = context.wording;
  if (!live.isTracked) return t('live_untracked');
  const here = standingStop(live);
  if (here) return t('live_at_station', { station: nameOf(here, context) });

  const { currentStationCode: code, currentStationName: name } = live;
  const left = lastPassedStop(live);
  const isBeyondHalt = code && ![left?.stationCode, live.nextStationCode].includes(code);
  if (!left || isBeyondHalt) {
    const station = code ? context.stationName(code, name) : '';
    if (live.runState === 'arrived') return t('live_arrived_at', { station });
    return t(live.isHeld ? 'live_at_station' : 'live_passed', { station });
  }
  const station = nameOf(left, context);
  return left.actDep
    ? t('live_left_at', { station, time: time(left.actDep) })
    : t('live_left', { station });
}

import type { TextKey } from '@/constants/i18n';
import type { LiveStop } from '@/src/domain/records/live';
import { bestArrival, bestDeparture, type BestTime } from '@/src/domain/run/bestTimes';
import { ownTime, type OwnStops } from '@/src/domain/run/ownStops';
import { isOnItsWay, isSeenNow, kmToGo, nextStop, standingStop } from '@/src/domain/run/progress';
import type { RunStatus } from '@/src/domain/run/status';
import { minutesBetween } from '@/src/domain/time';
import { callWords, dayAndTime, type WordingContext } from '@/src/wording/runWording';
import { lastSeen, nameOf, originLine, startWords } from './runWords';
import { longDuration } from './stopWords';

const ANY_MOMENT_MIN = 5;

/** A journey's state in words, for the main card and shared text. */
export interface Headline {
  /** Where the train was last. */
  lead: string;
  /** Left out where a delay would mean nothing. Null reads "No live report". */
  delayMin?: number | null;
  label?: string;
  title: string;
  time?: { caption: string; atMs: number; isDeparture: boolean };
  notes: (string | false | undefined)[];
  /** The stop that the title is about. */
  stop?: LiveStop;
}

interface Context extends WordingContext {
  live: RunStatus;
  own: OwnStops;
}

function countdown({ atMs, basis }: BestTime, isDeparture: boolean, context: Context) {
  const { live, wording, nowMs } = context;
  const inMin = minutesBetween(nowMs, atMs);
  function captionKey(): TextKey {
    if (basis === 'timetable' || live.source === 'timetable') {
      if (inMin <= 0) return 'live_due';
      return isDeparture ? 'live_due_out_in' : 'live_due_in';
    }
    if (inMin <= -ANY_MOMENT_MIN) return 'live_was_expected';
    if (!isSeenNow(live, nowMs)) return inMin > 0 ? 'live_last_forecast_in' : 'live_last_forecast';
    if (isDeparture) return inMin > 0 ? 'live_expected_out_in' : 'live_leaves';
    return inMin > 0 ? 'live_expected_in' : 'live_expected_now';
  }
  const caption = wording.t(captionKey(), { duration: longDuration(inMin, wording) });
  return { caption, atMs, isDeparture };
}

/** Where the traveller gets off, while another stop has the title. */
function destinationNote(titled: LiveStop | undefined, context: Context) {
  const { to } = context.own;
  const time = to && to !== titled && to.progress !== 'skipped' && bestArrival(context.live, to);
  return time ? callWords(to, time, false, context) : undefined;
}

function nextNote(titled: LiveStop, context: Context) {
  const { live, wording } = context;
  const next = live.runState === 'notStarted' ? undefined : nextStop(live);
  const key = live.isTracked ? 'live_next_is' : 'live_next_due_is';
  return next && next !== titled && wording.t(key, { station: nameOf(next, context) });
}

/** The provider reports no delay for every train that has not left, so only a real one is shown. */
function startDelayMin({ live }: Context) {
  const origin = standingStop(live);
  return (origin && bestDeparture(live, origin)?.delayMin) || undefined;
}

function beforeStart(context: Context): Headline {
  const { live, wording, nowMs } = context;
  const { t, clock } = wording;
  const stop = standingStop(live);
  const departure = stop && bestDeparture(live, stop);
  const inMin = departure ? minutesBetween(nowMs, departure.atMs) : 0;
  const wait =
    inMin > 0
      ? t('live_leaves_in', { duration: longDuration(inMin, wording) })
      : t('live_departure_unreported');
  const isRescheduled = Boolean(live.isRescheduled || live.rescheduledTo);
  return {
    stop,
    lead: originLine(live, context, stop),
    delayMin: startDelayMin(context),
    title: startWords(live, context),
    notes: [
      isRescheduled && stop?.schDep ? t('live_was_due_out', { time: clock(stop.schDep) }) : false,
      (!isRescheduled || live.rescheduledTo !== null) && wait,
      destinationNote(stop, context),
    ],
  };
}

/** The run's last stop or the traveller's, once the train has been there. */
function arrivedAt(stop: LiveStop, context: Context): Headline {
  const { live, wording } = context;
  const hasEnded = live.runState === 'arrived';
  const arrival = stop.actArr ? bestArrival(live, stop) : null;
  return {
    stop,
    lead: hasEnded ? originLine(live, context) : lastSeen(live, context),
    delayMin: arrival?.delayMin ?? live.delayMin,
    title: wording.t(arrival || hasEnded ? 'live_arrived_at' : 'live_passed', {
      station: nameOf(stop, context),
    }),
    notes: [
      arrival !== null && wording.t('live_reached', { when: dayAndTime(arrival.atMs, context) }),
      nextNote(stop, context),
    ],
  };
}

const ownLabel = (stop: LiveStop, { own }: Context) =>
  stop === own.from ? 'run_boarding' : stop === own.to ? 'run_my_stop' : undefined;

function standingAt(stop: LiveStop, context: Context): Headline {
  const { live, wording, nowMs } = context;
  const { t, time } = wording;
  const departure = bestDeparture(live, stop);
  const isCurrent = isSeenNow(live, nowMs);
  const caption = t(isCurrent ? 'live_leaves' : 'live_was_to_leave');
  return {
    stop,
    lead: stop.actArr
      ? t('live_reached_at', { time: time(stop.actArr) })
      : originLine(live, context),
    delayMin: live.delayMin,
    label: t(isCurrent ? (ownLabel(stop, context) ?? 'live_standing') : 'live_last_seen'),
    title: lastSeen(live, context),
    time: departure ? { caption, atMs: departure.atMs, isDeparture: true } : undefined,
    notes: [nextNote(stop, context), destinationNote(stop, context)],
  };
}

function headingFor(stop: LiveStop, context: Context): Headline {
  const { live, own, wording, nowMs } = context;
  const { t, km } = wording;
  const isBoarding = stop === own.from;
  const time = ownTime(live, own, stop);
  const arrival = isBoarding ? bestArrival(live, stop) : null;
  const hasStarted = live.runState !== 'notStarted';
  const reportedNext = isSeenNow(live, nowMs) ? 'live_next_station' : 'live_next_when_seen';
  const timetabledNext =
    time && time.atMs < nowMs && stop === live.stops.at(-1)
      ? 'live_last_stop'
      : 'live_next_by_timetable';
  const distance = { distance: km(kmToGo(live, stop)) };
  return {
    stop,
    lead: hasStarted ? lastSeen(live, context) : startWords(live, context),
    delayMin: hasStarted ? live.delayMin : startDelayMin(context),
    label: t(ownLabel(stop, context) ?? (live.isTracked ? reportedNext : timetabledNext)),
    title: nameOf(stop, context),
    time: time ? countdown(time, isBoarding, context) : undefined,
    notes: [
      isOnItsWay(live) && t(isBoarding ? 'live_km_away' : 'live_km_to_go', distance),
      hasStarted && !live.isTracked && own.state.stage !== 'finished' && t('live_untracked_hint'),
      arrival !== null && t('live_comes_in', { time: wording.time(arrival.atMs) }),
      nextNote(stop, context),
      destinationNote(stop, context),
    ],
  };
}

/** It is about the traveller's own station if they have named one, and else about the train. */
export function headline(live: RunStatus, own: OwnStops, words: WordingContext): Headline {
  const context = { ...words, live, own };
  const { t } = words.wording;
  const here = standingStop(live);
  const stop = own.leading ?? here ?? nextStop(live);
  if (live.runState === 'cancelled') {
    const notes = [t('live_cancelled_hint')];
    return { lead: originLine(live, context), title: t('live_cancelled'), notes };
  }
  if (!stop) {
    const title = lastSeen(live, context);
    return { lead: originLine(live, context), delayMin: live.delayMin, title, notes: [] };
  }
  if (stop === here && live.runState === 'notStarted') return beforeStart(context);
  if (live.isTracked && stop.progress !== 'ahead') {
    const isStanding = stop === here && live.runState !== 'arrived';
    return (isStanding ? standingAt : arrivedAt)(stop, context);
  }
  return headingFor(stop, context);
}

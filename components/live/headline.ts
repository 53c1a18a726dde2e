import type { TextKey } from '@/constants/i18n';
import { bestArrival, bestDeparture, type BestTime } from '@/src/domain/run/bestTimes';
import {
  isOutdated,
  isSeenNow,
  kmToGo,
  lastPassedStop,
  nextStop,
  runPhase,
  standingStop,
} from '@/src/domain/run/progress';
import type { LiveStatus, LiveStop } from '@/src/domain/records/live';
import { minutesBetween } from '@/src/domain/time';
import type { Wording } from '@/src/wording/wording';
import { longDuration } from './stopWords';

const ANY_MOMENT_MIN = 5;

interface Telling {
  wording: Wording;
  stationName: (code: string, fallbackName?: string | null) => string;
  nowMs: number;
}

/** A run's state in words, for the header, the map and shared text. */
export interface Headline {
  /** Where the train was last. */
  lead: string;
  /** Left out where a delay would mean nothing. Null reads "No live report". */
  delayMin?: number | null;
  label?: string;
  title: string;
  time?: { caption: string; atMs: number };
  notes: string[];
  /** The stop that the title is about. */
  stop?: LiveStop;
}

const nameOf = (stop: LiveStop, { stationName }: Telling) =>
  stationName(stop.stationCode, stop.stationName);

const currentName = (live: LiveStatus, { stationName }: Telling) =>
  live.currentStationCode && stationName(live.currentStationCode, live.currentStationName);

function originLine({ stops: [origin], startDate }: LiveStatus, telling: Telling, from = origin) {
  const { t, date } = telling.wording;
  return from
    ? t('live_starts_from', { station: nameOf(from, telling), date: date(startDate) })
    : date(startDate);
}

function countdown(live: LiveStatus, { atMs, basis }: BestTime, { wording, nowMs }: Telling) {
  const inMin = minutesBetween(nowMs, atMs);
  const told = (key: TextKey) => ({
    atMs,
    caption: wording.t(key, { duration: longDuration(inMin, wording) }),
  });
  if (basis === 'timetable') return told(inMin > 0 ? 'live_due_in' : 'live_due');
  if (inMin <= -ANY_MOMENT_MIN) return told('live_was_expected');
  if (isOutdated(live, nowMs)) return told('live_last_forecast');
  return told(inMin > 0 ? 'live_expected_in' : 'live_expected_now');
}

function beforeStart(live: LiveStatus, telling: Telling): Headline {
  const { t, clock, moment } = telling.wording;
  const stop = standingStop(live);
  const dueOut = stop?.schDep ? { time: clock(stop.schDep) } : undefined;
  const newTime = live.rescheduledTo
    ? { time: moment(live.rescheduledTo, telling.nowMs) }
    : undefined;
  const departure = stop && bestDeparture(live, stop);
  const inMin = departure ? minutesBetween(telling.nowMs, departure.atMs) : 0;
  const wait =
    inMin > 0
      ? t('live_leaves_in', { duration: longDuration(inMin, telling.wording) })
      : t('live_departure_unreported');
  // The provider reports no delay for every train that has not left, so only a real one is shown.
  const shared = {
    stop,
    lead: originLine(live, telling, stop),
    delayMin: departure?.delayMin || undefined,
  };

  if (runPhase(live) === 'yetToStart') {
    return {
      ...shared,
      title: t(dueOut ? 'live_yet_to_start' : 'live_yet_to_start_untimed', dueOut),
      notes: [wait],
    };
  }
  return {
    ...shared,
    title: t(newTime ? 'live_rescheduled_to' : 'live_rescheduled_untimed', newTime),
    notes: [dueOut && t('live_was_due_out', dueOut), newTime && wait].filter(
      (note) => note !== undefined,
    ),
  };
}

function afterArrival(live: LiveStatus, telling: Telling): Headline {
  const { t, moment } = telling.wording;
  const stop = live.stops.findLast(({ stationCode }) => stationCode === live.currentStationCode);
  const lastStop = standingStop(live);
  const station = currentName(live, telling) ?? (lastStop ? nameOf(lastStop, telling) : '');
  return {
    stop,
    lead: originLine(live, telling),
    delayMin: live.delayMin,
    title: t('live_arrived_at', { station }),
    notes: stop?.actArr ? [t('live_reached_at', { time: moment(stop.actArr, telling.nowMs) })] : [],
  };
}

function lastSeen(live: LiveStatus, telling: Telling) {
  const { t, time } = telling.wording;
  const here = standingStop(live);
  const left = lastPassedStop(live);
  const passed = currentName(live, telling);
  if (here) return t('live_at_station', { station: nameOf(here, telling) });
  const isBeyondHalt = ![left?.stationCode, live.nextStationCode].includes(live.currentStationCode);
  if (!left || (passed && isBeyondHalt)) {
    return t(live.isHeld ? 'live_at_station' : 'live_passed', { station: passed ?? '' });
  }
  const station = nameOf(left, telling);
  return left.actDep
    ? t('live_left_at', { station, time: time(left.actDep) })
    : t('live_left', { station });
}

function onTheWay(live: LiveStatus, myStop: LiveStop | undefined, telling: Telling): Headline {
  const { t, km, time } = telling.wording;
  const phase = runPhase(live);
  const next = nextStop(live);
  const here = phase === 'atStation' ? standingStop(live) : undefined;
  const nextNote = next ? [t('live_next_is', { station: nameOf(next, telling) })] : [];

  if (here && myStop?.progress !== 'ahead') {
    const departure = bestDeparture(live, here);
    const isCurrent = isSeenNow(live, telling.nowMs);
    const standing = here === myStop ? 'live_my_stop' : 'live_standing';
    const caption = t(isCurrent ? 'live_leaves' : 'live_was_to_leave');
    return {
      stop: here,
      lead: here.actArr
        ? t('live_reached_at', { time: time(here.actArr) })
        : originLine(live, telling),
      delayMin: live.delayMin,
      label: t(isCurrent ? standing : 'live_last_seen'),
      title: lastSeen(live, telling),
      time: departure ? { caption, atMs: departure.atMs } : undefined,
      notes: nextNote,
    };
  }

  const isTracked = phase !== 'untracked';
  const lead = isTracked ? lastSeen(live, telling) : t('live_untracked');
  const delayMin = isTracked ? live.delayMin : null;
  const stop = myStop?.progress === 'ahead' ? myStop : next;
  if (!stop) return { lead: originLine(live, telling), delayMin, title: lead, notes: [] };

  const arrival = bestArrival(live, stop) ?? bestDeparture(live, stop);
  const reportedNext = isOutdated(live, telling.nowMs)
    ? 'live_next_when_seen'
    : 'live_next_station';
  const nextLabel = isTracked ? reportedNext : 'live_next_by_timetable';
  const distance = isTracked
    ? t('live_km_to_go', { distance: km(kmToGo(live, stop)) })
    : t('live_untracked_hint');
  return {
    stop,
    lead,
    delayMin,
    label: t(stop === myStop ? 'live_my_stop' : nextLabel),
    title: nameOf(stop, telling),
    time: arrival ? countdown(live, arrival, telling) : undefined,
    notes: stop === next ? [distance] : [distance, ...nextNote],
  };
}

export function headline(
  live: LiveStatus,
  myStop: LiveStop | undefined,
  telling: Telling,
): Headline {
  const { t } = telling.wording;
  switch (runPhase(live)) {
    case 'cancelled':
      return {
        lead: originLine(live, telling),
        title: t('live_cancelled'),
        notes: [t('live_cancelled_hint')],
      };
    case 'yetToStart':
    case 'rescheduled':
      return beforeStart(live, telling);
    case 'arrived':
      return afterArrival(live, telling);
    default:
      return onTheWay(live, myStop, telling);
  }
}

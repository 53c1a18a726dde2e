import { isCalledOff, setbackOf, type Setback } from '../pnr/party';
import { missedEnd, type Disruption } from '../run/disruption';
import type { JourneyTimes } from '../run/journey';
import { LONGEST_RUN_DAYS } from '../run/run';
import {
  expectedTimes,
  isSettled,
  journeyState,
  leadingEnd,
  remotenessMs,
  remotenessOf,
  type JourneyReport,
  type JourneyState,
} from '../run/state';
import { HOUR_MS, istMoment } from '../time';
import type { RunNews, StopNews } from './runNews';
import { ownEnd, type Trip } from './trip';

/** About when a traveller starts to wonder whether to leave for the station. */
export const NEAR_MS = 3 * HOUR_MS;
/** "Arrived" is still news to whoever is meeting the train. */
const ARRIVAL_SHOWN_MS = HOUR_MS / 2;
/** A stranded traveller goes on looking for another train after their own was due out. */
const SETBACK_SHOWN_MS = 6 * HOUR_MS;

export interface StopStanding extends StopNews {
  code: string;
  name: string | null;
  /** What happened, or is expected, or else the timetable's. Null until the route is known. */
  atMs: number | null;
  /** The platform is the timetable's, not this run's. */
  isUsualPlatform: boolean;
}

/** All that Home, the ticket and the notices say of a trip. */
export interface Standing extends JourneyState {
  trip: Trip;
  from: StopStanding;
  to: StopStanding;
  /** The station that matters now. */
  leadingEnd: 'from' | 'to';
  /** Why nobody travels. */
  setback: Setback | null;
  /** A warning that goes beside the rest. A cancellation is a setback instead. */
  disruption: Disruption | null;
  missedEnd: 'from' | 'to' | null;
  covered: RunNews['covered'];
  /** When the train was last seen, once that is long enough ago to matter. */
  oldReportAtMs: number | null;
  /** Still to leave, with somebody who may travel. Only then can a waitlist move. */
  isAhead: boolean;
  /** About to leave, or under way. */
  isNear: boolean;
  isPast: boolean;
  remotenessMs: number;
}

/** With no route, the train may leave at any time of the boarding day. */
const timesOf = ({ leg, ride: { boardingDate } }: Trip): JourneyTimes =>
  leg ?? {
    departsAtMs: istMoment(boardingDate, '23:59'),
    arrivesAtMs: istMoment(boardingDate, '00:00', LONGEST_RUN_DAYS),
  };

function reportOf({ news, arrival }: Trip): JourneyReport | null {
  if (news || !arrival?.hasHappened) return news?.report ?? null;
  const { atMs } = arrival;
  return {
    stage: 'finished',
    source: 'report',
    asOfMs: atMs,
    departsAtMs: null,
    arrivesAtMs: atMs,
  };
}

/** A PNR speaks of this very stretch, so it yields only to the train seen running on it. */
function setbackOn({ ticket, news }: Trip, isServed: boolean): Setback | null {
  const isSeenRunning = Boolean(news?.covered) && isServed;
  const trainCancelled =
    news?.report?.stage === 'cancelled' || (Boolean(ticket?.trainCancelled) && !isSeenRunning);
  if (ticket) return setbackOf({ ...ticket, trainCancelled });
  return trainCancelled ? 'train_cancelled' : null;
}

function stopStanding({ ride, leg, news }: Trip, end: 'from' | 'to', atMs: number): StopStanding {
  const { delayMin = null, platform = null, formerPlatform = null } = news?.[end] ?? {};
  return {
    code: ride[`${end}Code`],
    name: ride[`${end}Name`],
    atMs: leg && atMs,
    delayMin,
    platform: platform ?? leg?.[`${end}Platform`] ?? null,
    formerPlatform,
    isUsualPlatform: platform === null,
  };
}

export function standingOf(trip: Trip, nowMs: number): Standing {
  const times = timesOf(trip);
  const report = reportOf(trip);
  const state = journeyState(times, report, nowMs);
  const { departsAtMs, arrivesAtMs } = expectedTimes(times, report);
  const { disruption = null, covered = null } = trip.news ?? {};
  const missed = disruption && missedEnd(disruption, trip.ride);
  const setback = setbackOn(trip, !missed);

  const isStranded = setback !== null || missed === 'from';
  const isPast = isStranded
    ? nowMs >= departsAtMs + SETBACK_SHOWN_MS && (setback !== null || state.stage === 'finished')
    : state.stage === 'finished' && nowMs >= arrivesAtMs + ARRIVAL_SHOWN_MS;
  const nearFromMs = trip.leg ? times.departsAtMs - NEAR_MS : istMoment(trip.ride.boardingDate);
  const isNear = !isPast && nowMs >= nearFromMs;

  return {
    ...state,
    trip,
    from: stopStanding(trip, 'from', departsAtMs),
    to: stopStanding(trip, 'to', arrivesAtMs),
    leadingEnd: trip.role === 'meeting' ? 'to' : setback ? 'from' : leadingEnd(state),
    setback,
    disruption: disruption?.kind === 'cancelled' ? null : disruption,
    missedEnd: missed,
    covered: setback || state.source === 'timetable' ? null : covered,
    oldReportAtMs: isNear && report && !isSettled(report, nowMs) ? report.asOfMs : null,
    isAhead: state.stage === 'upcoming' && !setback,
    isNear,
    isPast,
    remotenessMs: setback
      ? remotenessOf({ departsAtMs, arrivesAtMs: departsAtMs }, nowMs)
      : remotenessMs(times, report, nowMs),
  };
}

/** What matters most comes first, and what is past comes last. */
export const standingsOf = (trips: Iterable<Trip>, nowMs: number): Standing[] =>
  Array.from(trips, (trip) => standingOf(trip, nowMs)).sort(
    (a, b) =>
      Number(a.isPast) - Number(b.isPast) ||
      a.remotenessMs - b.remotenessMs ||
      timesOf(a.trip).departsAtMs - timesOf(b.trip).departsAtMs,
  );

/** Home's hero, from a list in `standingsOf` order. */
export const leadingStanding = (standings: readonly Standing[]) =>
  standings.find(({ isPast, setback }) => !isPast && !isCalledOff(setback));

/** The train is still to come to the station where the phone's owner catches or meets it. */
export function isAwaited({ trip, stage, setback, missedEnd: missed }: Standing) {
  const end = ownEnd(trip);
  const isToCome = stage === 'upcoming' || (stage === 'underWay' && end === 'to');
  return isToCome && !setback && missed !== end;
}

/** The traveller still has to get there, and this train will not take them. */
export const needsOtherTrain = ({ setback, missedEnd: missed, stage, isPast }: Standing) =>
  !isPast &&
  (setback
    ? !isCalledOff(setback)
    : missed === 'from' || (missed === 'to' && stage === 'upcoming'));

export const offersAlarm = ({ setback, missedEnd: missed, stage }: Standing) =>
  !setback && missed !== 'to' && stage !== 'finished';

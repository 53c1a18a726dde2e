import { usualChartMs } from '../pnr/chart';
import { isAnyoneQueued, isCalledOff } from '../pnr/party';
import { HOUR_MS, istMoment, MINUTE_MS } from '../time';
import { watchedConnections, type Connection } from './connections';
import { NEAR_MS, type Standing } from './standing';
import type { Trip } from './trip';

/** Every question that a watch puts to the proxy in a trip's life counts. */
export const MOST_CHECKS = 15;

/** An hour before Tatkal opens, so that the last of them can decide whether it is needed. */
const MORNING = '09:00';
const DAYS_BEFORE_START = [10, 4, 1];
const CHART_SLACK_MS = 15 * MINUTE_MS;
const BEFORE_DEPARTURE_MS = [NEAR_MS, 80 * MINUTE_MS, 35 * MINUTE_MS];
const BEFORE_ARRIVAL_MS = [5 * HOUR_MS, 150 * MINUTE_MS, HOUR_MS];
/** An answer this much older than a planned check stands in for it. */
const GOOD_AS_NEW_MS = 10 * MINUTE_MS;
const SOONEST_RETRY_MS = 25 * MINUTE_MS;
/** A failed check waits for this share of the time left, so that an outage spends few. */
const RETRY_SHARE = 1 / 12;

export interface Question {
  /** `inbound` is the run of the trip that leads to the watched one. */
  topic: 'ticket' | 'list' | 'run' | 'inbound';
  trip: Trip;
  plannedMs: number[];
  answeredAtMs: number;
}

const before = (atMs: number | null, leadsMs: number[]) =>
  atMs === null ? [] : leadsMs.map((leadMs) => atMs - leadMs);

const mornings = ({ leg, ride }: Trip) =>
  DAYS_BEFORE_START.map((days) => istMoment(leg?.startDate ?? ride.boardingDate, MORNING, -days));

const dueOutMs = ({ leg, ride }: Trip) => leg?.departsAtMs ?? istMoment(ride.boardingDate, '23:59');

function ticketChecks({ trip, from, setback, stage }: Standing): number[] {
  const { ticket, leg } = trip;
  if (!ticket || (setback && setback !== 'not_cleared') || stage === 'finished') return [];
  const isQueued = isAnyoneQueued(ticket);
  const secondChart = isQueued ? before(from.atMs, [20 * MINUTE_MS]) : [];
  if (ticket.chartPrepared) return secondChart;

  const chartMs = usualChartMs(dueOutMs(trip));
  // A station on the way is often charted with the origin.
  const originChartMs = usualChartMs(leg?.startsAtMs ?? dueOutMs(trip)) + CHART_SLACK_MS;
  return [
    ...(isQueued ? mornings(trip) : []),
    Math.min(originChartMs, chartMs - 2 * HOUR_MS),
    chartMs + CHART_SLACK_MS,
    chartMs + 2 * HOUR_MS,
    dueOutMs(trip) - NEAR_MS,
    ...secondChart,
  ];
}

/** While anyone waits, the mornings go to the ticket, which also tells of a cancellation. */
function listChecks({ trip, isAhead }: Standing): number[] {
  if (!isAhead || !trip.leg) return [];
  const isQueued = trip.ticket && isAnyoneQueued(trip.ticket);
  return [
    ...(isQueued ? [] : mornings(trip).slice(1)),
    usualChartMs(trip.leg.departsAtMs) + CHART_SLACK_MS,
  ];
}

const arrivalChecks = ({ to, stage, setback }: Standing) =>
  setback || stage === 'finished' ? [] : before(to.atMs, BEFORE_ARRIVAL_MS);

function runChecks(standing: Standing, hasOnward: boolean): number[] {
  const { trip, from, to, stage, setback, isAhead } = standing;
  // A cancellation can be withdrawn.
  if (setback) return setback === 'train_cancelled' ? before(from.atMs, [NEAR_MS]) : [];
  if (trip.role === 'meeting')
    return stage === 'finished' ? [] : before(to.atMs, BEFORE_DEPARTURE_MS);
  return [
    ...(isAhead ? before(from.atMs, BEFORE_DEPARTURE_MS) : []),
    ...(hasOnward ? arrivalChecks(standing) : []),
  ];
}

function questionsOf(standing: Standing, connections: readonly Connection[]): Question[] {
  const { trip } = standing;
  const msOf = (fetchedAt?: string | null) => (fetchedAt ? Date.parse(fetchedAt) : 0);
  const watched = watchedConnections(trip, connections).map(({ inbound }) => inbound);
  const hasOnward = watched.some((inbound) => inbound.trip.id === trip.id);
  const questions: [Question['topic'], Trip, number[], number][] = [
    ['ticket', trip, ticketChecks(standing), msOf(trip.ticket?.fetchedAt)],
    ['run', trip, runChecks(standing, hasOnward), msOf(trip.news?.fetchedAt)],
    // The list is not worth asking for again when it fails.
    ['list', trip, listChecks(standing), trip.watch?.askedAtMs.list ?? 0],
  ];
  const inbound = watched.find((other) => other.trip.id !== trip.id);
  if (inbound) {
    const answeredAtMs = msOf(inbound.trip.news?.fetchedAt);
    questions.push(['inbound', inbound.trip, arrivalChecks(inbound), answeredAtMs]);
  }
  return questions.map(([topic, subject, plannedMs, answeredAtMs]) => ({
    topic,
    trip: subject,
    plannedMs,
    answeredAtMs,
  }));
}

const isAnswered = ({ answeredAtMs }: Question, plannedAtMs: number) =>
  answeredAtMs >= plannedAtMs - GOOD_AS_NEW_MS;

/** Whether a watch would ask anything more. Once aboard with no connection ahead, it would not. */
export function hasChecksToCome(standing: Standing, connections: readonly Connection[]) {
  if (standing.isPast || standing.stage === 'finished' || isCalledOff(standing.setback))
    return false;
  return questionsOf(standing, connections).some((question) =>
    question.plannedMs.some((atMs) => !isAnswered(question, atMs)),
  );
}

export function isWatching(standing: Standing, connections: readonly Connection[]) {
  const { isOn = false, checksSpent = 0 } = standing.trip.watch ?? {};
  return isOn && checksSpent < MOST_CHECKS && hasChecksToCome(standing, connections);
}

/**
 * What to ask now. Planned checks that the phone slept through become one. A retry, or a check
 * repeated because the train is late, is made only if those planned for later still fit.
 */
export function dueQuestions(
  standing: Standing,
  connections: readonly Connection[],
  nowMs: number,
): Question[] {
  const { trip } = standing;
  const { watch } = trip;
  if (!watch || !isWatching(standing, connections)) return [];
  const questions = questionsOf(standing, connections);
  const retryAfterMs = Math.max(SOONEST_RETRY_MS, (dueOutMs(trip) - nowMs) * RETRY_SHARE);

  const due = questions.filter((question) => {
    const latestMs = Math.max(...question.plannedMs.filter((atMs) => atMs <= nowMs));
    const askedAtMs = watch.askedAtMs[question.topic] ?? 0;
    const mayAsk = askedAtMs < latestMs || nowMs - askedAtMs >= retryAfterMs;
    return mayAsk && !isAnswered(question, latestMs);
  });
  const later = questions.flatMap(({ plannedMs }) => plannedMs.filter((atMs) => atMs > nowMs));
  return due.slice(0, Math.max(0, MOST_CHECKS - watch.checksSpent - later.length));
}

import { disruptionsQuery } from '@/src/api/disruptionsQuery';
import { trueNowMs } from '@/src/device/clock';
import { DAY_MS, MINUTE_MS } from '@/src/domain/time';
import { isRecheckDue, needsDisruptionList, reportFreshForMs } from '@/src/domain/trip/refresh';
import { rideId } from '@/src/domain/trip/ride';
import { standingsOf, type Standing } from '@/src/domain/trip/standing';
import { ticketQuery } from '@/src/queries/ticketQuery';
import { attachRoute, checkDisruptions, checkRun, noteRun } from '@/src/queries/tripNews';
import { allTrips } from '@/src/stores/trips';
import { mayAskUnprompted } from './context';

const AUTOMATIC = { isAutomatic: true };
const RETRY_MS = 5 * MINUTE_MS;
/** A long list of tickets is worked through over minutes, inside the proxy's limit for one phone. */
const MOST_A_MINUTE = 7;

interface Job {
  key: string;
  restMs: number;
  run: () => Promise<unknown>;
}

const triedAtMs = new Map<string, number>();

/** For when the signal returns, or the data is cleared. */
export const forgetAttempts = () => triedAtMs.clear();

function* jobsFor(standing: Standing, nowMs: number, rank: number): Generator<Job> {
  const { trip } = standing;
  const { id, ride, leg, news } = trip;
  const freshForMs = reportFreshForMs(standing, nowMs);
  // Times can be revised in the weeks after a trip is saved, so its last day reads them again.
  if (!leg || (freshForMs !== null && standing.isAhead)) {
    yield {
      key: `route ${id} ${rideId(ride)}`,
      restMs: leg ? DAY_MS : RETRY_MS,
      run: () => attachRoute(trip),
    };
  }

  if (isRecheckDue(standing, nowMs, rank) && mayAskUnprompted(trip)) {
    yield { key: `ticket ${id}`, restMs: RETRY_MS, run: () => ticketQuery(id).fetch(AUTOMATIC) };
  }

  if (freshForMs !== null && !(nowMs - Date.parse(news?.fetchedAt ?? '') < freshForMs)) {
    yield {
      key: `run ${ride.trainNumber} ${leg?.startDate}`,
      restMs: freshForMs,
      run: () => checkRun(trip, freshForMs, AUTOMATIC),
    };
  }

  if (needsDisruptionList(standing, nowMs)) {
    const { freshForMs: restMs } = disruptionsQuery;
    yield { key: 'list', restMs, run: () => checkDisruptions(AUTOMATIC) };
  }
}

const current = (nowMs: number) => standingsOf(allTrips(), nowMs).filter(({ isPast }) => !isPast);

/** Asks whatever is due of every saved trip, the nearest first. Call it while they are on show. */
export async function keepTripsCurrent() {
  const nowMs = trueNowMs();
  let room = MOST_A_MINUTE - [...triedAtMs.values()].filter((at) => nowMs - at < MINUTE_MS).length;
  const started: Promise<unknown>[] = [];
  for (const [rank, standing] of current(nowMs).entries()) {
    for (const { key, restMs, run } of jobsFor(standing, nowMs, rank)) {
      if (room <= 0 || Math.abs(nowMs - (triedAtMs.get(key) ?? 0)) < restMs) continue;
      triedAtMs.set(key, nowMs);
      room -= 1;
      started.push(run());
    }
  }
  await Promise.allSettled(started);
}

/** Takes in what other screens have loaded of the trips' runs meanwhile. It sends no request. */
export function catchUpWithSavedReplies() {
  const nowMs = trueNowMs();
  const soon = current(nowMs).filter((standing) => needsDisruptionList(standing, nowMs));
  return Promise.allSettled(soon.slice(0, MOST_A_MINUTE).map(({ trip }) => noteRun(trip.id)));
}

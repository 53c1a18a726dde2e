import { statusOf } from '../pnr/party';
import { watchedConnections, type Connection } from './connections';
import { RECOVERY_MIN } from './reminders';
import { rideId } from './ride';
import { isAwaited, type Standing } from './standing';
import { ownEnd } from './trip';
import type { Known } from './watch';

/** A delay is told at this size, and again each time that it grows by as much. */
const LONG_DELAY_MIN = 30;

/** Time made up is told sooner, as that is how a late train is missed. */
const isWorthTelling = (changeMin: number) =>
  changeMin >= LONG_DELAY_MIN || changeMin <= -RECOVERY_MIN;

export type Change =
  | { topic: 'setback' | 'party' | 'restored' | 'disruption' | 'delay' | 'platform' }
  | { topic: 'connection'; connection: Connection };

/** A move along a queue is left out: it is on the ticket, and is not worth an interruption. */
function partyKey({ trip: { ticket } }: Standing) {
  const places = ticket?.passengers
    .map(statusOf)
    .map(({ kind, coach, berth }) => [kind, coach, berth]);
  return [ticket?.chartPrepared, places].join();
}

const disruptionKey = ({ disruption, missedEnd }: Standing) =>
  disruption && [disruption.kind, missedEnd, disruption.rescheduledTo].join();

const riskKey = ({ onward }: Connection) => rideId(onward.trip.ride);

/** What someone looking at the trip knows. */
export function knownFrom(standing: Standing, connections: readonly Connection[]): Known {
  const { delayMin, platform, formerPlatform } = standing[ownEnd(standing.trip)];
  const watched = watchedConnections(standing.trip, connections);
  return {
    party: partyKey(standing),
    setback: standing.setback,
    disruption: disruptionKey(standing),
    delayMin: delayMin !== null && delayMin >= LONG_DELAY_MIN ? delayMin : 0,
    platform: formerPlatform && platform,
    risks: Object.fromEntries(watched.map((connection) => [riskKey(connection), connection.risk])),
  };
}

/** What is worth telling a traveller who knows `known`, and what they then know. */
export function changesSince(
  known: Known,
  standing: Standing,
  connections: readonly Connection[],
): { changes: Change[]; known: Known } {
  const { trip, setback, isPast, missedEnd } = standing;
  if (isPast) return { changes: [], known };
  if (setback) {
    const changes: Change[] = setback === known.setback ? [] : [{ topic: 'setback' }];
    return { changes, known: { ...known, setback } };
  }

  const now = knownFrom(standing, connections);
  // Once aboard, a sleeper is disturbed only for their own stop or their connection.
  const isToCome = isAwaited(standing);
  const delayMin = standing[ownEnd(trip)].delayMin;
  const hasDelayMoved =
    isToCome && delayMin !== null && isWorthTelling(Math.max(0, delayMin) - known.delayMin);
  const isDisrupted =
    now.disruption !== null &&
    now.disruption !== known.disruption &&
    (isToCome || missedEnd !== null);
  // A margin that hovers about the safe one is told once.
  const shifted = watchedConnections(trip, connections).filter((connection) => {
    const before = known.risks[riskKey(connection)] ?? 'none';
    return connection.risk !== before && !(before === 'atRisk' && connection.risk === 'none');
  });

  const topics = [
    known.setback === 'train_cancelled' && 'restored',
    now.party !== known.party && 'party',
    isDisrupted ? 'disruption' : hasDelayMoved && 'delay',
    isToCome && now.platform !== null && now.platform !== known.platform && 'platform',
  ] as const;
  return {
    changes: [
      ...topics.flatMap((topic) => (topic ? { topic } : [])),
      ...shifted.map((connection) => ({ topic: 'connection' as const, connection })),
    ],
    known: {
      ...now,
      disruption: now.disruption ?? known.disruption,
      delayMin: hasDelayMoved ? Math.max(0, delayMin) : known.delayMin,
      risks: {
        ...known.risks,
        ...Object.fromEntries(shifted.map((connection) => [riskKey(connection), connection.risk])),
      },
    },
  };
}

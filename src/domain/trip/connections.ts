import { isCalledOff } from '../pnr/party';
import { DAY_MS, HOUR_MS, istDate, minutesBetween } from '../time';
import { isSameCity } from '../timetable/cities';
import { rideId } from './ride';
import type { Standing } from './standing';
import type { Trip } from './trip';
import type { RISKS } from './watch';

/** Trips that were not planned together still meet when the wait is no longer than this. */
const LONGEST_WAIT_MS = 18 * HOUR_MS;
/** Tickets that overlap by this much were bought as a connection, by mistake. */
const LONGEST_OVERLAP_MS = 6 * HOUR_MS;
/** For finding another platform with luggage. */
const SAFE_MARGIN_MIN = 30;
/** For getting to another station of the same city. */
const CROSSING_MIN = { least: 20, safe: 60 };

export interface Connection {
  inbound: Standing;
  onward: Standing;
  /** From the expected arrival to the expected departure. Null when either train will not call. */
  marginMin: number | null;
  risk: (typeof RISKS)[number];
  /** The onward train leaves from another station. */
  isCrossing: boolean;
}

const isSamePerson = (one: Trip, other: Trip) =>
  one.role === other.role &&
  (!one.name || !other.name || one.name.toLowerCase() === other.name.toLowerCase());

function meets(inbound: Trip, onward: Trip): boolean {
  if (!inbound.leg || !onward.leg || onward.leg.departsAtMs <= inbound.leg.departsAtMs)
    return false;
  if (inbound.onwardRideId && inbound.onwardRideId === rideId(onward.ride)) return true;
  const waitMs = onward.leg.departsAtMs - inbound.leg.arrivesAtMs;
  return (
    waitMs > -LONGEST_OVERLAP_MS &&
    waitMs <= LONGEST_WAIT_MS &&
    // Two tickets end to end on one train need no change.
    inbound.ride.trainNumber !== onward.ride.trainNumber &&
    isSameCity(inbound.ride.toCode, onward.ride.fromCode) &&
    // The way back is not a connection.
    !isSameCity(inbound.ride.fromCode, onward.ride.toCode) &&
    isSamePerson(inbound, onward)
  );
}

function connect(inbound: Standing, onward: Standing): Connection {
  const isCrossing = inbound.to.code !== onward.from.code;
  const isBroken = inbound.setback || inbound.missedEnd || onward.missedEnd === 'from';
  const marginMin =
    isBroken || inbound.to.atMs === null || onward.from.atMs === null
      ? null
      : minutesBetween(inbound.to.atMs, onward.from.atMs);

  const isGone = marginMin === null || marginMin <= (isCrossing ? CROSSING_MIN.least : 0);
  const isTight = !isGone && marginMin < SAFE_MARGIN_MIN + (isCrossing ? CROSSING_MIN.safe : 0);
  // The planner allowed for the change, so a short one is at risk only once a delay eats into it.
  const isAsPlanned =
    !isBroken &&
    inbound.trip.onwardRideId === rideId(onward.trip.ride) &&
    (inbound.to.delayMin ?? 0) <= 0 &&
    (marginMin ?? 0) > 0;
  const risk = isAsPlanned ? 'none' : isGone ? 'gone' : isTight ? 'atRisk' : 'none';
  return { inbound, onward, marginMin, risk, isCrossing };
}

const dayOf = (atMs = NaN) => Math.floor(atMs / DAY_MS);

/** Finds the few trips that could lead to one, as comparing every pair is slow with hundreds. */
function candidatesAmong(standings: readonly Standing[]) {
  const index = new Map<number | string | null, Standing[]>();
  for (const standing of standings) {
    const { leg, onwardRideId } = standing.trip;
    for (const key of [dayOf(leg?.arrivesAtMs), onwardRideId]) {
      if (key) index.set(key, [...(index.get(key) ?? []), standing]);
    }
  }
  return ({ leg, ride }: Trip) => {
    const day = dayOf(leg?.departsAtMs);
    return [day - 1, day, day + 1, rideId(ride)].flatMap((key) => index.get(key) ?? []);
  };
}

/** For each trip still to be caught, the saved trip that brings the traveller to it, if one does. */
export function connectionsAmong(standings: readonly Standing[]): Connection[] {
  const travelled = standings.filter(({ setback }) => !isCalledOff(setback));
  const candidatesFor = candidatesAmong(travelled);
  return travelled.flatMap((onward) => {
    if (onward.setback || onward.isPast) return [];
    // Of several ways in, such as a waitlisted ticket and its fallback, the soundest counts.
    const [best] = candidatesFor(onward.trip)
      .filter((inbound) => meets(inbound.trip, onward.trip))
      .map((inbound) => connect(inbound, onward))
      .sort((a, b) => (b.marginMin ?? -Infinity) - (a.marginMin ?? -Infinity) || 0);
    return best && (onward.stage === 'upcoming' || best.risk === 'gone') ? best : [];
  });
}

/** The way in, then the way on. A party on two tickets has each only once. */
export const connectionsOf = ({ id }: Trip, connections: readonly Connection[]) =>
  (['onward', 'inbound'] as const).flatMap(
    (side) => connections.find((connection) => connection[side].trip.id === id) ?? [],
  );

export function gravestRisk(trip: Trip, connections: readonly Connection[]) {
  const risks = connectionsOf(trip, connections).map(({ risk }) => risk);
  return (['gone', 'atRisk'] as const).find((risk) => risks.includes(risk));
}

/** Those that this trip's watch looks after: its way on, and its way in if that is not watched. */
export const watchedConnections = (trip: Trip, connections: readonly Connection[]) =>
  connectionsOf(trip, connections).filter(
    ({ inbound }) => inbound.trip.id === trip.id || !inbound.trip.watch?.isOn,
  );

/** Trains Between's parameters for the trip's route, on the first day that the traveller is there. */
export function otherTrainsParams({ trip: { ride } }: Standing, nowMs: number, inbound?: Standing) {
  const thereOn = istDate(Math.max(nowMs, inbound?.to.atMs ?? 0));
  const date = thereOn > ride.boardingDate ? thereOn : ride.boardingDate;
  return { from: ride.fromCode, to: ride.toCode, date };
}

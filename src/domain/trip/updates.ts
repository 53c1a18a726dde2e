import { hasAnyoneMoved } from '../pnr/movement';
import { withCheck } from '../pnr/queueHistory';
import type { DisruptedRun } from '../records/disruptions';
import type { LiveStatus } from '../records/live';
import type { Ticket } from '../records/pnr';
import type { Reply } from '../records/reply';
import type { Schedule } from '../records/schedule';
import { LONGEST_RUN_DAYS } from '../run/run';
import { runStatus } from '../run/status';
import { daysBetween } from '../time';
import { legOn, rideId, rideOn } from './ride';
import { runNewsOf } from './runNews';
import { parseTrip, type Trip } from './trip';

const isOlder = (fetchedAt: string, than?: string | null) =>
  Date.parse(fetchedAt) < Date.parse(than ?? '');

/** The trip after a PNR check, or a pinned one once its ticket is saved. */
export function withTicket(trip: Trip, ticket: Ticket): Trip {
  const { ticket: last } = trip;
  if (isOlder(ticket.fetchedAt, last?.fetchedAt)) return trip;
  const ride = rideOn(ticket);
  // The railway gives old numbers out again.
  const isAnotherBooking =
    ride.trainNumber !== trip.ride.trainNumber &&
    Math.abs(daysBetween(trip.ride.boardingDate, ride.boardingDate)) > LONGEST_RUN_DAYS;
  if (isAnotherBooking) return tripOn(ticket);

  // A boarding point can be changed, and a waitlisted party can be moved to another train.
  const isSameRide = rideId(ride) === rideId(trip.ride);
  const hasMoved = last && hasAnyoneMoved(last.passengers, ticket.passengers);
  return {
    ...trip,
    id: ticket.pnr,
    ticket,
    ride,
    isGone: false,
    earlier: hasMoved ? { fetchedAt: last.fetchedAt, passengers: last.passengers } : trip.earlier,
    queueHistory: withCheck(last ? withCheck(trip.queueHistory, last) : [], ticket),
    ...(!isSameRide && { leg: null, news: null, arrival: null, earlier: null }),
  };
}

export const tripOn = (ticket: Ticket): Trip => parseTrip({ ticket });

export interface RunSources {
  schedule?: Reply<Schedule> | null;
  report?: Reply<LiveStatus> | null;
  /** The run's entry in the nationwide list of disruptions. */
  listed?: DisruptedRun | null;
}

/** The bundled timetable gives a leg only where there is nothing better. */
export function withRoute(trip: Trip, schedule: RunSources['schedule']): Trip {
  const isFromProvider = trip.leg && !trip.leg.timetable && (trip.ticket || trip.leg.startsAtMs);
  if (!schedule || (schedule.timetable && isFromProvider)) return trip;
  const leg = legOn(trip.ride, schedule, trip.ticket ? undefined : trip.leg?.startDate);
  if (!leg) return trip;
  return { ...trip, leg, news: leg.startDate === trip.leg?.startDate ? trip.news : null };
}

/** The list's silence is no news, so only a live report withdraws what the list has said. */
export function withRun(trip: Trip, sources: RunSources, nowMs: number): Trip {
  const routed = withRoute(trip, sources.schedule);
  const { ride, leg, news } = routed;
  const report = sources.report?.startDate === leg?.startDate ? sources.report : null;
  const isOutdated = report && isOlder(report.fetchedAt, news?.fetchedAt);
  const isNewReport = report && report.fetchedAt !== news?.fetchedAt;
  if (!leg || isOutdated || !(isNewReport || sources.listed)) return routed;

  const status = runStatus({ ...sources, report, startDate: leg.startDate }, nowMs);
  if (!status) return routed;
  return { ...routed, news: runNewsOf(status, report?.fetchedAt ?? null, { ride, leg, news }) };
}

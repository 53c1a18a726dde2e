import { z } from 'zod';
import type { Alarm } from '../alarm/alarm';
import { expiresAtMs } from '../alarm/expiry';
import type { PnrRecord } from '../records/pnr';
import { dateSchema } from '../records/reply';
import type { ScheduleStop } from '../records/schedule';
import { currentStationCode } from '../stations/formerCodes';
import { runStartDate, scheduledArrivalMs, scheduledDepartureMs } from '../run/stopTimes';
import { addDays, HOUR_MS, istMoment } from '../time';
import { isTicketCancelled, mayTravel } from './standing';

/** The ticket's part of one run, by the timetable. */
export const legSchema = z.object({
  /** The day the train leaves its origin, which names the run. */
  startDate: dateSchema,
  departsAtMs: z.number(),
  arrivesAtMs: z.number(),
});
export type Leg = z.infer<typeof legSchema>;

export interface Journey {
  ticket: PnrRecord;
  /** Null until the train's route is known. */
  leg: Leg | null;
  /** What live status last said of the arrival. */
  arrival: { atMs: number; hasHappened: boolean } | null;
}

type JourneyPhase = 'upcoming' | 'underWay' | 'finished';

/** Trains run hours late, so with no word of an arrival a journey outlasts its timetable. */
const LATE_RUNNING_MS = 6 * HOUR_MS;
const ALIGHTING_MS = HOUR_MS / 2;
const LONGEST_RUN_DAYS = 4;

/** The ticket's two stops. Where a route calls at a station twice, the nearest pair. */
export function ticketStops<Stop extends Pick<ScheduleStop, 'stationCode'>>(
  ticket: PnrRecord,
  stops: readonly Stop[],
): { boarding: Stop; dest: Stop } | null {
  const boardingCode = currentStationCode(ticket.boardingCode);
  const destCode = currentStationCode(ticket.destCode);
  const codes = stops.map((stop) => currentStationCode(stop.stationCode));
  const destAt = codes.indexOf(destCode, codes.indexOf(boardingCode) + 1);
  const dest = stops[destAt];
  const boarding = stops[codes.slice(0, destAt).lastIndexOf(boardingCode)];
  return boarding && dest ? { boarding, dest } : null;
}

export function legOf(ticket: PnrRecord, stops: readonly ScheduleStop[]): Leg | null {
  const ends = ticketStops(ticket, stops);
  if (!ends) return null;
  const startDate = runStartDate(ticket.journeyDate, ends.boarding);
  const departsAtMs = scheduledDepartureMs(startDate, ends.boarding);
  const arrivesAtMs = scheduledArrivalMs(startDate, ends.dest);
  if (departsAtMs === null || arrivesAtMs === null) return null;
  return { startDate, departsAtMs, arrivesAtMs };
}

/** The days on which the ticket's train can have left its origin, the boarding day first. */
export const possibleStartDates = ({ journeyDate }: PnrRecord) =>
  Array.from({ length: LONGEST_RUN_DAYS }, (_, daysBefore) => addDays(journeyDate, -daysBefore));

/** With no timetable, the start of the boarding day. */
export const startMs = ({ ticket, leg }: Journey) =>
  leg?.departsAtMs ?? istMoment(ticket.journeyDate);

function endMs({ ticket, leg, arrival }: Journey): number {
  if (!mayTravel(ticket)) return istMoment(ticket.journeyDate, '00:00', 1) + LATE_RUNNING_MS;
  if (arrival) return arrival.atMs + (arrival.hasHappened ? ALIGHTING_MS : LATE_RUNNING_MS);
  if (leg) return leg.arrivesAtMs + LATE_RUNNING_MS;
  return istMoment(ticket.journeyDate, '00:00', LONGEST_RUN_DAYS);
}

export function phaseOf(journey: Journey, nowMs: number): JourneyPhase {
  if (nowMs < startMs(journey)) return 'upcoming';
  return nowMs < endMs(journey) ? 'underWay' : 'finished';
}

/** An alarm for another run, or one that lapses before boarding, will not wake this traveller. */
export function isAlarmFor(journey: Journey, alarm: Alarm): boolean {
  const { ticket, leg } = journey;
  if (currentStationCode(alarm.destCode) !== currentStationCode(ticket.destCode)) return false;
  if (alarm.trainNumber !== null && alarm.trainNumber !== ticket.trainNumber) return false;
  if (!alarm.run) return startMs(journey) < expiresAtMs(alarm);
  return (leg ? [leg.startDate] : possibleStartDates(ticket)).includes(alarm.run.startDate);
}

/** Under way, then upcoming with the soonest first, then finished with the latest first. */
export function sortJourneys<T extends Journey>(journeys: readonly T[], nowMs: number): T[] {
  const order: JourneyPhase[] = ['underWay', 'upcoming', 'finished'];
  return journeys
    .map((journey) => ({
      journey,
      rank: order.indexOf(phaseOf(journey, nowMs)),
      awayMs: Math.abs(startMs(journey) - nowMs),
    }))
    .sort((a, b) => a.rank - b.rank || a.awayMs - b.awayMs)
    .map(({ journey }) => journey);
}

/** The journey that matters most now, from a list in `sortJourneys` order. */
export function leadingJourney<T extends Journey>(sorted: readonly T[], nowMs: number) {
  return sorted.find((journey) => {
    const phase = phaseOf(journey, nowMs);
    if (phase === 'finished' || isTicketCancelled(journey.ticket)) return false;
    // A cancelled train or an uncleared waitlist is news until departure, and then gives way.
    return phase === 'upcoming' || journey.leg === null || mayTravel(journey.ticket);
  });
}

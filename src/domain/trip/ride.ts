import { z } from 'zod';
import type { PnrRecord } from '../records/pnr';
import { dateSchema, type Provenance } from '../records/reply';
import type { Schedule } from '../records/schedule';
import { journeyBoardingOn, journeyStops, journeyTimes, type JourneyTimes } from '../run/journey';
import { scheduledDepartureMs } from '../run/stopTimes';
import { currentCodeSchema } from '../stations/currentStationInput';
import { istDate } from '../time';

/** A train between two stations, dated as a ticket is: by the day of boarding. */
export const rideSchema = z.object({
  trainNumber: z.string(),
  trainName: z.string().nullable(),
  boardingDate: dateSchema,
  fromCode: currentCodeSchema,
  fromName: z.string().nullable(),
  toCode: currentCodeSchema,
  toName: z.string().nullable(),
});
export type Ride = z.infer<typeof rideSchema>;

/** Holds no PNR, so it may go in a link or a notice. */
export const rideId = ({ trainNumber, boardingDate, fromCode, toCode }: Ride) =>
  [trainNumber, boardingDate, fromCode, toCode].join('-');

export const rideOn = (ticket: PnrRecord): Ride => ({
  trainNumber: ticket.trainNumber,
  trainName: ticket.trainName,
  boardingDate: ticket.journeyDate,
  fromCode: ticket.boardingCode,
  fromName: ticket.boardingName,
  toCode: ticket.destCode,
  toName: ticket.destName,
});

const usualPlatform = z.string().nullable().default(null);

/** What the train's route says of a ride. It is copied, so that Home need not read any route. */
export const legSchema = z.object({
  startDate: dateSchema,
  departsAtMs: z.number(),
  arrivesAtMs: z.number(),
  /** When the train leaves its origin. */
  startsAtMs: z.number().nullable().default(null),
  fromPlatform: usualPlatform,
  toPlatform: usualPlatform,
  /** Given when the route is the bundled timetable's. */
  timetable: z.object({ month: z.string(), isOlder: z.boolean() }).optional(),
  sample: z.literal(true).optional(),
});
export type Leg = z.infer<typeof legSchema>;

/** A ride as a search or Live Status knows it, with its timetabled times. */
export interface PlannedLeg extends Omit<Ride, 'boardingDate'>, JourneyTimes {
  startDate: string;
}

export const plannedRide = (leg: PlannedLeg): Ride => ({
  ...leg,
  boardingDate: istDate(leg.departsAtMs),
});

type Route = Pick<Schedule, 'stops'> & Pick<Provenance, 'timetable' | 'sample'>;

/** Null when the route lacks the ride's stations. With no `knownStart`, the boarding day decides. */
export function legOn(
  ride: Ride,
  { stops, timetable, sample }: Route,
  knownStart?: string,
): Leg | null {
  const startDate = knownStart ?? journeyBoardingOn(stops, ride.boardingDate, ride)?.startDate;
  const times = startDate && journeyTimes(stops, startDate, ride);
  const ends = journeyStops(stops, ride);
  if (!times || !ends) return null;
  return {
    startDate,
    ...times,
    startsAtMs: scheduledDepartureMs(startDate, stops[0] ?? ends.from),
    fromPlatform: ends.from.platform,
    toPlatform: ends.to.platform,
    timetable,
    sample,
  };
}

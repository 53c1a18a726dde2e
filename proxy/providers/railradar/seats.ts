import { z } from 'zod';
import { dateSchema } from '@/src/domain/records/reply';
import type { Fare, FarePart, SeatCalendar, SeatSearch } from '@/src/domain/records/seats';
import { parseSeatStatus } from '@/src/domain/seats/seatStatus';
import type { RailRadarCall } from './call';

const STATUS_MAX_CHARS = 60;

const calendarRowSchema = z.object({
  date: dateSchema,
  status: z.string().nullish(),
  // These only stand in for an unreadable status, so an odd one must not cost the class its row.
  statusCode: z.string().nullish().catch(null),
  availableSeats: z.int().nullish().catch(null),
  waitlistNumber: z.int().nullish().catch(null),
});
const seatsSchema = z.object({ calendar: z.array(calendarRowSchema) });

const charge = z.number().nullish();
const fareSchema = z.object({
  breakdown: z.object({
    baseFare: charge,
    reservationCharge: charge,
    superfastCharge: charge,
    tatkalFare: charge,
    dynamicFare: charge,
    cateringCharge: charge,
    goodsServiceTax: charge,
    totalFare: z.number().positive(),
  }),
});

const journeyParams = ({ from, to, date, classCode, quota }: SeatSearch) => ({
  source: from,
  destination: to,
  journeyDate: date,
  classCode,
  quotaCode: quota,
});

/** The railway's own text or, where only that can be read, RailRadar's code in the same words. */
function statusText(row: z.infer<typeof calendarRowSchema>): string {
  const own = (row.status ?? '').slice(0, STATUS_MAX_CHARS);
  const code = row.statusCode?.replace('WAITLIST', 'WL') ?? '';
  const count = code === 'AVAILABLE' ? row.availableSeats : row.waitlistNumber;
  const coded = `${code} ${count ?? ''}`.trim();
  return [own, coded].find((text) => parseSeatStatus(text).reason !== 'unknown') ?? own;
}

export async function fetchSeats(call: RailRadarCall, search: SeatSearch): Promise<SeatCalendar> {
  const path = `/trains/${search.trainNumber}/seats`;
  const { calendar } = await call(path, seatsSchema, journeyParams(search));
  return { days: calendar.map((row) => ({ date: row.date, text: statusText(row) })) };
}

export async function fetchFare(call: RailRadarCall, search: SeatSearch): Promise<Fare> {
  const path = `/trains/${search.trainNumber}/fare`;
  const { breakdown } = await call(path, fareSchema, journeyParams(search));
  const part = (kind: FarePart['kind'], amount?: number | null) => ({
    kind,
    amountInr: Math.round(amount ?? 0),
  });
  const named = [
    part('base', breakdown.baseFare),
    part('reservation', breakdown.reservationCharge),
    part('superfast', breakdown.superfastCharge),
    part('tatkal', breakdown.tatkalFare),
    part('dynamic', breakdown.dynamicFare),
    part('catering', breakdown.cateringCharge),
    part('tax', breakdown.goodsServiceTax),
  ];
  // The railway rounds the total up to ₹5, so the named parts seldom make it up.
  const totalInr = Math.round(breakdown.totalFare);
  const restInr = named.reduce((rest, { amountInr }) => rest - amountInr, totalInr);
  const parts = breakdown.baseFare ? [...named, part('other', restInr)] : [];
  return {
    classCode: search.classCode,
    date: search.date,
    totalInr,
    parts: parts.filter(({ amountInr }) => amountInr !== 0),
  };
}

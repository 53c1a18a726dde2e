import type { Availability } from '../records/seats';

export type SeatStatus = Pick<Availability, 'status' | 'count' | 'reason' | 'waitlist'>;
export type NoSeatReason = NonNullable<Availability['reason']>;

// Tested before anything else: NOT AVAILABLE contains AVAILABLE.
const CLOSED_PHRASES: [RegExp, NoSeatReason][] = [
  [/CANCEL/, 'cancelled'],
  [/DEPARTED/, 'departed'],
  [/CHARTING DONE/, 'charted'],
  [/(NOT|UN) ?(AVAILABLE|AVB?L)/, 'closed'],
];

const OFFER = /^(?:(?:CURR )?(AVAILABLE|AVB?L)|(RAC)|(?:[A-Z]{2})?WL|RLGN) ?(\d{1,6})?$/;
const WAITLIST_NAME = /^(?:[A-Z]{2}WL|RLGN)/;

const plain = { count: null, reason: null, waitlist: null };

export const noSeat = (reason: NoSeatReason): SeatStatus => ({ ...plain, status: 'NA', reason });

/** Reads the railway's text, such as `GNWL53/RAC80`. The last part is what a booking would get. */
export function parseSeatStatus(text: string): SeatStatus {
  const words = text
    .toUpperCase()
    .replace(/[\s#*_-]+/g, ' ')
    .trim();
  if (words.includes('REGRET')) return { ...plain, status: 'REGRET' };
  const closed = CLOSED_PHRASES.find(([phrase]) => phrase.test(words));
  if (closed) return noSeat(closed[1]);

  const offer = OFFER.exec(words.slice(words.lastIndexOf('/') + 1).trim());
  if (!offer) return noSeat('unknown');
  const [, free, rac, digits] = offer;
  const count = digits === undefined ? null : Number(digits);
  if (free) return count === 0 ? noSeat('closed') : { ...plain, status: 'AVAILABLE', count };
  if (rac) return { ...plain, status: 'RAC', count };
  return { ...plain, status: 'WL', count, waitlist: WAITLIST_NAME.exec(words)?.[0] ?? null };
}

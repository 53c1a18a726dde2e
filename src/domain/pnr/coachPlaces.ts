import type { PnrRecord } from '../records/pnr';
import { ENGINE, type Schedule } from '../records/schedule';
import { journeyStops } from '../run/journey';
import { statusOf } from './party';

/** The train's coaches as they stand at one end of the ticket, since a train can reverse. */
export function coachOrderAt(
  end: 'from' | 'to',
  ticket: PnrRecord,
  { stops, coachOrders }: Schedule,
) {
  const ends = { fromCode: ticket.boardingCode, toCode: ticket.destCode };
  const index = journeyStops(stops, ends)?.[end].coachOrder ?? null;
  return (index !== null && coachOrders[index]) || [];
}

/**
 * Each of the ticket's coaches, counted from the engine out of `count`. Where the order lacks the
 * coach or the engine, the place is the railway's own and `count` is null.
 */
export function coachPlaces({ passengers }: PnrRecord, order: readonly string[]) {
  const carriages = order.filter((name) => name !== ENGINE);
  const fromEngine =
    order[0] === ENGINE ? carriages : order.at(-1) === ENGINE ? carriages.reverse() : [];

  const places = new Map<string, { coach: string; place: number; count: number | null }>();
  for (const passenger of passengers) {
    const { coach } = statusOf(passenger);
    const counted = fromEngine.indexOf(coach ?? '') + 1;
    const place = counted || passenger.coachPlace;
    if (coach && place)
      places.set(coach, { coach, place, count: counted ? fromEngine.length : null });
  }
  return [...places.values()];
}

import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Source } from '@/proxy/source';
import type { Reply } from '@/src/domain/records/reply';
import type { Fare, SeatSearch } from '@/src/domain/records/seats';
import { fareDate } from '@/src/domain/seats/bookingWindow';
import { hasDynamicPart, seatCell } from '@/src/domain/seats/cell';
import { datesFrom, type Leg } from '@/src/domain/seats/journey';
import { parseSeatStatus } from '@/src/domain/seats/seatStatus';
import { fareLookup, FIXED_FARE_FRESH_FOR_MS, fixedFareKey, isRefusal } from './lookups';
import { loadSeatDays, type SeatDays } from './seatDays';

async function quoteFare(source: Source, search: SeatSearch) {
  const fare = await source.get(fareLookup(search));
  if (!fare.stale && !hasDynamicPart(fare)) {
    await source.put(fixedFareKey(search), fare, FIXED_FARE_FRESH_FOR_MS);
  }
  return fare;
}

const firstDateOnSale = (days: SeatDays) =>
  [...days].find(([, { text }]) => parseSeatStatus(text ?? '').status !== 'NA')?.[0];

/** One quote serves the row. It never rejects, since a failed fare must not hide the seats. */
async function loadFare(
  source: Source,
  search: SeatSearch,
  leg: Leg,
  seatDays: Promise<SeatDays>,
): Promise<Reply<Fare> | null> {
  const copy = await source.peek<Fare>(fixedFareKey(search));
  if (copy && !copy.stale) return copy;
  const date = fareDate(search, leg, source.now());
  if (!date) return null;
  // Every class's seats queue first, so a budget that runs out costs fares and not rows.
  await nextTurn();

  // The timetable picks the date, so as not to wait for the seats. It can pick a cancelled run.
  return quoteFare(source, { ...search, date })
    .catch(async (error: unknown) => {
      const onSale = isRefusal(error) && firstDateOnSale(await seatDays);
      return onSale && onSale !== date ? quoteFare(source, { ...search, date: onSale }) : copy;
    })
    .catch(() => copy);
}

/** One class's seats and fare, asked for side by side. With an `error` it has no cells. */
export async function loadClassRow(source: Source, search: SeatSearch, leg: Leg) {
  const { classCode } = search;
  const seatDays = loadSeatDays(source, search, leg);
  const [[seats], fare] = await Promise.all([
    Promise.allSettled([seatDays]),
    loadFare(source, search, leg, seatDays),
  ]);
  if (seats.status === 'rejected') {
    return { classCode, fare, cells: [], days: [], error: seats.reason as Error };
  }

  const nowMs = source.now();
  const cells = datesFrom(search.date).map((date) =>
    seatCell({ ...search, date }, { leg, fare, nowMs, text: seats.value.get(date)?.text ?? null }),
  );
  return { classCode, fare, cells, days: [...seats.value.values()] };
}

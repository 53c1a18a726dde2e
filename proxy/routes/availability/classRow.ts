import { setImmediate as nextTurn } from 'node:timers/promises';
import { isNegativeAnswer } from '@/proxy/errors';
import type { Source } from '@/proxy/data/source';
import type { Reply } from '@/src/domain/records/reply';
import type { Fare, SeatSearch } from '@/src/domain/records/seats';
import { fareDate } from '@/src/domain/seats/bookingWindow';
import { hasDynamicPart, seatCell } from '@/src/domain/seats/cell';
import { datesFrom, type Leg } from '@/src/domain/seats/journey';
import { parseSeatStatus } from '@/src/domain/seats/seatStatus';
import { fareFreshForMs, fareLookup, fixedFareKey } from './lookups';
import { loadSeatDays, type SeatDays } from './seatDays';

async function quoteFare(source: Source, search: SeatSearch, leg: Leg) {
  const fare = await source.get(fareLookup(search, leg));
  if (!fare.stale && !hasDynamicPart(fare)) {
    await source.put(fixedFareKey(search), fare, fareFreshForMs(fare, leg));
  }
  return fare;
}

const firstDateOnSale = (days: SeatDays) =>
  [...days].find(([, { text }]) => parseSeatStatus(text ?? '').status !== 'NA')?.[0];

/** One quote serves the row. Null when no run is on sale to quote for. */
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
  return quoteFare(source, { ...search, date }, leg)
    .catch(async (error: unknown) => {
      const onSale = isNegativeAnswer(error) && firstDateOnSale(await seatDays);
      if (!onSale || onSale === date) throw error;
      return quoteFare(source, { ...search, date: onSale }, leg);
    })
    .catch((error: unknown) => copy ?? Promise.reject(error));
}

/** One class's seats and fare, side by side. With an `error` it has no cells. */
export async function loadClassRow(
  source: Source,
  search: SeatSearch,
  leg: Leg,
  { needsFare }: { needsFare: boolean },
) {
  const seatDays = loadSeatDays(source, search, leg);
  const [seats, quote] = await Promise.allSettled([
    seatDays,
    needsFare ? loadFare(source, search, leg, seatDays) : null,
  ]);
  const fare = quote.status === 'fulfilled' ? quote.value : null;
  const hasFareFailed = quote.status === 'rejected' && !isNegativeAnswer(quote.reason);
  const row = { classCode: search.classCode, fare, hasFareFailed };
  if (seats.status === 'rejected') {
    return { ...row, cells: [], days: [], error: seats.reason as Error };
  }

  const nowMs = source.now();
  const cells = datesFrom(search.date).map((date) =>
    seatCell({ ...search, date }, { leg, fare, nowMs, text: seats.value.get(date)?.text ?? null }),
  );
  return { ...row, cells, days: [...seats.value.values()], error: null };
}

export type ClassRow = Awaited<ReturnType<typeof loadClassRow>>;

import { isNegativeAnswer, ProxyError } from '@/proxy/errors';
import type { Source } from '@/proxy/data/source';
import type { Reply } from '@/src/domain/records/reply';
import type { SeatSearch } from '@/src/domain/records/seats';
import { mayRunOn } from '@/src/domain/runDays';
import { bookingOpensMs, datesToAsk, isOnSale } from '@/src/domain/seats/bookingWindow';
import { datesFrom, type Leg } from '@/src/domain/seats/journey';
import { daysBetween } from '@/src/domain/time';
import { MAX_DAYS_AHEAD } from '@/src/domain/travelDate';
import { seatDayKey, seatsFreshForMs, seatsLookup, type SeatsExpected } from './lookups';

/** The railway's status on one date. Null when its calendar passed over that date. */
type SeatDay = Reply<{ text: string | null }>;
export type SeatDays = Map<string, SeatDay>;

/** One date without a status can be a cancelled run. After two, more calls would be wasted. */
const BLANK_DATES_MAX = 2;

/** One call, as the days that it settles. They are cached singly, for any grid that shows them. */
async function askFrom(source: Source, search: SeatSearch, leg: Leg, expected: SeatsExpected) {
  const { days, ...provenance } = await source.get(seatsLookup(search, leg, expected));
  const texts = new Map(days.map(({ date, text }) => [date, text]));
  const lastOffset = Math.max(0, ...days.map(({ date }) => daysBetween(search.date, date)));
  const settled = datesFrom(search.date, Math.min(lastOffset + 1, MAX_DAYS_AHEAD))
    .filter((date) => texts.has(date) || mayRunOn(leg.train.runDays, date))
    .map((date): [string, SeatDay] => [date, { ...provenance, text: texts.get(date) ?? null }]);

  if (!provenance.stale) {
    const lifetimeMs = seatsFreshForMs(search, leg, Date.parse(provenance.fetchedAt));
    await Promise.all(
      settled.map(([date, day]) => source.put(seatDayKey(search, date), day, lifetimeMs)),
    );
  }
  return settled;
}

/** One class's six dates, in as few calls as will do. Rejects if a date cannot be answered. */
export async function loadSeatDays(source: Source, search: SeatSearch, leg: Leg) {
  const nowMs = source.now();
  const dates = datesFrom(search.date);
  const needed = datesToAsk(search, leg, nowMs);
  const isOpenAt = (date: string, atMs: number) => bookingOpensMs({ ...search, date }, leg) <= atMs;

  const known: SeatDays = new Map();
  function learn(date: string, day: SeatDay | null) {
    if (!day || !(day.stale ? needed : dates).includes(date)) return;
    const predatesOpening = isOpenAt(date, nowMs) && !isOpenAt(date, Date.parse(day.fetchedAt));
    const isNewest = day.fetchedAt >= (known.get(date)?.fetchedAt ?? '');
    if (isNewest && !predatesOpening) known.set(date, day);
  }
  await Promise.all(
    dates.map(async (date) => learn(date, await source.peek<SeatDay>(seatDayKey(search, date)))),
  );

  const hasStatus = (date: string) => typeof known.get(date)?.text === 'string';
  let isProviderFailing = false;
  let refusal: unknown;
  for (const [index, date] of needed.entries()) {
    if (index - needed.slice(0, index).findLastIndex(hasStatus) > BLANK_DATES_MAX) continue;
    const copy = known.get(date);
    if (copy && (!copy.stale || isProviderFailing)) continue;
    const isSold = isOnSale({ ...search, date }, leg, nowMs);
    const expected = {
      // Refusing a run that has left or is yet to open says nothing of the class.
      mayRefuse: !isSold || dates.some(hasStatus),
      hadStatus: isSold && hasStatus(date),
    };
    try {
      for (const day of await askFrom(source, { ...search, date }, leg, expected)) learn(...day);
      // Only a stale copy from before the date opened leaves it unanswered.
      if (!known.has(date)) throw new ProxyError('PROVIDER_UNAVAILABLE');
    } catch (error) {
      if (isNegativeAnswer(error)) refusal = error;
      else if (!copy) throw error;
    }
    isProviderFailing = known.get(date)?.stale === true;
  }
  if (refusal && !dates.some(hasStatus)) throw refusal;
  return known;
}

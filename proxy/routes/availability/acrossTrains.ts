import type { Source } from '@/proxy/data/source';
import { trainsWithSeats } from '@/src/domain/between/trainList';
import type { ListedTrain } from '@/src/domain/records/between';
import { replyOf } from '@/src/domain/records/reply';
import { seatComparisonSchema } from '@/src/domain/records/seats';
import { seatComparisonInput, type SeatComparisonSearch } from '@/src/domain/seats/comparison';
import { journeyProblems, lacksClass } from '@/src/domain/seats/journey';
import { daysBetween, istDate } from '@/src/domain/time';
import { listTrains } from '../between';
import { defineRoute } from '../route';
import { loadClassRow } from './classRow';
import { gridOfRows, oldestSeats, throwIfNoNews, withoutClass } from './grid';
import { refuseAny } from './refusals';

function chosenTrains(listed: ListedTrain[], numbers: SeatComparisonSearch['trains']) {
  if (!numbers) return trainsWithSeats(listed);
  return [...new Set(numbers)].flatMap(
    (asked) => listed.find(({ number }) => number === asked) ?? [],
  );
}

/** The list has all that the booking rules need, so no schedule is fetched. Nor is a fare. */
async function loadTrain(
  source: Source,
  train: ListedTrain,
  { date, quota, class: classCode }: SeatComparisonSearch,
) {
  const { number: trainNumber, fromCode: from, toCode: to, startDate = date } = train;
  const leg = { train, dayOffset: daysBetween(startDate, date) };
  if (lacksClass(train, classCode)) return { rows: [], grid: withoutClass(leg, classCode) };
  const search = { trainNumber, from, to, date, quota, classCode };
  const rows = [await loadClassRow(source, search, leg, { needsFare: false })];
  return { rows, grid: gridOfRows(leg, rows) };
}

export const acrossTrainsRoute = defineRoute({
  path: '/v1/availability',
  summary:
    'Seats in one class on six dates from `date`, for the trains between two stations on that date, or for those of them in `trains`',
  input: seatComparisonInput,
  reply: replyOf(seatComparisonSchema),
  async answer(input, source) {
    const { from, to, date } = input;
    refuseAny(journeyProblems(input, istDate(source.now())));
    const listed = await listTrains(source, { from, to, date });
    const loaded = await Promise.all(
      chosenTrains(listed.trains, input.trains).map((train) => loadTrain(source, train, input)),
    );
    const rows = loaded.flatMap((train) => train.rows);
    throwIfNoNews(rows);
    const { fetchedAt, stale } = oldestSeats(rows) ?? listed;
    return { grids: loaded.map(({ grid }) => grid), fetchedAt, stale };
  },
});

import type { Source } from '@/proxy/data/source';
import { isNegativeAnswer, ProxyError } from '@/proxy/errors';
import type { Provenance } from '@/src/domain/records/reply';
import type { SeatGrid, SeatJourney } from '@/src/domain/records/seats';
import { MAIN_CLASSES } from '@/src/domain/records/train';
import { sortClasses } from '@/src/domain/seats/grid';
import { lacksClass, type Leg } from '@/src/domain/seats/journey';
import { loadClassRow, type ClassRow } from './classRow';

function oldestOf(replies: Provenance[]): Provenance | undefined {
  const [fetchedAt] = replies.map((reply) => reply.fetchedAt).sort();
  return fetchedAt ? { fetchedAt, stale: replies.find(({ stale }) => stale)?.stale } : undefined;
}

const faresOf = (rows: ClassRow[]) => rows.flatMap(({ fare }) => fare ?? []);

/** A fixed fare is kept for hours, so it dates only a grid that has no seats from the railway. */
export const oldestSeats = (rows: ClassRow[]) =>
  oldestOf(rows.flatMap(({ days }) => days)) ?? oldestOf(faresOf(rows));

const isProven = ({ fare, days }: ClassRow) => fare || days.some(({ text }) => text !== null);

/** Where the timetable names no classes, the railway's answers tell which ones the train has. */
function withoutLacking(rows: ClassRow[]) {
  const mayExist = (row: ClassRow) =>
    row.error ? !isNegativeAnswer(row.error) : isProven(row) || row.hasFareFailed;
  return rows.some((row) => !row.error && isProven(row)) ? rows.filter(mayExist) : rows;
}

/** A reply in which every row failed is an error, so that the app keeps the copy it has saved. */
export function throwIfNoNews(rows: ClassRow[]) {
  const hasNews = rows.some(({ days }) => days.length > 0);
  for (const { error } of rows) {
    const isFatal = !(error instanceof ProxyError) || (!hasNews && !isNegativeAnswer(error));
    if (error && isFatal) throw error;
  }
}

export const gridOfRows = (leg: Leg, rows: ClassRow[]): SeatGrid => ({
  ...leg,
  fares: faresOf(rows),
  cells: rows.flatMap(({ cells }) => cells),
  failedClasses: rows.flatMap(({ classCode, error }) =>
    error ? { classCode, reason: isNegativeAnswer(error) ? 'notOffered' : 'unavailable' } : [],
  ),
  failedFares: rows.filter((row) => row.hasFareFailed).map((row) => row.classCode),
});

export const withoutClass = (leg: Leg, classCode: string): SeatGrid => ({
  ...gridOfRows(leg, []),
  failedClasses: [{ classCode, reason: 'notOffered' }],
});

/** Every class side by side. `oldest` dates the grid, unless the timetable alone answered it. */
export async function loadGrid(
  source: Source,
  journey: SeatJourney,
  leg: Leg,
  onlyClass?: string,
): Promise<{ grid: SeatGrid; oldest?: Provenance }> {
  const { train } = leg;
  if (onlyClass && lacksClass(train, onlyClass)) return { grid: withoutClass(leg, onlyClass) };

  const classCodes = onlyClass ? [onlyClass] : train.classes;
  const tried = await Promise.all(
    sortClasses(classCodes ?? MAIN_CLASSES).map((classCode) =>
      loadClassRow(source, { ...journey, classCode }, leg, { needsFare: true }),
    ),
  );
  const rows = classCodes ? tried : withoutLacking(tried);
  throwIfNoNews(rows);
  return { grid: gridOfRows(leg, rows), oldest: oldestSeats(rows) };
}

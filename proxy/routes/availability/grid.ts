import { isNegativeAnswer, ProxyError } from '@/proxy/errors';
import type { Source } from '@/proxy/data/source';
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

const isProven = ({ fare, days }: ClassRow) => fare || days.some(({ text }) => text !== null);

/** Where the timetable names no classes, the railway's answers tell which ones the train has. */
function withoutLacking(rows: ClassRow[]) {
  const mayExist = (row: ClassRow) =>
    row.error ? !isNegativeAnswer(row.error) : isProven(row) || row.hasFareFailed;
  return rows.some((row) => !row.error && isProven(row)) ? rows.filter(mayExist) : rows;
}

/** Every class side by side. `oldest` dates the grid, unless the timetable alone answered it. */
export async function loadGrid(
  source: Source,
  journey: SeatJourney,
  leg: Leg,
  onlyClass?: string,
): Promise<{ grid: SeatGrid; oldest?: Provenance }> {
  const { train } = leg;
  if (onlyClass && lacksClass(train, onlyClass)) {
    const failedClasses = [{ classCode: onlyClass, reason: 'notOffered' as const }];
    return { grid: { train, cells: [], fares: [], failedClasses, failedFares: [] } };
  }

  const classCodes = onlyClass ? [onlyClass] : train.classes;
  const tried = await Promise.all(
    sortClasses(classCodes ?? MAIN_CLASSES).map((classCode) =>
      loadClassRow(source, { ...journey, classCode }, leg),
    ),
  );
  const rows = classCodes ? tried : withoutLacking(tried);
  const days = rows.flatMap((row) => row.days);
  const fares = rows.flatMap(({ fare }) => fare ?? []);
  for (const { error } of rows) {
    // A grid with no news is an error, so that the app keeps showing the copy it has saved.
    const isFatal =
      !(error instanceof ProxyError) || (days.length === 0 && !isNegativeAnswer(error));
    if (error && isFatal) throw error;
  }

  return {
    // A fixed fare is kept for hours, which says nothing of the seats' age.
    oldest: oldestOf(days) ?? oldestOf(fares),
    grid: {
      train,
      fares,
      cells: rows.flatMap(({ cells }) => cells),
      failedClasses: rows.flatMap(({ classCode, error }) =>
        error ? { classCode, reason: isNegativeAnswer(error) ? 'notOffered' : 'unavailable' } : [],
      ),
      failedFares: rows.filter((row) => row.hasFareFailed).map((row) => row.classCode),
    },
  };
}

import { hasPosition, type Position } from '../geo';

/**
 * A list kept as one string, a line to an entry: `\nCODE|Name|Another name\t<position>`. It is
 * read where it lies, so a list of any length costs nothing at start-up.
 */
export type PackedRows = string;

export interface Row {
  /** A station's code or a train's number. */
  id: string;
  /** The name to show, then any others that it is known by. */
  names: string[];
  position?: Position | null;
  isPositionDoubtful?: boolean;
}

/** Steps of 11 m, which four base-36 digits can count up to 167°. */
const STEPS_PER_DEGREE = 10_000;
const DIGITS = 4;
const DOUBT_MARK = '?';

const packDegrees = (degrees: number) =>
  Math.round(degrees * STEPS_PER_DEGREE)
    .toString(36)
    .padStart(DIGITS, '0');

const degreesAt = (packed: string, start: number) =>
  parseInt(packed.slice(start, start + DIGITS), 36) / STEPS_PER_DEGREE;

/** Null unless the place lies where Indian trains go, which rules out swapped coordinates too. */
export function networkPosition(place: {
  lat?: number | null;
  lng?: number | null;
}): Position | null {
  if (!hasPosition(place)) return null;
  const { lat, lng } = place;
  return lat > 6 && lat < 37 && lng > 66 && lng < 98 ? { lat, lng } : null;
}

function packRow({ id, names, position, isPositionDoubtful }: Row) {
  const line = `${id}|${names.map((name) => name.replace(/[\s|]+/g, ' ').trim()).join('|')}`;
  if (!position) return line;
  const doubt = isPositionDoubtful ? DOUBT_MARK : '';
  return `${line}\t${packDegrees(position.lat)}${packDegrees(position.lng)}${doubt}`;
}

const joinLines = (lines: string[]): PackedRows => [''].concat(lines).join('\n');

export const packRows = (rows: readonly Row[]) => joinLines(rows.map(packRow));

function unpackRow(line: string): Required<Row> {
  const [text = '', place] = line.split('\t');
  const [id = '', ...names] = text.split('|');
  return {
    id,
    names,
    position: place ? { lat: degreesAt(place, 0), lng: degreesAt(place, DIGITS) } : null,
    isPositionDoubtful: place?.endsWith(DOUBT_MARK) ?? false,
  };
}

const linesOf = (rows: PackedRows) => rows.split('\n').slice(1);

export const unpackRows = (rows: PackedRows) => linesOf(rows).map(unpackRow);

const linesById = (rows: PackedRows) =>
  new Map(linesOf(rows).map((line) => [line.slice(0, line.indexOf('|')), line]));

/** Adds or updates rows. A known position outlives a row without one. Over `limit`, the oldest go. */
export function withRows(rows: PackedRows, fresh: readonly Row[], limit: number): PackedRows {
  const lines = linesById(rows);
  for (const row of fresh) {
    const position = row.position ?? unpackRow(lines.get(row.id) ?? '').position;
    lines.set(row.id, packRow({ ...row, position }));
  }
  return joinLines(Array.from(lines.values()).slice(-limit));
}

function scanFor(rows: PackedRows, id: string) {
  const start = rows.indexOf(`\n${id}|`) + 1;
  const end = rows.indexOf('\n', start);
  return start > 0 ? rows.slice(start, end < 0 ? undefined : end) : undefined;
}

/** Splitting a list costs about as much as this many scans of it. */
const SCANS_BEFORE_SPLITTING = 20;

/** Finds rows by id: by scanning for the few that a screen names, from a map once a picker wants many. */
export function rowFinder(rows: PackedRows) {
  let scans = 0;
  let lines: Map<string, string> | undefined;
  return (id: string): Required<Row> | null => {
    if (++scans > SCANS_BEFORE_SPLITTING) lines ??= linesById(rows);
    const line = lines ? lines.get(id) : scanFor(rows, id);
    const row = line ? unpackRow(line) : null;
    return row?.id === id ? row : null;
  };
}

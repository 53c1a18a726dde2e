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
  const line = `\n${id}|${names.map((name) => name.replace(/[\s|]+/g, ' ').trim()).join('|')}`;
  if (!position) return line;
  const doubt = isPositionDoubtful ? DOUBT_MARK : '';
  return `${line}\t${packDegrees(position.lat)}${packDegrees(position.lng)}${doubt}`;
}

export const packRows = (rows: readonly Row[]): PackedRows => rows.map(packRow).join('');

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

export const unpackRows = (rows: PackedRows) => rows.split('\n').slice(1).map(unpackRow);

/** Adds or updates rows. A known position outlives a row without one. Over `limit`, the oldest go. */
export function withRows(rows: PackedRows, fresh: readonly Row[], limit: number): PackedRows {
  const lines = new Map(
    rows
      .split('\n')
      .slice(1)
      .map((line) => [line.slice(0, line.indexOf('|')), `\n${line}`]),
  );
  for (const row of fresh) {
    const position = row.position ?? unpackRow(lines.get(row.id) ?? '').position;
    lines.set(row.id, packRow({ ...row, position }));
  }
  return Array.from(lines.values()).slice(-limit).join('');
}

export function findRow(rows: PackedRows, id: string): Required<Row> | null {
  const start = rows.indexOf(`\n${id}|`) + 1;
  if (start === 0) return null;
  const end = rows.indexOf('\n', start);
  const row = unpackRow(rows.slice(start, end < 0 ? undefined : end));
  return row.id === id ? row : null;
}

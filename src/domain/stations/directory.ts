import type { Directory } from '../records/directory';
import { packRows, unpackRows, type PackedRows, type Row } from './packedRows';
import { foldedWords } from './spelling';

const STATION_CODE = /^[A-Z]{1,5}$/;
const TRAIN_NUMBER = /^\d{5}$/;
const MAX_NAME_LENGTH = 80;

const usableRow =
  (idPattern: RegExp) =>
  (id: string, name: string, more: string[] = []): Row[] =>
    idPattern.test(id) && name.trim()
      ? [{ id, names: [name, ...more].map((text) => text.slice(0, MAX_NAME_LENGTH)) }]
      : [];

/** No row for a yard or cabin, whose code no screen could ask about, or for a blank name. */
export const stationRow = usableRow(STATION_CODE);
const trainRow = usableRow(TRAIN_NUMBER);

/** A number tells the kind: superfast, other long-distance, special, then passenger and local. */
const TRAIN_ORDER = [/^(12|2[02])/, /^(1[^2]|2[^02])/, /^0/, /^[3-9]/];

/** Providers abbreviate and respell, so a name is new only if no word of it starts like a known one. */
export function isNewName(known: Row, name: string) {
  const starts = (text: string) =>
    foldedWords(text).flatMap((word) => (word.length > 2 ? word.slice(0, 3) : []));
  const knownStarts = starts([known.id, ...known.names].join(' '));
  return starts(name).length > 0 && !starts(name).some((start) => knownStarts.includes(start));
}

/**
 * The provider's names as packed lists. `renamed` has the main stations that it calls otherwise.
 * A train's other names are its origin and destination.
 */
export function packDirectory({ stations, trains, trainEnds }: Directory, main: PackedRows) {
  const trainRows = Object.entries(trains).flatMap(([number, name]) =>
    trainRow(number, name, trainEnds?.[number]),
  );
  return {
    directory: packRows(Object.entries(stations).flatMap(([code, name]) => stationRow(code, name))),
    renamed: packRows(
      unpackRows(main).flatMap((known) => {
        const name = stations[known.id] ?? '';
        return isNewName(known, name) ? stationRow(known.id, name) : [];
      }),
    ),
    trains: packRows(TRAIN_ORDER.flatMap((kind) => trainRows.filter(({ id }) => kind.test(id)))),
  };
}

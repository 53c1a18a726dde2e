import { cityStations, isSameCity } from './cities';
import type { Timetable } from './file';
import { stationIndex } from './stations';

/** The stations that will do for one end of a journey: the one asked for, then the busiest first. */
export type End = readonly [asked: number, ...others: number[]];

/** Null when the timetable knows no station for one of the ends. */
export function endsOf(timetable: Timetable, fromCode: string, toCode: string) {
  // Within one city, its other stations are another journey altogether.
  const isWithinCity = isSameCity(fromCode, toCode);
  const known = (codes: readonly string[]) =>
    codes.flatMap((code) => stationIndex(timetable, code) ?? []).sort((a, b) => a - b);

  const endAt = (code: string): End | null => {
    const others = isWithinCity ? [] : cityStations(code).filter((other) => other !== code);
    const [first, ...rest] = [...known([code]), ...known(others)];
    return first === undefined ? null : [first, ...rest];
  };
  const [from, to] = [endAt(fromCode), endAt(toCode)];
  return from && to && { from, to };
}

export type Ends = NonNullable<ReturnType<typeof endsOf>>;

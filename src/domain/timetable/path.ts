import type { PathPoint } from '../records/schedule';
import type { Timetable } from './file';
import { stationAt } from './stations';
import type { Halt } from './trips';
import { readCounted, recordAt } from './varints';

/** The stations between two consecutive halts, each with its share of the way. */
function placesPassed(
  timetable: Timetable,
  from: number,
  to: number,
): { station: number; share: number }[] {
  // The file holds each way once, from its busier end.
  if (from > to) {
    return placesPassed(timetable, to, from)
      .map(({ station, share }) => ({ station, share: 1 - share }))
      .reverse();
  }
  const { passed, passedStarts, linkStarts, linkTargets, linkKm } = timetable.sections;
  const record = recordAt(passed, passedStarts, from);
  let turns = readCounted(record);
  for (let link = linkStarts[from]!; link < linkTargets.indexOf(to, link); link++) {
    turns = readCounted(record);
  }

  let station = from;
  let km = 0;
  const places = turns.map((turn) => {
    const link = linkStarts[station]! + turn;
    station = linkTargets[link]!;
    km += linkKm[link]!;
    return { station, km };
  });
  return places.slice(0, -1).map((place) => ({ ...place, share: km > 0 ? place.km / km : 0 }));
}

/** A feed times halts only, so a place passed gets its km and minutes in proportion. */
export function pathOf(timetable: Timetable, halts: readonly Halt[]): PathPoint[] {
  const point = (station: number, km: number, atMin: number, isHalt: boolean): PathPoint => {
    const { code, name, position } = stationAt(timetable, station);
    return {
      code,
      name,
      km: Math.round(km * 10) / 10,
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
      isHalt,
      elapsedMin: Math.round(atMin - halts[0]!.departureMin),
    };
  };

  return halts.flatMap((halt, index) => {
    const here = point(halt.station, halt.km, halt.arrivalMin, true);
    const next = halts[index + 1];
    if (!next) return here;
    const [hopKm, hopMin] = [next.km - halt.km, next.arrivalMin - halt.departureMin];
    return [
      here,
      ...placesPassed(timetable, halt.station, next.station).map(({ station, share }) =>
        point(station, halt.km + share * hopKm, halt.departureMin + share * hopMin, false),
      ),
    ];
  });
}

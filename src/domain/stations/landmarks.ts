import { hasPosition, haversineKm } from '../geo';
import type { Station, StationLists } from './catalogue';
import type { NameList } from './nameList';
import { unpackRows, type Row } from './packedRows';
import { foldedWords } from './spelling';

const unpacked = new WeakMap<NameList, Row[]>();

function mainRows({ main }: StationLists) {
  const rows = unpacked.get(main) ?? unpackRows(main.rows);
  unpacked.set(main, rows);
  return rows;
}

export const mainStationCodes = (lists: StationLists, count: number) =>
  mainRows(lists)
    .slice(0, count)
    .map(({ id }) => id);

/** About 160 km. A station further off says little about where another is. */
const NEARBY_DEGREES = 1.5;

/** Tells namesakes apart. Null for a main station, and where the position is not sure. */
export function nearestMainStation(lists: StationLists, station: Station) {
  if (lists.main.find(station.code) || !hasPosition(station) || station.isPositionDoubtful)
    return null;
  let nearest: { code: string; distanceKm: number } | null = null;
  for (const { id, position } of mainRows(lists)) {
    if (
      !position ||
      Math.abs(position.lat - station.lat) > NEARBY_DEGREES ||
      Math.abs(position.lng - station.lng) > NEARBY_DEGREES
    )
      continue;
    const distanceKm = Math.ceil(haversineKm(position, station));
    if (!nearest || distanceKm < nearest.distanceKm) nearest = { code: id, distanceKm };
  }
  return nearest;
}

/** The former or popular name that was typed, when the station's own name looks nothing like it. */
export function aliasTyped({ code, name, otherNames }: Station, text: string) {
  const starts = foldedWords(text).map((word) => word.slice(0, 3));
  const likeness = (candidate: string) => {
    const words = foldedWords(candidate);
    return starts.filter((start) => words.some((word) => word.startsWith(start))).length;
  };
  return otherNames.find((other) => likeness(other) > likeness(`${code} ${name}`));
}

import type { Language } from '@/constants/i18n';
import {
  searchStationCodes,
  stationIn,
  stationNameIn,
  type Station,
} from '@/src/domain/stations/catalogue';
import { stationRow } from '@/src/domain/stations/directory';
import { networkPosition, withRows } from '@/src/domain/stations/packedRows';
import { keepList, readLists, stationsStore } from './stationLists';

export { loadStations, stationsStore } from './stationLists';

/** More than the network has. */
const MAX_LEARNED = 15_000;

/** Follows former codes. Null for a station that no list has. */
export const findStation = (code: string) => stationIn(stationsStore.getState(), code);

/** `fallbackName` is a reply's name for the station. With no name at all, the code stands in. */
export const stationName = (code: string, language: Language, fallbackName?: string | null) =>
  stationNameIn(stationsStore.getState(), code, language, fallbackName);

export const searchStations = (text: string): Station[] =>
  searchStationCodes(stationsStore.getState(), text).flatMap((code) => findStation(code) ?? []);

/** Remembers the places of a reply, for use offline. Never rejects. */
export async function learnStations(
  places: readonly { code: string; name: string; lat: number | null; lng: number | null }[],
) {
  await readLists('learned');
  const { learned } = stationsStore.getState();
  const fresh = places.flatMap((place) =>
    stationRow(place.code, place.name).map((row) => ({
      ...row,
      position: networkPosition(place),
    })),
  );
  const rows = withRows(learned.rows, fresh, MAX_LEARNED);
  if (rows !== learned.rows) await keepList('learned', rows);
}

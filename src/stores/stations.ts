import type { Language } from '@/constants/i18n';
import type { Provenance } from '@/src/domain/records/reply';
import {
  searchStationCodes,
  stationIn,
  stationNameIn,
  type Station,
} from '@/src/domain/stations/catalogue';
import { stationRow } from '@/src/domain/stations/directory';
import { currentStationCode } from '@/src/domain/stations/formerCodes';
import { networkPosition, withRows } from '@/src/domain/stations/packedRows';
import { searchLists } from '@/src/domain/stations/search';
import { forgetSampleLists, keepList, readLists, stationsStore } from './stationLists';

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

/** Finds nothing until `refreshDirectory` has brought the names in. */
export function searchTrains(text: string) {
  const { trains } = stationsStore.getState();
  return searchLists([trains], text).map((number) => ({
    number,
    name: trains.nameOf(number) ?? '',
  }));
}

/** Remembers the places of a reply, for use offline. Never rejects. */
export async function learnStations(
  places: readonly { code: string; name: string; lat: number | null; lng: number | null }[],
  reply?: Pick<Provenance, 'sample'>,
) {
  const isSample = reply?.sample ?? false;
  await (isSample ? readLists('learned') : forgetSampleLists());
  const { learned } = stationsStore.getState();
  // An alarm rings by these, so a made-up position never joins real ones.
  if (isSample && learned.rows && !learned.isSample) return;

  const fresh = places.flatMap((place) =>
    stationRow(currentStationCode(place.code), place.name).map((row) => ({
      ...row,
      position: networkPosition(place),
    })),
  );
  const rows = withRows(learned.rows, fresh, MAX_LEARNED);
  if (rows !== learned.rows) await keepList('learned', rows, isSample);
}

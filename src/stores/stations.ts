import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import bundled from '@/assets/stations/generated/stations.json';
import type { Language } from '@/constants/i18n';
import { collection } from '@/src/device/storage';
import type { Provenance } from '@/src/domain/records/reply';
import {
  bundledLists,
  searchStationCodes,
  stationIn,
  type Station,
  type StationLists,
} from '@/src/domain/stations/catalogue';
import { currentStationCode } from '@/src/domain/stations/formerCodes';
import { nameList, type NameList } from '@/src/domain/stations/nameList';
import {
  findRow,
  networkPosition,
  packRows,
  unpackRows,
  type Row,
} from '@/src/domain/stations/packedRows';
import { searchLists } from '@/src/domain/stations/search';

export const stationsStore = createStore<StationLists & { trains: NameList }>(() => ({
  ...bundledLists(bundled),
  directory: nameList(''),
  learned: nameList(''),
  trains: nameList(''),
}));

/** Follows former codes. Null for a station that no list has. */
export const findStation = (code: string) => stationIn(stationsStore.getState(), code);

/** `fallbackName` is a reply's name for the station. With no name at all, the code stands in. */
export function stationName(
  code: string,
  language: Language,
  fallbackName?: string | null,
): string {
  const station = findStation(code);
  return (language === 'hi' && station?.nameHi) || station?.name || fallbackName || code;
}

export const searchStations = (text: string): Station[] =>
  searchStationCodes(stationsStore.getState(), text).flatMap((code) => findStation(code) ?? []);

export function searchTrains(text: string): { number: string; name: string }[] {
  const { trains } = stationsStore.getState();
  return searchLists([trains], text).map((number) => ({
    number,
    name: findRow(trains.rows, number)?.names[0] ?? '',
  }));
}

const stored = collection('learnedStations', z.object({ rows: z.string() }));
const RECORD_IDS = ['real', 'sample'];

export async function loadStations() {
  const records = await Promise.all(RECORD_IDS.map(stored.read));
  stationsStore.setState({
    learned: nameList(records.map((record) => record?.rows ?? '').join('')),
  });
}

/** Remembers the places of a reply. Pass the reply too, so that sample places are kept apart. */
export async function learnStations(
  places: readonly { code: string; name: string; lat: number | null; lng: number | null }[],
  reply?: Pick<Provenance, 'sample'>,
) {
  const recordId = reply?.sample ? 'sample' : 'real';
  const known = unpackRows((await stored.read(recordId))?.rows ?? '');
  const rows = new Map<string, Row>(known.map((row) => [row.id, row]));
  for (const place of places) {
    const id = currentStationCode(place.code);
    rows.set(id, {
      id,
      names: [place.name],
      position: networkPosition(place) ?? rows.get(id)?.position,
    });
  }
  await stored.write(recordId, { rows: packRows([...rows.values()]) });
  await loadStations();
}

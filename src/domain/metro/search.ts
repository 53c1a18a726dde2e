import { everyNameOf, type StationLists } from '../stations/catalogue';
import { nameList } from '../stations/nameList';
import { packRows } from '../stations/packedRows';
import { searchLists } from '../stations/search';
import type { MetroStation } from './network';
import { POPULAR_NAMES } from './popularNames';

/** Longer than any code, so that `5` finds Sector 5 and not the fifth station. */
const ID_DIGITS = 6;

/** Finds a metro station by any of its names, or by any name or the code of its railway station. */
export function metroSearch<Found extends MetroStation>(stations: Found[], lists: StationLists) {
  const rows = stations.map(({ name, railwayCode }, index) => ({
    id: String(index).padStart(ID_DIGITS, '0'),
    names: [name, name.replace(/\./g, '')].concat(
      POPULAR_NAMES[name] ?? [],
      railwayCode ? [railwayCode, ...everyNameOf(lists, railwayCode)] : [],
    ),
  }));
  const list = nameList(packRows(rows));
  return (text: string) => searchLists([list], text).flatMap((id) => stations[Number(id)] ?? []);
}

import { everyNameOf, type StationLists } from './catalogue';
import { currentStationCode } from './formerCodes';
import { nameList } from './nameList';
import { packRows } from './packedRows';
import { searchLists } from './search';

export interface RouteStop {
  code: string;
  name: string;
}

/** Search among one train's stops, by every name they have. Blank text gives them all, in order. */
export function routeSearch(lists: StationLists, stops: readonly RouteStop[]) {
  // A route can pass a station twice.
  const byCode = new Map(stops.map((stop) => [stop.code, stop]));
  const rows = [...byCode].map(([id, { name }]) => ({
    id,
    names: [name, ...everyNameOf(lists, id)],
  }));
  const list = nameList(packRows(rows));
  return (text: string): RouteStop[] =>
    text.trim() === ''
      ? [...byCode.values()]
      : searchLists([list], text, currentStationCode).flatMap((code) => byCode.get(code) ?? []);
}

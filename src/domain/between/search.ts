import { cleanOrKept, dateInput } from '../inputs';
import type { BetweenSearch } from '../records/between';
import { currentStationInput } from '../stations/currentStationInput';
import { istDate } from '../time';
import { isTravelDate } from '../travelDate';
import { stationsNamed, type StationSearch } from './places';

export type SearchProblem = 'noStation' | 'sameStation' | 'unclearDate' | 'dateOutOfRange';

/** Blank for the name of a place, whose station the traveller has yet to choose. */
const readStation = (text: string, search: StationSearch) =>
  stationsNamed(text, search).length > 0 ? '' : cleanOrKept(currentStationInput, text);

/** What a link asks for. Anything unreadable is kept, to be shown beside its error. */
export const readSearch = (
  link: Partial<BetweenSearch>,
  nowMs: number,
  search: StationSearch,
): BetweenSearch => ({
  from: readStation(link.from ?? '', search),
  to: readStation(link.to ?? '', search),
  date: cleanOrKept(dateInput, link.date || istDate(nowMs)),
});

export function problemWith(
  field: keyof BetweenSearch,
  search: BetweenSearch,
  nowMs: number,
): SearchProblem | null {
  if (field === 'date') {
    if (!dateInput.safeParse(search.date).success) return 'unclearDate';
    return isTravelDate(search.date, nowMs) ? null : 'dateOutOfRange';
  }
  if (!currentStationInput.safeParse(search[field]).success) return 'noStation';
  return field === 'to' && search.to === search.from ? 'sameStation' : null;
}

export const SEARCH_FIELDS = ['from', 'to', 'date'] as const;

export const isSearchable = (search: BetweenSearch, nowMs: number) =>
  SEARCH_FIELDS.every((field) => problemWith(field, search, nowMs) === null);

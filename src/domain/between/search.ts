import { cleanOrKept, dateInput } from '../inputs';
import type { BetweenSearch } from '../records/between';
import { currentStationInput } from '../stations/currentStationInput';
import { istDate } from '../time';
import { isTravelDate } from '../travelDate';

export type SearchProblem = 'noStation' | 'sameStation' | 'unclearDate' | 'dateOutOfRange';

/**
 * What a link asks for. Anything unreadable is kept, to be shown beside its error. The name of a
 * place is left blank, for the traveller to choose its station.
 */
export function readSearch(
  link: Partial<BetweenSearch>,
  nowMs: number,
  stationsNamed: (text: string) => unknown[],
): BetweenSearch {
  const station = (text: string) =>
    stationsNamed(text).length > 0 ? '' : cleanOrKept(currentStationInput, text);
  return {
    from: station(link.from ?? ''),
    to: station(link.to ?? ''),
    date: cleanOrKept(dateInput, link.date || istDate(nowMs)),
  };
}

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

import type { Station } from '../stations/catalogue';
import { currentStationInput } from '../stations/currentStationInput';
import { foldedWords } from '../stations/spelling';
import { plainText } from '../typedText';

/** The stations that a text may mean, the likeliest first. */
export type StationSearch = (text: string) => Station[];

/** Every word of the text is a whole word of one of the station's names. */
const isCalled = ({ name, otherNames }: Station, text: string) =>
  [name, ...otherNames]
    .map(foldedWords)
    .some((words) => foldedWords(text).every((word) => words.includes(word)));

const isCodeOf = (station: Station | undefined, text: string) =>
  station !== undefined && station.code === currentStationInput.safeParse(text).data;

/**
 * The stations to choose from where a link names a place, such as `delhi`, and gives no code. There
 * are none for a code, even one that is in no list: stations open faster than lists learn of them.
 */
export function stationsNamed(text: unknown, search: StationSearch): Station[] {
  if (typeof text !== 'string') return [];
  const found = search(text);
  if (!currentStationInput.safeParse(text).success) return found;
  return !isCodeOf(found[0], text) && found.some((station) => isCalled(station, text)) ? found : [];
}

export interface StationPair {
  from: string;
  to: string;
}

/** Longer than any two names. */
const MAX_TEXT_LENGTH = 160;
const MAX_UNDIVIDED_WORDS = 6;

const LEAD_IN = /^(?:(?:trains?|from|between)\s+)+/i;
const TAIL = /(?:\s+(?:trains?|today|tak|ki|तक|की|के|लिए|जाने|वाली|ट्रेन|ट्रेनें|गाड़ी))+$/i;
const DIVIDER = /\s+(?:to|se|and|से|टू)\s+|\s*(?:->|→|>)\s*/i;

/** With no "to" between them, each place must be written in full or as its code. */
function undividedPlaces(text: string, search: StationSearch) {
  const words = text.split(/[\s,/-]+/);
  if (words.length > MAX_UNDIVIDED_WORDS || words.length < 2) return undefined;
  if (search(text).some((station) => isCalled(station, text))) return undefined;
  const isPlace = (part: string) => {
    const [best] = search(part);
    return best !== undefined && (isCodeOf(best, part) || startsName(best, part));
  };
  return words
    .slice(1)
    .map((_, index) => [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')])
    .find((parts) => parts.every(isPlace));
}

/** "Central" and "Road" are words of many names, and start none that a traveller means. */
const startsName = ({ name, otherNames }: Station, text: string) =>
  [name, ...otherNames].some((each) =>
    `${foldedWords(each).join(' ')} `.startsWith(`${foldedWords(text).join(' ')} `),
  );

/** Reads "Bangalore to Patna", "SBC PNBE" or "दिल्ली से मुंबई". The likeliest pair comes first. */
export function stationPairsIn(typed: string, search: StationSearch): StationPair[] {
  if (typed.length > MAX_TEXT_LENGTH) return [];
  const text = plainText(typed).replace(LEAD_IN, '').replace(TAIL, '');
  const divided = text.split(DIVIDER);
  const places = divided.length > 1 ? divided : undividedPlaces(text, search);
  if (places?.length !== 2) return [];

  const [[from, otherFrom] = [], [to, otherTo] = []] = places.map((place) => {
    const found = search(place);
    return found.slice(0, isCodeOf(found[0], place) ? 1 : 2).map(({ code }) => code);
  });
  return [
    { from, to },
    { from, to: otherTo },
    { from: otherFrom, to },
  ].filter((pair): pair is StationPair => Boolean(pair.from && pair.to) && pair.from !== pair.to);
}

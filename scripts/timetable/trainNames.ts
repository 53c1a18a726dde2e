import { trainType } from '@/proxy/providers/railradar/train';
import type { TrainType } from '@/src/domain/records/train';
import { currentStationCode } from '@/src/domain/stations/formerCodes';
import { cityStations } from '@/src/domain/timetable/cities';
import { groupBy, type MergedTrip, type NamedTrip } from './feed';
import { plainName, titleCase } from './stationNames';
import { splitKinds } from './trainWords';

/** Every name ends in one of these. */
const LAST_WORDS = ['MEMU', 'DEMU', 'EMU', 'Mail', 'Express', 'Passenger', 'Local', 'Special'];
const LAST_WORD_BY_TYPE: Partial<Record<TrainType, string>> = {
  EMU: 'Local',
  Passenger: 'Passenger',
  Special: 'Special',
};

/** Spellings of one place differ most in their vowels: UDHNA, UDHANA. */
const consonantsOf = (word: string) => word[0] + word.slice(1).replace(/[AEIOUYH]/g, '');

/** The reservation system cuts words short, so one need only begin like the other. */
const isSameWord = (word: string, whole: string) =>
  whole.startsWith(word) || consonantsOf(word) === consonantsOf(whole);

const wordsOf = (name: string) => name.toUpperCase().match(/[A-Z]+/g) ?? [];

/** `Howrah Jn` as `Howrah`, and `KSR Bengaluru` as `Bengaluru`. */
const placeName = (stationName: string) =>
  stationName
    .replace(/ ?\(.*| (Jn|Halt|Terminus|Terminal|BG|Suburban Station)$/g, '')
    .replace(/^[A-Z]{3,} /, '');

/** Famous trains whose short names would mislead: `S KRANTI` is elsewhere a Sampark Kranti. */
const KNOWN_AS: Record<string, string> = {
  12001: 'BHOPAL SHATABDI',
  12002: 'BHOPAL SHATABDI',
  12393: 'SAMPOORNA KRANTI',
  15127: 'KASHI VISHWANATH',
  15128: 'KASHI VISHWANATH',
};

/** Most words of three letters are station codes. */
const SHORT_WORDS = ['ALA', 'GOA', 'LOK', 'SRI', 'TAJ'];

const isAbbreviation = (word: string) =>
  word.length < 4 ? !SHORT_WORDS.includes(word) : !/.[AEIOUY]/.test(word);

/** The name to show, then the feed's, by station code. */
type StationNames = Map<string, string[]>;

function partsOf({ number, name, halts }: MergedTrip, stationNames: StationNames) {
  const ends = [halts[0]!.code, halts.at(-1)!.code];
  const routeCodes = [...halts.map(({ code }) => code), ...ends.flatMap(cityStations)];
  const endWords = ends.flatMap((code) => wordsOf(stationNames.get(code)!.join(' ')));

  const words = wordsOf(KNOWN_AS[number] ?? plainName(name)).filter((word) => !ends.includes(word));
  const { kinds, otherWords } = splitKinds(words);
  const ownWords = otherWords.filter(
    (word) => !isAbbreviation(word) && !routeCodes.includes(currentStationCode(word)),
  );
  const hasOwnName = ownWords.some((word) => !endWords.some((end) => isSameWord(word, end)));

  const typeByNumber = trainType({ number, name: '' });
  if (!kinds.some((kind) => LAST_WORDS.includes(kind))) {
    kinds.push(LAST_WORD_BY_TYPE[typeByNumber] ?? 'Express');
  }
  // Only its number makes a train a special. In another's name the word is a leftover.
  const label = kinds.filter((kind) => kind !== 'Special').join(' ');
  const typeByName = trainType({ number, name: label, type: label });

  return {
    places: [...new Set(ends.map((code) => placeName(stationNames.get(code)![0]!)))],
    ownName: hasOwnName ? titleCase(ownWords.join(' ')) : '',
    kind: kinds.join(' '),
    type: typeByName === 'Express' ? typeByNumber : typeByName,
  };
}

/** Nobody says "Superfast", so it tells no two trains apart. */
const spokenName = (ownName: string, kind: string) =>
  `${ownName} ${kind.replace('Superfast ', '')}`;

/**
 * A name that belongs to one route stands alone: `Mandovi Express`. Any other train is named as
 * the railway announces it: `Howrah - New Delhi Rajdhani Express`.
 */
export function namedTrips(trips: readonly MergedTrip[], stationNames: StationNames): NamedTrip[] {
  const described = trips.map((trip) => ({ trip, ...partsOf(trip, stationNames) }));
  const namesakes = groupBy(described, ({ ownName, kind }) => spokenName(ownName, kind));

  return described.map(({ trip, places, ownName, kind, type }) => {
    const standsAlone =
      ownName !== '' &&
      !(type in LAST_WORD_BY_TYPE) &&
      namesakes
        .get(spokenName(ownName, kind))!
        .every((other) => other.places.every((end) => places.includes(end)));
    const parts = [standsAlone ? '' : places.join(' - '), ownName, kind];
    return { ...trip, name: parts.filter(Boolean).join(' '), type };
  });
}

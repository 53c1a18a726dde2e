import { trainType } from '@/proxy/providers/railradar/train';
import type { TrainType } from '@/src/domain/records/train';
import { currentStationCode } from '@/src/domain/stations/formerCodes';
import { cityStations, isSameCity } from '@/src/domain/timetable/cities';
import { isLocalType } from '@/src/domain/timetable/trips';
import { groupBy, type MergedTrip, type NamedTrip } from './feed';
import { FULL_NAMES, POPULAR_NAMES } from './knownNames';
import { plainName, titleCase } from './stationNames';
import { splitKinds } from './trainWords';

/** Every name ends in one of these. */
const LAST_WORDS = ['MEMU', 'DEMU', 'EMU', 'Mail', 'Express', 'Passenger', 'Local', 'Special'];
const LAST_WORD_BY_TYPE: Partial<Record<TrainType, string>> = {
  EMU: 'Local',
  Passenger: 'Passenger',
  Special: 'Special',
};

/** Spellings of one place differ most in their vowels and doubled letters: UDHNA, UDHANA. */
const consonantsOf = (word: string) => word[0] + word.slice(1).replace(/[AEIOUYH]|(.)(?=\1)/g, '');

/** The reservation system cuts words short, so one need only begin like the other. */
const isSameWord = (word: string, whole: string) =>
  whole.startsWith(word) || consonantsOf(word) === consonantsOf(whole);

const wordsOf = (name: string) => name.toUpperCase().match(/[A-Z]+/g) ?? [];

/** `Howrah Jn` as `Howrah`, and `KSR Bengaluru` as `Bengaluru`. */
const placeName = (stationName: string) =>
  stationName
    .replace(/ ?\(.*| (Jn|Halt|Terminus|Terminal|BG|Suburban Station)$/g, '')
    .replace(/^[A-Z]{3,} /, '');

/** A train and its return have an odd number and the next. */
const pairOf = (number: string) => String((Number(number) - 1) | 1).padStart(number.length, '0');

/** Most words of three letters are station codes. */
const SHORT_WORDS = ['ALA', 'GOA', 'LOK', 'SRI', 'TAJ'];

const isAbbreviation = (word: string) =>
  word.length < 4 ? !SHORT_WORDS.includes(word) : !/.[AEIOUY]/.test(word);

/** By station code. Of a station's own names, the first is the one to show. */
type StationNames = Map<string, string[]>;

function partsOf({ number, name, halts }: MergedTrip, stationNames: StationNames) {
  const ends = [halts[0]!.code, halts.at(-1)!.code];
  const routeCodes = [...halts.map(({ code }) => code), ...ends.flatMap(cityStations)];
  const endWords = ends.flatMap((code) => wordsOf(stationNames.get(code)!.join(' ')));

  const words = wordsOf(FULL_NAMES[pairOf(number)] ?? plainName(name)).filter(
    (word) => !ends.includes(word),
  );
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

  const feedName = titleCase(ownWords.join(' '));
  return {
    ends,
    places: [...new Set(ends.map((code) => placeName(stationNames.get(code)![0]!)))],
    feedName,
    ownName: hasOwnName ? feedName : '',
    kind: kinds.join(' '),
    type: typeByName === 'Express' ? typeByNumber : typeByName,
  };
}

/** Nobody says "Superfast", so it tells no two trains apart. */
const spokenName = (name: string, kind: string) => `${name} ${kind.replace('Superfast ', '')}`;

type Described = ReturnType<typeof partsOf> & { trip: MergedTrip };

const isReturnOf = (one: Described, other: Described) =>
  isSameCity(one.ends[0]!, other.ends[1]!) && isSameCity(one.ends[1]!, other.ends[0]!);

/**
 * What else a search should find a train by. The feed often names or spells the return train
 * differently, and to find one of the two alone would send a traveller the wrong way.
 */
function otherNamesOf(train: Described, pair: Described[], name: string, cityNames: StationNames) {
  if (isLocalType(train.type)) return [];
  const feedNames = [train, ...pair.filter((other) => isReturnOf(train, other))].flatMap(
    ({ ownName, feedName, kind }) => [ownName, feedName && spokenName(feedName, kind)],
  );
  const places = new Set([...train.places, ...train.ends.flatMap((end) => cityNames.get(end)!)]);
  const hasNewPlace = [...places].some((place) => !name.includes(place));
  const all = new Set([
    ...feedNames,
    ...(POPULAR_NAMES[pairOf(train.trip.number)] ?? []),
    ...(hasNewPlace ? [[...places].join(' ')] : []),
  ]);
  return [...all].filter((other) => other !== '' && other !== name);
}

/**
 * A name that belongs to one route stands alone: `Mandovi Express`. Any other train is named as
 * the railway announces it: `Howrah - New Delhi Rajdhani Express`.
 */
export function namedTrips(
  trips: readonly MergedTrip[],
  stationNames: StationNames,
  cityNames: StationNames,
): NamedTrip[] {
  const described = trips.map((trip) => ({ trip, ...partsOf(trip, stationNames) }));
  const namesakes = groupBy(described, ({ ownName, kind }) => spokenName(ownName, kind));
  const pairs = groupBy(described, ({ trip }) => pairOf(trip.number));

  return described.map((train) => {
    const { trip, places, ownName, kind, type } = train;
    const standsAlone =
      ownName !== '' &&
      !(type in LAST_WORD_BY_TYPE) &&
      namesakes
        .get(spokenName(ownName, kind))!
        .every((other) => other.places.every((end) => places.includes(end)));
    const name = [standsAlone ? '' : places.join(' - '), ownName, kind].filter(Boolean).join(' ');
    const otherNames = otherNamesOf(train, pairs.get(pairOf(trip.number))!, name, cityNames);
    return { ...trip, name, otherNames, type };
  });
}

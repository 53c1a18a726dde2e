import { haversineKm, type Position } from '../geo';
import { compactCode } from '../typedText';
import { currentStationCode } from './formerCodes';
import { isHindi } from './hindi';
import { nameList, type NameList } from './nameList';
import type { PackedRows } from './packedRows';
import { searchLists } from './search';
import { toDevanagari } from './transliteration';

export interface Station {
  /** The current code, whichever one was asked for. */
  code: string;
  name: string;
  /** Former and popular names. */
  otherNames: string[];
  /** The more trusted of the two positions below, or null when there is neither. */
  lat: number | null;
  lng: number | null;
  /** Nothing confirms the bundled position, or the two disagree. */
  isPositionDoubtful: boolean;
  bundledPosition: Position | null;
  /** From the provider's replies. */
  learnedPosition: Position | null;
}

/** What `npm run stations` writes. Hindi stands apart so that the rest is a byte a character. */
export interface BundledStations {
  main: PackedRows;
  others: PackedRows;
  hindi: PackedRows;
}

export type StationLists = Record<
  keyof BundledStations | 'timetable' | 'directory' | 'renamed' | 'learned',
  NameList
>;

export const bundledLists = ({ main, others, hindi }: BundledStations) => ({
  main: nameList(main),
  others: nameList(others),
  hindi: nameList(hindi),
});

/** The shortest alarm distance: positions further apart than this would ring differently. */
export const POSITIONS_AGREE_KM = 2;

export function stationIn(lists: StationLists, askedCode: string): Station | null {
  const code = currentStationCode(compactCode(askedCode));
  const main = lists.main.find(code);
  const bundled = main ?? lists.others.find(code);
  const timetabled = bundled?.position ? null : lists.timetable.find(code);
  const learned = lists.learned.find(code);
  const renamed = lists.renamed.find(code);
  const name = (renamed ?? main ?? lists.directory.find(code) ?? learned ?? bundled ?? timetabled)
    ?.names[0];
  if (name === undefined) return null;

  const bundledPosition = (timetabled ?? bundled)?.position ?? null;
  const learnedPosition = learned?.position ?? null;
  const isUnconfirmed = (timetabled ?? bundled)?.isPositionDoubtful ?? false;
  const position = (isUnconfirmed ? null : bundledPosition) ?? learnedPosition ?? bundledPosition;
  return {
    code,
    name,
    otherNames: bundled?.names.filter((other) => other !== name) ?? [],
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    isPositionDoubtful:
      bundledPosition && learnedPosition
        ? haversineKm(bundledPosition, learnedPosition) > POSITIONS_AGREE_KM
        : isUnconfirmed,
    bundledPosition,
    learnedPosition,
  };
}

/** Current, former and popular, in every script. */
export function everyNameOf(lists: StationLists, code: string) {
  const station = stationIn(lists, code);
  return station
    ? [station.name, ...station.otherNames, ...(lists.hindi.find(code)?.names ?? [])]
    : [];
}

/** A language with no list of its own shows the English names. */
const LIST_BY_LANGUAGE: Record<string, keyof StationLists> = { hi: 'hindi' };

/** Reads the long lists only as a last resort, as a timeline asks for dozens of names at once. */
export function stationNameIn(
  lists: StationLists,
  askedCode: string,
  language: string,
  replyName?: string | null,
): string {
  const code = currentStationCode(compactCode(askedCode));
  const local = LIST_BY_LANGUAGE[language];
  // A name in capitals is the reservation system's abbreviation, or only the code.
  const isWellWritten = replyName && replyName !== replyName.toUpperCase();
  return (
    lists.renamed.nameOf(code) ||
    (local && lists[local].nameOf(code)) ||
    lists.main.nameOf(code) ||
    (!isWellWritten && stationIn(lists, code)?.name) ||
    replyName ||
    code
  );
}

/** After the main stations, the timetable's order ranks the rest: it knows which are busy today. */
export function searchStationCodes(lists: StationLists, text: string) {
  const { hindi, main, renamed, timetable, others, directory, learned } = lists;
  const english = [main, renamed, timetable, others, directory, learned];
  const among = isHindi(toDevanagari(text)) ? [hindi, ...english] : english;
  return searchLists(among, text, currentStationCode, [main]);
}

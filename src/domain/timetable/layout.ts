/** What the importer and the reader agree on. `docs/timetable.md` describes the file. */

/** "SETT", read as a little-endian word. */
export const MAGIC = 0x54544553;
/** Raise it with any change of layout or meaning: an app refuses a version that it does not know. */
export const FORMAT_VERSION = 2;
export const MAX_TIMETABLE_BYTES = 1_500_000;

export const WORD_BYTES = 4;
export const HEADER = { magic: 0, version: 1, byteLength: 2, checksum: 3, sectionLengths: 4 };

/**
 * The sections in file order, each padded to a whole word. `xStarts[i]` to `xStarts[i + 1]` is the
 * part of section `x` that belongs to item `i`. A link joins two consecutive halts of some train.
 */
export const SECTIONS = {
  about: Uint8Array,
  stationStarts: Uint16Array,
  stations: Uint8Array,
  linkStarts: Uint16Array,
  linkTargets: Uint16Array,
  linkKm: Uint16Array,
  passedStarts: Uint16Array,
  passed: Uint8Array,
  callStarts: Uint16Array,
  calls: Uint8Array,
  walks: Uint16Array,
  tripNumbers: Uint32Array,
  tripStarts: Uint16Array,
  trips: Uint8Array,
  otherNameStarts: Uint16Array,
  otherNames: Uint8Array,
  calendarStarts: Uint16Array,
  calendars: Uint8Array,
  words: Uint8Array,
};
export type SectionName = keyof typeof SECTIONS;
export type Sections = {
  [Name in SectionName]: Name extends `${string}Starts`
    ? Uint32Array
    : InstanceType<(typeof SECTIONS)[Name]>;
};

/** The file holds each start as its distance from the one before, which takes half the room. */
export const isStoredAsGaps = (name: SectionName) => name.endsWith('Starts');

export const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];
export const HEADER_WORDS = HEADER.sectionLengths + SECTION_NAMES.length;

export const paddedToWord = (byteCount: number) => Math.ceil(byteCount / WORD_BYTES) * WORD_BYTES;

/** The `about` section, as JSON. */
export interface About {
  publishedOn: string;
  credit: string;
  haltCount: number;
}

/** FNV-1a by the word, with a rotation so that high bits count too. It detects damage, not forgery. */
export function checksumOf(words: Uint32Array): number {
  let sum = 0x811c9dc5;
  for (let index = HEADER.checksum + 1; index < words.length; index++) {
    sum = Math.imul(sum ^ words[index]!, 0x01000193);
    sum = (sum << 13) | (sum >>> 19);
  }
  return sum >>> 0;
}

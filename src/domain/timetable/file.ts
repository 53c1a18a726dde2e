import {
  checksumOf,
  FORMAT_VERSION,
  HEADER,
  HEADER_WORDS,
  isStoredAsGaps,
  MAGIC,
  paddedToWord,
  SECTION_NAMES,
  SECTIONS,
  WORD_BYTES,
  type About,
  type Sections,
} from './layout';

export interface Edition {
  /** The file's checksum, in hex. */
  id: string;
  publishedOn: string;
  /** `YYYY-MM`. */
  month: string;
  credit: string;
}

export interface Timetable {
  edition: Edition;
  haltCount: number;
  sections: Sections;
}

const CHARS_PER_CALL = 8192;

export function asciiText(bytes: Uint8Array): string {
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += CHARS_PER_CALL) {
    const codes = bytes.subarray(start, start + CHARS_PER_CALL);
    parts.push(Reflect.apply(String.fromCharCode, null, codes));
  }
  return parts.join('');
}

/** The file as words, or null when it is of another format or is cut short. */
function wordsOf(bytes: Uint8Array) {
  if (bytes.length < HEADER_WORDS * WORD_BYTES || bytes.length % WORD_BYTES !== 0) return null;
  const aligned = bytes.byteOffset % WORD_BYTES === 0 ? bytes : new Uint8Array(bytes);
  const words = new Uint32Array(aligned.buffer, aligned.byteOffset, bytes.length / WORD_BYTES);
  const isKnown = words[HEADER.magic] === MAGIC && words[HEADER.version] === FORMAT_VERSION;
  return isKnown && words[HEADER.byteLength] === bytes.length ? words : null;
}

function runningTotals(gaps: ArrayLike<number>) {
  const totals = new Uint32Array(gaps.length);
  for (let index = 0, total = 0, count = gaps.length; index < count; index++) {
    totals[index] = total += gaps[index]!;
  }
  return totals;
}

/** Lays views over the bytes. A train or station is decoded only when it is asked for. */
export function openTimetable(bytes: Uint8Array): Timetable {
  const words = wordsOf(bytes);
  if (!words) throw new Error(`This is not a whole timetable of format ${FORMAT_VERSION}.`);

  let offset = words.byteOffset + HEADER_WORDS * WORD_BYTES;
  const views = SECTION_NAMES.map((name, index) => {
    const length = words[HEADER.sectionLengths + index];
    const view = new SECTIONS[name](words.buffer as ArrayBuffer, offset, length);
    offset += paddedToWord(view.byteLength);
    return [name, isStoredAsGaps(name) ? runningTotals(view) : view];
  });
  const sections: Sections = Object.fromEntries(views);
  const { publishedOn, credit, haltCount }: About = JSON.parse(asciiText(sections.about));
  const id = words[HEADER.checksum]!.toString(16).padStart(8, '0');
  return {
    edition: { id, publishedOn, month: publishedOn.slice(0, 7), credit },
    haltCount,
    sections,
  };
}

/** Reads every byte, so it is for a download, not for every start. */
export function isWholeTimetable(bytes: Uint8Array): boolean {
  const words = wordsOf(bytes);
  return words !== null && words[HEADER.checksum] === checksumOf(words);
}

/** Makes a value on first use, and keeps it for as long as its timetable lives. */
export function perTimetable<Value>(make: (timetable: Timetable) => Value) {
  const made = new WeakMap<Timetable, Value>();
  return (timetable: Timetable): Value => {
    let value = made.get(timetable);
    if (value === undefined) made.set(timetable, (value = make(timetable)));
    return value;
  };
}

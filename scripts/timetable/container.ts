import {
  checksumOf,
  FORMAT_VERSION,
  HEADER,
  HEADER_WORDS,
  MAGIC,
  paddedToWord,
  SECTION_NAMES,
  SECTIONS,
  WORD_BYTES,
  type SectionName,
} from '@/src/domain/timetable/layout';

/** The whole file: its header, then each section. */
export function joinSections(contents: Record<SectionName, ArrayLike<number>>): Uint8Array {
  const sections = SECTION_NAMES.map((name) => {
    const section = new SECTIONS[name](contents[name].length);
    section.set(contents[name]);
    if (section.some((value, index) => value !== contents[name][index])) {
      throw new Error(`the feed has more than the packed file's ${name} can count.`);
    }
    return section;
  });
  let offset = HEADER_WORDS * WORD_BYTES;
  const bytes = new Uint8Array(
    sections.reduce((sum, { byteLength }) => sum + paddedToWord(byteLength), offset),
  );
  const words = new Uint32Array(bytes.buffer);

  for (const [index, section] of sections.entries()) {
    words[HEADER.sectionLengths + index] = section.length;
    bytes.set(new Uint8Array(section.buffer), offset);
    offset += paddedToWord(section.byteLength);
  }
  words[HEADER.magic] = MAGIC;
  words[HEADER.version] = FORMAT_VERSION;
  words[HEADER.byteLength] = bytes.length;
  words[HEADER.checksum] = checksumOf(words);
  return bytes;
}

import type { NameList } from './nameList';
import { consonantPattern, isPronounceable, soundPattern } from './sounds';
import type { TypedWord } from './spelling';
import { mayHaveTypo, typoClues, typoPattern } from './typos';

/** One way of reading what was typed. */
export interface Matcher {
  entriesIn(list: NameList): string[];
  /** A pattern for the words in their order, to tell a whole name from a part of one. */
  phrase: string;
}

const anyOf = (patterns: string[]) => `(?:${patterns.join('|')})`;
const closedUp = (words: TypedWord[]) => words.map(({ text }) => text).join('');
/** Names are split any way: Begusarai, Begu Sarai. */
const anySpacing = (text: string) => text.split('').join(' *');

/** The word that rules out most entries: a long one, and not one of the common synonyms. */
function rarest(words: TypedWord[]) {
  const rarity = ({ text, spellings }: TypedWord) => text.length / spellings.length;
  return words.reduce((best, word) => (rarity(word) > rarity(best) ? word : best));
}

function startsWords(patterns: string[]) {
  const expressions = patterns.map((pattern) => new RegExp(` ${pattern}`));
  return (entry: string) => expressions.every((expression) => expression.test(entry));
}

/** Every typed word starts a word of the entry, in any order, or they do so run together. */
export function asTyped(words: TypedWord[]): Matcher {
  const starts = words.map(({ spellings }) => spellings.map((spelling) => ` ${spelling}`));
  const hasEveryWord = (entry: string) =>
    starts.every((word) => word.some((start) => entry.includes(start)));
  const joined = closedUp(words);
  const runTogether = new RegExp(` ${anySpacing(joined)}`);
  const [leading = []] = starts;
  return {
    entriesIn: (list) =>
      (leading.length > 1
        ? list.containing(leading)
        : list.narrowedTo(words[0]?.text ?? '')
      ).filter((entry) => hasEveryWord(entry) || runTogether.test(entry)),
    phrase: words.map(({ spellings }) => anyOf(spellings.map(anySpacing))).join(' *'),
  };
}

/** As typed, but for one typo in each word that is long enough. */
export function withTypos(words: TypedWord[]): Matcher | null {
  const long = words.filter(({ text }) => mayHaveTypo(text));
  if (long.length === 0) return null;
  const patterns = words.map(({ text, spellings }) =>
    anyOf(spellings.concat(mayHaveTypo(text) ? typoPattern(text) : [])),
  );
  const { text, spellings } = rarest(long);
  const clues = typoClues(text).concat(spellings.slice(1));
  const hasEveryWord = startsWords(patterns);
  return {
    entriesIn: (list) => list.containing(clues).filter(hasEveryWord),
    phrase: patterns.join(' +'),
  };
}

/** All the words as one, with `oo` and `ee` as the railway spells them: `k r pooram`. */
export function respelled(words: TypedWord[]): Matcher | null {
  const text = closedUp(words).replace(/oo/g, 'u').replace(/ee/g, 'i');
  return text === words[0]?.text ? null : withTypos([{ text, spellings: [text], isFiller: false }]);
}

/** Letters that stand for one sound when an Indian name is spelled by ear. */
const ALIKE = ['bvw', 'ckq', 'jz', 'fp'];

/** A whole word with the same consonants, whatever its vowels: `bhuvneshwar`, `sikandrabad`. */
export function byConsonants(words: TypedWord[], fewestConsonants: number): Matcher | null {
  const text = closedUp(words);
  const sounds = (text.match(/[^aeiouyh]/g) ?? [])
    .map((letter) => `[${ALIKE.find((letters) => letters.includes(letter)) ?? letter}]`)
    .filter((sound, at, all) => sound !== all[at - 1]);
  if (sounds.length < fewestConsonants || /[^a-z]/.test(text)) return null;
  const start = /^[aeiouyh]/.test(text) ? '[aeiouyh]+' : '';
  const phrase = start + sounds.map((sound) => `(?:${sound}[aeiouyh]*)+`).join('');
  return { entriesIn: (list) => list.matching(` ${phrase}(?![a-z])`), phrase };
}

/** Devanagari against English names. No train has a Hindi name, and few small stations do. */
export function bySound(words: TypedWord[], isUnvoiced: boolean): Matcher | null {
  const pattern = ({ spellings }: TypedWord) =>
    anyOf(spellings.map((word) => soundPattern(word, isUnvoiced)));
  if (!isPronounceable(closedUp(words))) return null;
  const patterns = words.map(pattern);
  const hasEveryWord = startsWords(patterns);
  return {
    entriesIn: (list) =>
      list.matching(` (?=[a-z\\d])${pattern(rarest(words))}`).filter(hasEveryWord),
    phrase: patterns.join(' +'),
  };
}

/** Devanagari by its consonants alone, as other languages and dialects vary the vowels: देहली. */
export function byRoughSound(words: TypedWord[], isUnvoiced: boolean): Matcher | null {
  const text = closedUp(words);
  const phrase = isPronounceable(text) && consonantPattern(text, isUnvoiced);
  return phrase ? { entriesIn: (list) => list.matching(` (?=[a-z])${phrase}`), phrase } : null;
}

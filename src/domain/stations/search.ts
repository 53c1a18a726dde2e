import {
  asTyped,
  byConsonants,
  byRoughSound,
  bySound,
  respelled,
  withTypos,
  type Matcher,
} from './matchers';
import { entryId, type NameList } from './nameList';
import { typedWords } from './spelling';
import { lacksVoicing } from './transliteration';

export const MAX_HITS = 20;
/** Longer than any name. */
const MAX_QUERY_LENGTH = 80;
const MIN_NAME_LENGTH = 3;
/** An obscure code gives way to this many well-known names at most, so that it stays in view. */
const MAX_BEFORE_CODE = 3;
/** Fewer would fit too many names. The well-known names are few, so they need one less. */
const FEWEST_CONSONANTS = 4;

interface Found {
  all: string[];
  /** The entries that match with a whole name. */
  whole: string[];
  /** It has what was surely meant: a whole name, or an entry of the first list. */
  isSure: boolean;
}

const NOTHING: Found = { all: [], whole: [], isSure: false };

/**
 * The station codes or train numbers that `text` may mean. An exact one comes first, then whole
 * names, then the starts of names, then names with a typo. Within each, the lists' order holds,
 * so put the busiest first. `currentId` maps a former code to the one in use.
 */
export function searchLists(
  lists: readonly NameList[],
  text: string,
  currentId = (id: string) => id,
  wellKnown = lists.slice(0, 1),
): string[] {
  const words = text.length > MAX_QUERY_LENGTH ? [] : typedWords(text);
  if (words.length === 0) return [];
  const hits = new Set<string>();

  function add(entries: string[]) {
    for (const entry of entries) {
      if (hits.size >= MAX_HITS) return;
      hits.add(currentId(entryId(entry)));
    }
  }

  function find(matcher: Matcher | null, among = lists): Found {
    if (!matcher || hits.size >= MAX_HITS) return NOTHING;
    const byList = among.map(matcher.entriesIn);
    const all = ([] as string[]).concat(...byList);
    const wholeName = new RegExp(`\\| +${matcher.phrase}(?: +(?:jn|junction|जंक्शन))? *(?:[|\\t]|$)`);
    const whole = text.length < MIN_NAME_LENGTH ? [] : all.filter((entry) => wholeName.test(entry));
    return { whole, all, isSure: whole.length > 0 || Boolean(byList[0]?.length) };
  }

  function collect({ whole, all, isSure }: Found) {
    add(whole);
    add(all);
    return isSure;
  }

  const typedId = words.map((word) => word.text).join('');
  const id = currentId(typedId.toUpperCase());
  const listsId = (list: NameList) => hasId(list, id.toLowerCase());
  const isId = /^\w{1,5}$/.test(id) && lists.some(listsId);
  // `goa` is the place, and `GOA` is Gohad Road.
  if (isId && text !== text.toUpperCase() && !wellKnown.some(listsId)) {
    const { whole, all } = find(asTyped(words), wellKnown);
    const wholeWord = new RegExp(` ${typedId}\\b`);
    const named = [...whole, ...all.filter((entry) => wholeWord.test(entry))];
    add(named.length > 0 ? named.slice(0, MAX_BEFORE_CODE) : all.slice(0, 1));
  }
  if (isId) hits.add(id);

  const core = words.filter((word) => !word.isFiller);
  const typed = [find(asTyped(words)), core.length < words.length ? find(asTyped(core)) : NOTHING];
  const isTyped = typed.map(collect).includes(true);
  const rough = byRoughSound(core, lacksVoicing(text));
  const sounded = find(bySound(core, lacksVoicing(text)));
  add(sounded.whole);
  if (!isTyped) add(find(rough, wellKnown).whole);

  if (![collect(sounded), isId, isTyped].includes(true)) {
    const roughly = find(rough);
    const mistyped = find(withTypos(core));
    add(roughly.whole);
    if (!mistyped.isSure) add(find(byConsonants(core, FEWEST_CONSONANTS - 1), wellKnown).whole);
    if (!collect(mistyped)) collect(find(respelled(core)));
    add(roughly.all);
  }
  if (hits.size === 0) collect(find(byConsonants(core, FEWEST_CONSONANTS)));
  return Array.from(hits);
}

function hasId(list: NameList, id: string) {
  const start = ` ${id}|`;
  return list.narrowedTo(id).some((entry) => entry.startsWith(start));
}

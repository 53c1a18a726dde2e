import { asTyped, byConsonants, bySound, respelled, withTypos, type Matcher } from './matchers';
import { entryId, type NameList } from './nameList';
import { typedWords } from './spelling';

export const MAX_HITS = 20;
/** Longer than any name. */
const MAX_QUERY_LENGTH = 80;
const MIN_NAME_LENGTH = 3;

/**
 * The station codes or train numbers that `text` may mean. An exact one comes first, then whole
 * names, then the starts of names, then names with a typo. Within each, the lists' order holds,
 * so put the busiest first. `currentId` maps a former code to the one in use.
 */
export function searchLists(
  lists: readonly NameList[],
  text: string,
  currentId = (id: string) => id,
): string[] {
  const words = text.length > MAX_QUERY_LENGTH ? [] : typedWords(text);
  if (words.length === 0) return [];
  const hits = new Set<string>();

  /** Returns whether it found what was surely meant: a whole name, or an entry of the first list. */
  function collect(matcher: Matcher | null) {
    if (!matcher || hits.size >= MAX_HITS) return false;
    const byList = lists.map(matcher.entriesIn);
    const entries = ([] as string[]).concat(...byList);
    const wholeName = new RegExp(`\\| +${matcher.phrase}(?: +(?:jn|junction|जंक्शन))? *(?:[|\\t]|$)`);
    const whole =
      text.length < MIN_NAME_LENGTH ? [] : entries.filter((entry) => wholeName.test(entry));
    whole.concat(entries).some((entry) => hits.add(currentId(entryId(entry))).size >= MAX_HITS);
    return whole.length > 0 || Boolean(byList[0]?.length);
  }

  const id = currentId(
    words
      .map((word) => word.text)
      .join('')
      .toUpperCase(),
  );
  const isId = /^\w{1,5}$/.test(id) && lists.some((list) => hasId(list, id.toLowerCase()));
  if (isId) hits.add(id);

  const core = words.filter((word) => !word.isFiller);
  const isSettled = [
    isId,
    collect(asTyped(words)),
    core.length < words.length && collect(asTyped(core)),
    collect(bySound(core)),
  ].includes(true);
  if (!isSettled && !collect(withTypos(core))) collect(respelled(core));
  if (hits.size === 0) collect(byConsonants(core));
  return Array.from(hits);
}

function hasId(list: NameList, id: string) {
  const start = ` ${id}|`;
  return list.narrowedTo(id).some((entry) => entry.startsWith(start));
}

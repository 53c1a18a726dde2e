import { compactCode, plainText } from '../typedText';
import { entryId, type NameList } from './nameList';
import { findRow } from './packedRows';
import { foldText } from './spelling';

export const MAX_HITS = 12;

/** The ids that `text` may mean: an exact one first, then in the order of the lists. */
export function searchLists(
  lists: readonly NameList[],
  text: string,
  currentId = (id: string) => id,
): string[] {
  const words = foldText(plainText(text))
    .split(/[\s|]+/)
    .filter(Boolean);
  if (!words[0]) return [];
  const exact = currentId(compactCode(text));
  const hits = new Set(lists.some((list) => findRow(list.rows, exact)) ? [exact] : []);
  for (const list of lists) {
    for (const entry of list.narrowedTo(words[0])) {
      if (hits.size === MAX_HITS) break;
      if (words.every((word) => entry.includes(` ${word}`))) hits.add(currentId(entryId(entry)));
    }
  }
  return [...hits];
}

import type { PackedRows } from './packedRows';
import { foldText } from './spelling';

/** A packed list that can be searched. Its index grows a prefix at a time, as people type. */
export interface NameList {
  rows: PackedRows;
  /** Every entry as ` id | name | another name |`, folded, in the list's order. */
  entries(): string[];
  /** The entries that may have a word starting with `prefix`. */
  narrowedTo(prefix: string): string[];
}

/** Three letters leave few enough entries to read through. */
const INDEXED_LETTERS = 3;

export function nameList(rows: PackedRows): NameList {
  let all: string[] | undefined;
  const byPrefix = new Map<string, string[]>();

  const entries = () =>
    (all ??= foldText(`${rows}\n`.replace(/(\t.*)?\n/g, '|\n'))
      .split('|')
      .join(' | ')
      .split('\n')
      .slice(1, -1)
      .map((entry) => ` ${entry}`));

  function narrowedTo(text: string): string[] {
    const prefix = text.slice(0, INDEXED_LETTERS);
    if (prefix === '') return entries();
    let found = byPrefix.get(prefix);
    if (!found) {
      const wordStart = ` ${prefix}`;
      found = narrowedTo(prefix.slice(0, -1)).filter((entry) => entry.includes(wordStart));
      byPrefix.set(prefix, found);
    }
    return found;
  }

  return { rows, entries, narrowedTo };
}

export const entryId = (entry: string) => entry.slice(1, entry.indexOf(' ', 1)).toUpperCase();

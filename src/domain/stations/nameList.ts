import { rowFinder, type PackedRows, type Row } from './packedRows';
import { foldText } from './spelling';

/**
 * A packed list that can be searched. It gives entries in the list's order, each a folded row
 * with a space before every word. Nothing is prepared until the first search, and the index then
 * grows a prefix at a time, as people type.
 */
export interface NameList {
  rows: PackedRows;
  find(id: string): Required<Row> | null;
  nameOf(id: string): string | undefined;
  /** A short list that has every entry with a word starting with `prefix`. */
  narrowedTo(prefix: string): string[];
  containing(fragments: readonly string[]): string[];
  matching(pattern: string): string[];
}

/** Three letters leave few enough entries to read through. */
const INDEXED_LETTERS = 3;

export function nameList(rows: PackedRows = ''): NameList {
  let folded: string | undefined;
  const byPrefix = new Map<string, string[]>();

  const foldedRows = () =>
    (folded ??= foldText(`${rows}\n`).split('|').join('| ').split('\n').join('\n '));

  /** The entries in which each finder finds something, given the text and where to go on from. */
  function entriesFound(finders: ((text: string, from: number) => number)[]) {
    const text = foldedRows();
    const ends = new Set<number>();
    for (const find of finders) {
      for (let at = find(text, 0); at >= 0; at = find(text, at)) {
        at = text.indexOf('\n', at);
        if (at < 0) break;
        ends.add(at);
      }
    }
    const ordered = Array.from(ends);
    if (finders.length > 1) ordered.sort((a, b) => a - b);
    return ordered.map((end) => text.slice(text.lastIndexOf('\n', end - 1) + 1, end));
  }

  const containing = (fragments: readonly string[]) =>
    entriesFound(fragments.map((fragment) => (text, from) => text.indexOf(fragment, from)));

  function matching(pattern: string) {
    const expression = new RegExp(pattern, 'g');
    return entriesFound([
      (text, from) => {
        expression.lastIndex = from;
        return expression.exec(text)?.index ?? -1;
      },
    ]);
  }

  function narrowedTo(word: string): string[] {
    const prefix = word.slice(0, INDEXED_LETTERS);
    let found = byPrefix.get(prefix);
    if (!found) {
      const wordStart = ` ${prefix}`;
      found =
        prefix.length === 1
          ? containing([wordStart])
          : narrowedTo(prefix.slice(0, -1)).filter((entry) => entry.includes(wordStart));
      byPrefix.set(prefix, found);
    }
    return found;
  }

  const find = rowFinder(rows);
  return { rows, find, nameOf: (id) => find(id)?.names[0], narrowedTo, containing, matching };
}

export const entryId = (entry: string) => entry.slice(1, entry.indexOf('|')).toUpperCase();

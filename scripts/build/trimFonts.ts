import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { filesUnder } from './filesUnder';

const LATIN_1 = String.fromCharCode(...Array(256).keys());
const SYMBOLS = '‘’“”–—…•₹←→↔−≈≤≥✓';

/** Most of Inter is Greek, Cyrillic and rare signs. The browser has its own font for those. */
export async function trimFonts(folder: string) {
  for (const file of filesUnder(folder).filter((name) => /Inter_.*\.ttf$/.test(name)))
    await writeFile(file, await subsetFont(await readFile(file), LATIN_1 + SYMBOLS));
}

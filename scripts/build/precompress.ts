import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { HASHED_NAME } from '@/dev/webApp';
import { replaceFile } from '../timetable/replaceFile';
import { filesUnder } from './filesUnder';

const ENCODERS = {
  br: (bytes: Buffer) => promisify(brotliCompress)(bytes),
  gz: (bytes: Buffer) => promisify(gzip)(bytes, { level: 9 }),
};

/** Writes each large file's `.br` and `.gz` beside it, once: the best Brotli takes seconds. */
export async function precompress(folder: string) {
  const files = filesUnder(folder).filter(
    (file) => HASHED_NAME.test(file) && /\.(js|ttf|wav)$/.test(file),
  );
  await Promise.all(
    files.flatMap((file) =>
      Object.entries(ENCODERS).map(async ([suffix, encode]) => {
        const target = `${file}.${suffix}`;
        if (!existsSync(target)) replaceFile(target, await encode(await readFile(file)));
      }),
    ),
  );
}

import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

/** Every file in a folder and its subfolders, sorted. Each path starts with `folder`. */
export const filesUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => path.join(folder, name))
    .filter((file) => statSync(file).isFile())
    .sort();

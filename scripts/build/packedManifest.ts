import { copyFileSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

const MANIFEST = 'package.json';
const BACKUP = 'build/package.backup';

/**
 * The tarball is built and bundled, so it needs no library. The checkout must still list them
 * under `dependencies`, or `expo prebuild` writes in versions of its own.
 */
export function dropDependencies() {
  copyFileSync(MANIFEST, BACKUP);
  const manifest = JSON.parse(readFileSync(MANIFEST, 'utf8'));
  writeFileSync(MANIFEST, JSON.stringify({ ...manifest, dependencies: undefined }, null, 2));
}

export const restoreDependencies = () => renameSync(BACKUP, MANIFEST);

import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { filesUnder } from './filesUnder';

/**
 * Lets the web app open with no network. The browser checks each file against its hash, so a
 * release that is only partly uploaded fails to install, and the old one carries on.
 */
export async function addServiceWorker(folder: string) {
  const files = filesUnder(folder)
    .filter((file) => path.basename(file) !== 'metadata.json')
    .map((file) => {
      const bytes = readFileSync(file);
      return {
        url: path.relative(folder, file).replaceAll(path.sep, '/'),
        revision: hash('sha256', bytes).slice(0, 16),
        integrity: `sha256-${hash('sha256', bytes, 'base64')}`,
        size: bytes.length,
      };
    });
  await build({
    entryPoints: [path.join(__dirname, 'serviceWorker.ts')],
    outfile: path.join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { FILES: JSON.stringify(files) },
  });
}

import { chmod } from 'node:fs/promises';
import { build } from 'esbuild';

/** Left to itself on a large machine, V8 lets garbage grow to four times the live heap. */
const HEAP_FLAG = '--max-old-space-size=256';

/** The proxy and its libraries as one file that needs only Node. Gives the files that went in. */
export async function bundleProxy(outfile: string, entry = 'proxy/main.ts'): Promise<string[]> {
  const { metafile } = await build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    banner: { js: `#!/usr/bin/env -S node ${HEAP_FLAG}` },
    metafile: true,
    logLevel: 'error',
  });
  await chmod(outfile, 0o755);
  return Object.keys(metafile.inputs);
}

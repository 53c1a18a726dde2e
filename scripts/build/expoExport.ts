import { execFileSync } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { addLoadingHints } from './addLoadingHints';

export const EXPO_CLI = require.resolve('expo/bin/cli');

export function runExpoExport(options: string[], { cwd = '.', env = {} }) {
  execFileSync(process.execPath, [EXPO_CLI, 'export', ...options], {
    cwd,
    stdio: 'inherit',
    env: { EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
  });
}

export async function expoExport(
  platform: 'android' | 'ios' | 'web',
  folder: string,
  { withSampleTools = false } = {},
) {
  const target = ['--platform', platform, '--output-dir', folder];
  const env = { EXPO_PUBLIC_SAMPLE_TOOLS: withSampleTools ? '1' : '' };
  if (platform === 'web') {
    runExpoExport(target, { env });
    addLoadingHints(folder);
    await addServiceWorker(folder);
  } else {
    // Hermes keeps its debug tables in the bytecode unless it writes a source map, as in Gradle.
    runExpoExport([...target, '--source-maps'], { env });
    removeSourceMaps(folder);
  }
}

function removeSourceMaps(folder: string) {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' }))
    if (name.endsWith('.map')) rmSync(path.join(folder, name));
}

/** Lets the web app open with no network. A new release takes over at the next visit. */
async function addServiceWorker(folder: string) {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would skip the fonts, which are exported under assets/node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 8_000_000,
    swDest: path.join(folder, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(v1\/|health|openapi)/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
}

import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const EXPO_CLI = require.resolve('expo/bin/cli');

export async function expoExport(
  platform: 'android' | 'ios' | 'web',
  folder: string,
  { withSampleTools = false } = {},
) {
  execFileSync(
    process.execPath,
    [EXPO_CLI, 'export', '--platform', platform, '--output-dir', folder],
    {
      stdio: 'inherit',
      env: {
        EXPO_NO_TELEMETRY: '1',
        ...process.env,
        EXPO_PUBLIC_SAMPLE_TOOLS: withSampleTools ? '1' : '',
      },
    },
  );
  if (platform === 'web') await addServiceWorker(folder);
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

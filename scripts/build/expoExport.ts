import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { addLoadingHints } from './addLoadingHints';
import { addServiceWorker } from './addServiceWorker';
import { filesUnder } from './filesUnder';
import { trimFonts } from './trimFonts';

export const EXPO_CLI = require.resolve('expo/bin/cli');

/** Inlined into the app. Each is empty unless given, whatever the environment says. */
const BUILD_VALUES = { EXPO_PUBLIC_SAMPLE_TOOLS: '', EXPO_PUBLIC_TIMETABLE: '' };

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
  values: Partial<typeof BUILD_VALUES>,
) {
  const target = ['--platform', platform, '--output-dir', folder];
  const env = { ...BUILD_VALUES, ...values };
  if (platform === 'web') {
    // Plain exports in place of getters make the script a tenth smaller, and Home as much sooner.
    runExpoExport(target, { env: { ...env, EXPO_UNSTABLE_LIVE_BINDINGS: 'false' } });
    addLoadingHints(folder);
    await trimFonts(folder);
    await addServiceWorker(folder);
  } else {
    // Hermes keeps its debug tables in the bytecode unless it writes a source map, as in Gradle.
    runExpoExport([...target, '--source-maps'], { env });
    for (const file of filesUnder(folder)) if (file.endsWith('.map')) rmSync(file);
  }
}

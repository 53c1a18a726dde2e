import { spawn } from 'node:child_process';
import { EXPO_CLI } from './build/expoExport';
import { runCommand } from './runCommand';
import { serveLocally } from './serveLocally';
import { ensureStations } from './stations/ensureStations';

runCommand(async () => {
  await ensureStations();
  const proxyUrl = await serveLocally();
  const metro = spawn(process.execPath, [EXPO_CLI, 'start', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { EXPO_NO_TELEMETRY: '1', ...process.env, PROXY_URL: process.env.PROXY_URL || proxyUrl },
  });
  metro.on('exit', (code) => process.exit(code));
  process.on('exit', () => metro.kill());
});

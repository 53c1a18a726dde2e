import path from 'node:path';
import { expoExport } from './build/expoExport';
import { requireSecureProxy } from './build/requireSecureProxy';
import { runCommand } from './runCommand';
import { ensureStations } from './stations/ensureStations';

runCommand(async () => {
  requireSecureProxy();
  if ((await ensureStations()).source === 'starter') {
    throw new Error(
      'A release needs the full station list, not the starter list. See STATIONS_SOURCE in docs/stations.md.',
    );
  }
  const [folder = 'dist'] = process.argv.slice(2);
  for (const platform of ['android', 'ios', 'web'] as const)
    await expoExport(platform, path.join(folder, platform));
});

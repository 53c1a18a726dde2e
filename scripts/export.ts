import { copyFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { expoExport } from './build/expoExport';
import { requireReleaseSettings } from './build/requireReleaseSettings';
import { runCommand } from './runCommand';
import { ensureStations } from './stations/ensureStations';
import { ensureTimetable } from './timetable/ensureTimetable';

runCommand(async () => {
  requireReleaseSettings();
  if ((await ensureStations()).source === 'starter') {
    throw new Error(
      'A release needs the full station list, not the starter list. See STATIONS_SOURCE in docs/stations.md.',
    );
  }
  const { file, edition } = await ensureTimetable();
  // Metro bundles the file for phones. The web app downloads it from beside its page.
  const onSite = edition && {
    id: edition.id,
    publishedOn: edition.publishedOn,
    byteLength: statSync(file).size,
    path: `/assets/timetable-${edition.id}.bin`,
  };

  const [folder = 'dist'] = process.argv.slice(2);
  const values = { EXPO_PUBLIC_TIMETABLE: onSite ? JSON.stringify(onSite) : '' };
  for (const platform of ['android', 'ios', 'web'] as const)
    await expoExport(platform, path.join(folder, platform), values);
  if (onSite) copyFileSync(file, path.join(folder, 'web', onSite.path));
});

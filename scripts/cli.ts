import { homedir } from 'node:os';
import path from 'node:path';
import { runCommand } from './runCommand';
import { serveLocally } from './serveLocally';

// `npx seeti`. It is bundled into build/package, beside the web build. The package holds no
// timetable and may be read-only, so the timetable is made in the user's cache folder.
runCommand(() => {
  const cache = process.env.XDG_CACHE_HOME || path.join(homedir(), '.cache');
  return serveLocally(path.join(__dirname, '../web'), path.join(cache, 'seeti/timetable'));
});

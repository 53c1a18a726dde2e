import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { ensureStations } from '../stations/ensureStations';
import { expoExport } from './expoExport';
import { filesUnder } from './filesUnder';

export const WEB_BUILD = 'build/web';

const STAMP = 'build/web.stamp';
const SOURCE_FOLDERS = [
  'app',
  'assets',
  'components',
  'constants',
  'dev',
  'hooks',
  'public',
  'scripts/build',
  'src',
];
const SOURCE_FILES = [
  'index.ts',
  'app.json',
  'app.config.js',
  'metro.config.js',
  'package-lock.json',
];
/** The proxy serves the timetable, which keeps it out of the npm package too. */
const NOT_BUILT_IN = /\.test\.tsx?$|^assets.timetable/;

/** Without its scheme, an address would be taken for a path on the page's own origin. */
function checkProxyUrl() {
  const address = process.env.PROXY_URL?.trim();
  if (address && !/^https?:$/.test(URL.parse(address)?.protocol ?? ''))
    throw new Error('PROXY_URL: It must be an address that starts with https:// or http://.');
}

function fingerprint() {
  const inFolders = SOURCE_FOLDERS.flatMap(filesUnder).filter((file) => !NOT_BUILT_IN.test(file));
  const hash = createHash('sha256').update(process.env.PROXY_URL ?? '');
  for (const file of [...SOURCE_FILES, ...inFolders]) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Builds the web app that `npm start` serves, unless the last build is still current. */
export async function ensureWebBuild() {
  checkProxyUrl();
  await ensureStations();
  const current = fingerprint();
  if (existsSync(WEB_BUILD) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === current) return;
  // A build that is cut short must not pass for the last one.
  rmSync(STAMP, { force: true });
  await expoExport('web', WEB_BUILD, { EXPO_PUBLIC_SAMPLE_TOOLS: '1' });
  writeFileSync(STAMP, current);
}

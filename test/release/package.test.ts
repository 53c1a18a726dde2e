import { execFileSync, spawn } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { filesUnder } from '@/scripts/build/filesUnder';
import { isWholeTimetable, openTimetable } from '@/src/domain/timetable/file';
import { timetableSchedule } from '@/src/domain/timetable/schedule';
import { writeFeed } from '../timetable/smallFeed';

const PACK_TIMEOUT_MS = 900_000;
const manifest = readFileSync('package.json', 'utf8');
const folder = mkdtempSync(path.join(tmpdir(), 'seeti-package-'));
// Jest's own NODE_ENV would make Babel compile for tests.
const env = { ...process.env, NODE_ENV: undefined, PROXY_URL: '' };

beforeAll(() => {
  execFileSync('npm', ['pack', '--pack-destination', folder], { env, stdio: 'pipe' });
  const tarball = path.join(folder, readdirSync(folder)[0]);
  writeFileSync(path.join(folder, 'package.json'), '{}');
  execFileSync('npm', ['install', '--offline', '--no-audit', '--prefix', folder, tarball], { env });
}, PACK_TIMEOUT_MS);

afterAll(() => rmSync(folder, { recursive: true }));

test('packing leaves the checkout’s package.json as it was', () => {
  expect(readFileSync('package.json', 'utf8')).toBe(manifest);
});

test('the tarball installs in under 60 MB, with no timetable', () => {
  const installed = filesUnder(path.join(folder, 'node_modules')).map((file) => readFileSync(file));
  expect(Buffer.concat(installed).length).toBeLessThan(60_000_000);
  expect(installed.filter(isWholeTimetable)).toHaveLength(0);
});

test('outside the checkout and with no key, `seeti` serves the app and a timetable', async () => {
  writeFeed(path.join(folder, 'feed.zip'));
  const seeti = spawn(path.join(folder, 'node_modules/.bin/seeti'), {
    cwd: folder,
    env: {
      PATH: env.PATH,
      PORT: '0',
      TIMETABLE_SOURCE: 'feed.zip',
      XDG_CACHE_HOME: folder,
      STATE_DIR: folder,
    },
  });
  try {
    let url;
    for await (const line of createInterface(seeti.stdout)) {
      url = line.match(/running at (\S+)/)?.[1];
      if (url) break;
    }
    expect(await (await fetch(`${url}/live/12698`)).text()).toContain('<title>Seeti</title>');
    expect((await (await fetch(`${url}/v1/service`)).json()).mode).toBe('timetable');
    const bytes = new Uint8Array(await (await fetch(`${url}/v1/timetable`)).arrayBuffer());
    expect(timetableSchedule(openTimetable(bytes), '12698', '2027-01-07').stops).toHaveLength(4);
  } finally {
    seeti.kill();
  }
});

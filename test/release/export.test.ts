import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import app from '@/app.json';
import { en } from '@/constants/i18n/en';
import { hi } from '@/constants/i18n/hi';
import { SAMPLE_TICKETS } from '@/dev/provider/pnrTickets';
import { TRAINS } from '@/dev/provider/timetable';
import { filesUnder } from '@/scripts/build/filesUnder';
import { isWholeTimetable } from '@/src/domain/timetable/file';
import { describeWith } from '../support/describeWith';
import { sharedPath } from '../support/needs';

const EXPORT_TIMEOUT_MS = 900_000;
const PLATFORMS = ['android', 'ios', 'web'];
const RELEASE_SETTINGS = {
  PROXY_URL: 'https://proxy.example',
  STATIONS_SOURCE: sharedPath('data'),
  TIMETABLE_SOURCE: sharedPath('data/timetable'),
  RAIL_API_KEY: 'provider-key-that-must-not-ship',
  GOOGLE_MAPS_API_KEY: 'maps-key-for-the-manifest-only',
};

/** A text that each development tool cannot be bundled without. */
const TELLTALES = [
  ['test/fakeClient/index.ts', 'FAKE_CLIENT'],
  ['dev/provider/server.ts', 'rr_sample_key'],
  ['dev/ride/RideCard.tsx', 'Simulated ride'],
  ['dev/ride/RideCard.tsx', 'नमूना सफ़र'],
];

const npmRun = (args, settings) =>
  spawnSync('npm', ['run', '-s', ...args], {
    encoding: 'utf8',
    // Jest's own NODE_ENV would make Babel compile for tests.
    env: { ...process.env, NODE_ENV: undefined, ...RELEASE_SETTINGS, ...settings },
  });

const totalBytes = (files) => files.reduce((sum, file) => sum + statSync(file).size, 0);

/** What the config plugins put in the native project, which an export does not see. */
function embeddedFiles() {
  const [, { fonts }] = app.expo.plugins.find(([name]) => name === 'expo-font');
  const [, { image }] = app.expo.plugins.find(([name]) => name === 'expo-splash-screen');
  return [...fonts, image, ...filesUnder('assets/sounds'), ...filesUnder('assets/brand')];
}

describeWith('../shared')('npm run export', () => {
  let folder;
  beforeAll(() => void (folder = mkdtempSync(path.join(tmpdir(), 'seeti-release-'))));
  afterAll(() => rmSync(folder, { recursive: true }));

  const runExport = (settings) => npmRun(['export', '--', folder], settings);

  describe('refuses, and writes nothing,', () => {
    // Asking for the starter list has put it in the place of the full one.
    afterAll(() => void npmRun(['stations']));

    test.each([
      ['without PROXY_URL', { PROXY_URL: '' }, 'https address'],
      ['with an http PROXY_URL', { PROXY_URL: 'http://proxy.example' }, 'https address'],
      ['without TIMETABLE_SOURCE', { TIMETABLE_SOURCE: '' }, 'that you may publish'],
      ['with the starter list alone', { STATIONS_SOURCE: 'starter' }, 'full station list'],
    ])('%s', (_, settings, reason) => {
      expect(runExport(settings)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining(reason),
      });
      expect(readdirSync(folder)).toEqual([]);
    });
  });

  describe('builds a release', () => {
    beforeAll(() => {
      const { status, stderr } = runExport();
      if (status !== 0) throw new Error(stderr);
    }, EXPORT_TIMEOUT_MS);

    const outputOf = (platform) => filesUnder(path.join(folder, platform));
    const contentsOf = (platform) => outputOf(platform).map((file) => readFileSync(file));

    /** Hermes keeps a string as UTF-16 once any of its characters is not ASCII. */
    function foundIn(platform, texts) {
      // Sample trains are named after real ones, which the timetable rightly has.
      const output = Buffer.concat(
        contentsOf(platform).filter((bytes) => !isWholeTimetable(bytes)),
      );
      const escaped = (text) =>
        text.replace(/[^ -~]/g, (char) => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`);
      return texts.filter(
        (text) =>
          output.includes(text) ||
          output.includes(Buffer.from(text, 'utf16le')) ||
          output.includes(escaped(text)),
      );
    }

    test('with at most 5.5 MB of Android bytecode', () => {
      const bytecode = outputOf('android').filter((file) => file.endsWith('.hbc'));
      expect(bytecode).toHaveLength(1);
      expect(totalBytes(bytecode)).toBeLessThanOrEqual(5_500_000);
    });

    test('of at most 11 MB on Android, with every asset, font and sound', () => {
      const files = [...outputOf('android'), ...embeddedFiles()];
      expect(totalBytes(files)).toBeLessThanOrEqual(11_000_000);
    });

    test.each(PLATFORMS)('with the timetable, once, on %s', (platform) => {
      expect(contentsOf(platform).filter(isWholeTimetable)).toHaveLength(1);
    });

    test.each(PLATFORMS)('in which the search finds what %s does hold', (platform) => {
      const texts = [en.home_empty, hi.home_empty, 'Kanniyakumari'];
      expect(foundIn(platform, texts)).toEqual(texts);
    });

    test.each(PLATFORMS)('with no sample data, development tool or key on %s', (platform) => {
      for (const [file, text] of TELLTALES) expect(readFileSync(file, 'utf8')).toContain(text);
      const unwanted = [
        ...Object.keys(SAMPLE_TICKETS),
        ...new Set(TRAINS.map(({ name }) => name)),
        // In quotes, since five bare digits occur by chance. Bytecode gives a train away by name.
        ...TRAINS.flatMap(({ number }) => [`'${number}'`, `"${number}"`]),
        ...TELLTALES.map(([, text]) => text),
        RELEASE_SETTINGS.RAIL_API_KEY,
        RELEASE_SETTINGS.GOOGLE_MAPS_API_KEY,
      ];
      expect(foundIn(platform, unwanted)).toEqual([]);
    });
  });
});

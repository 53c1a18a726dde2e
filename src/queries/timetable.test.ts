import { importFeeds } from '@/scripts/timetable/importFeeds';
import { openTimetable } from '@/src/domain/timetable/file';
import { FORMAT_VERSION } from '@/src/domain/timetable/layout';
import { feedTables, zipOf } from '@/test/timetable/gtfs';
import { SMALL_FEED } from '@/test/timetable/smallFeed';

const mockFiles = new Map();
const mockDownload = jest.fn();
let mockIsDiskFull;

jest.mock('@/src/api/proxyClient', () => ({ downloadFile: mockDownload }));
jest.mock('@/assets/timetable/generated/timetable.bin', () => 1);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'bundled' }) }) },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function File(...parts) {
    const uri = parts.join('/');
    return {
      uri,
      exists: mockFiles.has(uri),
      bytes: async () => mockFiles.get(uri),
      create: () => mockFiles.set(uri, new Uint8Array()),
      write(bytes) {
        if (mockIsDiskFull) throw new Error('No space left on device');
        mockFiles.set(uri, bytes);
      },
      move: async (to) => mockFiles.set(to.uri, mockFiles.get(uri)).delete(uri),
    };
  },
}));

const published = (publishedOn) =>
  importFeeds([{ name: 'feed.zip', zip: zipOf(feedTables(SMALL_FEED, { publishedOn })) }]).bytes;
const [MAY, AUGUST, JANUARY] = ['20260530', '20260830', '20270105'].map(published);

/** Starts the app afresh on the same files, with `served` on the proxy. */
async function start({ served, world = 'real', format = FORMAT_VERSION } = {}) {
  jest.resetModules();
  const app = {
    ...jest.requireActual('@/src/api/service'),
    ...jest.requireActual('@/src/api/timetable'),
    ...jest.requireActual('@/src/stores/stationLists'),
    ...jest.requireActual('./timetable'),
  };
  const timetable = served
    ? { ...openTimetable(served).edition, byteLength: served.length, format }
    : null;
  app.serviceStore.setState({ timetable, world });
  await app.updateTimetable();
  return { ...app, month: () => app.timetableStore.getState().timetable?.edition.month };
}

beforeEach(() => {
  mockIsDiskFull = false;
  mockDownload.mockReset();
  mockFiles.clear();
  mockFiles.set('bundled', AUGUST);
});

test.each([
  ['none', undefined],
  ['the same', AUGUST],
  ['an older one', MAY],
])('the bundled file serves, with its stations, when the proxy has %s', async (_, served) => {
  const app = await start({ served });
  expect(app.month()).toBe('2026-08');
  expect(app.stationsStore.getState().timetable.find('KPD').position.lat).toBeCloseTo(12.97, 1);
  expect(mockDownload).not.toHaveBeenCalled();
});

test('a newer one replaces it, and is there at the next start with no download', async () => {
  mockDownload.mockResolvedValue(JANUARY);
  expect((await start({ served: JANUARY })).month()).toBe('2027-01');
  expect((await start({ served: JANUARY })).month()).toBe('2027-01');
  expect(mockDownload).toHaveBeenCalledTimes(1);
});

test('a newer one in a format that this release cannot read is not downloaded', async () => {
  expect((await start({ served: JANUARY, format: FORMAT_VERSION + 1 })).month()).toBe('2026-08');
  expect(mockDownload).not.toHaveBeenCalled();
});

test('a release with a newer file outranks an earlier download', async () => {
  mockFiles.set('cache/timetable.bin', MAY);
  expect((await start()).month()).toBe('2026-08');
});

test.each([
  ['cut short', async () => JANUARY.slice(0, -4)],
  ['changed on the way', async () => JANUARY.map((byte, at) => (at === 999 ? ~byte : byte))],
  ['a sign-in page', async () => new TextEncoder().encode('<html>Station Wi-Fi</html>')],
  ['an old copy', async () => MAY],
  ['lost', () => Promise.reject(new Error('Network Error'))],
])('a download that is %s changes nothing, and is tried again', async (_, download) => {
  mockDownload.mockImplementationOnce(download).mockResolvedValue(JANUARY);
  const app = await start({ served: JANUARY });
  expect([app.month(), [...mockFiles.keys()]]).toEqual(['2026-08', ['bundled']]);
  await app.updateTimetable();
  expect(app.month()).toBe('2027-01');
});

test('on a full disk the new one serves for now, and the last download stays whole', async () => {
  mockFiles.set('bundled', MAY).set('cache/timetable.bin', AUGUST);
  mockIsDiskFull = true;
  mockDownload.mockResolvedValue(JANUARY);
  expect((await start({ served: JANUARY })).month()).toBe('2027-01');
  expect((await start()).month()).toBe('2026-08');
});

test('a damaged download on the disk gives way to the bundled file', async () => {
  mockFiles.set('cache/timetable.bin', JANUARY.slice(0, 400));
  expect((await start()).month()).toBe('2026-08');
});

test('the sample world neither downloads a timetable nor answers from one', async () => {
  const app = await start({ served: JANUARY, world: 'sample' });
  expect(await app.readTimetable()).toBeNull();
  expect(mockDownload).not.toHaveBeenCalled();
});

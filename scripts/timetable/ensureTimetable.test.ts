import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { feedTables, zipOf } from '@/test/timetable/gtfs';
import { SMALL_FEED } from '@/test/timetable/smallFeed';
import { buildTimetable, ensureTimetable } from './ensureTimetable';
import { MAX_ZIP_BYTES } from './source';

const august = zipOf(feedTables(SMALL_FEED));
const january = zipOf(feedTables(SMALL_FEED, { publishedOn: '20270105' }));

let scratch, folder, server, url, served, requests, log;
const said = () => log.mock.calls.join('\n');
const saved = (name, contents) => {
  mkdirSync(path.dirname(path.join(scratch, name)), { recursive: true });
  writeFileSync(path.join(scratch, name), contents);
  return path.join(scratch, name);
};
const optionsFor = (source) => {
  const sha256 = createHash('sha256').update(august).digest('hex');
  return { source, folder, pinned: [{ name: 'august.zip', url, sha256 }] };
};
const ensure = (source) => ensureTimetable(optionsFor(source));

beforeEach(async () => {
  scratch = mkdtempSync(path.join(tmpdir(), 'seeti-timetable-'));
  folder = path.join(scratch, 'generated');
  [served, requests] = [august, 0];
  server = createServer((_, response) => {
    requests++;
    response.writeHead(served ? 200 : 404, { connection: 'close' }).end(served);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url = `http://127.0.0.1:${server.address().port}/gtfs.zip`;
  log = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  server.close();
  log.mockRestore();
  rmSync(scratch, { recursive: true });
});

test('builds from a zip, and again only when the zip or the output changes', async () => {
  const source = saved('feed.zip', august);
  const built = await ensure(source);
  expect(said()).toContain('Timetable of 2026-08-30: 8 trains');
  expect(readFileSync(path.join(folder, 'report.txt'), 'utf8')).toContain('(16598)');

  log.mockClear();
  expect(await ensure(source)).toEqual(built);
  expect(said()).toBe('');

  truncateSync(built.file, 100);
  expect(await ensure(source)).toEqual(built);
  expect((await ensure(saved('feed.zip', january))).edition.month).toBe('2027-01');
});

test('builds from a folder of editions, by their own dates and not their names', async () => {
  saved('editions/a.zip', january);
  saved('editions/b.ZIP', august);
  saved('editions/README.md', 'Not a feed');
  expect((await ensure(path.join(scratch, 'editions'))).edition.month).toBe('2027-01');
});

test('builds from a URL, which only a forced build fetches again', async () => {
  await ensure(url);
  served = january;
  expect((await ensure(url)).edition.month).toBe('2026-08');
  expect((await buildTimetable(optionsFor(url))).edition.month).toBe('2027-01');
});

test('"none" leaves an empty file, and downloads nothing', async () => {
  await ensure(saved('feed.zip', august));
  const { file, edition } = await ensure(' None ');
  expect([edition, readFileSync(file).length, requests]).toEqual([null, 0, 0]);
});

test('a faulty source is named, and the last good timetable stays', async () => {
  const { file } = await ensure(saved('good/feed.zip', august));
  const good = readFileSync(file);
  truncateSync(saved('huge/huge.zip', ''), MAX_ZIP_BYTES + 1);
  served = null;

  for (const [source, message] of [
    [saved('bad/page.zip', '<html>'), 'page.zip: Invalid or unsupported zip format'],
    [saved('bad/empty.zip', ''), 'empty.zip: '],
    [path.join(scratch, 'huge'), 'huge.zip is over the limit of 100 MB'],
    [path.join(scratch, 'missing.zip'), 'there is no such file'],
    [scratch, 'it holds no GTFS zip'],
    [`${url}?token=secret`, `(${url}): Request failed with status code 404`],
  ]) {
    await expect(ensure(source)).rejects.toThrow(message);
    await expect(ensure(source)).rejects.toThrow('The last good timetable stays');
    expect(readFileSync(file)).toEqual(good);
  }
});

describe('with no source given', () => {
  test('it downloads the pinned editions once, and gives the credit', async () => {
    expect((await ensure('')).edition.month).toBe('2026-08');
    expect(said()).toMatch(/Indian Railways, compiled by the tests\.\nThe feed states no licence/);
    await buildTimetable(optionsFor(''));
    expect(requests).toBe(1);
  });

  test('a file with another hash is not used, and the next start tries again', async () => {
    served = january;
    const { file, edition } = await ensure('');
    expect([edition, readFileSync(file).length]).toEqual([null, 0]);
    expect(said()).toContain(
      "Can't download the timetable (august.zip does not have its pinned SHA-256)",
    );
    served = august;
    expect((await ensure('')).edition.month).toBe('2026-08');
  });

  test('a failed download keeps the timetable that there was', async () => {
    const built = await ensure(saved('feed.zip', january));
    served = null;
    expect(await ensure('')).toEqual(built);
    expect(said()).toContain('so the last one stays');
  });
});

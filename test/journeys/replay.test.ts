import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describeWith } from '../support/describeWith';
import { sharedPath } from '../support/needs';
import { generateJourneys } from './generate';
import { parseJourneys } from './journey';
import { replayJourney } from './replay';
import { faultsOf, goalsOf, scoreByKind } from './score';

const TIMEOUT_MS = 240_000;
const folder = mkdtempSync(path.join(tmpdir(), 'seeti-journeys-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(...lines) {
  const file = path.join(folder, 'journeys.jsonl');
  writeFileSync(file, lines.map((line) => (line.id ? JSON.stringify(line) : line)).join('\r\n'));
  return file;
}

const command = (file) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/alarmReplay.ts', file], {
    encoding: 'utf8',
  });

function unmetGoals(file) {
  const journeys = parseJourneys(readFileSync(file, 'utf8'));
  const replays = command(file).stdout.trim().split('\n').map(JSON.parse);
  expect(replays.map(({ id }) => id)).toEqual(journeys.map(({ id }) => id));
  const scores = scoreByKind(journeys.map((journey, index) => [journey, replays[index]]));
  return goalsOf(scores).filter(({ isMet }) => !isMet);
}

describeWith('../shared')('the reference journeys', () => {
  test(
    'meet every goal',
    () => expect(unmetGoals(sharedPath('journeys.jsonl'))).toEqual([]),
    TIMEOUT_MS,
  );
});

describe('generated journeys', () => {
  test(
    'meet every goal',
    () => expect(unmetGoals(fileOf(...generateJourneys('test', 20)))).toEqual([]),
    TIMEOUT_MS,
  );

  test.each(generateJourneys('ios', 1))(
    'on iOS, $kind is neither missed nor late',
    async (journey) => {
      const replay = await replayJourney(journey, 'ios');
      expect(faultsOf(journey, replay)).toMatchObject({ missed: false, late: false });
    },
  );
});

describe('a journey file', () => {
  const [journey] = generateJourneys('file', 1);

  test('replays alike with a byte order mark, blank lines and no scoring fields', async () => {
    const bare = { ...journey, kind: undefined, entersAt: undefined, arrivesAt: undefined };
    const { status, stdout } = command(fileOf('\uFEFF', bare, ' '));
    expect([status, JSON.parse(stdout)]).toEqual([0, await replayJourney(journey)]);
  });

  test('may spell its instant with slashes, a space or a bare offset', () => {
    const [read] = parseJourneys(
      JSON.stringify({ ...journey, startsAt: '2027/01/04 14:00:00+0530' }),
    );
    expect(read.startsAt).toBe('2027-01-04T14:00:00+05:30');
  });

  test('with a bad line is refused whole, naming the line and the field', () => {
    const bad = { ...journey, alarm: { ...journey.alarm, triggerKm: '5' } };
    expect(command(fileOf(journey, '', bad))).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('line 3: alarm.triggerKm'),
    });
  });

  test.each([
    ['{"id":', 'line 1: expected one JSON object a line'],
    [JSON.stringify({ ...journey, startsAt: '2027-01-04T14:00:00' }), 'with its offset'],
    [JSON.stringify({ ...journey, track: journey.track.toReversed() }), 'not in order'],
  ])('that is malformed (%#) is refused with the cause', (line, cause) => {
    expect(() => parseJourneys(line)).toThrow(cause);
  });
});

test.each([
  [[], ['missed']],
  [[8199], ['missed', 'early']],
  [[8199, 10_015], ['early']],
  [[8200], []],
  [[10_016], ['late']],
  [[10_241], ['missed']],
])('rings at %j, for a circle entered at 10000 and a stop at 10300, are %j', (rings, names) => {
  const faults = faultsOf({ entersAt: 10_000, arrivesAt: 10_300, noLocation: [] }, { rings });
  expect(Object.keys(faults).filter((name) => faults[name])).toEqual(names);
});

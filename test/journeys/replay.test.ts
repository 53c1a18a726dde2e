import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MINUTE_MS } from '@/src/domain/time';
import { describeWith } from '../support/describeWith';
import { sharedPath } from '../support/needs';
import { generateJourneys } from './generate';
import { parseJourneys } from './journey';
import { replayJourney } from './replay';
import { faultsOf, goalsOf, scoreByKind } from './score';

const TIMEOUT_MS = 600_000;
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

function unmetGoals(file, set) {
  const journeys = parseJourneys(readFileSync(file, 'utf8'));
  const replays = command(file).stdout.trim().split('\n').map(JSON.parse);
  expect(replays.map(({ id }) => id)).toEqual(journeys.map(({ id }) => id));
  const scores = scoreByKind(journeys.map((journey, index) => [journey, replays[index]]));
  return goalsOf(scores, set).filter(({ isMet }) => !isMet);
}

describeWith('../shared')('the reference journeys', () => {
  test.each([
    ['usual', 'journeys.jsonl'],
    ['hard', 'journeys-hard.jsonl'],
  ])(
    '%s ones meet every goal',
    (set, name) => expect(unmetGoals(sharedPath(name), set)).toEqual([]),
    TIMEOUT_MS,
  );
});

const oneOfEachKind = (seed) => [
  ...generateJourneys(seed, 1),
  ...generateJourneys(seed, 1, 'hard'),
];

async function expectWokenInTime(journey, options) {
  const replay = await replayJourney(journey, options);
  expect(faultsOf(journey, replay)).toMatchObject({
    missed: false,
    late: false,
    overTwoRings: false,
  });
}

describe('generated journeys are neither missed nor late', () => {
  test.each(['one', 'two', 'three'].flatMap(oneOfEachKind))('$id', (journey) =>
    expectWokenInTime(journey),
  );

  test.each(oneOfEachKind('ios').filter(({ kind }) => kind !== 'locked-reboot'))(
    'on iOS: $kind',
    (journey) => expectWokenInTime(journey, { platform: 'ios' }),
  );
});

describe.each([-24 * 60, -10, 10, 24 * 60])('with the phone’s clock %i minutes out', (errorMin) => {
  const needsClock = ({ kind }) => /blind-(arrival|online)|locked/.test(kind);

  test.each(oneOfEachKind(`clock${errorMin}`).filter(needsClock))(
    '$kind rings as it would with a true one',
    async (journey) => {
      const skewed = await replayJourney(journey, { clockErrorMs: errorMin * MINUTE_MS });
      expect(skewed.ups).toEqual((await replayJourney(journey)).ups);
      expect(faultsOf(journey, skewed).missed).toBe(false);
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

const neverBack = { noLocation: [[8000, 11_000]] };

test.each([
  [[], [], {}, ['missed']],
  [[10_000], [], {}, ['missed']],
  [[8199], [8199], {}, ['missed', 'early']],
  [[8199], [8199], neverBack, ['early']],
  [[8199], [], neverBack, ['missed', 'early']],
  [[8199], [8199], { noLocation: [[8000, 10_200]] }, ['missed', 'early']],
  [[8199, 10_015], [8199, 10_015], {}, ['early']],
  [[8200], [8200], {}, []],
  [[9000, 10_016], [10_016], {}, ['late']],
  [[10_016], [10_016], { lockedReboots: [100] }, []],
  [[10_241], [10_241], neverBack, ['missed']],
  [[9000, 9500, 10_000], [10_000], {}, ['overTwoRings']],
])(
  'rings at %j, up at %j, with %j, for a circle entered at 10000 and a stop at 10300: %j',
  (rings, ups, fault, names) => {
    const journey = { entersAt: 10_000, arrivesAt: 10_300, noLocation: [], lockedReboots: [] };
    const faults = faultsOf({ ...journey, ...fault }, { rings, ups });
    expect(Object.keys(faults).filter((name) => faults[name])).toEqual(names);
  },
);

import fc from 'fast-check';
import { boardAt } from '@/src/domain/board/dueTrains';
import { boardSchema } from '@/src/domain/records/board';
import { wireBoardRow } from '@/test/builders/wireLists';
import { describeWith } from '@/test/support/describeWith';
import { recordedReply } from '@/test/support/needs';
import { fetchBoard } from './board';

const DUE = '2025-10-08T22:28:00+05:30';

const adapt = async (data, code = 'ALLP') =>
  boardSchema.parse(await fetchBoard(async (_path, schema) => schema.parse(data), code));
const entryFor = async (options, due = DUE) =>
  (await adapt({ trains: [wireBoardRow('12432', due, options)] })).entries[0];

test.each([
  ['a forecast', {}],
  ['only a delay', { expectedArrivalTime: null, expectedDepartureTime: null }],
  ['a forecast that lost its day', { expectedArrivalTime: '2025-10-08T00:10:00+05:30' }],
])('a train late past midnight, given %s, is 102 min late', async (_, live) => {
  expect(await entryFor({ lateMin: 102, live })).toMatchObject({
    schTime: DUE,
    expTime: '2025-10-09T00:10:00+05:30',
    expDep: '2025-10-09T00:12:00+05:30',
    delayMin: 102,
  });
});

test.each([
  [{ type: 'upcoming' }, 0, 0],
  [{ type: 'at-station' }, -3, -3],
  [{ type: 'upcoming', delayMinutes: null }, 0, null],
  [{ type: 'not-started' }, 0, null],
  [{ type: 'scheduled' }, 0, null],
  [{ type: 'something-new' }, 0, null],
  [{ type: 'not-started' }, 780, 780],
  [{ type: 'cancelled' }, 20, null],
])('%j with a forecast %d min late has delay %p', async (live, lateMin, delayMin) => {
  expect(await entryFor({ lateMin, live })).toMatchObject({ delayMin });
});

test.each([1, 2])('a halt across midnight with day number %d is due before it', async (day) => {
  const due = '2025-10-08T23:59:00+05:30';
  expect(await entryFor({ stop: { day } }, due)).toMatchObject({ schTime: due, delayMin: 0 });
});

test('a live platform outranks the timetable’s', async () => {
  expect(await entryFor({ live: { platform: 5 } })).toMatchObject({ platform: '5' });
});

test('trains that have left or do not stop are left out', async () => {
  expect(await entryFor({ live: { type: 'departed' } })).toBeUndefined();
  expect(await entryFor({ stop: { isHalt: false } })).toBeUndefined();
});

test('a damaged row never costs the others', () => {
  const paths = Object.entries(wireBoardRow('12432', DUE)).flatMap(([part, fields]) =>
    Object.keys(fields).map((field) => [part, field]),
  );
  return fc.assert(
    fc.asyncProperty(fc.constantFrom(...paths), fc.jsonValue(), async ([part, field], value) => {
      const damaged = wireBoardRow('16345', DUE);
      damaged[part][field] = value;
      const { entries } = await adapt({ trains: [damaged, wireBoardRow('12432', DUE)] });
      expect(entries.map(({ trainNumber }) => trainNumber)).toContain('12432');
    }),
  );
});

describeWith('../shared')('the recorded board of Chennai Egmore', () => {
  test('lists three of its six trains, and no untracked one as on time', async () => {
    const { data, meta } = recordedReply('board-through-station');
    const board = { ...(await adapt(data, 'MS')), fetchedAt: meta.timestamp };
    expect(board.station).toEqual({
      code: 'MS',
      name: 'Chennai Egmore',
      lat: 13.07855,
      lng: 80.26119,
    });
    expect(boardAt(board, Date.parse(meta.timestamp)).entries).toMatchObject([
      { trainNumber: '40040', delayMin: null, platform: '11' },
      { trainNumber: '12635', delayMin: null, startsHere: true },
      {
        trainNumber: '16357',
        startDate: '2026-10-01',
        schTime: '2026-10-02T13:00:00+05:30',
        expTime: '2026-10-02T13:21:00+05:30',
        delayMin: 21,
      },
    ]);
  });
});

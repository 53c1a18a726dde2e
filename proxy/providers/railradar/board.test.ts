import fc from 'fast-check';
import { boardAt } from '@/src/domain/board/dueTrains';
import { boardSchema } from '@/src/domain/records/board';
import { addDays, istInstant, MINUTE_MS } from '@/src/domain/time';
import { wireBoardRow } from '@/test/builders/wireLists';
import { describeWith } from '@/test/support/describeWith';
import { recordedReply } from '@/test/support/needs';
import { fetchBoard } from './board';

const DUE = '2025-10-08T22:28:00+05:30';

const at = (clock) => `2025-10-08T${clock}:00+05:30`;

const adapt = async (data, code = 'ALLP', now = at('22:00')) =>
  boardSchema.parse(
    await fetchBoard(async (_path, schema) => schema.parse(data), code, Date.parse(now)),
  );
const entryFor = async (options, due = DUE, now = undefined) =>
  (await adapt({ trains: [wireBoardRow('12432', due, options)] }, 'ALLP', now)).entries[0];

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

test.each([
  ['its new departure', { expectedDepartureTime: at('13:55') }],
  ['only the delay', { expectedDepartureTime: null }],
  ['a departure that has gone by', { expectedDepartureTime: at('13:15') }],
  ['no word of its arrival', { expectedDepartureTime: at('13:55'), type: 'upcoming' }],
])('at 13:45, a train that came on time and is held, given %s, leaves late', async (_, live) => {
  const held = {
    stop: { departure: '13:15' },
    live: { type: 'at-station', delayMinutes: 40, ...live },
  };
  expect(await entryFor(held, at('13:00'), at('13:45'))).toMatchObject({
    schTime: at('13:15'),
    expTime: at('13:55'),
    expDep: at('13:55'),
    delayMin: 40,
  });
});

test('a late train that makes up time in a long halt leaves by its forecast', async () => {
  const live = { type: 'at-station', expectedDepartureTime: at('13:50') };
  const late = { lateMin: 40, stop: { departure: '13:30' }, live };
  expect(await entryFor(late, at('13:00'), at('13:45'))).toMatchObject({ delayMin: 20 });
});

test('a row with no start date gets the one that it would have had', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 0, max: 1435 }),
      fc.integer({ min: 1, max: 4 }),
      fc.nat(1800),
      fc.integer({ min: -120, max: 240 }),
      fc.constantFrom({}, { expectedArrivalTime: null, expectedDepartureTime: null }),
      async (minute, day, lateMin, dueInMin, forecast) => {
        const dueMs = Date.parse(at('00:00')) + minute * MINUTE_MS;
        const now = istInstant(dueMs + (lateMin - dueInMin) * MINUTE_MS);
        const row = { lateMin, stop: { day }, live: { ...forecast, startDate: undefined } };
        expect(await entryFor(row, dueMs, now)).toMatchObject({
          startDate: addDays('2025-10-08', 1 - day),
          schTime: istInstant(dueMs),
        });
      },
    ),
  ));

test('a row with no report at all is listed by its timetable', async () => {
  const { entries } = await adapt({ trains: [{ ...wireBoardRow(4543, DUE), live: null }] });
  expect(entries).toMatchObject([{ trainNumber: '04543', expTime: DUE, delayMin: null }]);
});

test('a call that is listed twice is shown once, with its report', async () => {
  const untracked = wireBoardRow('12432', DUE, { live: { type: 'not-started' } });
  const tracked = wireBoardRow('12432', DUE, { lateMin: 20 });
  const { entries } = await adapt({ trains: [untracked, tracked, untracked] });
  expect(entries).toMatchObject([{ delayMin: 20 }]);
});

test('a train ends at its destination even if the row gives it a departure', async () => {
  const { entries } = await adapt({ trains: [wireBoardRow('12138', DUE)] }, 'CSMT');
  expect(entries).toMatchObject([{ schDep: null, expDep: null }]);
});

test('a train said to have left at a time still ahead stays, with no report', async () => {
  const live = { type: 'departed', departedAt: at('22:30') };
  expect(await entryFor({ live })).toMatchObject({ state: 'due', delayMin: null });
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
  test('lists four of its six trains, and no untracked one as on time', async () => {
    const { data, meta } = recordedReply('board-through-station');
    const board = { ...(await adapt(data, 'MS', meta.timestamp)), fetchedAt: meta.timestamp };
    expect(board.station).toEqual({
      code: 'MS',
      name: 'Chennai Egmore',
      lat: 13.07855,
      lng: 80.26119,
    });
    expect(boardAt(board, Date.parse(meta.timestamp)).entries).toMatchObject([
      { trainNumber: '40040', delayMin: null, platform: '11' },
      { trainNumber: '40039', delayMin: null },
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

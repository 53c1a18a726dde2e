import fc from 'fast-check';
import { daysOnBoard } from '@/src/domain/between/trainList';
import { trainsBetweenSchema } from '@/src/domain/records/between';
import { wireBetweenRow } from '@/test/builders/wireLists';
import { describeWith } from '@/test/support/describeWith';
import { recordedReply } from '@/test/support/needs';
import { fetchBetween } from './between';

async function adapt(trains, from = 'NDLS', to = 'MMCT') {
  const call = async (_path, schema) => schema.parse({ trains });
  const found = await fetchBetween(call, { from, to, date: '2025-10-09' });
  return trainsBetweenSchema.parse(found).trains;
}
const numbersOf = (trains) => trains.map(({ number }) => number);

test('12432 leaves its origin on Tue, Wed and Sun, so it runs from QLN on Tue, Thu and Fri', async () => {
  const row = wireBetweenRow({
    number: '12432',
    departs: '00:05',
    durationMin: 105,
    runDays: ['tue', 'wed', 'sun'],
    from: { code: 'QLN', day: 3 },
    to: { code: 'TVC', day: 3 },
  });
  const [train] = await adapt([row], 'QLN', 'TVC');
  expect(train.runDays).toEqual([false, true, false, true, true, false, false]);
  expect(daysOnBoard(train)).toBe(0);
  expect(train.startDate).toBe('2025-10-07');
});

test('a train listed from two of the city’s stations is shown from the one asked for', async () => {
  const trains = await adapt([
    wireBetweenRow({ departs: '17:10', from: { code: 'NZM' } }),
    wireBetweenRow(),
    wireBetweenRow({ number: '12954', departs: '09:00', from: { code: 'NZM' } }),
  ]);
  expect(trains).toMatchObject([
    { number: '12954', fromCode: 'NZM' },
    { number: '12952', fromCode: 'NDLS' },
  ]);
});

test('a journey within one city does not list trains between its other stations', async () => {
  const to = { code: 'NZM', city: 'Delhi' };
  const elsewhere = wireBetweenRow({ number: '64001', to: { ...to, code: 'DEE' } });
  expect(numbersOf(await adapt([wireBetweenRow({ to }), elsewhere], 'NDLS', 'NZM'))).toEqual([
    '12952',
  ]);
});

test('two stations of one city with no train between them have none', async () => {
  const mumbai = (code) => ({ code, city: 'Mumbai' });
  const toDadar = wireBetweenRow({ from: mumbai('CSMT'), to: mumbai('DR') });
  expect(await adapt([toDadar], 'CSMT', 'MMCT')).toEqual([]);
});

test('a missing duration is worked out from the days and times', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 5000 }), async (durationMin) => {
      const row = { ...wireBetweenRow({ durationMin }), duration: null };
      const [train] = await adapt([row]);
      expect([train.durationMin, daysOnBoard(train)]).toEqual([durationMin, row.to.day - 1]);
    }),
  ));

test('a damaged row never costs the others', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('train', 'from', 'to'),
      fc.constantFrom('name', 'type', 'runDays', 'code', 'day', 'departure', 'arrival'),
      fc.jsonValue(),
      async (part, field, value) => {
        const damaged = wireBetweenRow({ number: '12954' });
        damaged[part][field] = value;
        expect(numbersOf(await adapt([damaged, wireBetweenRow()]))).toContain('12952');
      },
    ),
  ));

test('a list that cannot be read fails, and only an empty one means no trains', async () => {
  await expect(adapt([{ trainNo: '12952' }])).rejects.toThrow('No row could be read');
  await expect(adapt(undefined)).rejects.toThrow();
  expect(await adapt([])).toEqual([]);
});

describeWith('../shared')('recorded replies', () => {
  test('24 trains from Mumbai to Pune, typed and with classes unknown', async () => {
    const trains = await adapt(recordedReply('between-24-trains').data.trains, 'CSMT', 'PUNE');
    expect(trains).toHaveLength(24);
    expect(trains[0]).toMatchObject({
      number: '01013',
      type: 'Special',
      departs: '00:30',
      arrives: '03:55',
      durationMin: 205,
      distanceKm: 191,
      runDays: [false, false, false, false, false, true, false],
      classes: null,
    });
    expect(new Set(trains.map(({ type }) => type))).toEqual(
      new Set(['Special', 'Superfast', 'Express', 'VandeBharat', 'Mail']),
    );
  });

  test('journeys over one midnight and over two', async () => {
    const trains = await adapt(recordedReply('between-multi-day').data.trains, 'CSMT', 'NDLS');
    expect(trains.map((train) => [train.type, train.durationMin, daysOnBoard(train)])).toEqual([
      ['Mail', 1550, 1],
      ['Express', 1680, 2],
    ]);
  });
});

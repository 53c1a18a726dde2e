import { adaptSchedule } from '@/test/live/adapted';
import { october, reported, reversing, scheduleOf } from '@/test/live/trains';
import { journeyBoardingOn, journeyParams, journeyStops, journeySummary } from './journey';

const clocks = (found) => found && `${found.from.schDep} ${found.to.schArr}`;

describe('a station called at twice', () => {
  test.each([
    ['HG', 'AKOR', '22:55 23:15'],
    ['HG', 'SUR', '21:42 22:05'],
    ['BJP', 'HG', '19:30 21:40'],
    ['SUR', 'HG', '22:25 22:53'],
    [null, 'HG', '19:30 21:40'],
    ['HG', null, '21:42 23:15'],
    [null, null, '19:30 23:15'],
    ['SUR', 'BJP', null],
    ['AKOR', null, null],
    [null, 'BJP', null],
    ['PUNE', 'SUR', null],
  ])('from %s to %s is %s', async (fromCode, toCode, expected) => {
    const { stops } = await scheduleOf(reversing);
    expect(clocks(journeyStops(stops, { fromCode, toCode }))).toBe(expected);
  });

  test('named alone, it is the second call once the train is seen past the first', async () => {
    const live = await reported(reversing, '08', '08T22:10');
    expect(clocks(journeyStops(live.stops, { toCode: 'HG' }, live))).toBe('19:30 22:53');
    const ticket = { fromCode: 'BJP', toCode: 'HG' };
    expect(clocks(journeyStops(live.stops, ticket, live))).toBe('19:30 21:40');
  });

  test('the clock alone never rules the first call out', async () => {
    const live = await reported(reversing, '08', '08T22:10', { trackingMode: 'simulated' });
    expect(clocks(journeyStops(live.stops, { toCode: 'HG' }, live))).toBe('19:30 21:40');
  });
});

test('a ticket from Alappuzha on 8 Oct is on the run of the 7th', async () => {
  const { stops } = await adaptSchedule();
  expect(journeyBoardingOn(stops, '2025-10-08', { fromCode: 'ALLP', toCode: 'TVC' })).toEqual({
    startDate: '2025-10-07',
    departsAtMs: october('08T22:30'),
    arrivesAtMs: october('09T01:50'),
  });
});

test('run days are those at the boarding station', async () => {
  expect(journeySummary(await adaptSchedule(), { fromCode: 'QLN' })).toMatchObject({
    departs: '00:05',
    durationMin: 105,
    distanceKm: 64,
    runDays: [false, true, false, true, true, false, false],
  });
});

test('a link holds only the stations that are known', () => {
  const run = { trainNumber: '12951', startDate: '2025-10-08' };
  expect(journeyParams({ ...run, fromCode: null, toCode: 'KOTA' })).toEqual({
    train: '12951',
    date: '2025-10-08',
    to: 'KOTA',
  });
});

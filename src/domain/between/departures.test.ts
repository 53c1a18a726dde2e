import { istInstant, istMoment, MINUTE_MS } from '../time';
import { departureOf, earlierDepartures, nextDepartures, timedTrain } from './departures';

const DATE = '2027-01-07';
const at = (clock) => istMoment(DATE, clock);
const NOW_MS = at('18:00');

const train = (departs) =>
  timedTrain(
    {
      number: '12952',
      startDate: DATE,
      fromCode: 'NDLS',
      toCode: 'KOTA',
      departs,
      durationMin: 60,
    },
    DATE,
  );
function entry(clock, delayMin, more = {}) {
  const [schDep, expDep] = [0, delayMin].map((minutes) =>
    istInstant(at(clock) + minutes * MINUTE_MS),
  );
  return {
    trainNumber: '12952',
    schTime: schDep,
    expTime: expDep,
    schDep,
    expDep,
    delayMin,
    platform: '3',
    state: 'due',
    ...more,
  };
}
const board = (lists) => ({
  station: { code: 'NDLS' },
  entries: [],
  fetchedAt: istInstant(NOW_MS),
  ...lists,
});
const listed = (kind, more = {}) => ({
  kinds: [kind],
  skippedCodes: [],
  rescheduledTo: null,
  notices: [],
  ...more,
});
const standing = (departs, news = {}) =>
  departureOf(
    train(departs),
    { board: news.board ?? null, findDisruption: () => news.listed ?? null },
    NOW_MS,
  );

const late = { entries: [entry('17:30', 45)] };
const left = { departed: [{ trainNumber: '12952', schDep: istInstant(at('17:30')) }] };

test.each([
  ['no news, before its time', '18:20', {}, { state: 'ahead', delayMin: null, platform: null }],
  ['no news, in its minute', '18:00', {}, { state: 'ahead' }],
  ['no news, after its time', '17:30', {}, { state: 'pastDue' }],
  ['a board that does not list it', '17:30', { board: board({}) }, { state: 'pastDue' }],
  ['a board that saw it leave', '17:30', { board: board(left) }, { state: 'departed' }],
  [
    'a delay',
    '17:30',
    { board: board(late) },
    { state: 'ahead', delayMin: 45, expectedMs: at('18:15'), platform: '3' },
  ],
  [
    'a delay beyond the board’s two hours',
    '17:30',
    { board: board({ later: [entry('17:30', 200)] }) },
    { state: 'ahead', delayMin: 200 },
  ],
  [
    'an untracked row',
    '18:20',
    { board: board({ entries: [entry('18:20', null)] }) },
    { delayMin: null, platform: '3' },
  ],
  [
    'an old board',
    '17:30',
    { board: board({ ...late, fetchedAt: istInstant(at('17:00')) }) },
    { state: 'pastDue', delayMin: null },
  ],
  [
    'another station’s board',
    '17:30',
    { board: board({ ...late, station: { code: 'NZM' } }) },
    { platform: null },
  ],
  [
    'a second call at the station',
    '18:40',
    { board: board({ ...left, entries: [entry('18:40', 5)] }) },
    { state: 'ahead', delayMin: 5 },
  ],
  [
    'the run before it on the board',
    '18:20',
    { board: board({ entries: [entry('06:00', 750)] }) },
    { delayMin: null },
  ],
  ['a cancellation', '18:20', { listed: listed('cancelled') }, { state: 'cancelled' }],
  [
    'a diversion past its destination',
    '18:20',
    { listed: listed('diverted', { skippedCodes: ['KOTA'] }) },
    { state: 'cancelled' },
  ],
  [
    'a start put off until tonight',
    '06:00',
    { listed: listed('rescheduled', { rescheduledTo: istInstant(at('19:00')) }) },
    { state: 'ahead', expectedMs: null },
  ],
  [
    'a late start from an origin far up the line',
    '17:00',
    {
      listed: listed('rescheduled', {
        rescheduledTo: istInstant(at('12:00')),
        rescheduledByMin: 300,
      }),
    },
    { state: 'ahead', expectedMs: at('22:00') },
  ],
  [
    'a short postponement that is long over',
    '09:00',
    { listed: listed('rescheduled', { rescheduledByMin: 30 }) },
    { state: 'pastDue', expectedMs: at('09:30') },
  ],
  [
    'a start put off with no new time',
    '17:00',
    { listed: listed('rescheduled') },
    { state: 'ahead', dueMs: null, expectedMs: null },
  ],
])('at 18:00, a train with %s', (_, departs, news, expected) => {
  expect(standing(departs, news)).toMatchObject(expected);
});

describe('a day with a late train and a cancelled one', () => {
  const day = [
    standing('01:00'),
    standing('09:00'),
    standing('17:30', { board: board({ entries: [entry('17:30', 90)] }) }),
    standing('17:45'),
    standing('18:20', { listed: listed('cancelled') }),
    standing('18:40'),
    standing('23:00'),
  ];
  const clocks = (departures) => [...departures].map((each) => each.train.departs);

  test('opens with all folded away that have gone, but one that may only be late', () => {
    expect(clocks(earlierDepartures(day, NOW_MS))).toEqual(['01:00', '09:00']);
    expect(clocks(earlierDepartures([day[1], day[6]], NOW_MS))).toEqual(['09:00']);
    expect(clocks(earlierDepartures(day.slice(0, 2), NOW_MS))).toEqual(['01:00']);
  });

  test('has its next trains in the order that they will leave', () => {
    expect(clocks(nextDepartures(day, 3, NOW_MS))).toEqual(['18:20', '18:40', '17:30']);
  });
});

import {
  latestStartDate,
  likeliestStartDate,
  overdueStartDate,
  runChoices,
  withShownRun,
} from './runs';

const DAILY = Array(7).fill(true);
const vivek = { departs: '19:35', durationMin: 74 * 60 + 20, runDays: DAILY };
const overnight = { departs: '17:00', durationMin: 15 * 60 + 32, runDays: DAILY };
const rajdhani = {
  departs: '06:16',
  durationMin: 43 * 60 + 34,
  runDays: [false, true, true, false, false, false, true],
};
const on9Oct = (clock) => Date.parse(`2025-10-09T${clock}+05:30`);
const summary = (choices) =>
  choices.map(({ startDate, state }) => `${startDate.slice(8)} ${state}`);

test('a train that arrives on day 4 offers the run of three days ago', () => {
  expect(summary(runChoices(vivek, on9Oct('12:00')))).toEqual([
    '06 running',
    '07 running',
    '08 running',
    '09 notStarted',
  ]);
});

test('a long run stays on offer past midnight, as it may be late', () => {
  expect(runChoices(vivek, on9Oct('01:00'))[0].startDate).toBe('2025-10-05');
});

test('today is the day in India, wherever the phone is', () => {
  expect(summary(runChoices(rajdhani, Date.parse('2025-10-08T19:00Z')))).toEqual([
    '07 running',
    '08 running',
    '09 noRun',
  ]);
});

test('three days are offered before the timetable is known', () => {
  expect(summary(runChoices(null, on9Oct('12:00')))).toEqual([
    '07 unknown',
    '08 unknown',
    '09 unknown',
  ]);
});

test('the run on screen is always a choice, in its reported state', () => {
  const choices = runChoices(overnight, on9Oct('12:00'));
  expect(summary(withShownRun(choices, '2025-10-08', 'running'))[1]).toBe('08 running');
  expect(summary(withShownRun(choices, '2025-10-12')).at(-1)).toBe('12 unknown');
});

test.each([
  ['03:00', '2025-10-08'],
  ['09:30', '2025-10-08'],
  ['12:00', '2025-10-09'],
  ['17:30', '2025-10-09'],
])('at %s an overnight train opens on the run of %s', (clock, startDate) => {
  expect(likeliestStartDate(overnight, on9Oct(clock))).toBe(startDate);
});

test('the latest run is never the one just refused', () => {
  expect(latestStartDate(rajdhani.runDays, '2025-10-09', on9Oct('12:00'))).toBe('2025-10-08');
  expect(latestStartDate(rajdhani.runDays, '2025-10-08', on9Oct('12:00'))).toBe('2025-10-07');
  expect(latestStartDate(Array(7).fill(false), '2025-10-09', on9Oct('12:00'))).toBeNull();
});

test('of several runs under way, the one with a marked stop opens, or else the newest', () => {
  expect(likeliestStartDate(vivek, on9Oct('12:00'))).toBe('2025-10-08');
  expect(likeliestStartDate(vivek, on9Oct('12:00'), ['2025-10-02', '2025-10-06'])).toBe(
    '2025-10-06',
  );
});

test('a run past its time is not called finished while it may only be late', () => {
  expect(summary(runChoices(overnight, on9Oct('12:00')))[1]).toBe('08 unknown');
  expect(summary(runChoices(overnight, on9Oct('21:00')))[1]).toBe('08 arrived');
});

test.each([
  ['03:00', [], null],
  ['14:00', [], '2025-10-08'],
  ['18:00', [], null],
  ['18:00', ['2025-10-08'], '2025-10-08'],
  ['21:00', ['2025-10-08'], null],
])('at %s, with %j marked, the overdue run to ask about is %s', (clock, marked, startDate) => {
  expect(overdueStartDate(overnight, on9Oct(clock), marked)).toBe(startDate);
});

import { adaptSchedule } from '@/test/live/adapted';
import { fourDays, october, overnight, reported, scheduleOf } from '@/test/live/trains';
import { runChoices, runDaysAround, runsToCome } from './nearbyRuns';

const summary = (choices) =>
  choices
    .map(({ startDate, runs, state }) => `${startDate.slice(8)} ${runs ? state.stage : 'none'}`)
    .join(', ');

test('a train that arrives on day 4 offers the run of three days ago', async () => {
  expect(summary(runChoices(await scheduleOf(fourDays), {}, october('09T12:00')))).toBe(
    '06 underWay, 07 underWay, 08 underWay, 09 upcoming',
  );
});

test('a long run stays on offer past midnight, as it may be late', async () => {
  expect(summary(runChoices(await scheduleOf(fourDays), {}, october('09T01:00')))).toMatch(
    /^05 overdue/,
  );
});

test('today is the day in India, wherever the phone is', async () => {
  expect(summary(runChoices(await adaptSchedule(), {}, Date.parse('2025-10-08T19:00Z')))).toBe(
    '07 underWay, 08 underWay, 09 none',
  );
});

test('the chosen run is always offered, and a report outranks the timetable', async () => {
  const reports = [await reported(overnight, '08', '09T12:00', { lateMin: 300 })];
  const known = { reports, chosenDate: '2025-10-12' };
  expect(summary(runChoices(await scheduleOf(overnight), known, october('09T12:00')))).toBe(
    '07 overdue, 08 underWay, 09 upcoming, 12 upcoming',
  );
});

test('the runs to come leave out rest days, and reach a weekly train’s next run', async () => {
  expect(summary(runsToCome(await adaptSchedule(), { toCode: 'KOTA' }, october('09T12:00')))).toBe(
    '08 overdue, 12 upcoming, 14 upcoming, 15 upcoming',
  );
});

test('the runs offered for a refused day never include it', async () => {
  const { runDays } = (await adaptSchedule()).train;
  expect(runDaysAround(runDays, ['2025-10-08'], october('09T12:00'))).toEqual({
    latest: '2025-10-07',
    next: '2025-10-12',
  });
  expect(runDaysAround(Array(7).fill(false), [], october('09T12:00'))).toEqual({});
});

import { adaptSchedule } from '@/test/live/adapted';
import { fourDays, october, overnight, reported, scheduleOf } from '@/test/live/trains';
import { timetableOf } from '@/test/timetable/smallFeed';
import { timetableSchedule } from '../timetable/schedule';
import { likeliestRun } from './choice';

const MUMBAI = { lat: 19.05, lng: 72.9 };

/** The start day, and the day in doubt after a question mark. */
async function pick(train, now, clues = {}) {
  const { startDate, doubtDate } = likeliestRun(await scheduleOf(train), clues, october(now));
  return [startDate, doubtDate].flatMap((date) => date?.slice(8) ?? []).join(' ?');
}
const marked = (...days) => ({ markedDates: days.map((day) => `2025-10-${day}`) });

describe('from the time alone', () => {
  test.each([
    ['03:00', '08'],
    ['09:30', '08 ?08'],
    ['12:00', '09 ?08'],
    ['17:30', '09'],
  ])('at %s an overnight train is the run of %s', async (clock, expected) => {
    expect(await pick(overnight, `09T${clock}`)).toBe(expected);
  });

  test.each([
    [0, '09'],
    [420, '08'],
  ])('a report of %d min late settles the doubt for the %sth', async (lateMin, expected) => {
    const reports = [await reported(overnight, '08', '09T15:00', { lateMin })];
    expect(await pick(overnight, '09T15:00', { reports })).toBe(expected);
  });

  test('a weekly train with no run about falls back on today', async () => {
    const { startDate } = likeliestRun(await adaptSchedule(), {}, october('11T20:00'));
    expect(startDate).toBe('2025-10-11');
  });
});

describe('of several runs under way', () => {
  test.each([
    ['the newest', {}, '08'],
    ['the marked one', marked('02', '06'), '06'],
    ['one marked for this evening', marked('09'), '09'],
    ['not one marked for next week', marked('14'), '08'],
    ['the next to reach the station', { toCode: 'VSKP' }, '07 ?06'],
    ['the next to leave the station', { fromCode: 'NJP', toCode: 'VSKP', ...marked('08') }, '08'],
  ])('%s', async (_, clues, expected) => {
    expect(await pick(fourDays, '09T12:00', clues)).toBe(expected);
  });

  test('the one whose report is on the phone', async () => {
    const reports = [await reported(fourDays, '08', '09T14:00')];
    expect(await pick(fourDays, '09T20:30', { reports })).toBe('08');
  });
});

test('a marked run long past its time is asked about before the next is taken', async () => {
  expect(await pick(overnight, '09T18:00', marked('08'))).toBe('09 ?08');
});

describe('from a position', () => {
  test('in Mumbai at 13:00, the train to Delhi is today’s', async () => {
    const reports = [await reported(overnight, '08', '09T13:00', { lateMin: 400 })];
    const clues = { toCode: 'NDLS', position: MUMBAI };
    expect(await pick(overnight, '09T13:00', clues)).toBe('09 ?08');
    expect(await pick(overnight, '09T13:00', { ...clues, reports })).toBe('09');
  });

  test('a place far from the route, or past the destination, says nothing', async () => {
    for (const position of [
      { lat: 13, lng: 80 },
      { lat: 28.6, lng: 77.2 },
    ])
      expect(await pick(overnight, '09T01:00', { toCode: 'KOTA', position })).toBe('08 ?07');
  });

  test.each([
    ['at the origin just before it leaves', '09T16:45', 0, '08', /^09/],
    ['on its second day', '09T03:00', 900, '09', /^08/],
    ['thirteen hours late', '09T11:00', 450, '09', /^08/],
    ['a little early', '09T21:40', 500, '08', /^09/],
  ])('on board %s', async (_, now, ridingAtKm, shown, expected) => {
    expect(await pick(overnight, now, { ridingAtKm, ...marked(shown) })).toMatch(expected);
  });

  test('on board a run that is reported a day late', async () => {
    const reports = [await reported(overnight, '08', '09T21:00', { lateMin: 1430 })];
    expect(await pick(overnight, '09T21:00', { ridingAtKm: 390, reports, ...marked('08') })).toBe(
      '08',
    );
  });

  test('never on board a run that is reported somewhere else', async () => {
    const reports = [await reported(overnight, '09', '09T21:00', { lateMin: 300 })];
    expect(
      await pick(overnight, '09T21:00', { ridingAtKm: 300, reports, ...marked('09') }),
    ).toMatch(/^08/);
  });
});

test('a special has no run before its first date, whatever its run days say', () => {
  const special = {
    number: '06001',
    dates: '20270108-20270228',
    halts: 'SBC 22:00 0, MAS 28:00 354',
  };
  const schedule = timetableSchedule(timetableOf([special]), '06001', '2027-01-08');
  const nowMs = Date.parse('2027-01-08T02:00+05:30');
  expect(likeliestRun(schedule, {}, nowMs)).toEqual({ startDate: '2027-01-08', doubtDate: null });
});

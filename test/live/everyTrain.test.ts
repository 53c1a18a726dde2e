import { hasPosition } from '@/src/domain/geo';
import { statusOnBoard } from '@/src/domain/live/onBoard';
import { NEW_RIDE, withFix } from '@/src/domain/live/ride';
import { likeliestRun } from '@/src/domain/run/choice';
import { runDaysAround } from '@/src/domain/run/nearbyRuns';
import { runStatus } from '@/src/domain/run/status';
import { unpackRows } from '@/src/domain/stations/packedRows';
import { istMoment, MINUTE_MS } from '@/src/domain/time';
import { timetableTrainRows } from '@/src/domain/timetable/names';
import { timetableSchedule } from '@/src/domain/timetable/schedule';
import { describeWith } from '../support/describeWith';
import { wholeTimetable } from '../timetable/wholeFeed';

const TODAY = '2027-01-08';
const LATE_MIN = 25;

/** Opens the train with no date and no signal, and says "I'm on board" at a halt. */
function statusAt(schedule, startDate, halt) {
  const atMs =
    istMoment(startDate, schedule.train.departs) + (halt.elapsedMin + LATE_MIN) * MINUTE_MS;
  const { reading } = withFix(
    NEW_RIDE,
    { ...halt, atMs, accuracyM: 20, speedKmh: null },
    schedule.path,
  );
  const markedDates = [likeliestRun(schedule, {}, atMs).startDate];
  const ridden = likeliestRun(schedule, { ridingAtKm: reading.km, markedDates }, atMs);
  return statusOnBoard(schedule, runStatus({ ...ridden, schedule }, atMs), reading);
}

describeWith('../shared')('one real train in twenty', () => {
  test('gives its run and its delay from a single position', async () => {
    const timetable = await wholeTimetable();
    const trains = unpackRows(timetableTrainRows(timetable, TODAY)).filter(
      (_, at) => at % 20 === 0,
    );
    const delays = trains.flatMap(({ id }) => {
      const schedule = timetableSchedule(timetable, id, TODAY);
      const startDate = runDaysAround(
        schedule.train.runDays,
        schedule.exceptionDates ?? [],
        istMoment(TODAY),
      ).latest;
      if (!startDate) return [];
      const halts = schedule.path.filter((place) => place.isHalt && hasPosition(place));
      return [halts[0], halts[halts.length >> 1], halts.at(-2)].filter(Boolean).map((halt) => {
        const status = statusAt(schedule, startDate, halt);
        expect([id, status.startDate]).toEqual([id, startDate]);
        return status.delayMin;
      });
    });
    // Where a route doubles back, one position cannot tell the two passes apart.
    expect(
      delays.filter((delayMin) => delayMin === LATE_MIN).length / delays.length,
    ).toBeGreaterThan(0.99);
  }, 60_000);
});

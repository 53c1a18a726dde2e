import { addDays } from '@/src/domain/time';
import { timetableBetween } from '@/src/domain/timetable/between';
import { timetableSchedule } from '@/src/domain/timetable/schedule';
import { describeWith } from '../support/describeWith';
import { recordedReply } from '../support/needs';
import { wholeTimetable } from './wholeFeed';

const RECORDED_ON = '2026-10-02';
const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

const dataOf = (...names) => names.map((name) => recordedReply(name).data);
const isRegular = ({ number }) => !number.startsWith('0');
const schedules = () => dataOf('schedule-overnight', 'schedule-same-day');
const lists = () => dataOf('between-24-trains', 'between-multi-day');
const boards = () => dataOf('station-trains', 'board-through-station');
const runs = () =>
  dataOf('live-running', 'live-running-halts-only', 'live-not-started', 'live-completed');

/** Each timetabled time of a regular train in the recordings, once. */
function recordedTimes() {
  const calls = [
    ...schedules().flatMap(({ train, route }) =>
      route
        .filter((row) => row.isHalt)
        .map((row) => ({ ...row, ...row.station, number: train.number })),
    ),
    ...runs().flatMap(({ trainNumber, route }) =>
      route
        .filter((row) => row.isHalt)
        .map((row) => ({
          number: trainNumber,
          code: row.stationCode,
          arrival: row.scheduledArrival?.slice(11, 16),
          departure: row.scheduledDeparture?.slice(11, 16),
        })),
    ),
    ...lists().flatMap(({ trains }) =>
      trains.flatMap(({ train, from, to }) =>
        [from, to].map((end) => ({ ...end, number: train.number })),
      ),
    ),
    ...boards().flatMap(({ station, trains }) =>
      trains.map(({ train, stop }) => ({ ...stop, code: station.code, number: train.number })),
    ),
  ];
  const times = calls.filter(isRegular).flatMap(({ number, code, arrival, departure }) => [
    { number, code, field: 'schArr', clock: arrival },
    { number, code, field: 'schDep', clock: departure },
  ]);
  return [
    ...new Map(
      times.filter(({ clock }) => clock).map((time) => [JSON.stringify(time), time]),
    ).values(),
  ];
}

describeWith('../shared')("the timetable beside the provider's recorded replies", () => {
  let timetable;
  beforeAll(async () => (timetable = await wholeTimetable()));
  const scheduleOf = (number) => timetableSchedule(timetable, number, RECORDED_ON);

  test('has every time of a regular train to the minute', () => {
    const differing = recordedTimes().filter(
      ({ number, code, field, clock }) =>
        scheduleOf(number)?.stops.find((stop) => stop.stationCode === code)?.[field] !== clock,
    );
    expect(recordedTimes()).toHaveLength(422);
    expect(differing).toEqual([]);
  });

  test('has the same run days', () => {
    const listed = [...lists(), ...boards()].flatMap(({ trains }) => trains);
    const trains = new Map([...schedules(), ...listed].map(({ train }) => [train.number, train]));
    const regular = [...trains.values()].filter(isRegular);
    const differing = regular.filter(
      ({ number, runDays }) =>
        String(scheduleOf(number)?.train.runDays) !==
        String(WEEKDAYS.map((day) => runDays.includes(day))),
    );
    expect(regular).toHaveLength(189);
    expect(differing).toEqual([]);
  });

  test('lists every regular train from Mumbai to Pune', () => {
    const week = [0, 1, 2, 3, 4, 5, 6].flatMap(
      (day) =>
        timetableBetween(timetable, { from: 'CSMT', to: 'PUNE', date: addDays(RECORDED_ON, day) })
          .trains,
    );
    const recorded = lists()[0]
      .trains.map(({ train }) => train)
      .filter(isRegular);
    expect(week.map(({ number }) => number)).toEqual(
      expect.arrayContaining(recorded.map(({ number }) => number)),
    );
  });
});

import { readFileSync } from 'node:fs';
import { timetableBetween } from '@/src/domain/timetable/between';
import { openTimetable } from '@/src/domain/timetable/file';
import { FORMAT_VERSION } from '@/src/domain/timetable/layout';
import { timetableTrainRows } from '@/src/domain/timetable/names';
import { timetableSchedule } from '@/src/domain/timetable/schedule';

// Devices keep the files that they download. If a change of layout breaks this test, leave the file
// as it is: raise FORMAT_VERSION, and save `smallTimetableBytes()` under the new number.
test('a timetable packed when its format was new still reads the same', () => {
  const timetable = openTimetable(readFileSync(`test/stored/timetable-${FORMAT_VERSION}.bin`));
  const date = '2027-01-11';
  const { train, stops, path } = timetableSchedule(timetable, '20698', date);

  expect(train).toMatchObject({
    type: 'VandeBharat',
    runDays: [true, true, false, true, true, true, true],
  });
  expect(
    stops.map((stop) => [stop.stationCode, stop.schArr, stop.schDep, stop.distanceKm]),
  ).toEqual([
    ['MYS', null, '06:00', 0],
    ['SBC', '07:45', '07:50', 138],
    ['KPD', '10:30', '10:32', 367],
    ['MAS', '12:15', null, 497],
  ]);
  expect(path.filter(({ isHalt }) => !isHalt)).toMatchObject([
    { code: 'JTJ', km: 283, lat: expect.closeTo(12.57, 1) },
    { code: 'AJJ', km: 428, lng: expect.closeTo(79.67, 1) },
  ]);
  expect(timetableSchedule(timetable, '16598', date).timetable).toEqual({
    month: '2026-08',
    isOlder: true,
  });
  expect(timetableBetween(timetable, { from: 'KPD', to: 'MAS', date }).trains).toMatchObject([
    { number: '12698', type: 'Mail' },
    { number: '66098', type: 'EMU' },
    { number: '20698' },
  ]);
  expect(timetableTrainRows(timetable, date)).toContain(
    '\n12898|Godhuli Superfast Express|MAS|HWH|Godhuli Express | ',
  );
});

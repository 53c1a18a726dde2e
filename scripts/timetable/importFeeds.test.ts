import fc from 'fast-check';
import { unpackRows } from '@/src/domain/stations/packedRows';
import { openTimetable } from '@/src/domain/timetable/file';
import { timetableStationRows, timetableTrainRows } from '@/src/domain/timetable/names';
import { startsOn, timetableSchedule } from '@/src/domain/timetable/schedule';
import { feedTables, zipOf } from '@/test/timetable/gtfs';
import { SMALL_FEED } from '@/test/timetable/smallFeed';
import { importFeeds } from './importFeeds';

const MONDAY = '2027-01-11';
const clean = feedTables(SMALL_FEED);

function imported(...editions) {
  const { bytes, report } = importFeeds(
    editions.map((tables) => ({ name: 'feed.zip', zip: zipOf(tables) })),
  );
  const timetable = openTimetable(bytes);
  return {
    timetable,
    report: Object.fromEntries(Object.entries(report).map(([finding, ids]) => [finding, [...ids]])),
    schedule: (number, date = MONDAY) => timetableSchedule(timetable, number, date),
    starts: (number, ...dates) => dates.map((date) => startsOn(timetable, number, date)),
  };
}
const edited = (file, from, to) => ({ ...clean, [file]: clean[file].replace(from, to) });
const everyTable = (change) =>
  Object.fromEntries(Object.entries(clean).map(([file, text]) => [file, change(text)]));
const eachRow = (change) => (text) => text.trim().split('\n').map(change).join('\n');

test.each([
  [
    'Windows line ends and a byte order mark',
    everyTable((text) => `\ufeff${text.replaceAll('\n', '\r\n')}`),
  ],
  ['quoted cells', everyTable(eachRow((row) => `"${row.replaceAll(',', '","')}"`))],
  ['padded cells', everyTable((text) => text.replaceAll(',', ' , '))],
  ['empty rows', everyTable((text) => text.replaceAll('\n', '\n\n,,\n'))],
  ['other column orders', everyTable(eachRow((row) => row.split(',').reverse().join()))],
  [
    'rows reversed and repeated',
    everyTable((text) =>
      text.replace(/\n(.*)\n$/s, (all, rows) => `\n${rows.split('\n').reverse().join('\n')}${all}`),
    ),
  ],
  ['short times', edited('stop_times.txt', /\b0?(\d+:\d\d):00/g, '$1')],
  [
    'a folder inside the zip',
    Object.fromEntries(Object.entries(clean).map(([file, text]) => [`gtfs/${file}`, text])),
  ],
  ['no calendar, but ids that spell the days', { ...clean, 'calendar.txt': undefined }],
])('a feed with %s gives the same file', (_, tables) => {
  expect(imported(tables).timetable.edition.id).toBe(imported(clean).timetable.edition.id);
});

test.each(
  [
    [
      edited('stop_times.txt', '24:50:00', '24:70:00'),
      'stop_times.txt, row 3: arrival_time is "24:70:00". Write a time',
    ],
    [
      edited('stop_times.txt', '24:50:00', '00:50:00'),
      'stop_times.txt, row 3: the time goes backwards',
    ],
    [
      edited('stop_times.txt', ',JTJ,', ',XYZ,'),
      'stop_times.txt, row 3: stop_id is "XYZ". It is not in stops.txt',
    ],
    [
      edited('stop_times.txt', ',KPD,3', ',KPD,2'),
      'stop_times.txt, row 4: row 3 has the same trip and stop_sequence',
    ],
    [
      edited('stop_times.txt', ',2,145', ',2,145000'),
      'stop_times.txt, row 3: shape_dist_traveled is "145000". Write km',
    ],
    [
      edited('stop_times.txt', ',2,145', ',2,"1,450"'),
      'row 3: shape_dist_traveled is "1,450". Write a plain number',
    ],
    [
      edited('stop_times.txt', ',2,145', ',2'),
      'stop_times.txt, row 3: it has 5 cells, and the header has 6',
    ],
    [edited('stops.txt', 'JOLAR', '"JOLAR'), 'stops.txt, row 3: Quoted field unterminated'],
    [edited('stops.txt', /,/g, ';'), 'stops.txt, row 1: the header lacks stop_id'],
    [
      edited('stops.txt', 'JTJ,', 'SBC,'),
      'stops.txt, row 3: an earlier row says something else about "SBC"',
    ],
    [
      edited('calendar.txt', ',20200101,', ',01/02/2020,'),
      'calendar.txt, row 2: start_date is "01/02/2020"',
    ],
    [edited('calendar.txt', ',1,', ',yes,'), 'calendar.txt, row 2: monday is "yes". Write 0 or 1'],
    [
      edited('trips.txt', /Mon-Thu_[\d-]+/, 'weekly'),
      'trips.txt, row 6: service_id is "weekly". It is not in calendar.txt',
    ],
    [everyTable((text) => text.replaceAll('06598', '6598')), 'trips.txt, row 9: trip_id is "6598"'],
    [edited('stop_times.txt', /\n.*/s, ''), 'trips.txt and stop_times.txt have no passenger train'],
    [
      edited('feed_info.txt', /$/, 'Total,20260830'),
      'feed_info.txt, row 3: an earlier row says something else',
    ],
    [{ ...clean, 'stops.txt': '' }, 'stops.txt is empty'],
    [{ ...clean, 'stops.txt': undefined }, 'the zip has no stops.txt'],
    [
      { ...clean, 'frequencies.txt': 'trip_id,headway_secs\n66098,600' },
      'frequencies.txt, row 2: trains given by headway',
    ],
  ].map((pair) => pair.reverse()),
)('refuses a broken feed: %s', (message, tables) => {
  expect(() => imported(tables)).toThrow(message);
});

test('refuses a feed that cannot fit, at the first row too many', () => {
  const zips = [{ name: 'feed.zip', zip: zipOf(clean) }];
  expect(() => importFeeds(zips, 30)).toThrow(
    'feed.zip: stop_times.txt, row 12: no more than 10 halts fit',
  );
  expect(() => importFeeds(zips, 300)).toThrow(
    /feed.zip: stop_times.txt has too many halts.* the limit is 300/,
  );
});

test('a zip with a damaged byte is refused by name, or read as it was', () => {
  const zip = zipOf(clean);
  const contentsOf = (bytes) =>
    openTimetable(importFeeds([{ name: 'feed.zip', zip: bytes }]).bytes).sections.trips.join();
  const expected = contentsOf(zip);
  fc.assert(
    fc.property(fc.nat(zip.length - 1), fc.integer({ min: 1, max: 255 }), (place, bits) => {
      const damaged = Buffer.from(zip);
      damaged[place] ^= bits;
      let outcome;
      try {
        outcome = contentsOf(damaged);
      } catch ({ message }) {
        outcome = message.slice(0, 9);
      }
      expect([expected, 'feed.zip:']).toContain(outcome);
    }),
  );
});

describe('dates', () => {
  const halts = 'SBC 06:00, MAS 12:00';

  test('calendar_dates adds and removes runs, and can stand alone', () => {
    const tables = feedTables([
      { number: '12001', days: 'Mon', halts },
      { number: '12002', days: 'Sun', halts },
    ]);
    const { starts, schedule } = imported({
      ...tables,
      'trips.txt': tables['trips.txt'].replace(/Sun_[\d-]+/, 'festival'),
      'calendar_dates.txt': `service_id,date,exception_type
        Mon_20200101-20991231,20270111,2
        Mon_20200101-20991231,20270112,1
        festival,20270114,1`,
    });
    expect(starts('12001', MONDAY, '2027-01-12', '2027-01-18', '2027-01-19')).toEqual([
      false,
      true,
      true,
      false,
    ]);
    expect(starts('12002', '2027-01-14', '2027-01-21')).toEqual([true, false]);
    expect(schedule('12002').train.runDays).toEqual([
      false,
      false,
      false,
      true,
      false,
      false,
      false,
    ]);
  });

  test('a regular train outlives its dates with older times, and a special does not', () => {
    const { timetable, schedule, starts, report } = imported(clean);
    expect(
      ['2026-09-15', '2026-09-16'].map((date) => schedule('16598', date).timetable.isOlder),
    ).toEqual([false, true]);
    expect(starts('16598', MONDAY)).toEqual([true]);
    expect(starts('06598', '2026-07-31', '2026-09-27', '2026-09-28')).toEqual([false, true, false]);
    expect(schedule('06598')).toBeNull();
    expect(timetableTrainRows(timetable, MONDAY)).not.toContain('06598');
    expect(report).toEqual({ outlivesDates: ['16598'] });
  });

  test('a train with new times from a date has one set on each day', () => {
    const { schedule } = imported(
      feedTables([
        { number: '12001', dates: '20260101-20261231', halts },
        { number: '12001', dates: '20270101-20270630', halts: 'SBC 07:00, MAS 13:00' },
      ]),
    );
    expect(
      ['2026-12-31', '2027-01-01', '2027-07-01'].map(
        (date) => schedule('12001', date).train.departs,
      ),
    ).toEqual(['06:00', '07:00', '07:00']);
  });

  test('a renumbered train ends when its successor begins', () => {
    const { starts, report } = imported(
      feedTables([
        { number: '22001', dates: '20260101-20261011', halts },
        { number: '19001', dates: '20261012-20270830', halts },
      ]),
    );
    expect([...starts('22001', MONDAY), ...starts('19001', MONDAY)]).toEqual([false, true]);
    expect(report).toEqual({ renumbered: ['22001'] });
  });

  test('a trip that starts after 24:00 is the run of the day on which it leaves', () => {
    const { schedule, starts } = imported(
      feedTables([{ number: '12001', days: 'Sun', halts: 'SBC 24:30, MAS 30:00' }]),
    );
    expect(starts('12001', '2027-01-10', MONDAY)).toEqual([false, true]);
    expect(schedule('12001').stops[0]).toMatchObject({ schDep: '00:30', dayOffset: 0 });
  });
});

describe('editions', () => {
  const may = feedTables(
    [
      { number: '22001', dates: '20260101-20270530', halts: 'CSMT 05:25, RN 10:00, MAO 13:10' },
      { number: '12001', halts: 'SBC 06:00, MAS 12:00' },
      { number: '12002', halts: 'SBC 09:00, MAS 15:00' },
    ],
    { publishedOn: '20260530' },
  );
  const august = feedTables([
    {
      number: '22001',
      days: 'Wed',
      dates: '20260615-20270830',
      halts: 'CSMT 05:25, RN 11:00, MAO 16:00',
    },
    { number: '12001', halts: 'SBC 06:10, MAS 12:00' },
  ]);

  test('the newest rules, and an older one adds only the other season of the Konkan line', () => {
    const { schedule, starts, report, timetable } = imported(may, august);
    expect(schedule('12001').train.departs).toBe('06:10');
    expect(schedule('22001')).toMatchObject({
      train: { arrives: '13:10' },
      timetable: { month: '2026-05', isOlder: false },
    });
    expect(schedule('22001', '2027-07-05').train.arrives).toBe('16:00');
    expect(starts('22001', MONDAY, '2027-07-05')).toEqual([true, false]);
    expect(report).toEqual({ bothSeasons: ['22001'], withdrawn: ['12002'] });
    expect(imported(august, may).timetable.edition).toEqual(timetable.edition);
  });

  test("one alone has the other season's times marked as older", () => {
    const { schedule } = imported(august);
    expect(['2026-09-02', MONDAY].map((date) => schedule('22001', date).timetable.isOlder)).toEqual(
      [false, true],
    );
  });
});

test('reports what it mended or left out', () => {
  const tables = feedTables([
    { number: '00111', halts: 'SBC 06:00, MAS 12:00' },
    { number: '12001', halts: 'SBC 06:00 0, KPD 06:30 229, MAS 12:00 359' },
    { number: '12002', halts: 'SBC 06:00 0, KPD 09:00 229, AJJ 10:01 29, MAS 12:00 359' },
    { number: '12003', halts: 'SBC 06:00 0, JTJ 08:08 145, MAS 12:00 359' },
    { number: '12004', halts: 'SBC 06:00' },
    { number: '12005', dates: '20991231-20270830', halts: 'SBC 06:00, MAS 12:00' },
  ]);
  const { report, schedule } = imported({
    ...tables,
    'stop_times.txt': tables['stop_times.txt'].replaceAll('08:08:00', ''),
  });
  expect(report).toEqual({
    notForPassengers: ['00111'],
    tooFast: ['12001'],
    kmEstimated: ['12002'],
    haltsLeftOut: ['12003'],
    tooFewHalts: ['12004'],
    neverRuns: ['12005'],
  });
  expect(schedule('12002').stops[2].distanceKm).toBe(288);
});

test('reports a missing date or name, and dates that belong to no train', () => {
  const { report } = imported({
    ...feedTables([{ number: '12001', name: '', halts: 'SBC 06:00, MAS 12:00' }]),
    'feed_info.txt': undefined,
    'calendar_dates.txt': 'service_id,date,exception_type\nmisspelt,20270111,2',
  });
  expect(report).toEqual({
    undated: [expect.any(String)],
    unnamed: ['12001'],
    unusedDates: ['"misspelt"'],
  });
});

test('a station that lies far from its neighbours is marked, and left off the path', () => {
  const stations = {
    AA: ['A', 13, 78],
    BB: ['B', 15, 78.1],
    CC: ['C', 13, 78.2],
    MAS: ['Madras', 13.2, 80.27],
  };
  const halts = 'AA 06:00 0, BB 06:15 11, CC 06:30 22, MAS 12:00 260';
  const { timetable, schedule, report } = imported(
    feedTables([{ number: '56001', halts }], { stations }),
  );
  expect(report).toEqual({ doubtfulPosition: ['BB'], movedPosition: ['MAS'] });
  expect(schedule('56001').path.map(({ lat }) => lat)).toEqual([13, null, 13, 13.083]);
  expect(
    unpackRows(timetableStationRows(timetable)).find(({ id }) => id === 'BB').isPositionDoubtful,
  ).toBe(true);
});

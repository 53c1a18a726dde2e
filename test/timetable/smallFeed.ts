import { writeFileSync } from 'node:fs';
import { importFeeds } from '@/scripts/timetable/importFeeds';
import { openTimetable } from '@/src/domain/timetable/file';
import { feedTables, zipOf, type TestStations, type TestTrain } from './gtfs';

/** Invented trains on real stations. Mysuru to Gaya takes two changes, on Mondays and Thursdays. */
export const SMALL_FEED: TestTrain[] = [
  {
    number: '12698',
    name: 'SBC MAS SF MAIL',
    halts: 'SBC 22:30 0, JTJ 24:50-24:55 145, KPD 26:00-26:05 229, MAS 28:20 359',
  },
  {
    number: '12699',
    name: 'MAS SBC SF MAIL',
    halts: 'MAS 23:00 0, KPD 24:45-24:50 130, JTJ 26:05-26:10 214, SBC 28:40 359',
  },
  {
    number: '20698',
    name: 'VANDE BHARAT EXP',
    days: 'Mon-Tue-Thu-Fri-Sat-Sun',
    halts: 'MYS 06:00 0, SBC 07:45-07:50 138, KPD 10:30-10:32 367, MAS 12:15 497',
  },
  {
    number: '66098',
    name: 'JTJ-MAS MEMU',
    halts: 'JTJ 05:00 0, KPD 06:35-06:40 84, AJJ 07:50-07:52 145, MAS 09:20 214',
  },
  {
    number: '12898',
    name: 'GODHULI SF EXP',
    days: 'Mon-Thu',
    halts: 'MAS 19:00 0, BZA 25:20-25:30 431, VSKP 31:40-32:00 781, HWH 46:30 1662',
  },
  {
    number: '13098',
    name: 'HWH GAYA EXPRES',
    halts: 'HWH 06:30 0, ASN 09:20-09:25 200, DHN 10:30-10:35 259, GAYA 13:40 459',
  },
  {
    number: '16598',
    name: 'MYS SBC INTERCITY',
    dates: '20200101-20260915',
    halts: 'MYS 17:00 0, SBC 19:30 138',
  },
  {
    number: '06598',
    name: 'SBC MAS SPL',
    dates: '20260801-20260927',
    halts: 'SBC 08:00 0, MAS 14:30 359',
  },
];

const packed = (trains: readonly TestTrain[], stations?: TestStations) =>
  importFeeds([{ name: 'test.zip', zip: zipOf(feedTables(trains, { stations })) }]).bytes;

export const smallTimetableBytes = (trains = SMALL_FEED) => packed(trains);

export const timetableOf = (trains = SMALL_FEED, stations?: TestStations) =>
  openTimetable(packed(trains, stations));

/** A GTFS zip, for `TIMETABLE_SOURCE`. */
export const writeFeed = (zipPath: string, trains = SMALL_FEED) =>
  writeFileSync(zipPath, zipOf(feedTables(trains)));

import { timetableSchedule } from '@/src/domain/timetable/schedule';
import { timetableOf } from '@/test/timetable/smallFeed';
import { readableStationName } from './stationNames';

const TRAINS = [
  ['12301', 'RAJDHANI EXPRES', 'HWH NDLS', 'Howrah - New Delhi Rajdhani Express', 'Rajdhani'],
  [
    '12951',
    'NDLS TEJAS RAJ',
    'MMCT NDLS',
    'Mumbai Central - New Delhi Tejas Rajdhani Express',
    'Rajdhani',
  ],
  [
    '20607',
    'VANDE BHARAT EXP',
    'MAS MYS',
    'Chennai Central - Mysuru Vande Bharat Express',
    'VandeBharat',
  ],
  [
    '12052',
    'CSMT JANSHTABDI',
    'MAO CSMT',
    'Madgaon - Mumbai CSMT Jan Shatabdi Express',
    'Superfast',
  ],
  ['12027', 'SBC SHTBDI', 'MAS SBC', 'Chennai Central - Bengaluru Shatabdi Express', 'Shatabdi'],
  ['12658', 'SBC MAS SF MAIL', 'SBC MAS', 'Bengaluru - Chennai Central Superfast Mail', 'Mail'],
  ['10103', 'MANDOVI EXPRESS', 'CSMT MAO', 'Mandovi Express', 'Express'],
  ['12779', 'GOA EXPRESS', 'VSG NZM', 'Goa Express', 'Superfast'],
  ['12218', 'KERLA S KRNTI SF', 'CDG TVCN', 'Kerala Sampark Kranti Superfast Express', 'Superfast'],
  ['22504', 'VIVEK EXPRESS', 'DBRG CAPE', 'Dibrugarh - Kanniyakumari Vivek Express', 'Superfast'],
  ['19027', 'VIVEK EXP', 'BDTS JAT', 'Bandra - Jammu Tawi Vivek Express', 'Express'],
  ['20934', 'DNR UDHNA SF EX', 'DNR UDN', 'Danapur - Udhna Superfast Express', 'Superfast'],
  ['63249', 'PNBE-GAYA MEMU', 'PNBE GAYA', 'Patna - Gaya MEMU', 'EMU'],
  ['56001', 'SBC-MYS PASS', 'SBC MYS', 'Bengaluru - Mysuru Passenger', 'Passenger'],
  ['95603', 'TL', 'KYN TNA', 'Kalyan - Thane Local', 'EMU'],
  ['07128', '', 'MAS SC', 'Chennai Central - Secunderabad Special', 'Special'],
  ['16001', '<b>NILGIRI|\u001b</b>', 'MAS CBE', 'Nilgiri Express', 'Express'],
];
const timetable = timetableOf(
  TRAINS.map(([number, name, ends]) => ({
    number,
    name,
    halts: ends.replace(' ', ' 06:00, ') + ' 60:00',
  })),
);

test.each(TRAINS)('%s, %j from %s, is the %s', (number, _, __, name, type) => {
  expect(timetableSchedule(timetable, number, '2027-01-11').train).toMatchObject({ name, type });
});

test.each([
  ['AMB  ANDAURA', 'Amb Andaura'],
  ['BARUIPUR JN.', 'Baruipur Jn'],
  ['KRISHNGR CTY JN', 'Krishngr City Jn'],
  ['ROUTHPURAM P.H.', 'Routhpuram Halt'],
  ['NERAL (NG)', 'Neral (NG)'],
])('the station %j is %s', (published, readable) => {
  expect(readableStationName(published)).toBe(readable);
});

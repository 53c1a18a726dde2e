import { nameList } from '@/src/domain/stations/nameList';
import { timetableOf } from '@/test/timetable/smallFeed';
import { prepareTrainSearch, searchTrains } from './trainNames';

const TRAINS = [
  ['12841', 'COROMANDAL EXP', 'HWH MAS'],
  ['12842', 'COROMANDEL EXP', 'MAS HWH'],
  ['12151', 'LTT HWH SF EXP', 'LTT HWH'],
  ['12152', 'SAMARSATA EXP', 'HWH LTT'],
  ['12302', 'HWH RAJDHANI', 'NDLS HWH'],
  ['12303', 'POORVA EXPRESS', 'HWH NDLS'],
  ['22229', 'MAO VANDE BHARAT', 'CSMT MAO'],
  ['12779', 'GOA EXPRESS', 'VSG NZM'],
  ['12616', 'GRAND TRUNK EXP', 'NDLS MAS'],
  ['12028', 'MAS SHATABDI', 'SBC MAS'],
  ['12658', 'SBC MAS SF MAIL', 'SBC MAS'],
].map(([number, name, ends]) => ({
  number,
  name,
  halts: ends.replace(' ', ' 06:00, ') + ' 60:00',
}));
const sources = { listed: nameList(), timetable: timetableOf(TRAINS) };

test.each([
  ['coromandel express', ['12841', '12842']],
  ['samarsata', ['12151', '12152']],
  ['poorva', ['12303']],
  ['kolkata rajdhani', ['12302']],
  ['mumbai goa vande bharat', ['22229']],
  ['goa', ['12779', '22229']],
  ['goa express', ['12779', '22229']],
  ['gt express', ['12616']],
  ['bangalore to chennai mail', ['12658', '12028']],
])('%j finds %j', (text, numbers) => {
  expect(searchTrains(sources, text).map(({ number }) => number)).toEqual(numbers);
});

test('a train found by another name shows its own, and its two ends', () => {
  expect(searchTrains(sources, 'gt express')).toEqual([
    { number: '12616', name: 'Grand Trunk Express', ends: ['NDLS', 'MAS'] },
  ]);
});

test('a search gives the same while the names are being prepared, and after', async () => {
  jest.useFakeTimers();
  const fresh = { ...sources, timetable: timetableOf(TRAINS) };
  prepareTrainSearch(fresh.timetable);
  expect(searchTrains(fresh, 'poorva')).toHaveLength(1);
  await jest.runAllTimersAsync();
  expect(searchTrains(fresh, 'poorva')).toHaveLength(1);
});

import fc from 'fast-check';
import { parseStationTable } from '@/scripts/stations/table';
import { listsFrom } from '@/test/support/stationLists';
import { searchStationCodes, stationIn } from '../stations/catalogue';
import { unpackRows } from '../stations/packedRows';
import { stationPairsIn, stationsNamed } from './places';

const lists = listsFrom(
  parseStationTable(`code,name,lat,lng,train_calls
GOA,Gohad Road,26.4,78.4,9
NEW,Nivari,25.3,78.8,9
ABU,Ambattur,13.1,80.1,99`),
);
const search = (text) => searchStationCodes(lists, text).map((code) => stationIn(lists, code));

test.each([
  ['Bangalore to Patna', 'SBC', 'PNBE'],
  ['SBC PNBE', 'SBC', 'PNBE'],
  ['sbc-pnbe', 'SBC', 'PNBE'],
  ['SBC/PNBE', 'SBC', 'PNBE'],
  ['patna to gaya today', 'PNBE', 'GAYA'],
  ['पटना टू गया', 'PNBE', 'GAYA'],
  ['bct → ndls', 'MMCT', 'NDLS'],
  ['  Trains from  PUNE TO new delhi ', 'PUNE', 'NDLS'],
  ['between patna and gaya', 'PNBE', 'GAYA'],
  ['patna se howrah tak', 'PNBE', 'HWH'],
  ['new delhi mumbai central', 'NDLS', 'MMCT'],
  ['दिल्ली से मुंबई', /^(NDLS|DLI)$/, /^(CSMT|MMCT)$/],
  ['पटना से गया की ट्रेन', 'PNBE', 'GAYA'],
])('"%s" is from %s to %s', (text, from, to) => {
  expect(stationPairsIn(text, search)[0]).toEqual({
    from: expect.stringMatching(from),
    to: expect.stringMatching(to),
  });
});

test.each([
  'mumbai rajdhani',
  'howrah mail',
  '12951 kota',
  'नई दिल्ली',
  'SBC to SBC',
  'patna to',
  'a to b to c',
])('"%s" is not two places', (text) => expect(stationPairsIn(text, search)).toEqual([]));

test('no main station’s own name is read as two places', () => {
  const names = unpackRows(lists.main.rows).map(({ names: [name] }) => name);
  expect(names.length).toBeGreaterThan(100);
  expect(names.filter((name) => stationPairsIn(name, search).length > 0)).toEqual([]);
});

test('any text gives at most three pairs, each of two stations', () => {
  const word = fc.oneof(fc.constantFrom('to', 'से', 'pune', 'NDLS', '-', '>'), fc.string());
  fc.assert(
    fc.property(fc.array(word, { maxLength: 4 }), (words) => {
      const pairs = stationPairsIn(words.join(' '), search);
      expect(pairs.length).toBeLessThanOrEqual(3);
      expect(pairs.filter(({ from, to }) => !from || !to || from === to)).toEqual([]);
    }),
    { numRuns: 40 },
  );
});

test.each([
  ['delhi', 'NDLS'],
  ['DELHI', 'NDLS'],
  ['mumbai', 'CSMT'],
  ['New Delhi', 'NDLS'],
  ['goa', 'MAO'],
])('a link with "%s" offers stations, %s among them', (text, code) => {
  expect(stationsNamed(text, search).map((station) => station.code)).toContain(code);
});

test.each(['ndls', 'pune', 'bct', 'GOA', 'r', 'ZZZZZ', 'NDLX', '', undefined, [['R', 'SC']]])(
  'a link with %j offers none',
  (text) => expect(stationsNamed(text, search)).toEqual([]),
);

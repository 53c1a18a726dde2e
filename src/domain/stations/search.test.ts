import fc from 'fast-check';
import { parseStationTable } from '@/scripts/stations/table';
import { listsFrom } from '@/test/support/stationLists';
import { searchStationCodes, stationIn } from './catalogue';
import { packDirectory } from './directory';
import { aliasTyped, nearestMainStation } from './landmarks';
import { nameList } from './nameList';
import { packRows } from './packedRows';
import { routeSearch } from './routeSearch';
import { MAX_HITS, searchLists } from './search';
import { trainNumberIn } from './trainNumber';

const lists = listsFrom(
  parseStationTable(`code,name,lat,lng,train_calls
QQA,Raipur,30.2,76.9,3
QQB,Sitamarhi,26.6,85.5,40
QQC,Ram Nagar,25,85,9
QQD,Ramnagar,26,86,5
QQE,Gorakh,24,80,1
KAN,Khana Jn,23.3,87.8,90
GOA,Gohad Road,26.4,78.4,9
VT,Vastrapur,23,72.5,8
ABU,Ambattur,13.1,80.1,99`),
);
const stations = (text) => searchStationCodes(lists, text);

describe('stations', () => {
  test.each([
    ['R', 'R'],
    ['allahabad', 'PRYJ'],
    ['BCT', 'MMCT'],
    ['banglore', 'SBC'],
    ['नई दिल्ली', 'NDLS'],
    [' n d l s ', 'NDLS'],
    ['New Delhi (NDLS)', 'NDLS'],
    ['new dehli railway station', 'NDLS'],
    ['Bengalūru', 'SBC'],
    ['surat jun', 'ST'],
    ['agra cantonment', 'AGC'],
    ['K.R. Puram', 'KJM'],
    ['kanpoor', 'CNB'],
    ['bhuvneshwar', 'BBS'],
    ['sikandrabad', 'SC'],
    ['tiruvanantapuram', 'TVC'],
    ['jaipur city', 'JP'],
    ['anand vihar', 'ANVT'],
    ['ooty', 'UAM'],
    ['मुम्बई सेन्ट्रल', 'MMCT'],
    ['झांसी', 'VGLJ'],
    ['गाजियाबाद', 'GZB'],
    ['सीतामढ़ी', 'QQB'],
    ['சென்னை', 'MAS'],
    ['மதுரை', 'MDU'],
    ['சேலம்', 'SA'],
    ['হাওড়া', 'HWH'],
    ['শিয়ালদহ', 'SDAH'],
    ['নিউ জলপাইগুড়ি', 'NJP'],
    ['சென்னை எழும்பூர்', 'MS'],
    ['విజయవాడ', 'BZA'],
    ['ಮೈಸೂರು', 'MYS'],
    ['കോഴിക്കോട്', 'CLT'],
    ['ਅੰਮ੍ਰਿਤਸਰ', 'ASR'],
    ['અમદાવાદ', 'ADI'],
    ['ଭୁବନେଶ୍ୱର', 'BBS'],
    ['देहली', 'NDLS'],
    ['bambai', 'CSMT'],
    ['ilahabad', 'PRYJ'],
    ['siyaldah', 'SDAH'],
    ['kalkatta', 'HWH'],
  ])('%s finds %s first', (text, code) => expect(stations(text)[0]).toBe(code));

  test.each([
    ['goa', 'MAO'],
    ['Goa', 'MAO'],
    ['vt', 'CSMT'],
    ['abu', 'ABR'],
    ['kan', 'CNB'],
  ])('%s is %s before it is an obscure code, unless typed in capitals', (text, place) => {
    const code = text.toUpperCase();
    expect(stations(text)[0]).toBe(place);
    expect(stations(text).slice(0, 4)).toContain(code);
    expect(stations(code).slice(0, 2)).toEqual([code, place]);
  });

  test('the timetable adds its stations and their positions, and ranks the rest', () => {
    const position = { lat: 22.7, lng: 88.5 };
    const rows = [
      { id: 'QQD', names: ['Ramnagar'], position },
      { id: 'DTK', names: ['Dattapukur'], position },
    ];
    const joined = { ...lists, timetable: nameList(packRows(rows)) };
    expect(searchStationCodes(joined, 'ramnagar')).toEqual(['QQD', 'QQC']);
    expect(searchStationCodes(joined, 'dattapukur')).toEqual(['DTK']);
    expect(stationIn(joined, 'DTK')).toMatchObject({ name: 'Dattapukur', ...position });
    expect(stationIn(joined, 'QQD')).toMatchObject({ lat: 26, lng: 86 });
  });

  test('of namesakes the busier comes first, however the name is spaced', () => {
    expect(stations('raipur')).toEqual(['R', 'QQA']);
    expect(stations('ramnagar')).toEqual(['QQC', 'QQD']);
  });

  test('a small station’s whole name comes before a longer name that starts the same', () => {
    expect(stations('gorak')).toEqual(['GKP', 'QQE']);
    expect(stations('gorakh')).toEqual(['QQE', 'GKP']);
  });

  test.each(['', '  ', '|', '.*', '(', 'ं्ं', 'zzzzzzzz', 'a'.repeat(5000)])(
    'finds nothing for nonsense (%#)',
    (text) => expect(stations(text)).toEqual([]),
  );

  test('any text gives a short list of different, known stations', () => {
    const pieces = fc
      .array(fc.constantFrom(...'nad |\n\t\\[(?*दिल्ं़சென்ওয়ാ', 'pur', 'jn'))
      .map((parts) => parts.join(''));
    fc.assert(
      fc.property(fc.oneof(pieces, fc.string({ unit: 'binary' })), (text) => {
        const codes = stations(text);
        expect(codes.length).toBeLessThanOrEqual(MAX_HITS);
        expect([...new Set(codes.map((code) => stationIn(lists, code).code))]).toEqual(codes);
      }),
      { numRuns: 300 },
    );
  });

  test('any one-letter slip still finds a name', () => {
    const letter = fc.constantFrom(...'abdeghijklmnprstuv');
    const name = fc.string({ unit: letter, minLength: 5, maxLength: 14 });
    fc.assert(
      fc.property(name, fc.nat(), letter, (word, place, wrong) => {
        const at = place % (word.length - 1);
        const [head, tail] = [word.slice(0, at), word.slice(at)];
        const list = nameList(packRows([{ id: 'X', names: [`Old ${word} Road`] }]));
        for (const slip of [
          tail.slice(1),
          wrong + tail,
          wrong + tail.slice(1),
          tail[1] + tail[0] + tail.slice(2),
        ]) {
          expect(searchLists([list], head + slip)).toEqual(['X']);
        }
      }),
      { numRuns: 300 },
    );
  });

  test('a suggestion can say why it matched, or where it is', () => {
    expect(aliasTyped(stationIn(lists, 'PRYJ'), 'allah')).toBe('Allahabad');
    expect(aliasTyped(stationIn(lists, 'PRYJ'), 'prayag')).toBeUndefined();
    expect(nearestMainStation(lists, stationIn(lists, 'QQA'))).toEqual({
      code: 'UMB',
      distanceKm: 17,
    });
    expect(nearestMainStation(lists, stationIn(lists, 'R'))).toBeNull();
  });

  test('a route is searched by its own stops, under the codes that it uses', () => {
    const [kota, halt, mumbai] = [
      { code: 'KOTA', name: 'KOTA JN' },
      { code: 'ZZZ', name: 'Naya Halt' },
      { code: 'MMCT', name: 'Mumbai Ctl' },
    ];
    const search = routeSearch(lists, [kota, halt, kota, mumbai]);
    expect(search('')).toEqual([kota, halt, mumbai]);
    expect(['mmct', 'bct', 'मुंबई', 'naya', 'delhi'].map(search)).toEqual([
      [mumbai],
      [mumbai],
      [mumbai],
      [halt],
      [],
    ]);
  });
});

describe('trains', () => {
  const names = {
    '04543': 'Mumbai Summer Spl',
    11057: 'Mumbai - Amritsar Express',
    12302: 'HOWRAH RAJDHANI EXP',
    12951: 'Mumbai Central - New Delhi Rajdhani',
    59045: 'Mumbai Vapi Passenger',
  };
  const list = nameList(packDirectory({ stations: {}, trains: names }, '').trains);

  test.each([
    ['१२९५१', ['12951']],
    ['12 951', ['12951']],
    ['04543', ['04543']],
    ['12', ['12302', '12951']],
    ['12952', []],
    ['mumbai', ['12951', '11057', '04543', '59045']],
    ['rajdhani mumbai', ['12951']],
    ['bombay rajdani', ['12951']],
    ['rajdhani express', ['12302', '12951']],
    ['मुंबई राजधानी एक्सप्रेस', ['12951']],
    ['mumbai to delhi rajdhani', ['12951']],
    ['howrah rajdhani superfast live status', ['12302']],
    ['summer special', ['04543']],
  ])('%s finds %j', (text, numbers) => expect(searchLists([list], text)).toEqual(numbers));

  test.each([
    ['१२४३२', '12432'],
    ['12 432', '12432'],
    ['04543', '04543'],
    ['Trn:12951/Rajdhani', '12951'],
    ['1243', null],
    ['124320', null],
    ['12951/12952', null],
    ['PNR 4000000001', null],
  ])('the train number in %s is %s', (text, number) => expect(trainNumberIn(text)).toBe(number));
});

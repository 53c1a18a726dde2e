import fc from 'fast-check';
import { readPnr } from './readPnr';

test.each([
  '4000000001',
  ' 400-0000001 ',
  '400 000 0001',
  '40 00 00 00 01',
  'PNR: 4000 000 001',
  '४००००००००१',
  '\u202a400–0000001\u202c',
  'PNR:4000000001,TRN:12432,DOJ:08-10-25,3A,ALLP-TVC,DP:22:30,Boarding at ALLP only,\nA TRAVELLER+1,B2 17,B2 20,Fare:8400',
  'PNR-4000000001\nTrn:12432\nDt:06-10-26',
  'PNR-4000000001Trn:12432Dt:06-10-26',
  'Txn 1000055555. PNR No. : 400-0000001. Call 9876543210',
  '9876543210 says: your pnr number is 4000000001',
  '*PNR:* 4000000001 12432',
  'पीएनआर संख्या ४००००००००१, फ़ोन 9876543210',
  'PNR 4000000001 is confirmed. Check PNR 4000000001 again later.',
  'my ticket 4000000001 for train 12432',
])('finds the PNR in %j', (text) => {
  expect(readPnr(text)).toEqual({ kind: 'found', pnr: '4000000001' });
});

test.each([
  ['400000000', 9],
  ['40000000012', 11],
  ['400 000 0001 2', 11],
  ['PNR:40000000012,TRN:12432', 11],
  ['PNR:400-00000012', 11],
  ['PNR 400 000 0001 2', 11],
  ['PNR 400000000, sent by 9876543210', 9],
])('%j has %i digits, and is never cut or replaced', (text, digitCount) => {
  expect(readPnr(text)).toEqual({ kind: 'wrongLength', digitCount });
});

test.each([
  '4000000001 4000000002',
  'Either 4000000001 or 4000000002',
  'Out PNR 4000000001, back PNR 4000000002, phone 9876543210',
])('asks which number is meant in %j', (text) => {
  expect(readPnr(text)).toEqual({ kind: 'ambiguous', candidates: ['4000000001', '4000000002'] });
});

test.each(['', 'Train 12432 is late', 'Call 9876543210', '+91 98765 43210'])(
  '%j has no PNR',
  (text) => expect(readPnr(text)).toEqual({ kind: 'missing' }),
);

const SMALL_PRINT = 'Carry proof of identity. Refunds follow the rules of 2015. '.repeat(120);

test.each([
  'PNR No. : 4000000001 Train No. / Name : 12432 / RAJDHANI',
  'PNR Train No./Name Class\n4000000001 12432 / RAJDHANI THIRD AC (3A)',
  'PNR\tTrain No./Name\tClass\r\n4000000001\t12432/RAJDHANI\t3A',
])('finds the PNR in a whole e-ticket that has %j, and in ten of them', (heading) => {
  const eTicket = `Reservation slip\n${heading}\nTransaction 1000055555 Passenger 9876543210\n${SMALL_PRINT} SMS PNR 139. Care 0755 661066`;
  expect(eTicket.length).toBeGreaterThan(7000);
  for (const text of [eTicket, eTicket.repeat(10)]) {
    expect(readPnr(text)).toEqual({ kind: 'found', pnr: '4000000001' });
  }
});

test('refuses a 1 MB paste by its length alone', () => {
  expect(readPnr('PNR:4000000001 '.padEnd(1_000_000, '1 '))).toEqual({ kind: 'tooLong' });
});

const tenDigits = fc.stringMatching(/^\d{10}$/);

test('never throws, and returns only digits that stand in the text', () => {
  const piece = fc.oneof(
    fc.string(),
    tenDigits,
    fc.constantFrom('PNR', ':', ' ', '-', '\n', '7', '🚆'),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = pieces.join('');
      const { pnr, candidates = pnr ? [pnr] : [] } = readPnr(text);
      for (const candidate of candidates) {
        expect(candidate).toMatch(/^\d{10}$/);
        expect(text).toMatch(new RegExp(`(?<!\\d)${[...candidate].join('\\D*')}(?!\\d)`));
      }
    }),
    { numRuns: 2000 },
  );
});

test('the labelled number wins wherever it stands among others', () => {
  const others = fc.array(tenDigits, { maxLength: 3 }).map((numbers) => numbers.join(', '));
  fc.assert(
    fc.property(others, tenDigits, others, (before, pnr, after) => {
      expect(readPnr(`${before} PNR: ${pnr} ${after}`)).toEqual({ kind: 'found', pnr });
    }),
  );
});

import fc from 'fast-check';
import { parseSeatStatus } from './seatStatus';

test.each([
  ['AVAILABLE-0333', 'AVAILABLE', 333, null],
  ['AVL 1', 'AVAILABLE', 1, null],
  ['AVAILABLE 0042', 'AVAILABLE', 42, null],
  ['AVAILABLE-0042#', 'AVAILABLE', 42, null],
  ['AVAILABLE', 'AVAILABLE', null, null],
  ['CURR_AVBL-0012', 'AVAILABLE', 12, null],
  ['GNWL3/AVAILABLE', 'AVAILABLE', null, null],
  ['WL3/AVAILABLE', 'AVAILABLE', null, null],
  ['RAC 24/RAC 12', 'RAC', 12, null],
  ['RAC 12', 'RAC', 12, null],
  ['RAC  12/RAC  8', 'RAC', 8, null],
  ['GNWL53/RAC80', 'RAC', 80, null],
  ['GNWL56/WL32', 'WL', 32, 'GNWL'],
  ['RLWL31/WL23', 'WL', 23, 'RLWL'],
  ['PQWL30/WL14', 'WL', 14, 'PQWL'],
  ['TQWL8/WL3', 'WL', 3, 'TQWL'],
  ['CKWL10/CKWL3', 'WL', 3, 'CKWL'],
  ['RLGN7/RLGN4', 'WL', 4, 'RLGN'],
  ['WL 12', 'WL', 12, null],
  ['REGRET', 'REGRET', null, null],
  ['REGRET/WL', 'REGRET', null, null],
  ['REGRET/WL110', 'REGRET', null, null],
])('%s is %s %s', (text, status, count, waitlist) => {
  expect(parseSeatStatus(text)).toEqual({ status, count, waitlist, reason: null });
});

test.each([
  ['AVAILABLE-0000', 'closed'],
  ['NOT AVAILABLE', 'closed'],
  ['NOT_AVAILABLE', 'closed'],
  ['TRAIN DEPARTED', 'departed'],
  ['TRAIN CANCELLED', 'cancelled'],
  ['CHARTING DONE', 'charted'],
  ['', 'unknown'],
  ['AVAILABLE FROM NEXT WEEK', 'unknown'],
  ['TRACK WORK', 'unknown'],
])('"%s" is NA because it is %s', (text, reason) => {
  expect(parseSeatStatus(text)).toEqual({ status: 'NA', reason, count: null, waitlist: null });
});

test('the part after the last slash decides, in any case, padding or closing mark', () => {
  const offer = fc.constantFrom(
    ['AVAILABLE', 'AVAILABLE'],
    ['AVL', 'AVAILABLE'],
    ['CURR_AVBL', 'AVAILABLE'],
    ['RAC', 'RAC'],
    ['WL', 'WL'],
    ['PQWL', 'WL'],
  );
  const spelling = fc.record({
    history: fc.constantFrom('', 'GNWL53/', 'RAC  24 / ', 'RLWL9/WL4/'),
    gap: fc.constantFrom('', ' ', '   ', '-', ' - '),
    width: fc.integer({ min: 1, max: 4 }),
    mark: fc.constantFrom('', '#', '*', ' #', ' '),
  });
  fc.assert(
    fc.property(offer, fc.integer({ min: 1, max: 9999 }), spelling, ([word, status], count, as) => {
      const text = as.history + word + as.gap + String(count).padStart(as.width, '0') + as.mark;
      expect(parseSeatStatus(text)).toMatchObject({ status, count });
      expect(parseSeatStatus(text.toLowerCase())).toEqual(parseSeatStatus(text));
      expect(parseSeatStatus(`REGRET/${text}`).status).toBe('REGRET');
      expect(parseSeatStatus(`NOT AVAILABLE/${text}`).status).toBe('NA');
    }),
  );
});

test('any text gives a reason exactly when it gives no seat', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const { status, reason } = parseSeatStatus(text);
      expect(reason !== null).toBe(status === 'NA');
    }),
  );
});

import fc from 'fast-check';
import { dateInput, pnrInput, quotaInput, stationCodeInput, trainNumberInput } from './inputs';

test.each([
  ['१२४३२', '12432'],
  ['১২৪৩২', '12432'],
  ['௧௨௪௩௨', '12432'],
  ['۱۲۴۳۲', '12432'],
  ['12 432', '12432'],
  ['\u202a12\u2013432\u00a0', '12432'],
  ['04543', '04543'],
])('train number %s is %s', (typed, number) => {
  expect(trainNumberInput.parse(typed)).toBe(number);
});

test('a PNR is accepted at exactly ten digits, however it is spaced, and never cut', () => {
  const digit = fc.tuple(fc.nat(9), fc.constantFrom(0x30, 0x966), fc.constantFrom('', ' ', '-'));
  fc.assert(
    fc.property(fc.array(digit, { minLength: 8, maxLength: 12 }), (digits) => {
      const typed = digits
        .map(([value, zero, gap]) => String.fromCharCode(zero + value) + gap)
        .join('');
      const clean = digits.map(([value]) => value).join('');
      expect(pnrInput.safeParse(typed).data).toBe(digits.length === 10 ? clean : undefined);
    }),
  );
});

test('codes are read in any case, and a station code can be one letter', () => {
  expect([' ndls ', 'r'].map((code) => stationCodeInput.parse(code))).toEqual(['NDLS', 'R']);
  expect(quotaInput.parse('tq')).toBe('TQ');
});

test.each([
  '2027-01-19',
  '2027/1/19',
  '20270119',
  '19-01-2027',
  '19.1.2027',
  '1/19/2027',
  '19 January 2027',
  'Jan 19, 2027',
  '२०२७-०१-१९',
])('%s is 19 January', (typed) => {
  expect(dateInput.parse(typed)).toBe('2027-01-19');
});

test.each(['09-01-2027', '2027-02-30', '19-01-27', 'soon'])(
  '%s is refused, with the way to write it',
  (typed) => {
    expect(dateInput.safeParse(typed).error.issues[0].message).toContain('YYYY-MM-DD');
  },
);

test('any text gives a real date or a refusal', () => {
  const dateLike = fc.array(
    fc.oneof(fc.nat(2100).map(String), fc.nat(32).map(String), fc.string()),
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(dateLike, (parts) => {
      const { data } = dateInput.safeParse(parts.join('-'));
      return data === undefined || new Date(data).toISOString().startsWith(data);
    }),
    { numRuns: 1000 },
  );
});

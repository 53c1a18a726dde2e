import { wordingFor } from './wording';

const english = wordingFor({ language: 'en', clock24: true });

test('a value is never read as a template', () => {
  expect(english.t('duration_h_min', { hours: '{minutes} $&', minutes: 5 })).toBe(
    '{minutes} $& h 5 min',
  );
});

test('a value cannot call up another text', () => {
  expect(english.t('ago', { duration: '$t(app_name) <b>' })).toBe('$t(app_name) <b> ago');
});

test('a count takes the plural rule of its language', () => {
  const trains = (language) =>
    [0, 1, 2].map((count) => wordingFor({ language, clock24: true }).t('trains_count', { count }));
  expect(trains('en')).toEqual(['0 trains', '1 train', '2 trains']);
  expect(trains('hi')).toEqual(['0 ट्रेन', '1 ट्रेन', '2 ट्रेनें']);
});

test('a moment carries its date unless it is today in India', () => {
  const nowMs = Date.parse('2025-10-08T19:00Z');
  expect(english.moment('2025-10-08T18:40:00Z', nowMs)).toBe('00:10');
  expect(english.moment('2025-10-08T18:20:00Z', nowMs)).toBe('8 Oct, 23:50');
});

test('the 12-hour clock', () => {
  const { clock } = wordingFor({ language: 'en', clock24: false });
  expect(['00:05', '09:30', '12:00', '23:59'].map(clock)).toEqual([
    '12:05 am',
    '9:30 am',
    '12:00 pm',
    '11:59 pm',
  ]);
});

test('delays and rupees', () => {
  expect([null, -4, 12, 102, 120].map(english.delay)).toEqual([
    'No live report',
    'On time',
    '12 min late',
    '1 h 42 min late',
    '2 h late',
  ]);
  expect([860, 2245, 123456].map(english.rupees)).toEqual(['₹860', '₹2,245', '₹1,23,456']);
});

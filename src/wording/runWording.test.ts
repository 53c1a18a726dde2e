import { october } from '@/test/live/trains';
import { disruptionWords } from './disruption';
import { dayAndTime } from './runWording';
import { wordingFor } from './wording';

const contextAt = (now) => ({
  wording: wordingFor({ language: 'en', clock24: true }),
  stationName: (code) => code,
  nowMs: october(now),
});

test.each([
  ['08T13:00', '08T17:00', 'today, 17:00'],
  ['08T13:00', '08T21:51', 'tonight, 21:51'],
  ['08T13:00', '09T00:23', 'tonight, 00:23'],
  ['08T13:00', '08T00:23', 'today, 00:23'],
  ['08T13:00', '09T08:32', 'tomorrow, 08:32'],
  ['09T01:00', '09T03:18', 'tonight, 03:18'],
  ['09T01:00', '09T21:51', 'today, 21:51'],
  ['09T13:00', '08T21:51', 'yesterday, 21:51'],
  ['08T13:00', '10T00:23', 'Fri 10 Oct, 00:23'],
])('at %s, %s is %s', (now, at, words) => {
  expect(dayAndTime(october(at), contextAt(now))).toBe(words);
});

const place = (code) => ({ code, name: null });

test.each([
  [{}, { title: 'Diverted', detail: 'Does not call at ERS, ALLP', isGrave: false }],
  [
    { toCode: 'ALLP' },
    { title: 'Misses ALLP', detail: 'Diverted · Does not call at ERS, ALLP', isGrave: true },
  ],
])('a diversion, to a traveller with %j', (ends, words) => {
  const diversion = {
    kind: 'diverted',
    missed: ['ERS', 'ALLP'].map(place),
    endsAt: null,
    rescheduledTo: null,
    notices: [],
  };
  expect(disruptionWords(diversion, ends, contextAt('08T13:00'))).toEqual(words);
});

test('a new start time is not passed off as the time at the traveller’s station', () => {
  const rescheduled = {
    kind: 'rescheduled',
    missed: [],
    endsAt: null,
    rescheduledTo: '2025-10-08T19:00:00+05:30',
    notices: [],
  };
  expect(disruptionWords(rescheduled, { fromCode: 'CNB' }, contextAt('08T13:00')).title).toBe(
    'Rescheduled: leaves origin 19:00',
  );
});

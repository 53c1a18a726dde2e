import { MAIN_CLASSES } from '@/src/domain/records/train';
import { istMoment } from '@/src/domain/time';
import { fareReply } from './fare';
import { seatsReply } from './seats';

const MONDAY = '2026-03-02';

function call(journey, params = {}, clock = '09:00') {
  const [number, source, destination, classCode] = journey.split(' ');
  return {
    params: { number, source, destination, classCode, journeyDate: '2026-03-03', ...params },
    nowMs: istMoment(MONDAY, clock),
  };
}
const calendar = (...asked) => seatsReply(call(...asked)).calendar;
const statuses = (...asked) => calendar(...asked).map(({ status }) => status);
const dates = (...asked) => calendar(...asked).map(({ date }) => date);
const fare = (...asked) => fareReply(call(...asked)).breakdown;

test('six dates of the six classes show every status of a general sale', () => {
  const grid = MAIN_CLASSES.flatMap((code) => statuses(`04002 NDLS MMCT ${code}`).slice(0, 6));
  expect(new Set(grid.map((status) => status.replace(/\d+/g, 'n')))).toEqual(
    new Set(['AVAILABLE-n', 'GNWLn/RACn', 'GNWLn/WLn', 'REGRET/WL', 'NOT AVAILABLE']),
  );
});

test.each([
  ['12904 KOTA BDTS 3E', 'RLWL'],
  ['12904 KOTA ST SL', 'PQWL'],
  ['12127 CSMT PUNE 2S', 'GNWL'],
  ['19024 NDLS MMCT SL', 'TRAIN CANCELLED'],
])('%s shows %s', (journey, words) => {
  expect(statuses(journey).join()).toContain(words);
});

test.each(['1A', 'CC', 'EC'])('%s has no RAC', (code) => {
  expect(statuses(`04002 NDLS MMCT ${code}`).join()).not.toContain('RAC');
});

test("today's sale closes with the chart, and then the train departs", () => {
  const at = (clock) => statuses('12951 MMCT NDLS 3A', { journeyDate: MONDAY }, clock)[0];
  expect(at('16:00')).toMatch(/^(CURR_AVBL|CHARTING DONE)/);
  expect(at('17:00')).toBe('TRAIN DEPARTED');
});

test('rows go by the day of boarding, and the 60 days by the day of leaving the origin', () => {
  expect(dates('12910 NZM BDTS 3E')).toEqual(['2026-03-06', '2026-03-13']);
  expect(dates('12910 ST BDTS 3E')).toEqual(['2026-03-07', '2026-03-14']);
  const sixtyDaysOn = { journeyDate: '2026-05-01' };
  expect(dates('12951 MMCT NDLS 3A', sixtyDaysOn)).toEqual(['2026-05-01']);
  expect(dates('12951 KOTA NDLS 3A', sixtyDaysOn)).toEqual(['2026-05-01', '2026-05-02']);
});

test.each([
  ['3A', '09:59', '10:00'],
  ['SL', '10:59', '11:00'],
])('Tatkal in %s is closed at %s the day before, and open at %s', (code, closedAt, openAt) => {
  const at = (clock) => statuses(`12627 SBC NDLS ${code}`, { quotaCode: 'TQ' }, clock)[0];
  expect(at(closedAt)).toMatch(/#$/);
  expect(at(openAt)).not.toMatch(/#$/);
});

test('Tatkal costs more', () => {
  const [general, tatkal] = ['GN', 'TQ'].map((quotaCode) =>
    fare('12627 SBC NDLS SL', { quotaCode }),
  );
  expect([general.tatkalFare, tatkal.tatkalFare]).toEqual([0, 200]);
  expect(tatkal.totalFare).toBe(general.totalFare + 200);
});

test('only a flexi fare differs from date to date', () => {
  const totals = (journey) =>
    new Set(dates(journey).map((journeyDate) => fare(journey, { journeyDate }).totalFare));
  expect(totals('12951 MMCT NDLS 3A').size).toBeGreaterThan(1);
  expect(totals('12951 MMCT NDLS 1A').size).toBe(1);
  expect(totals('12627 SBC NDLS 3A').size).toBe(1);
});

test.each([
  ['a class that the train lacks', '12951 MMCT NDLS SL', {}],
  ['an unreserved train', '59804 KOTA RTM 2S', {}],
  ['the wrong direction', '12951 NDLS MMCT 3A', {}],
  ['a place without a halt', '12951 MMCT MTJ 3A', {}],
  ['Tatkal in First AC', '12951 MMCT NDLS 1A', { quotaCode: 'TQ' }],
  ['a day without a run', '12910 NZM BDTS 3E', {}],
])('there is no fare for %s', (_case, journey, params) => {
  expect(() => fare(journey, params)).toThrow(
    expect.objectContaining({ status: 404, code: 'API:DATA_NOT_AVAILABLE' }),
  );
});

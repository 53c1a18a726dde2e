import fc from 'fast-check';
import { chanceBand, chancePercent, confirmProbability } from './waitlist';

const places = fc.record({
  wlNumber: fc.integer({ min: 1, max: 120 }),
  isTatkal: fc.boolean(),
  daysToJourney: fc.integer({ min: 0, max: 120 }),
});

test.each([
  [12, false, 10, 83, 'high'],
  [12, true, 1, 56, 'medium'],
  [21, false, 1, 70, 'high'],
  [21, false, 0, 69, 'medium'],
  [46, false, 1, 40, 'medium'],
  [46, false, 0, 39, 'low'],
  [1, false, 120, 98, 'high'],
  [400, true, 0, 2, 'low'],
])('WL %i, Tatkal %s, %i days: %i%%, %s', (wlNumber, isTatkal, daysToJourney, percent, band) => {
  const probability = confirmProbability({ wlNumber, isTatkal, daysToJourney });
  expect([chancePercent(probability), chanceBand(probability)]).toEqual([percent, band]);
});

test('follows the published formula', () => {
  fc.assert(
    fc.property(places, (place) => {
      const raw =
        0.95 - 0.012 * place.wlNumber - 0.25 * Number(place.isTatkal) + 0.002 * place.daysToJourney;
      expect(confirmProbability(place)).toBeCloseTo(Math.min(0.98, Math.max(0.02, raw)), 10);
    }),
  );
});

test('the percentage shown never contradicts its band', () => {
  fc.assert(
    fc.property(places, (place) => {
      const probability = confirmProbability(place);
      expect(chanceBand(chancePercent(probability) / 100)).toBe(chanceBand(probability));
    }),
    { numRuns: 2000 },
  );
});

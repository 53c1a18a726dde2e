import { aTicket, stopsOf12432 } from '@/test/builders/pnr';
import { HOUR_MS } from '../time';
import { legOf } from './journey';
import { isRecheckDue, runToFollow } from './refresh';

const leg = legOf(aTicket(), stopsOf12432);
const hoursBefore = (hours) => leg.departsAtMs - hours * HOUR_MS;
const journeyWith = (status, chartPrepared) => ({
  ticket: aTicket([status], { chartPrepared }),
  leg,
  arrival: null,
});

test.each([
  ['WL 12', false, 200, 11, false],
  ['WL 12', false, 200, 12, true],
  ['CNF/B2/17', false, 200, 100, false],
  ['CNF/B2/17', false, 9, 1, true],
  ['CNF/B2/17', true, 1, 8, false],
  ['RAC 2', true, 0.2, 1, true],
  ['RAC 2', true, -3, 2, false],
])(
  '%s, charted %s, %d h to go, checked %d h ago: due %s',
  (status, isCharted, toGo, age, isDue) => {
    expect(
      isRecheckDue(journeyWith(status, isCharted), hoursBefore(toGo + age), hoursBefore(toGo)),
    ).toBe(isDue);
  },
);

test('the run is followed from three hours before boarding until the journey ends', () => {
  const followed = [4, 3, -2, -24].map((hours) =>
    runToFollow(journeyWith('CNF', true), hoursBefore(hours)),
  );
  expect(followed).toEqual([null, '2025-10-07', '2025-10-07', null]);
  expect(runToFollow(journeyWith('WL 2', true), hoursBefore(1))).toBeNull();
});

import fc from 'fast-check';
import { aTrip, withReport } from '@/test/builders/trips';
import { october } from '@/test/live/trains';
import { familyTicket, morningTrain, onwardTicket } from '@/test/trips/railway';
import { HOUR_MS, istInstant, MINUTE_MS } from '../time';
import { changesSince, knownFrom } from './changes';
import { connectionsAmong } from './connections';
import { standingOf, standingsOf } from './standing';
import { withTicket } from './updates';
import { dueQuestions, MOST_CHECKS } from './watchPlan';

const WAITING = familyTicket(['WL 12']);
const CHARTED = familyTicket(['CNF/B2/17'], { chartPrepared: true });

const lives = fc.record({
  gapsMin: fc.infiniteStream(fc.integer({ min: 15, max: 90 })),
  delaysMin: fc.infiniteStream(fc.integer({ min: 0, max: 300 })),
  failures: fc.infiniteStream(fc.boolean()),
  chartAtMs: fc.integer({ min: october('07T18:00'), max: october('08T13:00') }),
  outageEndsMs: fc.integer({ min: october('03T00:00'), max: october('08T11:00') }),
});

test('whatever the wake-ups, failures and delays, a watch keeps its limit and tells the chart once', async () => {
  const saved = await aTrip(WAITING);
  const onward = await aTrip(onwardTicket(), morningTrain);

  const property = fc.asyncProperty(lives, async (life) => {
    const next = (stream) => life[stream].next().value;
    const known = knownFrom(standingOf(saved, october('03T00:00')), []);
    let trip = { ...saved, watch: { isOn: true, checksSpent: 0, askedAtMs: {}, known } };
    const { watch } = trip;
    const stateAt = (nowMs) => [
      standingOf(trip, nowMs),
      connectionsAmong(standingsOf([trip, onward], nowMs)),
    ];
    const chartToldAtMs = [];

    for (
      let nowMs = october('03T00:00');
      nowMs < october('10T00:00');
      nowMs += next('gapsMin') * MINUTE_MS
    ) {
      const fetchedAt = istInstant(nowMs);
      for (const { topic } of dueQuestions(...stateAt(nowMs), nowMs)) {
        watch.checksSpent += 1;
        watch.askedAtMs[topic] = nowMs;
        if (nowMs < life.outageEndsMs && next('failures')) continue;
        if (topic === 'ticket') {
          trip = withTicket(trip, { ...(nowMs < life.chartAtMs ? WAITING : CHARTED), fetchedAt });
        } else if (topic === 'run') {
          trip = await withReport(trip, fetchedAt.slice(8, 19), { lateMin: next('delaysMin') });
        }
      }
      const told = changesSince(watch.known, ...stateAt(nowMs));
      if (told.changes.some(({ topic }) => topic === 'party')) chartToldAtMs.push(nowMs);
      watch.known = told.known;
      if (told.changes.length > 0)
        expect(changesSince(told.known, ...stateAt(nowMs)).changes).toEqual([]);
    }

    expect(watch.checksSpent).toBeLessThanOrEqual(MOST_CHECKS);
    expect(chartToldAtMs).toHaveLength(1);
    expect(chartToldAtMs[0]).toBeLessThan(october('08T21:16') - 6 * HOUR_MS);
  });
  await fc.assert(property, { numRuns: 60 });
}, 60_000);

test.each([
  [79, []],
  [80, [{ topic: 'delay' }]],
  [31, []],
  [30, [{ topic: 'delay' }]],
])('someone told of 50 minutes’ delay, which becomes %i, hears %j', async (lateMin, changes) => {
  const late = async (running) =>
    standingOf(await withReport(await aTrip(CHARTED), '08T20:00', running), october('08T20:00'));
  const known = knownFrom(await late({ lateMin: 50 }), []);
  expect(changesSince(known, await late({ lateMin }), []).changes).toEqual(changes);
});

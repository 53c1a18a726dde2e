import fc from 'fast-check';
import { fetchPnr } from '@/proxy/providers/railradar/pnr';
import { chanceOf, statusOf } from '@/src/domain/pnr/party';
import { DAY_MS } from '@/src/domain/time';
import { createPnrReplies } from './pnr';
import { SAMPLE_TICKETS } from './pnrTickets';
import { findTrain, momentOf } from './timetable';

const MONDAY_MS = Date.parse('2025-10-06T00:00+05:30');
const anyHour = fc.integer({ min: MONDAY_MS, max: MONDAY_MS + 7 * DAY_MS });

const check = (pnr, nowMs, pnrReply = createPnrReplies()) =>
  fetchPnr(async (_path, schema) => schema.parse(pnrReply({ params: { pnr }, nowMs })), pnr);

test.each(Object.keys(SAMPLE_TICKETS))(
  '%s uses a class and coaches that its train has',
  async (pnr) => {
    const { trainNumber, classCode, passengers } = await check(pnr, MONDAY_MS);
    const { classes, coaches } = findTrain(trainNumber);
    expect(classes).toContain(classCode);
    for (const { kind, coach } of passengers.map(statusOf)) {
      expect(kind).not.toBe('unknown');
      expect([null, ...coaches]).toContain(coach);
    }
  },
);

test('a sample ticket keeps its date, moves up its queue and is charted', async () => {
  const replies = createPnrReplies();
  const story = [];
  for (const days of [0, 1, 10.5]) {
    const ticket = await check('2000000002', MONDAY_MS + days * DAY_MS, replies);
    story.push([ticket.journeyDate, ticket.passengers[2].currentStatus, ticket.chartPrepared]);
  }
  expect(story).toEqual([
    ['2025-10-16', 'WL/34', false],
    ['2025-10-16', 'WL/28', false],
    ['2025-10-16', 'CNF/B4/43', true],
  ]);
});

test('at any hour, one ticket is WL 12 ten days ahead and another has set off', () =>
  fc.assert(
    fc.asyncProperty(anyHour, async (nowMs) => {
      const waiting = await check('2000000012', nowMs);
      expect(chanceOf(waiting, waiting.passengers[0], nowMs)).toBe(0.826);

      const { trainNumber, journeyDate } = await check('2000000001', nowMs);
      const { origin, terminus } = findTrain(trainNumber);
      expect(nowMs).toBeGreaterThanOrEqual(momentOf(journeyDate, origin.depMin));
      expect(nowMs).toBeLessThan(momentOf(journeyDate, terminus.arrMin));
    }),
  ));

import { parseSeatStatus } from '@/src/domain/seats/seatStatus';
import { describeWith } from '@/test/support/describeWith';
import { recordedReply } from '@/test/support/needs';
import { fetchFare, fetchSeats } from './seats';

const search = {
  trainNumber: '12014',
  from: 'ASR',
  to: 'NDLS',
  date: '2026-10-05',
  classCode: 'CC',
  quota: 'TQ',
};
const answering = (data) => jest.fn(async (_path, schema) => schema.parse(data));

async function readSeats(data) {
  const { days } = await fetchSeats(answering(data), search);
  return days.map(({ date, text }) => {
    const { status, count, reason } = parseSeatStatus(text);
    return [date, status, count ?? reason];
  });
}

test.each([
  ['seats', fetchSeats, { calendar: [] }],
  ['fare', fetchFare, { breakdown: { totalFare: 5 } }],
])('the %s call names the journey as RailRadar does', async (name, fetchOne, data) => {
  const call = answering(data);
  await fetchOne(call, search);
  expect(call).toHaveBeenCalledWith(`/trains/12014/${name}`, expect.anything(), {
    source: 'ASR',
    destination: 'NDLS',
    journeyDate: '2026-10-05',
    classCode: 'CC',
    quotaCode: 'TQ',
  });
});

test.each([
  [{ status: 'GNWL53/RAC80', statusCode: 'WAITLIST', waitlistNumber: 53 }, 'RAC', 80],
  [{ status: 'W/L 9, W/L 4', statusCode: 'WAITLIST', waitlistNumber: 4 }, 'WL', 4],
  [{ status: null, statusCode: 'AVAILABLE', availableSeats: 7 }, 'AVAILABLE', 7],
  [{ statusCode: 'NOT_AVAILABLE' }, 'NA', 'closed'],
  [{ status: 'SOMETHING NEW', statusCode: 'OTHER' }, 'NA', 'unknown'],
])('the status code is the second choice: %j', async (row, status, detail) => {
  const { date } = search;
  expect(await readSeats({ calendar: [{ date, ...row }] })).toEqual([[date, status, detail]]);
});

test('a reply without a calendar, or with a fare of nothing, is a failure', async () => {
  await expect(fetchSeats(answering({}), search)).rejects.toThrow();
  await expect(fetchFare(answering({ breakdown: { totalFare: 0 } }), search)).rejects.toThrow();
});

test('a total without a breakdown gets no invented parts', async () => {
  const fare = await fetchFare(answering({ breakdown: { totalFare: 750 } }), search);
  expect(fare).toEqual({ classCode: 'CC', date: search.date, totalInr: 750, parts: [] });
});

describeWith('../shared')('recorded replies', () => {
  test('a waiting list and free seats', async () => {
    expect(await readSeats(recordedReply('availability-wl-and-available').data)).toEqual([
      ['2026-10-05', 'WL', 32],
      ['2026-10-06', 'AVAILABLE', 333],
      ['2026-10-07', 'AVAILABLE', 421],
      ['2026-10-08', 'AVAILABLE', 414],
    ]);
  });

  test('RAC and REGRET', async () => {
    expect(await readSeats(recordedReply('availability-rac-regret').data)).toEqual([
      ['2026-11-06', 'AVAILABLE', 42],
      ['2026-11-07', 'RAC', 12],
      ['2026-11-08', 'WL', 11],
      ['2026-11-09', 'REGRET', null],
    ]);
  });

  test.each([
    ['fare-sl', 750, { base: 730, reservation: 20 }],
    ['fare-3a', 1925, { base: 1793, reservation: 40, tax: 92 }],
    ['fare-2a', 2755, { base: 2573, reservation: 50, tax: 132 }],
    ['fare-1a', 4635, { base: 4354, reservation: 60, tax: 221 }],
    [
      'fare-cc-dynamic',
      1005,
      { base: 425, reservation: 40, superfast: 45, dynamic: 170, catering: 290, tax: 34, other: 1 },
    ],
  ])('%s comes to ₹%d', async (name, total, amounts) => {
    const { totalInr, parts } = await fetchFare(answering(recordedReply(name).data), search);
    expect(totalInr).toBe(total);
    expect(Object.fromEntries(parts.map((part) => [part.kind, part.amountInr]))).toEqual(amounts);
  });
});

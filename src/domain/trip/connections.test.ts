import { aTrip, withReport } from '@/test/builders/trips';
import { october } from '@/test/live/trains';
import { familyTicket, morningTrain, onwardTicket } from '@/test/trips/railway';
import { connectionsAmong } from './connections';
import { rideId } from './ride';
import { standingsOf } from './standing';

const inbound = (passengers = ['CNF/B2/17'], more = {}) => aTrip(familyTicket(passengers, more));
const late = async (lateMin) => withReport(await inbound(), '09T05:00', { lateMin });

function onward({ code = 'NDLS', departs = '10:30', ...more } = {}) {
  const places = morningTrain.places.with(0, [code, code, 0, 28.6, 77.2, null, departs, 1, '1']);
  return aTrip(onwardTicket({ boardingCode: code, ...more }), { ...morningTrain, places });
}

const among = async (...trips) =>
  connectionsAmong(standingsOf(await Promise.all(trips), october('09T05:00')));

test.each([
  [0, 'NDLS', 118, 'none'],
  [88, 'NDLS', 30, 'none'],
  [89, 'NDLS', 29, 'atRisk'],
  [139, 'NDLS', -21, 'gone'],
  [0, 'NZM', 118, 'none'],
  [40, 'NZM', 78, 'atRisk'],
  [100, 'NZM', 18, 'gone'],
])('%i min late, going on from %s, leaves %i min: %s', async (lateMin, code, marginMin, risk) => {
  expect(await among(onward({ code }), late(lateMin))).toMatchObject([{ marginMin, risk }]);
});

test('a delay of the onward train gives the margin back', async () => {
  const running = { train: morningTrain, lateMin: 120 };
  const held = withReport(await onward(), '09T05:00', running);
  expect(await among(late(139), held)).toMatchObject([{ marginMin: 99, risk: 'none' }]);
});

test('tickets that overlap by the timetable are a connection that is gone', async () => {
  expect(await among(inbound(), onward({ departs: '06:00' }))).toMatchObject([{ risk: 'gone' }]);
});

test('a short change that was planned is at risk only once the train is late', async () => {
  const next = await onward({ departs: '08:50' });
  const planned = async (trip) => ({ ...(await trip), onwardRideId: rideId(next.ride) });
  expect(await among(planned(inbound()), next)).toMatchObject([{ risk: 'none' }]);
  expect(await among(planned(late(5)), next)).toMatchObject([{ risk: 'atRisk' }]);
});

test('a failed waitlist breaks the connection, unless another ticket makes it', async () => {
  const failed = inbound(['WL 3'], { chartPrepared: true, pnr: '4100000009' });
  expect(await among(failed, onward())).toMatchObject([{ risk: 'gone', marginMin: null }]);
  expect(await among(failed, inbound(), onward())).toMatchObject([{ risk: 'none' }]);
});

test('another city, another day, another person, a return or a cancelled ticket makes no connection', async () => {
  const named = async (trip, details) => ({ ...(await trip), ...details });
  const next = await onward();
  const pairs = [
    [inbound(), { ...next, ride: { ...next.ride, toCode: 'BRC' } }],
    [inbound(), onward({ code: 'UMB' })],
    [inbound(), onward({ journeyDate: '2025-10-10' })],
    [named(inbound(), { name: 'Amma' }), named(onward(), { name: 'Ravi' })],
    [named(inbound(), { role: 'meeting' }), onward()],
    [inbound(['CAN']), onward()],
  ];
  for (const pair of pairs) expect(await among(...pair)).toEqual([]);
});

import { aTicket } from '@/test/builders/pnr';
import { liveAt } from '@/test/live/adapted';
import { reportedArrival, rideProgress } from './rideProgress';

const at = (moment) => `2025-10-${moment}+05:30`;
const progressAt = async (moment, options) =>
  rideProgress(aTicket(), await liveAt(at(moment), options));

test('a late train is still awaited after its timetabled departure', async () => {
  expect(await progressAt('08T23:00', { lateMin: 102 })).toMatchObject({
    stage: 'awaited',
    stop: { stationCode: 'ALLP' },
    time: { atMs: Date.parse(at('09T00:12')), delayMin: 102 },
  });
});

test('progress is measured along the ticket, not the whole run', async () => {
  const { stage, stop, covered } = await progressAt('09T00:04');
  expect([stage, stop.stationCode, covered.kmToGo]).toEqual(['riding', 'TVC', 64]);
  expect(covered.fraction).toBeCloseTo(85 / 149);
});

test('an untracked train claims neither progress nor an arrival', async () => {
  const live = await liveAt(at('09T02:00'), { trackingMode: 'simulated' });
  expect(rideProgress(aTicket(), live)).toMatchObject({ stage: 'riding', covered: null });
  expect(reportedArrival(aTicket(), live)).toBeNull();
});

test('says so before boarding when the run will not reach the destination', async () => {
  expect(await progressAt('08T20:00', { rows: { TVC: { status: 'cancelled' } } })).toMatchObject({
    stage: 'skipped',
    stop: { stationCode: 'TVC' },
  });
});

test.each([
  ['09T02:00', false],
  ['09T02:30', true],
])('at %s a train 30 min late has arrived: %s', async (moment, hasHappened) => {
  expect(reportedArrival(aTicket(), await liveAt(at(moment), { lateMin: 30 }))).toEqual({
    atMs: Date.parse(at('09T02:20')),
    hasHappened,
  });
});

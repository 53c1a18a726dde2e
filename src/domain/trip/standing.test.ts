import { aTicket } from '@/test/builders/pnr';
import { aTrip, withReport } from '@/test/builders/trips';
import { listedAs, october, overnight, scheduleOf } from '@/test/live/trains';
import { rajdhani } from '@/test/live/wireTrain';
import { familyTicket } from '@/test/trips/railway';
import { isAlarmFor } from './alarms';
import { leadingStanding, needsOtherTrain, offersAlarm, standingOf, standingsOf } from './standing';
import { parseTrip } from './trip';
import { withRoute, withRun } from './updates';

const confirmed = (more = {}) => aTrip(familyTicket(['CNF/B2/17'], more));
const at = (trip, dayAndClock) => standingOf(trip, october(dayAndClock));
const seenAt = async (dayAndClock, running, trip = confirmed()) =>
  at(await withReport(await trip, dayAndClock, running), dayAndClock);

describe('the run', () => {
  test('boarding at ALLP on 8 Oct is the run of 7 Oct', async () => {
    expect((await aTrip(aTicket(), rajdhani)).leg).toMatchObject({
      startDate: '2025-10-07',
      departsAtMs: october('08T22:30'),
      arrivesAtMs: october('09T01:50'),
    });
  });

  test('at a halt that spans midnight, the ticket is dated by the departure', async () => {
    const { leg } = await aTrip(aTicket(undefined, { boardingCode: 'PNVL' }), rajdhani);
    expect(leg.startDate).toBe('2025-10-07');
  });

  test.each([{ boardingCode: 'XXX' }, { destCode: 'XXX' }, { destCode: 'MMCT' }])(
    'stays unknown for %j',
    async (more) => expect((await confirmed(more)).leg).toBeNull(),
  );

  test('comes from the timetable only when there is nothing better, and says so', async () => {
    const timetable = { month: '2026-08', isOlder: false };
    const fromProvider = await scheduleOf(overnight);
    const bundled = { ...fromProvider, timetable };
    const guessed = withRoute({ ...(await confirmed()), leg: null }, bundled);
    expect(guessed.leg.timetable).toEqual(timetable);
    expect(withRoute(withRoute(guessed, fromProvider), bundled).leg.timetable).toBeUndefined();
  });
});

test.each(['08T13:16', '08T19:16'])(
  'RAC on a train that only the live reply of %s calls cancelled',
  async (moment) => {
    const standing = await seenAt(moment, { status: 'cancelled' }, aTrip(familyTicket(['RAC 4'])));
    expect(standing).toMatchObject({ setback: 'train_cancelled', isAhead: false });
    expect([needsOtherTrain(standing), offersAlarm(standing)]).toEqual([true, false]);
  },
);

test('the PNR’s cancellation yields only to the train seen on the ticket’s own stretch', async () => {
  const trip = confirmed({ trainCancelled: true });
  expect((await seenAt('08T19:00', {}, trip)).setback).toBe('train_cancelled');
  expect((await seenAt('08T23:00', {}, trip)).setback).toBeNull();
});

test('a listed new time moves the departure, and the list’s later silence changes nothing', async () => {
  const schedule = await scheduleOf(overnight);
  const listed = listedAs('rescheduled', { rescheduledByMin: 240 });
  const trip = withRun(await confirmed(), { schedule, listed }, october('08T09:00'));
  expect(at(withRun(trip, { schedule }, october('08T10:00')), '08T22:00')).toMatchObject({
    isAhead: true,
    from: { atMs: october('09T01:16') },
    disruption: { kind: 'rescheduled' },
  });
});

test('an older report never replaces a newer one', async () => {
  const newer = await withReport(await confirmed(), '08T20:00', { lateMin: 60 });
  expect(await withReport(newer, '08T19:00')).toEqual(newer);
});

test('a late train is still awaited after its timetabled departure', async () => {
  expect(await seenAt('08T22:00', { lateMin: 102 })).toMatchObject({
    isAhead: true,
    leadingEnd: 'from',
    from: { atMs: october('08T22:58'), delayMin: 102 },
  });
});

test('a train that is still running at 15:00 is under way, with its alarm on offer', async () => {
  const reported = await seenAt('09T15:00', { lateMin: 420 });
  const unheardOf = at(await confirmed(), '09T15:00');
  expect([reported.stage, unheardOf.stage]).toEqual(['underWay', 'overdue']);
  expect([reported, unheardOf].map(offersAlarm)).toEqual([true, true]);
});

test('a finished journey offers no alarm, and leaves Home’s hero after half an hour', async () => {
  const arrived = await seenAt('09T08:40');
  expect([arrived.stage, offersAlarm(arrived), arrived.isPast]).toEqual(['finished', false, false]);
  expect(at(arrived.trip, '09T09:05').isPast).toBe(true);
});

test('an arrival that 1.0.0 stored still ends the journey', async () => {
  const arrival = { atMs: october('09T08:40'), hasHappened: true };
  expect(at(parseTrip({ ...(await confirmed()), arrival }), '09T10:00').isPast).toBe(true);
});

test('progress is measured along the ticket, and an untracked train claims none', async () => {
  const { covered } = await seenAt('09T03:17');
  expect(covered).toEqual({ fraction: (920 - 392) / (1386 - 392), kmToGo: 466 });
  expect(await seenAt('09T09:00', { trackingMode: 'simulated' })).toMatchObject({
    stage: 'overdue',
    covered: null,
  });
});

test('a platform is usual, then changed, and stays so when a reply leaves it out', async () => {
  const platform = (number) => ({ rows: { BRC: { platform: number } } });
  expect((await seenAt('08T18:00', platform(null))).from).toMatchObject({
    platform: '2',
    isUsualPlatform: true,
  });
  const { trip } = await seenAt('08T19:00', platform('4'));
  expect((await seenAt('08T20:00', platform(null), trip)).from).toMatchObject({
    platform: '4',
    formerPlatform: '2',
  });
});

test.each([
  ['KOTA', 'to', 'partlyCancelled'],
  ['RTM', null, 'partlyCancelled'],
  ['NDLS', null, undefined],
])('from BRC to KOTA, with %s cancelled', async (code, missedEnd, kind) => {
  const rows = { [code]: { status: 'cancelled' } };
  const standing = await seenAt('08T19:00', { rows }, confirmed({ destCode: 'KOTA' }));
  expect([standing.missedEnd, standing.disruption?.kind]).toEqual([missedEnd, kind]);
  // The warning is added to the departure, and does not replace it.
  expect(standing).toMatchObject({ leadingEnd: 'from', from: { atMs: october('08T21:16') } });
});

test('the journey under way leads, and finished ones sink', async () => {
  const trips = await Promise.all(
    ['01', '22', '08', '04', '15'].map((day) => confirmed({ journeyDate: `2025-10-${day}` })),
  );
  const days = standingsOf(trips, october('08T23:00')).map(({ trip }) => trip.ride.boardingDate);
  expect(days.map((day) => day.slice(8))).toEqual(['08', '15', '22', '04', '01']);
});

test('a cancelled train leads until well after it was due out; a cancelled ticket never does', async () => {
  const cancelledTrain = await confirmed({ trainCancelled: true });
  const later = await confirmed({ journeyDate: '2025-10-15' });
  const trips = [await aTrip(familyTicket(['CAN'])), cancelledTrain, later];
  const leading = (moment) => leadingStanding(standingsOf(trips, october(moment)))?.trip;
  expect(['08T22:00', '09T04:00', '20T00:00'].map(leading)).toEqual([
    cancelledTrain,
    later,
    undefined,
  ]);
});

test.each([
  [{ trainNumber: '12951', run: { startDate: '2025-10-08' } }, true, true],
  [{ trainNumber: '12951', run: { startDate: '2025-10-07' } }, false, true],
  [{ trainNumber: '12951', run: { startDate: '2025-10-09' } }, false, false],
  [{}, true, true],
  [{ createdAt: '2025-10-06T21:00:00+05:30' }, false, false],
  [{ trainNumber: '16345' }, false, false],
  [{ destCode: 'KOTA' }, false, false],
])('the alarm %j is this trip’s: %s, and with no route: %s', async (more, ...expected) => {
  const createdAt = '2025-10-08T09:00:00+05:30';
  const alarm = {
    destCode: 'NDLS',
    state: 'Armed',
    trainNumber: null,
    run: null,
    createdAt,
    ...more,
  };
  const trip = await confirmed();
  expect([trip, { ...trip, leg: null }].map((each) => isAlarmFor(each, alarm))).toEqual(expected);
});

import { pnrRecordSchema } from '@/src/domain/records/pnr';
import { describeWith } from '@/test/support/describeWith';
import { recordedReply } from '@/test/support/needs';
import { fetchPnr } from './pnr';

const adapt = async (data) =>
  pnrRecordSchema.parse(await fetchPnr(async (_path, schema) => schema.parse(data), '4000000001'));

const train = {
  number: '12432',
  journeyDate: '2025-10-08',
  journeyClass: '3E',
  source: { code: 'NZM', name: 'Nizamuddin' },
  destination: { code: 'TVC', name: 'Trivandrum' },
};
const waiting = { status: 'WL', formatted: 'GNWL/40/GN', berthNo: 40, coachId: '', quota: 'GN' };
const booked = {
  status: 'CNF',
  formatted: 'CNF/S4/12/LB/GN',
  coachId: 'S4',
  berthNo: 12,
  berthCode: 'LB',
};

const ticketWith = (more) =>
  adapt({
    train,
    charting: { isPrepared: false },
    passengers: [{ booking: waiting, current: waiting }],
    ...more,
  });
const passengerOf = async (passenger) =>
  (await ticketWith({ passengers: [passenger] })).passengers[0];

describeWith('../shared')('recorded replies', () => {
  test('two confirmed passengers after the chart', async () => {
    const passenger = { coach: 'A2', wlNumber: null, quota: 'GN', coachPlace: 7 };
    expect(await adapt(recordedReply('pnr-cnf-chart-prepared').data)).toMatchObject({
      trainNumber: '11702',
      journeyDate: '2026-11-17',
      boardingCode: 'JBP',
      destCode: 'R',
      classCode: '2A',
      chartPrepared: true,
      trainCancelled: false,
      notices: ['NO REFUND AGAINST CANCELLATION'],
      passengers: [
        { ...passenger, index: 1, currentStatus: 'CNF/A2/16', berth: '16', berthType: 'UB' },
        { ...passenger, index: 2, bookingStatus: 'CNF/A2/18/SU/GN', berth: '18', berthType: 'SU' },
      ],
    });
  });

  test('a waitlisted passenger with no number', async () => {
    expect(await adapt(recordedReply('pnr-wl-stripped').data)).toMatchObject({
      chartPrepared: false,
      passengers: [{ currentStatus: 'WL', coach: null, berth: null, wlNumber: null }],
    });
  });
});

test.each([
  { status: 'WL', formatted: 'WL/28', berthNo: 28, coachId: '' },
  { status: 'WL', berthNo: 28 },
  { status: 'WL', formatted: 'WL', berthNo: '28', coachId: 'WL' },
  { status: 'WL', formatted: 'WL/28', berthNo: 0, coachId: null },
])('reads waitlist number 28, and no berth, from %j', async (current) => {
  expect(await passengerOf({ booking: waiting, current })).toMatchObject({
    currentStatus: 'WL/28',
    wlNumber: 28,
    coach: null,
    berth: null,
  });
});

test.each([
  [
    'a bare CNF keeps the booked berth',
    booked,
    { formatted: 'CNF', coachId: '', berthNo: 0 },
    ['S4', '12', 'LB'],
  ],
  [
    'a cleared waitlist has no berth yet',
    waiting,
    { formatted: 'CNF', berthNo: 0 },
    [null, null, null],
  ],
  [
    'an upgrade drops the booked type',
    booked,
    { formatted: 'CNF/B1/3', coachId: 'B1', berthNo: 3 },
    ['B1', '3', null],
  ],
  [
    'RAC beside a coach is a berth',
    waiting,
    { formatted: 'RAC/S4/33/SL', coachId: 'S4', berthNo: 33 },
    ['S4', '33', 'SL'],
  ],
  [
    'First AC keeps its cabin',
    waiting,
    { formatted: 'CNF/H1/B/5/UB', coachId: 'H1', berthNo: 5 },
    ['H1', 'B 5', 'UB'],
  ],
  [
    'a cancellation has no berth',
    booked,
    { formatted: 'CAN', coachId: 'S4', berthNo: 12 },
    [null, null, null],
  ],
  [
    'an unknown status has no berth',
    booked,
    { formatted: 'XWL/7', berthNo: 7 },
    [null, null, null],
  ],
])('%s', async (_, booking, current, [coach, berth, berthType]) => {
  expect(await passengerOf({ booking, current, berthCode: booking.berthCode })).toMatchObject({
    currentStatus: current.formatted,
    wlNumber: null,
    coach,
    berth,
    berthType,
  });
});

test('the cancelled flag overrides a status that still names the berth', async () => {
  expect(await passengerOf({ booking: booked, current: booked, isCancelled: true })).toMatchObject({
    currentStatus: 'CAN',
    berth: null,
  });
});

test('the boarding point wins over the station booked from, unless it is blank', async () => {
  const ends = { boardingPoint: { code: 'ALLP', name: 'Alleppey' }, reservationUpto: { code: '' } };
  expect(await ticketWith({ train: { ...train, ...ends } })).toMatchObject({
    boardingCode: 'ALLP',
    boardingName: 'Alleppey',
    destCode: 'TVC',
    destName: 'Trivandrum',
    classCode: '3E',
  });
});

test.each([
  ['Train is Cancelled', true],
  ['Not Cancelled', false],
  ['Partially cancelled', false],
  ['Cancelled between QLN and TVC', false],
])('"%s" is passed on, and counts as cancelled: %s', async (trainCancelStatus, trainCancelled) => {
  expect(await ticketWith({ trainCancelStatus, informationMessage: ['', null] })).toMatchObject({
    trainCancelled,
    notices: [trainCancelStatus],
  });
});

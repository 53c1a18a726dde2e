import { aPassenger, aTicket } from '@/test/builders/pnr';
import { movementBetween } from './movement';
import { chanceOf, setbackOf, statusOf, worstPlaced } from './party';
import { parseStatus } from './status';

const TEN_DAYS_BEFORE = Date.parse('2025-09-28T23:59+05:30');
const chance = (ticket, nowMs = TEN_DAYS_BEFORE) => chanceOf(ticket, ticket.passengers[0], nowMs);

test('the prediction counts days from today in India', () => {
  expect(chance(aTicket(['WL 12']))).toBe(0.826);
  expect(chance(aTicket(['WL 12']), TEN_DAYS_BEFORE + 60_000)).toBe(0.824);
});

test('the queue number comes from the record, or else from the text', () => {
  expect(statusOf(aPassenger('WL', { wlNumber: 28 })).wlNumber).toBe(28);
  expect(statusOf(aPassenger('RAC 9')).wlNumber).toBe(9);
});

test.each([{ quota: 'TQ' }, { quota: 'PT' }, { quota: 'CK' }, { bookingStatus: 'TQWL/20' }])(
  '%j counts as Tatkal',
  (more) => expect(chance(aTicket([aPassenger('WL 12', more)]))).toBe(0.576),
);

test.each([
  ['a confirmed berth', aTicket(['CNF/B2/17'])],
  ['RAC with its shared berth', aTicket(['RAC/S4/33/SL'])],
  ['a waitlist with no number', aTicket(['WL'])],
  ['an unknown status', aTicket([aPassenger('XWL/7', { wlNumber: 7 })])],
  ['a prepared chart', aTicket(['WL 3'], { chartPrepared: true })],
  ['a cancelled train', aTicket(['RAC 4'], { trainCancelled: true })],
  ['a date gone by', aTicket(['WL 3'], { journeyDate: '2025-09-27' })],
])('there is no prediction for %s', (_, ticket) => expect(chance(ticket)).toBeNull());

test('a cancelled passenger has no berth, whatever the record holds', () => {
  const passenger = aPassenger('CAN', { coach: 'B2', berth: '17' });
  expect(statusOf(passenger)).toMatchObject({ coach: null, berth: null });
});

test('the worst-placed traveller speaks for the ticket', () => {
  expect(worstPlaced(aTicket(['CNF/B2/17', 'WL 3', 'WL 4', 'RAC 9', 'CAN'])).index).toBe(3);
  expect(worstPlaced(aTicket(['CAN', 'NOSB', 'CNF/B2/17'])).index).toBe(3);
});

test.each([
  [['WL 3'], false, null],
  [['WL 3', 'CAN'], true, 'not_cleared'],
  [['WL 7', 'NOSB'], true, 'not_cleared'],
  [['WL 3', 'RAC 1'], true, null],
  [['CAN', 'CAN', 'NOSB'], false, 'ticket_cancelled'],
  [['CAN', 'CAN/MOD'], false, 'ticket_modified'],
  [['CAN', 'XWL/7'], true, null],
  [['NOSB'], true, null],
])('%j, charted %s, has the setback %s', (passengers, chartPrepared, setback) => {
  expect(setbackOf(aTicket(passengers, { chartPrepared }))).toBe(setback);
});

test.each([
  ['GNWL/31', 'WL 12', { kind: 'up', places: 19 }],
  ['WL 12', 'WL 13', { kind: 'down', places: 1 }],
  ['GNWL 24', 'RAC 29', { kind: 'changed' }],
  ['CNF/S4/12', 'CNF/B1/12', { kind: 'changed' }],
  ['CNF/A2/16/UB/GN', 'CNF/A2/16', null],
  ['CNF/A2/16', 'CNF', null],
  ['WL', 'WL 12', null],
  ['WL 12', 'XWL/7', null],
])('movement from %s to %s', (before, now, movement) => {
  expect(movementBetween(parseStatus(before), parseStatus(now))).toEqual(movement);
});

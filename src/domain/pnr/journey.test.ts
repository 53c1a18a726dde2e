import { aTicket, stopsOf12432 } from '@/test/builders/pnr';
import { isAlarmFor, leadingJourney, legOf, phaseOf, sortJourneys, ticketStops } from './journey';

const at = (moment) => Date.parse(`2025-10-${moment}+05:30`);
const ALARM = { destCode: 'TVC', state: 'Armed', createdAt: '2025-10-08T09:00:00+05:30' };

function aJourney(more = {}, passengers = undefined) {
  const ticket = aTicket(passengers, more);
  return { ticket, leg: legOf(ticket, stopsOf12432), arrival: null };
}

test('boarding at ALLP on 8 Oct is the run of 7 Oct', () => {
  expect(aJourney().leg).toEqual({
    startDate: '2025-10-07',
    departsAtMs: at('08T22:30'),
    arrivesAtMs: at('09T01:50'),
  });
});

test('at a halt that spans midnight, the ticket is dated by the departure', () => {
  const stops = stopsOf12432.with(1, { ...stopsOf12432[1], schArr: '23:55', schDep: '00:02' });
  expect(legOf(aTicket(undefined, { journeyDate: '2025-10-09' }), stops).startDate).toBe(
    '2025-10-07',
  );
});

test.each([
  { boardingCode: 'XXX' },
  { destCode: 'XXX' },
  { boardingCode: 'QLN', destCode: 'ALLP' },
])('the run stays unknown for %j', (more) => expect(aJourney(more).leg).toBeNull());

test('on a route that calls twice at the destination, takes the call after boarding', () => {
  const stops = ['TVC', 'ALLP', 'TVC'].map((stationCode, seq) => ({ stationCode, seq }));
  expect(ticketStops(aTicket(), stops)).toMatchObject({ boarding: { seq: 1 }, dest: { seq: 2 } });
});

test.each([
  ['08T22:29', null, 'upcoming'],
  ['08T22:30', null, 'underWay'],
  ['09T05:00', null, 'underWay'],
  ['09T08:00', null, 'finished'],
  ['09T12:00', { atMs: at('09T11:50'), hasHappened: false }, 'underWay'],
  ['09T02:30', { atMs: at('09T01:55'), hasHappened: true }, 'finished'],
])('at %s, with arrival %j, the journey is %s', (moment, arrival, phase) => {
  expect(phaseOf({ ...aJourney(), arrival }, at(moment))).toBe(phase);
});

test('the journey under way leads, and finished ones sink', () => {
  const journeys = ['01', '22', '08', '05', '15'].map((day) =>
    aJourney({ journeyDate: `2025-10-${day}` }),
  );
  const days = sortJourneys(journeys, at('08T23:00')).map(({ ticket }) =>
    ticket.journeyDate.slice(8),
  );
  expect(days).toEqual(['08', '15', '22', '05', '01']);
});

test('a cancelled train leads until it was due out; a cancelled ticket never does', () => {
  const cancelledTrain = aJourney({ trainCancelled: true });
  const later = aJourney({ journeyDate: '2025-10-15' });
  const journeys = [aJourney({}, ['CAN']), cancelledTrain, later];
  expect(leadingJourney(journeys, at('08T20:00'))).toBe(cancelledTrain);
  expect(leadingJourney(journeys, at('08T23:00'))).toBe(later);
  expect(leadingJourney(journeys, at('20T00:00'))).toBeUndefined();
});

test.each([
  [{ trainNumber: '12432', run: { startDate: '2025-10-07' } }, true],
  [{ trainNumber: null, run: null }, true],
  [{ trainNumber: '12432', run: { startDate: '2025-10-08' } }, false],
  [{ trainNumber: null, run: null, createdAt: '2025-10-07T22:00:00+05:30' }, false],
  [{ trainNumber: '16345', run: null }, false],
  [{ trainNumber: null, run: null, destCode: 'QLN' }, false],
])('the alarm %j is for this journey: %s', (alarm, isFor) => {
  expect(isAlarmFor(aJourney(), { ...ALARM, ...alarm })).toBe(isFor);
});

test.each([
  ['2025-10-07', true],
  ['2025-10-01', false],
  ['2025-10-09', false],
])('with no route, an alarm on the run of %s can be for this journey: %s', (startDate, isFor) => {
  const alarm = { ...ALARM, trainNumber: '12432', run: { startDate } };
  expect(isAlarmFor({ ...aJourney(), leg: null }, alarm)).toBe(isFor);
});

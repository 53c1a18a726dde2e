import { aPassenger, aTicket, stopsOf12432 } from '@/test/builders/pnr';
import { coachOrderAt, coachPlaces } from './coachPlaces';

test('a train that has reversed is shown as it stands at each end', () => {
  const coachOrders = [
    ['ENG', 'B2', 'A1'],
    ['ENG', 'A1', 'B2'],
  ];
  const stops = stopsOf12432.map((stop) => ({
    ...stop,
    coachOrder: Number(stop.stationCode === 'ALLP'),
  }));
  expect(coachOrderAt('from', aTicket(), { stops, coachOrders })).toBe(coachOrders[1]);
  expect(coachOrderAt('to', aTicket(), { stops, coachOrders })).toBe(coachOrders[0]);
});

test.each([
  ['ENG LPR B1 B2 A1', { place: 3, count: 4 }],
  ['LPR B1 B2 A1 ENG', { place: 2, count: 4 }],
  ['LPR B1 B2 A1', { place: 7, count: null }],
  ['ENG LPR B1', { place: 7, count: null }],
])('B2 in %s', (order, place) => {
  const ticket = aTicket([17, 20].map((berth) => aPassenger(`CNF/B2/${berth}`, { coachPlace: 7 })));
  expect(coachPlaces(ticket, order.split(' '))).toEqual([{ coach: 'B2', ...place }]);
});

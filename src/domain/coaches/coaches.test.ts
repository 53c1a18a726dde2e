import fc from 'fast-check';
import { partyBays } from './bays';
import { trainPart } from './trainPart';

const party = (...places) =>
  places.map((place, at) => {
    const [coach = null, berth = null, berthType = null] = place.split('/').filter(Boolean);
    return { index: at + 1, coach, berth, berthType };
  });
const spans = (...places) =>
  partyBays(party(...places)).map((bay) => `${bay.coach} ${bay.firstBerth}-${bay.lastBerth}`);

test('a family’s berths are marked in their bay, with two on a shared one', () => {
  const [{ tiers }] = partyBays(party('B2/17/LB', 'B2/22/UB', 'B2/23/SL', 'B2/23/SL', ''));
  expect(
    tiers.map((tier) =>
      tier.map(({ number, code, passengers }) => `${number}${code}${passengers}`),
    ),
  ).toEqual([
    ['17LB1', '18MB', '19UB'],
    ['20LB', '21MB', '22UB2'],
    ['23SL3,4', '24SU'],
  ]);
});

test.each([
  [
    ['S4/41/LB', 'S4/40/SU', 'SE1/2/MB'],
    ['S4 33-40', 'S4 41-48', 'SE1 1-8'],
  ],
  [['A1/11/SL'], ['A1 7-12']],
  [['G3/17/SM'], ['G3 10-18']],
  [['B1/9/LB', 'B1/10'], ['B1 9-16']],
])('%j sleep in %j', (places, bays) => expect(spans(...places)).toEqual(bays));

test.each([
  ['a code that the layout contradicts', ['B2/33/LB', 'B2/34/LB']],
  ['no code to check against', ['B2/33']],
  ['a side middle berth in an eight-berth bay', ['M1/8/SM']],
  ['the part bay at a coach’s end', ['M1/81/LB', 'A1/43/LB']],
  ['seats, cabins and mixed coaches', ['C1/1/WS', 'H1/A 1/LB', 'HA1/1/LB', 'AB1/1/LB']],
])('nothing is drawn for %s', (_, places) => expect(spans(...places)).toEqual([]));

test('nobody is ever drawn on a berth of another number or code than their own', () => {
  const place = fc
    .tuple(
      fc.constantFrom('S1', 'A1', 'G1', 'D1'),
      fc.integer({ min: -1, max: 90 }),
      fc.constantFrom('LB', 'UB', 'SL', 'SM'),
    )
    .map((parts) => parts.join('/'));
  fc.assert(
    fc.property(fc.array(place, { maxLength: 3 }), (places) => {
      for (const { coach, tiers } of partyBays(party(...places)))
        for (const { number, code, passengers } of tiers.flat())
          for (const index of passengers)
            expect(places[index - 1]).toBe(`${coach}/${number}/${code}`);
    }),
    { numRuns: 500 },
  );
});

test('a train parts into even thirds', () => {
  expect([1, 7, 8, 15, 16, 22].map((place) => trainPart(place, 22)).join()).toBe(
    'front,front,middle,middle,rear,rear',
  );
});

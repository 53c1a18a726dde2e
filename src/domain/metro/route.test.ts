import fc from 'fast-check';
import { metroPlans } from '@/assets/metro/plans';
import { listsFrom } from '@/test/support/stationLists';
import { metroNetwork, metroStationId } from './network';
import { POPULAR_NAMES } from './popularNames';
import { metroRoute } from './route';
import { metroSearch } from './search';

const networks = Object.fromEntries(
  Object.entries(metroPlans).map(([city, plan]) => [city, metroNetwork(plan)]),
);

function told(city, ...names) {
  const ends = names.map((name) => networks[city].stations.get(metroStationId(name)));
  return metroRoute(networks[city], ...ends)?.legs.map(({ train, to, via }) =>
    train
      ? `${train.lineId} > ${Object.values(train.direction)}: ${via.length + 1} to ${to.name}`
      : `walk to ${to.name}`,
  );
}

test.each([
  ['delhi', 'Jaffrabad', 'Yamuna Vihar', ['pink > anticlockwise: 2 to Yamuna Vihar']],
  ['delhi', 'Yamuna Vihar', 'Jaffrabad', ['pink > clockwise: 2 to Jaffrabad']],
  ['delhi', 'Rajiv Chowk', 'Laxmi Nagar', ['blue > Vaishali: 6 to Laxmi Nagar']],
  [
    'delhi',
    'Laxmi Nagar',
    'Akshardham',
    ['blue > Dwarka Sector 21: 1 to Yamuna Bank', 'blue > Noida Electronic City: 1 to Akshardham'],
  ],
  ['delhi', 'Punjabi Bagh', 'Kirti Nagar', ['green > Kirti Nagar: 3 to Kirti Nagar']],
  [
    'delhi',
    'Jaffrabad',
    'Gokulpuri',
    ['pink > anticlockwise: 1 to Maujpur-Babarpur', 'pink > Shiv Vihar: 1 to Gokulpuri'],
  ],
  [
    'delhi',
    'Noida Sector 34',
    'Rainbow',
    [
      'blue > Noida Electronic City: 1 to Noida Sector 52',
      'walk to Noida Sector 51',
      'aqua > Depot: 1 to Rainbow',
    ],
  ],
  ['delhi', 'Sikanderpur', 'Phase 3', ['rapid > Phase 3: 5 to Phase 3']],
  ['delhi', 'Phase 3', 'Sikanderpur', ['rapid > Sector 55–56: 2 to Sikanderpur']],
  ['hyderabad', 'JBS', 'Parade Grounds', ['walk to Parade Grounds']],
  [
    'kolkata',
    'Howrah',
    'Park Street',
    ['green > Salt Lake Sector V: 2 to Esplanade', 'blue > Kavi Subhash: 1 to Park Street'],
  ],
  ['kolkata', 'Joka', 'Esplanade', undefined],
])('in %s, from %s to %s', (city, from, to, legs) => expect(told(city, from, to)).toEqual(legs));

/** The least cost to each station, relaxing every ride and walk until nothing changes. */
function slowCosts({ stations, trips }, from) {
  const moves = [
    ...[...stations.values()].flatMap((a) => a.walksTo.map((b) => [a, b, 1])),
    ...trips.flatMap(({ calls }) =>
      calls.flatMap((a, i) => calls.slice(i + 1).map((b, j) => [a.station, b.station, 4 + j])),
    ),
  ];
  const costs = new Map([[from, 0]]);
  const improves = ([a, b, cost]) =>
    costs.get(a) + cost < (costs.get(b) ?? Infinity) && costs.set(b, costs.get(a) + cost);
  while (moves.filter(improves).length > 0);
  return costs;
}

test.each(Object.keys(networks))('every route in %s is joined up, and the cheapest', (city) => {
  const station = fc.constantFrom(...networks[city].stations.values());
  fc.assert(
    fc.property(station, station, (from, to) => {
      const route = metroRoute(networks[city], from, to);
      const cost = route?.legs.reduce(
        (sum, { train, via }) => sum + (train ? 4 + via.length : 1),
        0,
      );
      expect(cost).toBe(slowCosts(networks[city], from).get(to));
      if (!route) return;
      expect([...route.legs.map(({ course }) => course[0][2]), to.name]).toEqual([
        from.name,
        ...route.legs.map(({ course }) => course.at(-1)[2]),
      ]);
    }),
    { numRuns: 40 },
  );
});

test.each([
  ['Mumbai Central', 'Jagannath Shankar Sheth Metro'],
  ['मुंबई सेंट्रल', 'Jagannath Shankar Sheth Metro'],
  ['nzm', 'Sarai Kale Khan - Nizamuddin'],
  ['राजीव चौक', 'Rajiv Chowk'],
  ['rajeev chowk', 'Rajiv Chowk'],
  ['aiims', 'A.I.I.M.S.'],
  ['majestic', 'Nadaprabhu Kempegowda Station, Majestic'],
  ['noida १८', 'Noida Sector 18'],
])('%s finds %s', (text, name) => {
  const all = Object.values(networks).flatMap(({ stations }) => [...stations.values()]);
  expect(metroSearch(all, listsFrom([]))(text)[0].name).toBe(name);
});

test.each([
  ['kolkata', 'airport', 'Jai Hind'],
  ['mumbai', 'airport', 'CSMI Airport International T2'],
  ['delhi', 't3', 'IGI Airport'],
  ['delhi', 'cp', 'Rajiv Chowk'],
  ['bengaluru', 'M.G. Road', 'Mahatma Gandhi Road'],
  ['kolkata', 'sector 5', 'Salt Lake Sector V'],
])('in %s, %s finds %s', (city, text, name) => {
  const stations = [...networks[city].stations.values()];
  expect(metroSearch(stations, listsFrom([]))(text)[0].name).toBe(name);
});

test('every popular name belongs to a station on a map', () => {
  const names = Object.values(networks).flatMap(({ stations }) =>
    [...stations.values()].map(({ name }) => name),
  );
  expect(Object.keys(POPULAR_NAMES).filter((name) => !names.includes(name))).toEqual([]);
});

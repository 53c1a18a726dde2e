import { readFileSync } from 'node:fs';
import { haversineKm } from '@/src/domain/geo';
import { metroStationId } from '@/src/domain/metro/network';
import { describeWith } from '@/test/support/describeWith';
import { sharedPath } from '@/test/support/needs';
import { parseStationTable } from '../stations/table';
import { cities } from './cities';
import { buildNetwork } from './network';

const eitherWay = (stops) => [stops, stops.toReversed()].sort()[0];
const sorted = (lists) => lists.map((list) => list.toSorted()).sort();

describeWith('../shared')('the layouts against open data', () => {
  describe.each(cities)('$cityId', (city) => {
    const network = buildNetwork(city);
    let data;
    const stationName = (id) => data.stations.find((station) => station.id === id).name;
    const lineName = (id) => data.lines.find((line) => line.id === id).name.replace(/ \(.*/, '');
    const changes = (kind) => data.interchanges.filter((change) => change.kind === kind);

    beforeAll(() => {
      data = JSON.parse(readFileSync(sharedPath('data/metro', `${city.cityId}.json`), 'utf8'));
    });

    test('has the date of the data, and every station', () => {
      expect(city.version).toBe(data.asOf);
      expect(network.stations).toHaveLength(data.stations.length);
    });

    test('every line calls at its stations in order', () => {
      expect(network.tracks.map(({ line, stops }) => [line.name, eitherWay(stops)])).toEqual(
        data.lines.flatMap(({ id, routes }) =>
          routes.map((route) => [lineName(id), eitherWay(route.map(stationName))]),
        ),
      );
    });

    test('lines meet at the interchanges and nowhere else', () => {
      const drawn = network.stations
        .filter(({ platforms }) => platforms.length > 1)
        .map(({ name, platforms }) => [name, ...platforms.map(({ line }) => line.name)]);
      const known = changes('same-station').map(({ stations, lines }) => [
        stationName(stations[0]),
        ...lines.map(lineName),
      ]);
      expect(sorted(drawn)).toEqual(sorted(known));
    });

    test('links name its stations by the ids of the data', () => {
      expect(network.stations.map(({ name }) => metroStationId(name)).sort()).toEqual(
        data.stations.map(({ id }) => id).sort(),
      );
    });

    test('each railway station is within a kilometre of its metro station', () => {
      const table = parseStationTable(readFileSync(sharedPath('data/stations.csv'), 'utf8'));
      for (const [metroName, railwayCode] of Object.entries(city.railway)) {
        const metro = data.stations.find(({ name }) => name === metroName);
        const railway = table.find(({ code }) => code === railwayCode);
        expect(haversineKm(metro, railway.position)).toBeLessThan(1);
      }
    });

    test('has the walks between stations', () => {
      expect(sorted(network.walks.map((ends) => ends.map(({ name }) => name)))).toEqual(
        sorted(changes('walk').map(({ stations }) => stations.map(stationName))),
      );
    });
  });
});

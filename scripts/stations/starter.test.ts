import { labelledQueries } from '@/bench/stationSearch/queries';
import { haversineKm } from '@/src/domain/geo';
import { POSITIONS_AGREE_KM, searchStationCodes } from '@/src/domain/stations/catalogue';
import { currentStationCode } from '@/src/domain/stations/formerCodes';
import { describeWith } from '@/test/support/describeWith';
import { sharedPath } from '@/test/support/needs';
import { listsFrom } from '@/test/support/stationLists';
import { readSource } from './source';
import { readStarterStations } from './table';

const starter = readStarterStations();

test('every main station has a current code of its own, a position and a Hindi name', () => {
  expect(starter.length).toBeGreaterThan(400);
  expect(new Set(starter.map(({ code }) => code)).size).toBe(starter.length);
  expect(
    starter.filter(
      ({ code, position, nameHi }) => code !== currentStationCode(code) || !position || !nameHi,
    ),
  ).toEqual([]);
});

describeWith('../shared')('with the full table', () => {
  let table, lists;
  beforeAll(async () => {
    table = await readSource(sharedPath('data'));
    lists = listsFrom(table);
  });

  test('no main station is further from the table’s position than the shortest alarm distance', () => {
    const positions = new Map(table.map(({ code, position }) => [code, position]));
    const gaps = starter.map(({ code, position }) => ({
      code,
      km: haversineKm(position, positions.get(code)),
    }));
    // At Durgapur it is the table that is off, by 2.1 km: OpenStreetMap agrees with the starter list.
    expect(gaps.filter(({ code, km }) => km > (code === 'DGR' ? 2.2 : POSITIONS_AGREE_KM))).toEqual(
      [],
    );
    expect(gaps.filter(({ km }) => km > 1).length / gaps.length).toBeLessThan(0.05);
  });

  test('every station is first for its own code', () => {
    expect(table.filter(({ code }) => searchStationCodes(lists, code)[0] !== code)).toEqual([]);
  });

  test('the right station is first for 95% of the labelled queries', () => {
    const queries = labelledQueries();
    const right = queries.filter(({ query, codes }) =>
      codes.includes(searchStationCodes(lists, query)[0]),
    );
    expect(right.length / queries.length).toBeGreaterThanOrEqual(0.95);
  });
});

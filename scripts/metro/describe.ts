import { detailPxPerUnit, type CityLayout } from './layout';
import { buildNetwork } from './network';
import { imageFile } from './render';

export const METRO_ASSETS = 'assets/metro';

/** What the app needs to list a map, size its viewer and word its legend. */
export function describeMap(city: CityLayout) {
  const { tracks, stations, walks } = buildNetwork(city);
  const [widthPx, heightPx] = city.size.map((units) => units * detailPxPerUnit(city));
  return {
    cityId: city.cityId,
    title: city.title,
    assetPath: `${METRO_ASSETS}/${imageFile(city, 'light', 'detail')}`,
    version: city.version,
    alsoCredit: city.alsoCredit ?? null,
    widthPx,
    heightPx,
    stationCount: stations.length,
    hasWalks: walks.length > 0,
    lines: city.lines.map((line) => ({
      id: line.id,
      colour: line.colour,
      ends: tracks
        .filter((track) => track.line === line)
        .map(({ stops }) => [stops[0], stops.at(-1)]),
    })),
  };
}

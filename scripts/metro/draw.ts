import { textOn, type Paper } from './inks';
import { detailPxPerUnit, type CityLayout, type LineLayout, type Point } from './layout';
import { HALF_CAP, lettering } from './lettering';
import { buildNetwork, parsePoint, type Station } from './network';
import { disc, roundedPath, stroke } from './svg';

const TRACK_WIDTH = 0.62;
const ROW_HEIGHT = 1.14;
const KEY_ROW_HEIGHT = 1.9;

type Pen = Paper & { write: ReturnType<typeof lettering> };

const parsePoints = (list: string) => list.split(' ').map(parsePoint);

const stopMarker = (at: Point, colour: string, pen: Pen) =>
  disc(at, 0.52, colour) + disc(at, 0.29, pen.land);

/** A ring, stretched to a capsule where the lines run side by side. */
function changeMarker(platforms: Point[], pen: Pen) {
  const path = `M${platforms[0]}L${platforms.join(' ')}`;
  return stroke(path, pen.text, 1.7) + stroke(path, pen.land, 1.14);
}

/** The front of a train, on a disc. */
const railwayMarker = (at: Point, pen: Pen) =>
  disc(at, 0.85, pen.text) +
  `<g transform="translate(${at})">${[
    stroke('M-.26,-.42H.26V.16H-.26Z', pen.land, 0.26, `fill="${pen.land}"`),
    stroke('M-.2,.3L-.34,.54M.2,.3L.34,.54', pen.land, 0.11),
    stroke('M-.13,-.25H.13', pen.text, 0.28),
    stroke('M-.19,.11h0M.19,.11h0', pen.text, 0.14),
  ].join('')}</g>`;

const walkLink = (from: Point, to: Point, pen: Pen) =>
  stroke(`M${from}L${to}`, pen.text, 0.3, 'stroke-dasharray="0 0.5"');

function label({ at, side, labelRows }: Station, isChange: boolean, pen: Pen) {
  const [east, south] = side;
  const reach = (east && south ? 0.72 : 1.05) + (isChange ? 0.3 : 0);
  const rowsSpan = (labelRows.length - 1) * ROW_HEIGHT;
  const middle = at[1] + south * (reach + HALF_CAP + rowsSpan / 2);
  const style = {
    weight: isChange ? 700 : 500,
    lean: Math.sign(east),
  };
  const firstRowY = middle - rowsSpan / 2;
  return labelRows
    .map((row, i) =>
      pen.write(row, [at[0] + east * reach, firstRowY + i * ROW_HEIGHT], pen.text, style),
    )
    .join('');
}

/** The line's name beside its ends, so that no one has to tell lines apart by colour alone. */
function lineTag({ name, colour }: LineLayout, [x, y]: Point, pen: Pen) {
  const halfWidth = name.length * 0.215;
  return (
    stroke(`M${x - halfWidth},${y}H${x + halfWidth}`, colour, 1.6) +
    pen.write(name, [x, y], textOn(colour), { size: 0.86, weight: 700, lean: 0 })
  );
}

function titleAndKey({ keyAt: [x, y], title, version, lines, walks }: CityLayout, pen: Pen) {
  const month = new Date(version).toLocaleString('en', {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const rows = lines.map(({ name, colour }) => ({
    name,
    sign: stroke('M0.3,0H3.7', colour, TRACK_WIDTH),
  }));
  rows.push({ name: 'Interchange', sign: changeMarker([[2, 0]], pen) });
  rows.push({ name: 'Railway nearby', sign: railwayMarker([2, 0], pen) });
  if (walks) rows.push({ name: 'Walk between stations', sign: walkLink([0.5, 0], [3.6, 0], pen) });
  return [
    pen.write(title, [x, y + 1], pen.text, { size: 2.4, weight: 700, spacing: -0.05 }),
    pen.write(`${month} · Not to scale`, [x, y + 3.6], pen.quiet),
    ...rows.map(
      ({ name, sign }, i) =>
        `<g transform="translate(${x} ${y + 6.4 + i * KEY_ROW_HEIGHT})">${sign}${pen.write(name, [5, 0], pen.text)}</g>`,
    ),
  ];
}

/** A city's map as SVG elements in grid units, in three layers from the bottom up. */
export function drawCity(city: CityLayout, paper: Paper) {
  const pen = { ...paper, write: lettering(detailPxPerUnit(city)) };
  const { tracks, stations, walks, besideRailway } = buildNetwork(city);
  const isChange = (station: Station) =>
    station.platforms.length > 1 || walks.flat().includes(station);
  const { waters = [], rivers = [], captions = {} } = city;
  return {
    ground: [
      ...waters.map((outline) =>
        stroke(`${roundedPath(parsePoints(outline), 2)}Z`, pen.water, 1, `fill="${pen.water}"`),
      ),
      ...rivers.map((course) => stroke(roundedPath(parsePoints(course), 3), pen.water, 2)),
    ],
    network: [
      // The casing parts two lines that cross without a station.
      ...tracks.map(({ line, course }) => {
        const path = roundedPath(course);
        return stroke(path, pen.land, TRACK_WIDTH + 0.36) + stroke(path, line.colour, TRACK_WIDTH);
      }),
      ...walks.map(([from, to]) => walkLink(from.at, to.at, pen)),
      ...stations.map((station) =>
        isChange(station)
          ? changeMarker(
              station.platforms.map(({ at }) => at),
              pen,
            )
          : stopMarker(station.at, station.platforms[0]!.line.colour, pen),
      ),
      ...besideRailway.map(({ at }) => railwayMarker(at, pen)),
    ],
    labels: [
      ...stations.map((station) =>
        label(station, isChange(station) || besideRailway.includes(station), pen),
      ),
      ...city.lines.flatMap((line) => parsePoints(line.tags).map((at) => lineTag(line, at, pen))),
      ...Object.entries(captions).map(([name, at]) =>
        pen.write(name.toUpperCase(), at, pen.quiet, { size: 0.95, lean: 0, spacing: 0.3 }),
      ),
      ...titleAndKey(city, pen),
    ],
  };
}

import type { CoursePoint, MetroPlan, MetroService } from '@/src/domain/records/metro';
import { detailPxPerUnit, SHEET_CORNER, type CityLayout } from './layout';
import { buildNetwork, type Track, type Waypoint } from './network';

const indexOf = (course: Waypoint[], name?: string) =>
  course.findIndex((point) => point.name === name);

/** A branch, carried on along the main route to the terminus that its trains run to. */
function throughTo(terminus: string, main: Waypoint[], branch: Waypoint[]) {
  const trunk = main[0]?.name === terminus ? main : main.toReversed();
  if (trunk[0]?.name !== terminus)
    throw new Error(`${terminus} does not end its line's main route.`);
  const spur = indexOf(trunk, branch[0]?.name) >= 0 ? branch : branch.toReversed();
  return [...trunk.slice(0, indexOf(trunk, spur[0]?.name)), ...spur];
}

function trainsOn(
  { line, waypoints }: Track,
  main: Waypoint[],
): [MetroService['shape'], Waypoint[]] {
  const rejoinsAt = indexOf(waypoints, waypoints.at(-1)?.name);
  if (rejoinsAt === 0) return ['ring', waypoints];
  if (rejoinsAt < waypoints.length - 1)
    return ['loop', [...waypoints, ...waypoints.slice(0, rejoinsAt).reverse()]];
  const terminus = waypoints !== main && line.branchesRunTo;
  return ['line', terminus ? throughTo(terminus, main, waypoints) : waypoints];
}

/** What the app needs to find routes, and to draw them over the city's image. */
export function planOf(city: CityLayout): MetroPlan {
  const { tracks } = buildNetwork(city);
  const inPixels = ({ name, at }: Waypoint): CoursePoint => {
    const px = (axis: 0 | 1) => Math.round((at[axis] - SHEET_CORNER[axis]) * detailPxPerUnit(city));
    return name ? [px(0), px(1), name] : [px(0), px(1)];
  };
  const services = tracks.map((track) => {
    const main = tracks.find(({ line }) => line === track.line) ?? track;
    const [shape, course] = trainsOn(track, main.waypoints);
    return { lineId: track.line.id, shape, course: course.map(inPixels) };
  });
  return { services, walks: city.walks ?? [], railway: city.railway ?? {} };
}

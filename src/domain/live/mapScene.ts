import { hasPosition, type Position } from '../geo';
import type { LiveStatus } from '../records/live';
import type { PathPoint } from '../records/schedule';
import type { Ends } from '../run/journey';
import { locatedPlaces, positionAtKm } from '../run/path';
import { seenAtKm } from '../run/progress';
import { legsOf } from '../run/routeAsRun';

export type MapZoom = 'whole' | 'near';

export type Landmark = PathPoint & Position & { isOwn: boolean; isMissed: boolean };

export interface MapScene {
  covered: Position[];
  ahead: Position[];
  /** The stretches of the timetable's route that this run leaves out. */
  missed: Position[][];
  /** Places worth a mark, the most important first. */
  landmarks: Landmark[];
  /** Null when nobody has seen it. */
  train: Position | null;
  /** What the map must take in. */
  inView: Position[];
}

interface Route extends Ends {
  /** As this run takes it. */
  path: PathPoint[];
  timetabledPath?: PathPoint[];
}

const NEAR_KM = 40;

/** Null when too little of the route has a position to draw it. */
export function mapScene(live: LiveStatus, route: Route, zoom: MapZoom): MapScene | null {
  const { path, timetabledPath = path, fromCode, toCode } = route;
  const places = locatedPlaces(path);
  if (places.length < 2) return null;

  const seenKm = seenAtKm(live);
  const km = seenKm ?? 0;
  const onLine = seenKm === null ? null : positionAtKm(places, km);
  const train = onLine && hasPosition(live) ? { lat: live.lat, lng: live.lng } : onLine;
  const isNear = train !== null && zoom === 'near';
  const nearby = [-1, -0.5, 0.5, 1].flatMap(
    (share) => positionAtKm(places, km + share * NEAR_KM) ?? [],
  );

  const missedCodes = new Set(
    live.stops.flatMap((stop) => (stop.progress === 'skipped' ? stop.stationCode : [])),
  );
  const isMissed = ({ isHalt, code }: PathPoint) => isHalt && missedCodes.has(code);
  const missed = legsOf(timetabledPath)
    .filter((leg) => leg.some(isMissed))
    .map(locatedPlaces)
    .filter((leg) => leg.length > 1);

  const importance = (place: Landmark) =>
    Number(place.isHalt) +
    Number(place.code === live.nextStationCode) +
    2 * Number(place.km === places[0]?.km || place.km === places.at(-1)?.km) +
    4 * Number(place.isOwn);
  const landmarks = [...new Set([...places, ...missed.flat().filter(isMissed)])]
    .filter((place) => place.isHalt || (isNear && Math.abs(place.km - km) < 2 * NEAR_KM))
    .map((place) => ({
      isOwn: place.isHalt && [fromCode, toCode].includes(place.code),
      isMissed: isMissed(place),
      ...place,
    }))
    .sort((one, other) => importance(other) - importance(one));

  const ahead = onLine ? [onLine, ...places.filter((place) => place.km > km)] : places;
  return {
    covered: onLine ? [...places.filter((place) => place.km <= km), onLine] : [],
    ahead: live.runState === 'cancelled' ? [] : ahead,
    missed,
    landmarks,
    train,
    inView: isNear ? [train, ...nearby] : [...places, ...missed.flat()],
  };
}

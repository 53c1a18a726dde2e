import { hasPosition, type Position } from '../geo';
import type { LiveStatus, LiveStop } from '../records/live';
import type { PathPoint } from '../records/schedule';
import { locatedPlaces, positionAtKm } from '../run/path';
import { runPhase, trainKm } from '../run/progress';

export type MapZoom = 'whole' | 'near';

export interface MapScene {
  covered: Position[];
  ahead: Position[];
  /** Places worth a mark, the most important first. */
  landmarks: (PathPoint & Position)[];
  /** Null when nobody has seen it. */
  train: Position | null;
  /** What the map must take in. */
  inView: Position[];
}

const NEAR_KM = 40;

/** Stands in for the timetable's path when only the live report has come. */
export const pathOfHalts = (stops: LiveStop[]): PathPoint[] =>
  stops.map(({ stationCode: code, stationName: name, distanceKm: km }) => ({
    code,
    name,
    km,
    lat: null,
    lng: null,
    isHalt: true,
    elapsedMin: null,
  }));

/** Null when too little of the route has a position to draw it. */
export function mapScene(live: LiveStatus, path: PathPoint[], zoom: MapZoom): MapScene | null {
  const places = locatedPlaces(path);
  if (places.length < 2) return null;

  const km = trainKm(live);
  const isSeen = !['cancelled', 'untracked'].includes(runPhase(live));
  const onLine = isSeen ? positionAtKm(places, km) : null;
  // A diverted train is off the timetable's line.
  const train = onLine && hasPosition(live) ? { lat: live.lat, lng: live.lng } : onLine;
  const isNear = train !== null && zoom === 'near';

  const importance = (place: PathPoint) =>
    Number(place.isHalt) +
    Number(place.code === live.nextStationCode) +
    2 * Number(place === places[0] || place === places.at(-1));
  const nearby = [-1, -0.5, 0.5, 1].flatMap(
    (share) => positionAtKm(places, km + share * NEAR_KM) ?? [],
  );

  return {
    covered: onLine ? [...places.filter((place) => place.km <= km), onLine] : [],
    ahead: onLine ? [onLine, ...places.filter((place) => place.km > km)] : places,
    landmarks: places
      .filter((place) => place.isHalt || (isNear && Math.abs(place.km - km) < 2 * NEAR_KM))
      .sort((a, b) => importance(b) - importance(a)),
    train,
    inView: isNear ? [train, ...nearby] : places,
  };
}

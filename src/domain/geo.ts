export interface Position {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export function haversineKm(from: Position, to: Position): number {
  const halfChordSquared =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChordSquared)));
}

/** Sources write an unknown position as null or as 0,0. */
export function hasPosition<T extends { lat?: number | null; lng?: number | null }>(
  place: T,
): place is T & Position {
  return Boolean(place.lat && place.lng);
}

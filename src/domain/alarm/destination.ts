import { haversineKm, type Position } from '../geo';

/** About the length of a platform. */
const SAME_PLACE_KM = 0.5;

/** One position when the sources agree. Otherwise both, since nothing says which is wrong. */
export function choosePositions(bundled: Position | null, provided: Position | null): Position[] {
  if (bundled && provided && haversineKm(bundled, provided) <= SAME_PLACE_KM) return [bundled];
  return [bundled, provided].filter((position) => position !== null);
}

import type { Position } from '@/src/domain/geo';
import { watchPosition } from './foregroundPosition';

/** Null when the phone cannot find itself in time. */
export function firstPosition(waitMs: number): Promise<Position | null> {
  let stop: () => void;
  return new Promise<Position | null>((resolve) => {
    stop = watchPosition(resolve, () => resolve(null));
    setTimeout(() => resolve(null), waitMs);
  }).finally(() => stop());
}

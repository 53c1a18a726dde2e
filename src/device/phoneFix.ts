import type { PhoneFix } from '@/src/domain/live/ride';
import { fromPhoneMs } from './clock';

/** `unavailable`: location is switched off, or the phone cannot find itself. */
export type PositionTrouble = 'denied' | 'unavailable';

/** Follows the phone until the returned function is called. */
export type WatchPosition = (
  onFix: (fix: PhoneFix) => void,
  onTrouble: (trouble: PositionTrouble) => void,
) => () => void;

interface SystemPosition {
  coords: { latitude: number; longitude: number; accuracy: number | null; speed: number | null };
  timestamp: number;
}

const KMH_PER_METRE_A_SECOND = 3.6;

export const toPhoneFix = ({ coords, timestamp }: SystemPosition): PhoneFix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  atMs: fromPhoneMs(timestamp),
  accuracyM: coords.accuracy,
  // iOS gives a negative speed when it has none.
  speedKmh:
    coords.speed === null || coords.speed < 0 ? null : coords.speed * KMH_PER_METRE_A_SECOND,
});

import { toPhoneFix, type PositionTrouble, type WatchPosition } from './phoneFix';

/** A browser asks when the watch starts. */
export const askForPosition = async (): Promise<PositionTrouble | null> => null;

/** Not expo-location's: that goes silent once the page has any other watch, such as the alarm's. */
export const watchPosition: WatchPosition = (onFix, onTrouble) => {
  const watchId = navigator.geolocation.watchPosition(
    // A watch never gives a cached position, so the page's own clock can date it.
    ({ coords }) => onFix(toPhoneFix({ coords, timestamp: Date.now() })),
    (error) => onTrouble(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watchId);
};

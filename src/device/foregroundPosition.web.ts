import { toPhoneFix, type PositionTrouble, type WatchPosition } from './phoneFix';

/** A browser asks when the watch starts. */
export const askForPosition = async (): Promise<PositionTrouble | null> => null;

const watchers = new Set<Parameters<WatchPosition>>();
let watchId = 0;

function tellFix({ coords }: GeolocationPosition) {
  // A watch never gives a cached position, so the page's own clock can date it.
  const fix = toPhoneFix({ coords, timestamp: Date.now() });
  for (const [onFix] of [...watchers]) onFix(fix);
}

function tellTrouble(error: GeolocationPositionError) {
  const trouble = error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable';
  for (const [, onTrouble] of [...watchers]) onTrouble(trouble);
}

/**
 * A browser answers a new watch at once only when it is the page's only one. So every watcher
 * shares one, which restarts for each newcomer. expo-location's web watch does neither.
 */
export const watchPosition: WatchPosition = (...watcher) => {
  const { geolocation } = navigator;
  watchers.add(watcher);
  geolocation.clearWatch(watchId);
  watchId = geolocation.watchPosition(tellFix, tellTrouble, { enableHighAccuracy: true });
  return () => {
    watchers.delete(watcher);
    if (watchers.size === 0) geolocation.clearWatch(watchId);
  };
};

import * as Location from 'expo-location';
import { SECOND_MS } from '@/src/domain/time';
import { toPhoneFix, type PositionTrouble, type WatchPosition } from './phoneFix';

const WATCH_OPTIONS: Location.LocationOptions = {
  // Only satellites work where there is no network.
  accuracy: Location.Accuracy.High,
  timeInterval: 10 * SECOND_MS,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** Apart from the watch, because Android's prompt sends the app to the background, which ends it. */
export async function askForPosition(): Promise<PositionTrouble | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return 'denied';
  return (await Location.hasServicesEnabledAsync()) ? null : 'unavailable';
}

export const watchPosition: WatchPosition = (onFix, onTrouble) => {
  const fail = () => onTrouble('unavailable');
  const watch = Location.watchPositionAsync(
    WATCH_OPTIONS,
    (position) => onFix(toPhoneFix(position)),
    fail,
  ).catch(fail);
  return () => void watch.then((subscription) => subscription?.remove());
};

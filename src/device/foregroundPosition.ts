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

async function currentTrouble(): Promise<PositionTrouble | null> {
  if (!(await Location.getForegroundPermissionsAsync()).granted) return 'denied';
  return (await Location.hasServicesEnabledAsync()) ? null : 'unavailable';
}

/** Apart from the watch, because Android's prompt sends the app to the background, which ends it. */
export async function askForPosition() {
  await Location.requestForegroundPermissionsAsync();
  return currentTrouble();
}

export const watchPosition: WatchPosition = (onFix, onTrouble) => {
  const fail = () => onTrouble('unavailable');

  async function start() {
    const trouble = await currentTrouble();
    if (trouble) onTrouble(trouble);
    // With location switched off the watch still starts, and waits for it to be switched on.
    if (trouble === 'denied') return;
    return Location.watchPositionAsync(
      WATCH_OPTIONS,
      (position) => onFix(toPhoneFix(position)),
      fail,
    );
  }

  const watch = start().catch(fail);
  return () => void watch.then((subscription) => subscription?.remove());
};

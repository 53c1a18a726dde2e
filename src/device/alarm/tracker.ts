import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import type { Fix } from '@/src/domain/alarm/alarm';
import { MINUTE_MS } from '@/src/domain/time';
import { toPhoneFix } from '../phoneFix';
import { standInService } from './standInService';
import type { Tracker } from './types';

const FIXES_TASK = 'seeti-alarm-fixes';
const FENCES_TASK = 'seeti-alarm-fences';
/** iOS ignores the interval, so from this one up it saves power by accuracy instead. */
const IOS_COARSE_FROM_MS = 5 * MINUTE_MS;

/** expo-location's service dies with the process, so only this runtime can have started it. */
let hasOwnService = false;
let isBlocked = false;

function toFix(location: Location.LocationObject): Fix {
  const { atMs, accuracyM, ...fix } = toPhoneFix(location);
  return { ...fix, atMs: Math.round(atMs), accuracyM: accuracyM ?? 0, isMocked: location.mocked };
}

const updateOptions = (intervalMs: number): Location.LocationTaskOptions => ({
  accuracy:
    Platform.OS === 'ios' && intervalMs >= IOS_COARSE_FROM_MS
      ? Location.Accuracy.Low
      : Location.Accuracy.High,
  timeInterval: intervalMs,
  // Both keep fixes coming at a halt, where silence would look like a lost signal.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.OtherNavigation,
  showsBackgroundLocationIndicator: true,
});

/** Registering with location off would cancel the working request and watch nothing. */
async function requireLocationOn() {
  if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location is switched off.');
}

/** Unlike expo-location's own stop calls, this works after the permission has been taken away. */
async function stopTask(name: string) {
  if (await TaskManager.isTaskRegisteredAsync(name)) await TaskManager.unregisterTaskAsync(name);
}

export const tracker: Tracker = {
  listen({ onFixes, onFenceEntry, onWake }) {
    standInService.register();
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
      FIXES_TASK,
      async ({ data }) => {
        const fixes = (data?.locations ?? []).map(toFix);
        await (fixes.length > 0 ? onFixes(fixes) : onWake());
        await standInService.holdRuntime();
      },
    );
    TaskManager.defineTask<{
      eventType?: Location.GeofencingEventType;
      region?: Location.LocationRegion;
    } | null>(FENCES_TASK, async ({ data }) => {
      const hasEntered = data?.eventType === Location.GeofencingEventType.Enter;
      const isTrigger = data?.region?.identifier?.startsWith('trigger');
      await (hasEntered && isTrigger ? onFenceEntry() : onWake());
      await standInService.holdRuntime();
    });
  },

  async track(request) {
    if (!request) {
      hasOwnService = isBlocked = false;
      await Promise.all([stopTask(FIXES_TASK), standInService.stop()]);
      return;
    }
    await requireLocationOn();
    const options = updateOptions(request.intervalMs);
    const { title: notificationTitle, body: notificationBody } = request.message;
    try {
      await Location.startLocationUpdatesAsync(FIXES_TASK, {
        ...options,
        foregroundService: { notificationTitle, notificationBody },
      });
      hasOwnService = true;
    } catch {
      // In the background Android refuses that option, but keeps a service that is running.
      await Location.startLocationUpdatesAsync(FIXES_TASK, options);
    }
    try {
      await (hasOwnService ? standInService.stop() : standInService.start(request.message));
      isBlocked = false;
    } catch (error) {
      isBlocked = !hasOwnService;
      throw error;
    }
  },

  async setFences(fences) {
    if (fences.length === 0) return stopTask(FENCES_TASK);
    await requireLocationOn();
    // Exits are reported too: the one that follows a restart is what starts the app again.
    await Location.startGeofencingAsync(
      FENCES_TASK,
      fences.map(({ kind, lat, lng, radiusKm }, index) => ({
        identifier: `${kind}-${index}`,
        latitude: lat,
        longitude: lng,
        radius: radiusKm * 1000,
      })),
    );
  },

  // Android takes `timeInterval` as the age of the cached fix that it may answer with.
  freshFix: () =>
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      timeInterval: 0,
      mayShowUserSettingsDialog: false,
    }).then(toFix, () => null),

  isBlocked: () => isBlocked,
};

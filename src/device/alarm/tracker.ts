import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import type { Fix } from '@/src/domain/alarm/alarm';
import { MINUTE_MS } from '@/src/domain/time';
import { loadClockOffset } from '../clock';
import { toPhoneFix } from '../phoneFix';
import type { Tracker } from './types';
import { watchingService } from './watchingService';

const FIXES_TASK = 'seeti-alarm-fixes';
const FENCES_TASK = 'seeti-alarm-fences';
/** iOS ignores the interval, so from this one up it saves power by accuracy instead. */
const IOS_COARSE_FROM_MS = 5 * MINUTE_MS;

/** iOS pauses these while the phone is at rest, and starts the app when it moves to another mast. */
const STANDBY_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Lowest,
  distanceInterval: 3000,
  pausesUpdatesAutomatically: true,
};

/** expo-location's service dies with the process, so only this runtime can have started it. */
let hasExpoService = false;
let clockLoading: Promise<unknown> | undefined;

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

function defineTask<Data>(name: string, handle: (data: Data | null) => Promise<void>) {
  TaskManager.defineTask<Data | null>(name, async ({ data }) => {
    // A fix is dated by the phone's clock, whose error a newly started app has yet to read.
    await (clockLoading ??= Promise.allSettled([loadClockOffset()]));
    await handle(data);
    await watchingService.holdRuntime();
  });
}

export const tracker: Tracker = {
  needsStandby: Platform.OS === 'ios',

  listen({ onFixes, onFenceEntry, onWake }) {
    watchingService.register();
    defineTask<{ locations?: Location.LocationObject[] }>(FIXES_TASK, (data) => {
      const fixes = (data?.locations ?? []).map(toFix);
      return fixes.length > 0 ? onFixes(fixes) : onWake();
    });
    defineTask<{ eventType?: Location.GeofencingEventType; region?: Location.LocationRegion }>(
      FENCES_TASK,
      (data) => {
        const hasEntered = data?.eventType === Location.GeofencingEventType.Enter;
        const isTrigger = data?.region?.identifier?.startsWith('trigger');
        return hasEntered && isTrigger ? onFenceEntry() : onWake();
      },
    );
  },

  async track(request) {
    if (!request) {
      hasExpoService = false;
      return stopTask(FIXES_TASK);
    }
    await requireLocationOn();
    if (request === 'standby') {
      return Location.startLocationUpdatesAsync(FIXES_TASK, STANDBY_OPTIONS);
    }
    // Once "always" has been taken away, only expo-location's own service can go on watching.
    const needsExpoService = !(await Location.getBackgroundPermissionsAsync()).granted;
    const { title: notificationTitle, body: notificationBody } = request.message;
    await Location.startLocationUpdatesAsync(FIXES_TASK, {
      ...updateOptions(request.intervalMs),
      ...(needsExpoService && { foregroundService: { notificationTitle, notificationBody } }),
    });
    hasExpoService = needsExpoService;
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

  isBlocked: () => watchingService.isRefused() && !hasExpoService,
};

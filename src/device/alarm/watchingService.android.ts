import { getBackgroundPermissionsAsync } from 'expo-location';
import notifee from 'react-native-notify-kit';
import { watchingNotification } from './androidNotifications';
import type { WatchingService } from './types';

let isRunning = false;
let isRefused = false;
let endServiceTask = () => {};
let releaseHeldTask: (() => void) | null = null;

async function stop() {
  isRefused = false;
  if (!isRunning) return;
  isRunning = false;
  await notifee.stopForegroundService();
  endServiceTask();
  releaseHeldTask?.();
  releaseHeldTask = null;
}

/** Unlike expo-location's service, notify-kit's can start and change its text in the background. */
export const watchingService: WatchingService = {
  register: () =>
    notifee.registerForegroundService(
      () =>
        new Promise((resolve) => {
          endServiceTask = resolve;
        }),
    ),

  async show(status) {
    if (!status) return stop();
    try {
      // Starting a location service without this permission crashes the process.
      if (!isRunning && !(await getBackgroundPermissionsAsync()).granted) {
        throw new Error('Background location is not allowed.');
      }
      await notifee.displayNotification(await watchingNotification(status));
      isRunning = true;
    } finally {
      isRefused = !isRunning;
    }
  },

  isRefused: () => isRefused,

  // Expo destroys a runtime that it started for a task 2 s after the last task settles, and the
  // service with it. So one task stays pending. Only one: each costs 15 s of Android's job quota.
  holdRuntime: () =>
    new Promise((resolve) => {
      if (isRunning && !releaseHeldTask) releaseHeldTask = resolve;
      else resolve();
    }),
};

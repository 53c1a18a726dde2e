import type { AppProcess } from '../appProcess';
import { GeofencingEventType, type Region } from '../geofences';
import { Accuracy, type UpdateOptions } from '../receiver';

const FENCE_LIMIT = { android: 100, ios: 20 };

export function expoLocation({ phone }: AppProcess) {
  const { settings, receiver, geofences, platform } = phone;

  const foregroundPermission = async () => ({
    granted: settings.location !== 'never',
    [platform]: {
      accuracy: { android: ['coarse', 'fine'], ios: ['reduced', 'full'] }[platform][
        Number(settings.isPrecise)
      ],
    },
  });
  const backgroundPermission = async () => ({ granted: settings.location === 'always' });

  function requireAlways() {
    if (settings.location !== 'always') throw new Error('Not authorized for background location');
  }

  return {
    Accuracy,
    GeofencingEventType,
    ActivityType: { OtherNavigation: 4 },
    hasServicesEnabledAsync: async () => settings.isLocationOn,
    getForegroundPermissionsAsync: foregroundPermission,
    getBackgroundPermissionsAsync: backgroundPermission,

    requestForegroundPermissionsAsync() {
      const hadAlways = settings.location === 'always';
      phone.ask('location', 'location', 'isPrecise');
      if (!hadAlways && settings.location === 'always') settings.location = 'whileInUse';
      return foregroundPermission();
    },

    requestBackgroundPermissionsAsync() {
      if (settings.location !== 'never') phone.ask('always location', 'location');
      return backgroundPermission();
    },

    getCurrentPositionAsync: ({ timeInterval }: UpdateOptions) =>
      receiver.currentPosition(platform === 'android' ? timeInterval : 0),

    async startLocationUpdatesAsync(name: string, options: UpdateOptions) {
      const wantsService = platform === 'android' && options.foregroundService !== undefined;
      if (settings.location === 'never' || !wantsService) requireAlways();
      if (wantsService && !phone.screen) throw new Error("Couldn't start the foreground service");
      if (platform === 'ios' && !settings.isLocationOn) throw new Error('Location is disabled');
      receiver.task = { name, options: { ...options } };
      if (phone.screen) phone.setService('expo', wantsService);
      receiver.start();
    },

    async startGeofencingAsync(name: string, regions: Region[]) {
      requireAlways();
      if (regions.length === 0) throw new Error('Regions array cannot be empty');
      geofences.task = { name, regions: regions.slice(0, FENCE_LIMIT[platform]) };
      geofences.start();
    },
  };
}

export const expoTaskManager = ({ phone, tasks }: AppProcess) => ({
  defineTask: tasks.set.bind(tasks),
  isTaskRegisteredAsync: async (name: string) =>
    [phone.receiver, phone.geofences].some(({ task }) => task?.name === name),
  unregisterTaskAsync: async (name: string) => phone.unregisterTask(name),
});

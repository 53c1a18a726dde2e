import type { WatchingService } from './types';

/** iOS has no services: location updates alone keep the app running, and relaunch it. */
export const watchingService: WatchingService = {
  register() {},
  show: async () => {},
  isRefused: () => false,
  holdRuntime: async () => {},
};

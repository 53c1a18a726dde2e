// These only agree to what is asked. `test/phone` has the stand-ins that behave like a phone.
const mockGranted = async () => ({ granted: true });
const mockDone = async () => {};

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: mockGranted,
  getBackgroundPermissionsAsync: mockGranted,
  requestForegroundPermissionsAsync: mockGranted,
  hasServicesEnabledAsync: async () => true,
  watchPositionAsync: async () => ({ remove() {} }),
  getCurrentPositionAsync: () => Promise.reject(new Error('No position yet.')),
  startLocationUpdatesAsync: mockDone,
  startGeofencingAsync: mockDone,
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: mockDone }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidAudioUsage: {},
  AndroidAudioContentType: {},
  AndroidNotificationVisibility: {},
  SchedulableTriggerInputTypes: {},
  getPermissionsAsync: jest.fn(mockGranted),
  requestPermissionsAsync: jest.fn(mockGranted),
  setNotificationHandler() {},
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  setNotificationChannelAsync: mockDone,
  setNotificationCategoryAsync: mockDone,
  scheduleNotificationAsync: jest.fn(mockDone),
  cancelScheduledNotificationAsync: mockDone,
  dismissNotificationAsync: mockDone,
  cancelAllScheduledNotificationsAsync: mockDone,
  dismissAllNotificationsAsync: mockDone,
}));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(mockDone),
  unregisterTaskAsync: mockDone,
}));
jest.mock('expo-intent-launcher', () => ({ ActivityAction: {}, startActivityAsync: mockDone }));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('@/src/device/alarm/player', () => ({ player: { play: mockDone } }));
jest.mock('@/modules/alarm-clock', () => ({
  alarmClock: {
    setLockedRing: mockDone,
    getVolume: async () => 1,
    isMutedByDoNotDisturb: async () => false,
    acquireWakeLock() {},
    releaseWakeLock() {},
  },
}));

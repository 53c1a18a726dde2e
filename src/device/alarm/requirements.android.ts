import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import notifee, { AndroidNotificationSetting } from 'react-native-notify-kit';
import { alarmClock } from '@/modules/alarm-clock';
import { ringChannelId } from './androidNotifications';
import { isLocationOn, notifications, preciseAlwaysLocation } from './phoneRequirements';
import type { Requirements } from './types';
import { LEAST_VOLUME } from './volume';

const openForApp = (action: ActivityAction) => () =>
  startActivityAsync(action, { data: `package:${Constants.expoConfig?.android?.package}` });

const isAllowed = (setting: 'alarm' | 'fullScreenIntent') => async () =>
  (await notifee.getNotificationSettings()).android[setting] !==
  AndroidNotificationSetting.DISABLED;

export const requirements: Requirements = {
  location: preciseAlwaysLocation,
  locationOn: {
    isMet: isLocationOn,
    openSettings: () => startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS),
  },
  notifications: {
    ...notifications,
    isMet: async (tone) =>
      (await notifications.isMet(tone)) && !(await notifee.isChannelBlocked(ringChannelId(tone))),
    openSettings: () => notifee.openNotificationSettings(),
  },
  doNotDisturb: {
    isMet: async () => !(await alarmClock.isMutedByDoNotDisturb()),
    openSettings: () => startActivityAsync(ActivityAction.ZEN_MODE_PRIORITY_SETTINGS),
  },
  volume: {
    isMet: async () => (await alarmClock.getVolume()) >= LEAST_VOLUME,
    request: () => alarmClock.raiseVolume(LEAST_VOLUME),
    openSettings: () => startActivityAsync(ActivityAction.SOUND_SETTINGS),
  },
  fullScreen: {
    isMet: isAllowed('fullScreenIntent'),
    openSettings: openForApp(ActivityAction.MANAGE_APP_USE_FULL_SCREEN_INTENT),
  },
  exactAlarms: {
    isMet: isAllowed('alarm'),
    openSettings: openForApp(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM),
  },
  battery: {
    isMet: async () => !(await notifee.isBatteryOptimizationEnabled()),
    request: openForApp(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS),
  },
};

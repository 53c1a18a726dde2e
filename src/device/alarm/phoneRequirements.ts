import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { Requirement } from './types';

export const openAppSettings = () => Linking.openSettings();

export const preciseAlwaysLocation: Requirement = {
  async isMet() {
    const [whileInUse, always] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
    ]);
    // An approximate grant reads as granted, yet is kilometres out and fires no geofence.
    const isApproximate =
      whileInUse.android?.accuracy === 'coarse' || whileInUse.ios?.accuracy === 'reduced';
    return always.granted && !isApproximate;
  },
  async request() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted) await Location.requestBackgroundPermissionsAsync();
  },
  openSettings: openAppSettings,
};

export const notifications: Requirement = {
  isMet: async () => (await Notifications.getPermissionsAsync()).granted,
  request: () => Notifications.requestPermissionsAsync(),
  openSettings: openAppSettings,
};

export const isLocationOn = () => Location.hasServicesEnabledAsync();

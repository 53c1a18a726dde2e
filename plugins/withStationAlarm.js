const {
  AndroidConfig,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');
const withAlarmActivity = require('./withAlarmActivity');
const withAlarmClock = require('./withAlarmClock');
const withBackgroundLaunch = require('./withBackgroundLaunch');

const LOCATION_PURPOSE =
  'Seeti uses your location to wake you before your station, even while the phone is locked. It never leaves your phone.';

const location = {
  locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
  locationAlwaysPermission: LOCATION_PURPOSE,
  locationWhenInUsePermission:
    'Seeti uses your location to follow your train and to wake you before your station. It never leaves your phone.',
  // The App Store wants a reason for every API that is linked, and expo-location links this one.
  motionUsagePermission:
    'Seeti does not use motion data and never asks for it. Its location library is able to read it.',
  isAndroidBackgroundLocationEnabled: true,
  isAndroidForegroundServiceEnabled: true,
  isIosBackgroundLocationEnabled: true,
};

const notifications = {
  icon: './assets/brand/notification.png',
  sounds: ['whistle', 'bell', 'chime'].map((name) => `./assets/sounds/${name}.wav`),
};

// The defaults would ask for the microphone and add a media service.
const audio = {
  microphonePermission: false,
  recordAudioAndroid: false,
  enableBackgroundPlayback: false,
};

const withPermissions = (config) =>
  AndroidConfig.Permissions.withPermissions(
    config,
    [
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      'SCHEDULE_EXACT_ALARM',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
    ].map((name) => `android.permission.${name}`),
  );

const withBackgroundAudio = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = [...new Set([...modes, 'audio'])];
    return mod;
  });

const withEntitlements = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    // expo-notifications adds it for remote push, which Seeti does not use.
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** All the native configuration that the station alarm needs. */
module.exports = (config) =>
  withPlugins(config, [
    // Mods run last to first, so these two have the final word.
    withEntitlements,
    withBackgroundAudio,
    withPermissions,
    withAlarmActivity,
    withAlarmClock,
    withBackgroundLaunch,
    ['expo-location', location],
    ['expo-notifications', notifications],
    ['expo-audio', audio],
    ['react-native-notify-kit', { android: { foregroundService: { types: ['location'] } } }],
  ]);

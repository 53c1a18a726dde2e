import { EventEmitter } from 'node:events';
import { expo } from '@/app.json';
import type { RailRequest } from '@/src/api/client';
import type { AppProcess } from '../appProcess';
import type { SystemSettings } from '../options';
import { alarmClockModule } from './alarmClock';
import { expoBackgroundTask } from './expoBackgroundTask';
import { expoLocation, expoTaskManager } from './expoLocation';
import { expoNotifications } from './expoNotifications';
import { notifyKitModule } from './notifyKit';
import { expoAudio, reactNativeSound, SOUND_FILES } from './players';

const SETTING_BY_ACTION: Record<string, keyof SystemSettings> = {
  LOCATION_SOURCE_SETTINGS: 'isLocationOn',
  MANAGE_APP_USE_FULL_SCREEN_INTENT: 'fullScreen',
  REQUEST_SCHEDULE_EXACT_ALARM: 'exactAlarms',
  REQUEST_IGNORE_BATTERY_OPTIMIZATIONS: 'isBatteryExempt',
  SOUND_SETTINGS: 'volume',
  ZEN_MODE_PRIORITY_SETTINGS: 'mutesAlarms',
};
/** The pages of the other settings must be told which app is meant. */
const PHONE_WIDE = ['isLocationOn', 'volume', 'mutesAlarms'];

const defaultExport = (value: unknown) => ({ __esModule: true, default: value });

function intentLauncher({ phone }: AppProcess) {
  let isOpen = false;
  return {
    ActivityAction: SETTING_BY_ACTION,
    async startActivityAsync(setting: keyof SystemSettings, { data = '' } = {}) {
      if (isOpen) throw new Error('IntentLauncher activity is already started');
      const isAddressed =
        data === (PHONE_WIDE.includes(setting) ? '' : `package:${expo.android.package}`);
      if (!isAddressed) throw new Error('No Activity found to handle Intent');
      isOpen = true;
      await Promise.resolve(phone.ask(setting, setting));
      isOpen = false;
    },
  };
}

function reactNative(process: AppProcess) {
  const { phone, events } = process;
  return {
    Platform: { OS: phone.platform },
    AppState: {
      currentState: 'background',
      addEventListener: (_type: string, listener: () => void) => events.on('appState', listener),
    },
    Linking: { openSettings: async () => phone.ask('app settings') },
    Vibration: { vibrate() {}, cancel() {} },
    AppRegistry: {
      registerHeadlessTask: (name: string, provide: () => (event: object) => Promise<void>) =>
        process.tasks.set(name, (event) => provide()(event)),
    },
    TurboModuleRegistry: { getEnforcing: () => notifyKitModule(process) },
    NativeEventEmitter: class {
      addListener = events.on.bind(events);
    },
  };
}

function axios({ phone }: AppProcess) {
  async function request(asked: RailRequest) {
    if (!phone.world.hasNetwork(phone.nowMs)) throw new Error('Network Error');
    phone.requests.push(asked);
    return phone.clock.standStillFor(Promise.resolve(phone.world.proxy(asked, phone.nowMs)));
  }
  return { create: () => ({ request }) };
}

function stationList({ phone }: AppProcess) {
  const findStation = (asked: string) => phone.world.stations.find(({ code }) => code === asked);
  return {
    findStation,
    stationName: (code: string, _language: string, fallback?: string) =>
      findStation(code)?.name ?? fallback ?? code,
    learnStations: async () => {},
  };
}

/** Every module that is left out of the app's bundle. Each has only what Seeti calls. */
export const libraries = (process: AppProcess) => ({
  '@react-native-async-storage/async-storage': process.phone.disk.library,
  '@/src/stores/stations': stationList(process),
  axios: axios(process),
  'expo-background-task': expoBackgroundTask(process),
  'expo-constants': { expoConfig: expo },
  'expo-location': expoLocation(process),
  'expo-notifications': expoNotifications(process),
  'expo-task-manager': expoTaskManager(process),
  'react-native': reactNative(process),
  // A library that is not linked on a platform fails the bundle there.
  ...(process.phone.platform === 'android'
    ? {
        expo: { requireNativeModule: () => alarmClockModule(process) },
        'expo-intent-launcher': intentLauncher(process),
        'react-native-sound': defaultExport(reactNativeSound(process)),
        'react-native/Libraries/vendor/emitter/EventEmitter': defaultExport(EventEmitter),
      }
    : {
        'expo-audio': expoAudio(process),
        ...Object.fromEntries(SOUND_FILES.map((file) => [`@/assets/sounds/${file}`, { file }])),
      }),
});

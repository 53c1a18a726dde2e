import axios from 'axios';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRegistry } from 'react-native';
import { LockScreenRoot } from '@/app/LockScreenRoot';
import { Root } from '@/app/Root';
import { localPushGateway } from '@/dev/localPushGateway';
import { startAlarmRuntime } from '@/src/alarm/runtime';
import { REQUEST_TIMEOUT_MS, setRailClient } from '@/src/api/client';
import lockScreen from '@/src/device/alarm/lockScreen.json';
import { prepareShell } from '@/src/device/appShell';

const proxyClient = axios.create({
  // Unset on the web, where the page's own origin is the proxy.
  baseURL: Constants.expoConfig?.extra?.proxyUrl,
  timeout: REQUEST_TIMEOUT_MS,
  validateStatus: null,
});
setRailClient(proxyClient);
startAlarmRuntime({ pushGateway: localPushGateway });

// Both conditions are settled when the bundle is built, so a release holds neither module.
if (__DEV__) {
  const fake: typeof import('@/test/fakeClient') = require('@/test/fakeClient');
  setRailClient(fake.clientChosenInSettings(proxyClient));
}
if (__DEV__ || process.env.EXPO_PUBLIC_SAMPLE_TOOLS) {
  const ride: typeof import('@/dev/ride/install') = require('@/dev/ride/install');
  ride.installSimulatedRide();
}

void preventAutoHideAsync();
prepareShell();
registerRootComponent(Root);
AppRegistry.registerComponent(lockScreen.componentName, () => LockScreenRoot);

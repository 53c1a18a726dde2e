import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRegistry } from 'react-native';
import { LockScreenRoot } from '@/app/LockScreenRoot';
import { Root } from '@/app/Root';
import { registerServices } from '@/app/startUp';
import { localPushGateway } from '@/dev/localPushGateway';
import { startAlarmRuntime } from '@/src/alarm/runtime';
import { setRailClient } from '@/src/api/client';
import { proxyClient } from '@/src/api/proxyClient';
import lockScreen from '@/src/device/alarm/lockScreen.json';
import { prepareShell } from '@/src/device/appShell';
import { startTripRuntime } from '@/src/trips/runtime';

// Behind a function, so that axios first runs with the first request.
setRailClient({ request: (request) => proxyClient.request(request) });

registerServices(() => {
  startAlarmRuntime({ pushGateway: localPushGateway });
  startTripRuntime({ pushGateway: localPushGateway });

  // Both conditions are settled when the bundle is built, so a release holds neither module.
  if (__DEV__) {
    const fake: typeof import('@/test/fakeClient') = require('@/test/fakeClient');
    fake.letSettingsChooseClient(proxyClient);
  }
  if (__DEV__ || process.env.EXPO_PUBLIC_SAMPLE_TOOLS) {
    const ride: typeof import('@/dev/ride/install') = require('@/dev/ride/install');
    ride.installSimulatedRide();
  }
});

void preventAutoHideAsync();
prepareShell();
registerRootComponent(Root);
AppRegistry.registerComponent(lockScreen.componentName, () => LockScreenRoot);

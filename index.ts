import axios from 'axios';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Root } from '@/app/Root';
import { localPushGateway } from '@/dev/localPushGateway';
import { startAlarmRuntime } from '@/src/alarm/runtime';
import { REQUEST_TIMEOUT_MS, setRailClient } from '@/src/api/client';
import { prepareShell } from '@/src/device/appShell';

setRailClient(
  axios.create({
    // Unset on the web, where the page's own origin is the proxy.
    baseURL: Constants.expoConfig?.extra?.proxyUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  }),
);

startAlarmRuntime({ pushGateway: localPushGateway });

void preventAutoHideAsync();
prepareShell();
registerRootComponent(Root);

// index.ts without React, and with the actions that screens would call.
import axios from 'axios';
import { localPushGateway } from '@/dev/localPushGateway';
import { startAlarmRuntime } from '@/src/alarm/runtime';
import { setRailClient } from '@/src/api/client';
import { startTripRuntime } from '@/src/trips/runtime';

export * from '@/src/alarm/actions';
export * from '@/src/alarm/prepare';
export * from '@/src/alarm/readiness';
export * from '@/src/alarm/soundCheck';
export { serviceStore } from '@/src/api/service';
export { timetableStore } from '@/src/api/timetable';
export { eraseStorage } from '@/src/device/storage';
export { alarmsStore, removePastAlarm } from '@/src/stores/alarms';
export { changeSettings } from '@/src/stores/settings';
export * from '../trips/screenActions';

setRailClient(axios.create());
startAlarmRuntime({ pushGateway: localPushGateway });
startTripRuntime({ pushGateway: localPushGateway });

import { onAppLeft, onAppOpened, onStoredByAnotherCopy } from '@/src/device/alarm/appEvents';
import { ringer } from '@/src/device/alarm/ringer';
import { tracker } from '@/src/device/alarm/tracker';
import type { AlarmButton } from '@/src/device/alarm/types';
import { clockStore } from '@/src/device/clock';
import type { PushGateway } from '@/src/device/pushGateway';
import { alarmsStore, loadAlarms } from '@/src/stores/alarms';
import { settingsStore } from '@/src/stores/settings';
import { dispatch, loadActiveAlarm, setPushGateway, syncPhone } from './dispatch';
import { logFailure } from './layer';
import { phoneLayers, wantedAlert } from './phoneLayers';
import { stopSoundCheck } from './soundCheck';

const onWake = () => dispatch({ type: 'check' });

// Once notify-kit has shown a scheduled notification it deletes whatever is scheduled under that
// id, which may by then be the next one. So each is scheduled again after it has been shown.
function onCheckShown() {
  phoneLayers.check.forget();
  return onWake();
}

function onRingShown() {
  phoneLayers.scheduledRing.forget();
  // The system put it up by itself. If a fix has just made it needless, it must come down again.
  if (!wantedAlert()) phoneLayers.alert.forget();
  return onWake();
}

async function onButton(button: AlarmButton, journeyId: unknown) {
  await stopSoundCheck();
  const active = await loadActiveAlarm().catch(logFailure);
  phoneLayers.alert.forget();
  // A notification left over from an earlier alarm must not answer for this one.
  await dispatch({ type: active && active.journeyId === journeyId ? button : 'check' });
  // Even with unreadable storage, a button silences the ring.
  await phoneLayers.alert.sync();
}

function forgetTriggers() {
  const { scheduledRing, lockedRing, check } = phoneLayers;
  [scheduledRing, lockedRing, check].forEach(({ forget }) => forget());
}

/** Call once from the entry file: the system starts the app for an event without mounting React. */
export function startAlarmRuntime({ pushGateway }: { pushGateway: PushGateway }) {
  setPushGateway(pushGateway);
  tracker.listen({
    onFixes: (fixes) => dispatch({ type: 'fixes', fixes }),
    onFenceEntry: () => dispatch({ type: 'fenceEntry' }),
    onWake,
  });
  ringer.listen({ onButton, onRingShown, onCheckShown, onWake });

  onAppOpened(() => {
    const { tracking, fences, service, volume } = phoneLayers;
    [tracking, fences, service, volume].forEach(({ forget }) => forget());
    forgetTriggers();
    void onWake();
  });
  // Android stops timers in the background, so a test would never end.
  onAppLeft(() => void stopSoundCheck());
  onStoredByAnotherCopy(() => void loadAlarms().then(syncPhone, logFailure));
  settingsStore.subscribe(() => {
    if (alarmsStore.getState().isLoaded) void syncPhone();
  });
  // The system holds its triggers by the phone's clock, whose error has just been corrected.
  clockStore.subscribe(() => {
    forgetTriggers();
    if (alarmsStore.getState().isLoaded) void onWake();
  });
}

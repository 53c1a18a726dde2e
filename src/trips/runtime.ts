import pLimit from 'p-limit';
import { loadActiveAlarm } from '@/src/alarm/dispatch';
import { loadWorld } from '@/src/api/world';
import { onAppOpened, onStoredByAnotherCopy } from '@/src/device/alarm/appEvents';
import { defineBackgroundWork, setBackgroundWork } from '@/src/device/backgroundWork';
import { clockStore, trueNowMs } from '@/src/device/clock';
import type { PushGateway } from '@/src/device/pushGateway';
import type { Alarm } from '@/src/domain/alarm/alarm';
import { MINUTE_MS } from '@/src/domain/time';
import { connectionAfter } from '@/src/domain/trip/alarms';
import { alarmsStore } from '@/src/stores/alarms';
import { loadRecents } from '@/src/stores/recents';
import { loadReminders, remindersStore } from '@/src/stores/reminders';
import { allTrips, loadTrips, tripsStore } from '@/src/stores/trips';
import { wordingStore } from '@/src/stores/wording';
import { nextLegNotice } from '@/src/wording/tripNotices';
import { gateway, logFailure, currentStandings, setGateway, wordingContext } from './context';
import { forgetAttempts } from './keepCurrent';
import { forgetHandedOver, syncReminders } from './reminders';
import { forgetUnsavedPnrs } from './unsavedPnrs';
import { isAnyCheckToCome, makeDueChecks, tellChanges } from './watching';

const inTurn = pLimit(1);
let loading: Promise<unknown> | undefined;
let isWorkWanted: boolean | undefined;

async function syncWatches() {
  const isAnyWatched = allTrips().some(({ watch }) => watch?.isOn);
  if (isAnyWatched) await tellChanges();
  const isWanted = isAnyWatched && isAnyCheckToCome();
  if (isWanted !== isWorkWanted) await setBackgroundWork(isWanted);
  isWorkWanted = isWanted;
}

/** Makes notices, reminders and background work match the saved trips. Never rejects. */
const sync = () =>
  inTurn(async () => {
    // Storage that has not been read must never be taken for having no trips.
    if (!loading) return;
    await loading;
    await syncReminders().catch(logFailure);
    await syncWatches();
  }).catch(logFailure);

function syncSoon() {
  if (inTurn.pendingCount === 0) void sync();
}

/** Reads all that Home lists afresh, and takes up looking after it. */
export async function loadSavedTrips() {
  forgetAttempts();
  forgetHandedOver();
  // The alarm's load brings the settings and the clock, which a start with no screen needs too.
  loading = Promise.all([loadActiveAlarm(), loadTrips(), loadReminders(), loadRecents()]);
  await loading;
  forgetUnsavedPnrs().catch(logFailure);
}

const whenLoaded = () => loading?.catch(loadSavedTrips) ?? loadWorld().then(loadSavedTrips);

async function workInBackground() {
  await whenLoaded();
  await makeDueChecks().catch(logFailure);
  await sync();
}

async function offerNextLeg(alarm: Alarm) {
  await whenLoaded();
  const connection = connectionAfter(alarm, currentStandings().connections);
  if (connection) await gateway().send(nextLegNotice(connection, wordingContext()));
}

const isJustDismissed = ({ endReason, endedAt }: Alarm) =>
  endReason === 'dismissed' && trueNowMs() - Date.parse(endedAt ?? '') < MINUTE_MS;

/** Call once from the entry file: the system starts the app for a check without mounting React. */
export function startTripRuntime({ pushGateway }: { pushGateway: PushGateway }) {
  setGateway(pushGateway);
  defineBackgroundWork(() => workInBackground().catch(logFailure));
  for (const store of [tripsStore, remindersStore, wordingStore, clockStore]) {
    store.subscribe(syncSoon);
  }
  onAppOpened(() => {
    forgetHandedOver();
    syncSoon();
    if (loading) forgetUnsavedPnrs().catch(logFailure);
  });
  onStoredByAnotherCopy(() => void loadTrips().catch(logFailure), /\/(pnrs|pins)\//);
  alarmsStore.subscribe(({ past: [last] }, before) => {
    const isNew = before.isLoaded && last && last.id !== before.past[0]?.id;
    if (isNew && isJustDismissed(last)) offerNextLeg(last).catch(logFailure);
  });
}

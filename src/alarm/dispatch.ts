import uuid from 'react-native-uuid';
import { tracker } from '@/src/device/alarm/tracker';
import { keepingAwake } from '@/src/device/alarm/wakeLock';
import {
  clockStore,
  dropOffsetIfClockWasSet,
  loadClockOffset,
  trueNowMs,
} from '@/src/device/clock';
import type { PushGateway } from '@/src/device/pushGateway';
import { READINESS_ITEMS, type Alarm } from '@/src/domain/alarm/alarm';
import { withClockOffset } from '@/src/domain/alarm/clockOffset';
import { decide, type AlarmEvent, type Decision } from '@/src/domain/alarm/decide';
import { lapsesAtMs } from '@/src/domain/alarm/expiry';
import type { ReportNeed } from '@/src/domain/alarm/reportTimes';
import { HOUR_MS } from '@/src/domain/time';
import { addPastAlarm, alarmsStore, loadAlarms, saveActiveAlarm } from '@/src/stores/alarms';
import { loadSettings } from '@/src/stores/settings';
import { layer, logFailure } from './layer';
import { phoneLayers, planned } from './phoneLayers';
import { readMissingItems } from './readiness';
import { fetchReport } from './reports';
import { noticeText } from './texts';

let gateway: PushGateway;
let loading: Promise<unknown> | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
let isFetchingFix = false;

export const newAlarmId = () => uuid.v4();

export function setPushGateway(chosen: PushGateway) {
  gateway = chosen;
}

/** Rejects if storage cannot be read, which must never be taken for having no alarm. */
export async function loadActiveAlarm(): Promise<Alarm | null> {
  // These come first, as loading them later would re-sync the alarm before its event is handled.
  loading ??= Promise.all([loadSettings(), loadClockOffset()])
    .catch(logFailure)
    .then(loadAlarms)
    .catch((error) => {
      loading = undefined;
      throw error;
    });
  await loading;
  return alarmsStore.getState().active;
}

/** The only clock on the web, and the first to fire wherever the app is running. */
function resetTimer() {
  clearTimeout(timer);
  const dueAtMs = planned(({ scheduledRing, check }) =>
    Math.min(scheduledRing?.atMs ?? Infinity, check?.atMs ?? Infinity),
  );
  if (dueAtMs === null) return;
  // A delay of weeks would overflow the timer and fire at once.
  const delayMs = Math.min(dueAtMs - trueNowMs(), HOUR_MS);
  timer = setTimeout(() => void dispatch({ type: 'check' }), delayMs);
}

const outdatedNotices = layer(
  () => {
    const { active } = alarmsStore.getState();
    const isExpiring = active?.watch.isExpiryAnnounced && lapsesAtMs(active) !== null;
    return [
      ...READINESS_ITEMS.filter((item) => !active?.watch.missing?.includes(item)),
      ...(active?.watch.isBlocked ? [] : ['blocked']),
      ...(isExpiring ? [] : ['expiring']),
    ];
  },
  (ids) => Promise.all(ids.map((id) => gateway.withdraw(id))),
);

/** Makes the phone and storage match the active alarm. Safe to repeat, and never rejects. */
export async function syncPhone() {
  resetTimer();
  const layers = [...Object.values(phoneLayers), outdatedNotices];
  await Promise.all([saveActiveAlarm(), ...layers.map(({ sync }) => sync())]);
}

export async function checkReadiness() {
  const missing = await readMissingItems();
  // Android drops its geofences while location is away.
  if (missing.includes('location') || missing.includes('locationOn')) {
    phoneLayers.tracking.forget();
    phoneLayers.fences.forget();
  }
  await dispatch({ type: 'readiness', missing, isBlocked: tracker.isBlocked() });
}

async function fetchFix() {
  if (isFetchingFix) return;
  isFetchingFix = true;
  const fix = await tracker.freshFix();
  isFetchingFix = false;
  if (fix) await dispatch({ type: 'fixes', fixes: [fix] });
}

async function updateReport(alarm: Alarm, need: ReportNeed) {
  const answer = await fetchReport(alarm, need);
  // The alarm may have been edited or replaced meanwhile.
  const subject = (of: Alarm | null) => [of?.trainNumber, of?.run?.startDate, of?.destCode].join();
  if (subject(alarmsStore.getState().active) === subject(alarm)) {
    await dispatch({ type: 'report', ...answer });
  }
}

function followUps(before: Alarm, decision: Decision): Promise<void>[] {
  const notices = (decision.notices ?? []).map((id) => gateway.send(noticeText(before, id)));
  return [
    ...notices,
    ...(decision.ended ? [addPastAlarm(decision.ended)] : []),
    ...(decision.wantsFreshFix ? [fetchFix()] : []),
    ...(decision.wantsReport ? [updateReport(before, decision.wantsReport)] : []),
  ].map((job) => job.catch(logFailure));
}

async function handle(event: AlarmEvent) {
  await loadActiveAlarm();
  dropOffsetIfClockWasSet();
  // Nothing is awaited between reading the alarm and replacing it, so events cannot interleave.
  const before = alarmsStore.getState().active;
  const alarm = before && withClockOffset(before, clockStore.getState().offsetMs);
  const decision = alarm ? decide(alarm, event, trueNowMs(), newAlarmId) : { alarm: null };
  const hasChanged = decision.alarm !== before;
  if (hasChanged) alarmsStore.setState({ active: decision.alarm });
  else if (event.type === 'readiness') return;

  const isRoutine = event.type === 'readiness' || (event.type === 'fixes' && !hasChanged);
  await Promise.all([
    syncPhone().then(isRoutine ? undefined : checkReadiness),
    ...(before ? followUps(before, decision) : []),
  ]);
}

/** The one way in for every event: load, decide, act. Never rejects. */
export const dispatch = (event: AlarmEvent): Promise<void> =>
  keepingAwake(() => handle(event)).catch(logFailure);

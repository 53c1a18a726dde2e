import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Fix } from '@/src/domain/alarm/alarm';
import { trueNowMs } from '../clock';
import { watchPosition } from '../foregroundPosition';
import type { Tracker } from './types';

const WAKE_LOCK = 'alarm';

let deliver: (fixes: Fix[]) => Promise<void>;
let stopWatch: (() => void) | null = null;
let renewal: ReturnType<typeof setInterval> | undefined;
let lastAtMs = 0;

export const hasHadFix = () => lastAtMs > 0;

/** A watch is silent while nothing moves, but a new one always answers. */
function renewWatch() {
  stopWatch?.();
  stopWatch = watchPosition(
    ({ lat, lng, accuracyM }) => {
      // A position that has not changed keeps its old timestamp, so each is stamped on arrival.
      lastAtMs = Math.max(trueNowMs(), lastAtMs + 1);
      void deliver([{ lat, lng, accuracyM: accuracyM ?? 0, atMs: lastAtMs }]);
    },
    // Silence is the signal: the clock alarm and the checklist take it from there.
    () => {},
  );
}

/** A phone's browser stops the page when the screen sleeps. Not every browser has a wake lock. */
async function keepScreenOn(isOn: boolean) {
  await Promise.allSettled([deactivateKeepAwake(WAKE_LOCK)]);
  if (isOn) await Promise.allSettled([activateKeepAwakeAsync(WAKE_LOCK)]);
}

/** Leaving the page, even by Back, silences the alarm. */
const askBeforeLeaving = (event: Event) => event.preventDefault();

export const tracker: Tracker = {
  needsStandby: false,

  listen({ onFixes, onWake }) {
    deliver = onFixes;
    void navigator.permissions
      ?.query({ name: 'geolocation' })
      .then((permission) => permission.addEventListener('change', onWake));
  },

  async track(request) {
    clearInterval(renewal);
    stopWatch?.();
    stopWatch = null;
    if (request && request !== 'standby') {
      renewWatch();
      renewal = setInterval(renewWatch, request.intervalMs);
    }
    window.onbeforeunload = request && askBeforeLeaving;
    await keepScreenOn(request !== null);
  },

  async freshFix() {
    if (stopWatch) renewWatch();
    return null;
  },

  setFences: async () => {},
  isBlocked: () => false,
};

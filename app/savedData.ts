import { queryClient } from '@/hooks/queryClient';
import { stopAllAlarms } from '@/src/alarm/actions';
import { loadActiveAlarm } from '@/src/alarm/dispatch';
import { abandonRequests } from '@/src/api/client';
import { forgetCacheLedger } from '@/src/api/responseCache';
import { loadClockOffset } from '@/src/device/clock';
import { eraseStorage } from '@/src/device/storage';
import { loadChangeTime } from '@/src/stores/changeTime';
import { loadCommutes } from '@/src/stores/commutes';
import { loadRunNotes } from '@/src/stores/runNotes';
import { loadSettings } from '@/src/stores/settings';
import { loadStations } from '@/src/stores/stations';
import { gateway } from '@/src/trips/context';
import { loadSavedTrips } from '@/src/trips/runtime';

/** Each store loads by itself, so that one failure spares the rest. */
export const loadSavedData = () =>
  Promise.allSettled([
    loadSettings(),
    loadClockOffset(),
    loadActiveAlarm(),
    loadCommutes(),
    loadChangeTime(),
    loadRunNotes(),
    loadSavedTrips(),
    loadStations(),
  ]);

export async function clearSavedData() {
  await stopAllAlarms();
  abandonRequests();
  await forgetCacheLedger();
  await eraseStorage();
  await gateway().withdrawAll();
  await loadSavedData();
  await queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'service' });
}

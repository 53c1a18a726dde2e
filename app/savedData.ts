import { queryClient } from '@/hooks/queryClient';
import { stopAllAlarms } from '@/src/alarm/actions';
import { loadActiveAlarm } from '@/src/alarm/dispatch';
import { abandonRequests } from '@/src/api/client';
import { forgetCacheLedger } from '@/src/api/responseCache';
import { loadClockOffset } from '@/src/device/clock';
import { eraseStorage } from '@/src/device/storage';
import { loadRecents } from '@/src/stores/recents';
import { loadRunNotes } from '@/src/stores/runNotes';
import { loadSavedPnrs } from '@/src/stores/savedPnrs';
import { loadSettings } from '@/src/stores/settings';
import { loadStations } from '@/src/stores/stations';

/** Each store loads by itself, so that one failure spares the rest. */
export const loadSavedData = () =>
  Promise.allSettled([
    loadSettings(),
    loadClockOffset(),
    loadActiveAlarm(),
    loadRecents(),
    loadRunNotes(),
    loadSavedPnrs(),
    loadStations(),
  ]);

export async function clearSavedData() {
  await stopAllAlarms();
  abandonRequests();
  await forgetCacheLedger();
  await eraseStorage();
  await loadSavedData();
  await queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'service' });
}

import { loadRecents } from '@/src/stores/recents';
import { loadSettings } from '@/src/stores/settings';
import { loadStations } from '@/src/stores/stations';

/** Each store loads by itself, so that one failure spares the rest. */
export const loadSavedData = () =>
  Promise.allSettled([loadSettings(), loadRecents(), loadStations()]);

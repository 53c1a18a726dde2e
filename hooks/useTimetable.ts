import { useStore } from 'zustand';
import { timetableStore } from '@/src/api/timetable';
import { useIsSampleWorld } from './useService';

/** Null in the sample world, and until one is open. */
export function useTimetable() {
  const timetable = useStore(timetableStore, (state) => state.timetable);
  return useIsSampleWorld() ? null : timetable;
}

/** How getting the first timetable is going. Later ones arrive unseen. */
export const useTimetableStatus = () =>
  useStore(timetableStore, ({ timetable, status }) => (timetable ? 'idle' : status));

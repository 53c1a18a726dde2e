import { createStore } from 'zustand/vanilla';
import { trueNowMs } from '@/src/device/clock';
import type { Provenance } from '@/src/domain/records/reply';
import { istInstant } from '@/src/domain/time';
import type { Timetable } from '@/src/domain/timetable/file';
import { hasProvider, isSampleWorld } from './service';

interface TimetableState {
  timetable: Timetable | null;
  /** `failed` is said of the last download. */
  status: 'idle' | 'opening' | 'downloading' | 'failed';
  /** Of the download, from 0 to 1. */
  progress: number;
}

/** The timetable that is open. `src/queries/timetable` fills it. */
export const timetableStore = createStore<TimetableState>(() => ({
  timetable: null,
  status: 'idle',
  progress: 0,
}));

/** A download can take a minute, so it is awaited only when nothing else could answer. */
export const isTimetableAwaited = (status: TimetableState['status'], canAskProvider: boolean) =>
  status === 'opening' || (status === 'downloading' && !canAskProvider);

/** Null in the sample world, and when there is none. */
export function readTimetable(): Promise<Timetable | null> {
  return new Promise((resolve) => {
    if (isSampleWorld()) return resolve(null);
    const unsubscribe = timetableStore.subscribe(check);
    check(timetableStore.getState());

    function check(state: TimetableState) {
      if (!state.timetable && isTimetableAwaited(state.status, hasProvider())) return;
      unsubscribe();
      resolve(state.timetable);
    }
  });
}

export const timetableProvenance = ({ edition }: Timetable, isOlder = false): Provenance => ({
  fetchedAt: istInstant(trueNowMs()),
  timetable: { month: edition.month, isOlder },
});

/** The provider's word stands until a timetable is published after it. */
export const outranksTimetable = ({ fetchedAt }: Provenance, { edition }: Timetable) =>
  fetchedAt >= edition.publishedOn;

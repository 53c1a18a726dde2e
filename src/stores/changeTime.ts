import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { collection } from '@/src/device/storage';
import { DEFAULT_CHANGE_MIN } from '@/src/domain/planner/changeTimes';
import { DAY_MIN } from '@/src/domain/time';

const stored = collection('changeTime', z.object({ changeMin: z.int().min(0).max(DAY_MIN) }));
const RECORD_ID = 'current';

/** The least time that the traveller wants between two long-distance trains. */
export const changeTimeStore = createStore(() => ({ changeMin: DEFAULT_CHANGE_MIN }));

export async function loadChangeTime() {
  changeTimeStore.setState((await stored.read(RECORD_ID)) ?? changeTimeStore.getInitialState());
}

export function setChangeTime(changeMin: number) {
  changeTimeStore.setState({ changeMin });
  return stored.write(RECORD_ID, { changeMin });
}

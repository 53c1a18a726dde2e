import { useStore } from 'zustand';
import { readinessStore } from '@/src/alarm/readiness';

/** The phone lacks something without which the alarm may not wake anyone. */
export const useAlarmAtRisk = () =>
  useStore(readinessStore, ({ rows }) =>
    rows.some(({ isEssential, isReady }) => isEssential && !isReady),
  );

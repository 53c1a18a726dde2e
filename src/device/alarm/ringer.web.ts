import type { Ringer } from './types';

/** A browser holds nothing for a closed page. An open one has its timer, screen and player. */
export const ringer: Ringer = {
  listen() {},
  show: async () => {},
  schedule: async () => {},
  scheduleWhileLocked: async () => {},
  scheduleCheck: async () => {},
};

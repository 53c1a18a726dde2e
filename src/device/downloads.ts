import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

/** Large downloads take turns, so that on a slow link the one needed first arrives first. */
export const downloadInTurn = pLimit(1);

/** How much of the web app's first offline copy is saved, from 0 to 1. Null unless it is under way. */
export const offlineCopyStore = createStore<number | null>(() => null);

import { createStore } from 'zustand/vanilla';

/**
 * The number for the PNR screen to open with. It is handed over in memory because a navigation
 * parameter would reach the address bar and the browser's history.
 */
export const openPnrStore = createStore<{ pnr: string | null }>(() => ({ pnr: null }));

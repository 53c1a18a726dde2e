import { createStore } from 'zustand/vanilla';
import { wordingFor } from '@/src/wording/wording';
import { settingsStore } from './settings';

/** The wording for the current settings, built once for every screen and notification. */
export const wordingStore = createStore(() => wordingFor(settingsStore.getState()));

settingsStore.subscribe((settings) => wordingStore.setState(wordingFor(settings)));

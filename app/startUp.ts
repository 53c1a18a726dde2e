import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { createStore, useStore } from 'zustand';
import { hasRecords } from '@/src/device/storage';
import { loadSettings } from '@/src/stores/settings';
import { loadSavedData } from './savedData';

/** A phone may start the app for an alarm with no screen, so there the services never wait. */
export const MAY_DRAW_EARLY = Platform.OS === 'web';

/** At `tilesOnly` Home has its search field and tiles, and nothing saved is read but the settings. */
const stageStore = createStore<'blank' | 'tilesOnly' | 'loaded'>(() => 'blank');

export const useStartUpStage = () => useStore(stageStore);

let startWaitingServices: (() => void) | undefined;

export function registerServices(start: () => void) {
  if (MAY_DRAW_EARLY) startWaitingServices = start;
  else start();
}

async function finishStartUp() {
  startWaitingServices?.();
  startWaitingServices = undefined;
  await loadSavedData();
  stageStore.setState('loaded');
  hideSplashScreen();
}

/** An alarm must not wait, and a saved journey's card would move the tiles under the thumb. */
async function prepareTilesOnly() {
  if ((await hasRecords('activeAlarm')) || (await hasRecords('pnrs'))) return false;
  await loadSettings();
  return true;
}

export async function beginStartUp() {
  const isEarly = MAY_DRAW_EARLY && (await prepareTilesOnly().catch(() => false));
  if (isEarly) stageStore.setState('tilesOnly');
  else await finishStartUp();
}

/** Call when the navigator has mounted. What was put off follows its first frame. */
export function continueStartUp() {
  if (stageStore.getState() === 'tilesOnly') requestAnimationFrame(() => setTimeout(finishStartUp));
}

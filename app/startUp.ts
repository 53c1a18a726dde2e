import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { createStore, useStore } from 'zustand';
import { queryClient } from '@/hooks/queryClient';
import { serviceOptions } from '@/hooks/useServiceUpdates';
import { serviceStore, type ServiceState } from '@/src/api/service';
import { loadWorld } from '@/src/api/world';
import { saveOfflineCopy } from '@/src/device/appShell';
import { hasRecords } from '@/src/device/storage';
import { updateTimetable } from '@/src/queries/timetable';
import { loadSettings } from '@/src/stores/settings';
import { toastStore } from '@/src/stores/toast';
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

function openNewWorld(now: ServiceState, before: ServiceState) {
  if (now.world === before.world) return;
  // An Undo from the other world would save its record in this one.
  toastStore.setState({ toast: null });
  void loadSavedData();
  void updateTimetable();
}

/** A browser's first visit has a network, so it waits to learn which world to show. */
async function chooseWorld() {
  const isKnown = await loadWorld();
  if (isKnown || Platform.OS !== 'web' || (await hasRecords('activeAlarm'))) return;
  await queryClient.prefetchQuery(serviceOptions);
}

async function finishStartUp() {
  startWaitingServices?.();
  startWaitingServices = undefined;
  await chooseWorld().catch(() => false);
  serviceStore.subscribe(openNewWorld);
  await loadSavedData();
  void updateTimetable().then(saveOfflineCopy);
  stageStore.setState('loaded');
  hideSplashScreen();
}

/** An alarm must not wait, and a saved journey's card would move the tiles under the thumb. */
async function prepareTilesOnly() {
  await loadWorld();
  for (const name of ['activeAlarm', 'pnrs', 'pins']) if (await hasRecords(name)) return false;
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

import { createStore } from 'zustand/vanilla';
import { requirements } from '@/src/device/alarm/requirements';
import { READINESS_ITEMS, type ReadinessItem } from '@/src/domain/alarm/alarm';
import { alarmsStore } from '@/src/stores/alarms';
import { logFailure } from './layer';
import { needsPhoneLocation } from './positionFeed';
import { currentTone } from './texts';

export const LOCATION_ITEMS: readonly ReadinessItem[] = ['location', 'locationOn'];
/** An alarm cannot be saved without these. */
const REQUIRED: readonly ReadinessItem[] = [...LOCATION_ITEMS, 'notifications', 'exactAlarms'];
/** Do Not Disturb blocks no save, as it may well be over by the time of the ring. */
const ESSENTIAL: readonly ReadinessItem[] = [...REQUIRED, 'doNotDisturb'];

const itemsHere = (needsLocation: boolean) =>
  READINESS_ITEMS.filter(
    (item) => item in requirements && (needsLocation || !LOCATION_ITEMS.includes(item)),
  );

export interface ReadinessRow {
  item: ReadinessItem;
  isReady: boolean;
  /** Without it the alarm may wake nobody. Without the rest it still rings, only less surely. */
  isEssential: boolean;
}

/** "Ready to wake you": what this platform and alarm need. It is read again at every event. */
export const readinessStore = createStore<{ rows: ReadinessRow[] }>(() => ({ rows: [] }));

const isMet = async (item: ReadinessItem) =>
  (await requirements[item]?.isMet(currentTone()).catch(logFailure)) ?? false;

export async function readMissingItems(): Promise<ReadinessItem[]> {
  const { active } = alarmsStore.getState();
  const rows = await Promise.all(
    itemsHere(!active || needsPhoneLocation(active)).map(async (item) => ({
      item,
      isReady: await isMet(item),
      isEssential: ESSENTIAL.includes(item),
    })),
  );
  readinessStore.setState({ rows });
  return rows.filter(({ isReady }) => !isReady).map(({ item }) => item);
}

/** Resolves to whether the item is in place afterwards. */
export async function requestItem(item: ReadinessItem): Promise<boolean> {
  if (await isMet(item)) return true;
  await requirements[item]?.request?.().catch(logFailure);
  return isMet(item);
}

/** Asks for each permission and raises a low volume. Stops at what blocks the save. */
export async function requestPermissions({
  needsLocation = true,
} = {}): Promise<ReadinessItem | null> {
  for (const item of itemsHere(needsLocation)) {
    if (!(await requestItem(item)) && REQUIRED.includes(item)) return item;
  }
  return null;
}

/** False in a browser, where a page cannot open the settings. */
export const hasSettingsFor = (item: ReadinessItem) => Boolean(requirements[item]?.openSettings);

export async function openSettingsFor(item: ReadinessItem) {
  await requirements[item]?.openSettings?.().catch(logFailure);
}

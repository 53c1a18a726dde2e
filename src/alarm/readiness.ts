import { createStore } from 'zustand/vanilla';
import { requirements } from '@/src/device/alarm/requirements';
import { READINESS_ITEMS, type ReadinessItem } from '@/src/domain/alarm/alarm';
import { logFailure } from './layer';
import { currentTone } from './texts';

/** Without the rest an alarm still rings, only less surely. */
const REQUIRED: readonly ReadinessItem[] = [
  'location',
  'locationOn',
  'notifications',
  'exactAlarms',
];
const FOR_LOCATION: readonly ReadinessItem[] = ['location', 'locationOn'];
const ITEMS_HERE = READINESS_ITEMS.filter((item) => item in requirements);

export interface ReadinessRow {
  item: ReadinessItem;
  isReady: boolean;
  /** An alarm cannot be saved without it. */
  isRequired: boolean;
}

/** "Ready to wake you": this platform's items only. It is read again whenever the app is opened. */
export const readinessStore = createStore<{ rows: ReadinessRow[] }>(() => ({ rows: [] }));

const isMet = async (item: ReadinessItem) =>
  (await requirements[item]?.isMet(currentTone()).catch(logFailure)) ?? false;

export async function readMissingItems(): Promise<ReadinessItem[]> {
  const rows = await Promise.all(
    ITEMS_HERE.map(async (item) => ({
      item,
      isReady: await isMet(item),
      isRequired: REQUIRED.includes(item),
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
  for (const item of ITEMS_HERE) {
    if (!needsLocation && FOR_LOCATION.includes(item)) continue;
    if (!(await requestItem(item)) && REQUIRED.includes(item)) return item;
  }
  return null;
}

/** False in a browser, where a page cannot open the settings. */
export const hasSettingsFor = (item: ReadinessItem) => Boolean(requirements[item]?.openSettings);

export async function openSettingsFor(item: ReadinessItem) {
  await requirements[item]?.openSettings?.().catch(logFailure);
}

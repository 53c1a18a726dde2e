import pLimit from 'p-limit';
import { separateSamples } from '@/src/device/separateSamples';
import { collection, setStorageWorld } from '@/src/device/storage';
import type { World } from '@/src/device/storageKeys';
import { serviceSchema } from '@/src/domain/records/service';
import { abandonRequests, askProxy } from './client';
import { forgetCacheLedger } from './responseCache';
import { SERVICE_URL, serviceStore, type ServiceState } from './service';

// Read before the first screen, so it is parsed without loading zod.
function parse(record: unknown): ServiceState {
  const { mode, timetable = null, world } = record as Partial<ServiceState>;
  if (mode !== 'timetable' && mode !== 'sample')
    return { mode: 'provider', timetable, world: 'real' };
  return { mode, timetable, world: world === 'sample' ? world : 'real' };
}

const stored = collection('service', { parse });
const RECORD_ID = 'current';
const inTurn = pLimit(1);

async function apply(state: ServiceState) {
  if (state.world !== serviceStore.getState().world) {
    // A reply asked for in one world must not be saved in the other.
    abandonRequests();
    await forgetCacheLedger();
    setStorageWorld(state.world);
  }
  serviceStore.setState(state);
}

/** If it cannot be stored, it holds until the app closes, and the proxy is asked again. */
const change = (changesTo: (state: ServiceState) => Partial<ServiceState>) =>
  inTurn(async () => {
    const state = { ...serviceStore.getState(), ...changesTo(serviceStore.getState()) };
    await apply(state);
    await stored.write(RECORD_ID, state).catch(() => false);
  });

async function load() {
  const saved = await stored.read(RECORD_ID);
  if (saved) {
    setStorageWorld(saved.world);
    serviceStore.setState(saved);
    return true;
  }
  const wasSampleWorld = await separateSamples();
  await change(() => (wasSampleWorld ? { mode: 'sample', world: 'sample' } : {}));
  return wasSampleWorld;
}

let loading: Promise<boolean> | undefined;

/** Opens the world that was last on show, once. Resolves to false on a first start. */
export const loadWorld = () => (loading ??= load().catch(() => false));

export const enterWorld = (world: World) => change(() => ({ world }));

/** Asks the proxy what it has. The traveller's choice of world lasts until that changes. */
export async function refreshService() {
  const service = await askProxy(serviceSchema, { url: SERVICE_URL });
  const startingWorld = service.mode === 'sample' ? 'sample' : 'real';
  await change(({ mode, world }) => ({
    ...service,
    world: mode === service.mode && service.timetable ? world : startingWorld,
  }));
  return service;
}

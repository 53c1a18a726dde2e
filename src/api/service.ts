import { createStore } from 'zustand/vanilla';
import type { World } from '@/src/device/storageKeys';
import type { Service } from '@/src/domain/records/service';

export type ServiceState = Service & { world: World };

export const SERVICE_URL = '/v1/service';

/** What the proxy last said of itself, and the world on show. A production proxy always has a key. */
export const serviceStore = createStore<ServiceState>(() => ({
  mode: 'provider',
  timetable: null,
  world: 'real',
}));

export const isSampleWorld = ({ world } = serviceStore.getState()) => world === 'sample';

/** Whether there is anybody to ask. In the sample world it is the sample provider. */
export const hasProvider = (state = serviceStore.getState()) =>
  state.mode === 'provider' || isSampleWorld(state);

/** With no timetable, the real world would have no trains. */
export const canLeaveSampleWorld = (state: ServiceState) =>
  isSampleWorld(state) && state.timetable !== null;

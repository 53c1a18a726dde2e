import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { collection } from '@/src/device/storage';
import type { StationPair } from '@/src/domain/between/places';
import { currentCodeSchema } from '@/src/domain/stations/currentStationInput';

/** Each one that is on Home keeps a station's board current. */
export const MAX_COMMUTES = 3;

const stored = collection('commutes', z.object({ from: currentCodeSchema, to: currentCodeSchema }));

/** The way back is the same commute. */
export const commuteId = ({ from, to }: StationPair) => [from, to].sort().join('-');

/** The pairs of stations pinned to Home, each in the direction last chosen. */
export const commutesStore = createStore<{ commutes: StationPair[] }>(() => ({ commutes: [] }));

export async function loadCommutes() {
  const commutes = [...(await stored.readAll()).values()];
  commutesStore.setState({
    commutes: commutes.sort((a, b) => commuteId(a).localeCompare(commuteId(b))),
  });
}

export const pinCommute = ({ from, to }: StationPair) =>
  stored.write(commuteId({ from, to }), { from, to }).then(loadCommutes);

export const unpinCommute = (pair: StationPair) =>
  stored.remove(commuteId(pair)).then(loadCommutes);

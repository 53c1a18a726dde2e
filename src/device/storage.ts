import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { STORAGE_ROOT, storageKey, type World } from './storageKeys';

let world: World = 'real';

export function setStorageWorld(chosen: World) {
  world = chosen;
}

const prefixOf = (name: string) => storageKey(world, `${name}/`);

/** The one collection that can be fetched again, so the only one given up to make room. */
export const RESPONSE_CACHE = 'cache';

async function keysUnder(prefix: string) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function removeUnder(prefix: string) {
  const keys = await keysUnder(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export const eraseStorage = () => removeUnder(STORAGE_ROOT);

export const hasRecords = async (name: string) => (await keysUnder(prefixOf(name))).length > 0;

export interface Collection<T> {
  /** Null when the record is missing or damaged. */
  read(id: string): Promise<T | null>;
  /** Every sound record by id, or only those whose id starts so. */
  readAll(idPrefix?: string): Promise<Map<string, T>>;
  /** The stored length of every record, damaged ones included. */
  sizes(): Promise<Map<string, number>>;
  write(id: string, record: T): Promise<void>;
  remove(id: string): Promise<void>;
}

/** Keeps each record under a key of its own, so that a damaged one loses no other. */
export function collection<T>(name: string, schema: Pick<z.ZodType<T>, 'parse'>): Collection<T> {
  function decode(json: string | null): T | null {
    if (json === null) return null;
    try {
      return schema.parse(JSON.parse(json));
    } catch {
      return null;
    }
  }

  async function mapRows<Value>(convert: (json: string | null) => Value | null, idPrefix = '') {
    const prefix = prefixOf(name);
    const values = new Map<string, Value>();
    for (const [key, json] of await AsyncStorage.multiGet(await keysUnder(prefix + idPrefix))) {
      const value = convert(json);
      if (value !== null) values.set(key.slice(prefix.length), value);
    }
    return values;
  }

  return {
    read: async (id) => decode(await AsyncStorage.getItem(prefixOf(name) + id)),
    readAll: (idPrefix) => mapRows(decode, idPrefix),
    sizes: () => mapRows((json) => json?.length ?? null),
    remove: (id) => AsyncStorage.removeItem(prefixOf(name) + id),
    async write(id, record) {
      const key = prefixOf(name) + id;
      const json = JSON.stringify(record);
      try {
        await AsyncStorage.setItem(key, json);
      } catch (error) {
        if (name === RESPONSE_CACHE) throw error;
        await removeUnder(storageKey('sample', `${RESPONSE_CACHE}/`));
        await removeUnder(storageKey('real', `${RESPONSE_CACHE}/`));
        await AsyncStorage.setItem(key, json);
      }
    },
  };
}

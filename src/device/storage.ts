import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** The stored format's version is part of every key: `seeti/v1/<collection>/<id>`. */
const ROOT = 'seeti/v1/';

/** The one collection that can be fetched again, so the only one given up to make room. */
export const RESPONSE_CACHE = 'cache';

async function keysUnder(prefix: string) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function removeUnder(prefix: string) {
  const keys = await keysUnder(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export const eraseStorage = () => removeUnder(ROOT);

export const hasRecords = async (name: string) => (await keysUnder(`${ROOT}${name}/`)).length > 0;

export interface Collection<T> {
  /** Null when the record is missing or damaged. */
  read(id: string): Promise<T | null>;
  /** Every sound record, by id. */
  readAll(): Promise<Map<string, T>>;
  /** The stored length of every record, damaged ones included. */
  sizes(): Promise<Map<string, number>>;
  write(id: string, record: T): Promise<void>;
  remove(id: string): Promise<void>;
}

/** Keeps each record under a key of its own, so that a damaged one loses no other. */
export function collection<T>(name: string, schema: Pick<z.ZodType<T>, 'parse'>): Collection<T> {
  const prefix = `${ROOT}${name}/`;

  function decode(json: string | null): T | null {
    if (json === null) return null;
    try {
      return schema.parse(JSON.parse(json));
    } catch {
      return null;
    }
  }

  async function mapRows<Value>(convert: (json: string | null) => Value | null) {
    const values = new Map<string, Value>();
    for (const [key, json] of await AsyncStorage.multiGet(await keysUnder(prefix))) {
      const value = convert(json);
      if (value !== null) values.set(key.slice(prefix.length), value);
    }
    return values;
  }

  return {
    read: async (id) => decode(await AsyncStorage.getItem(prefix + id)),
    readAll: () => mapRows(decode),
    sizes: () => mapRows((json) => json?.length ?? null),
    remove: (id) => AsyncStorage.removeItem(prefix + id),
    async write(id, record) {
      const json = JSON.stringify(record);
      try {
        await AsyncStorage.setItem(prefix + id, json);
      } catch (error) {
        if (name === RESPONSE_CACHE) throw error;
        await removeUnder(`${ROOT}${RESPONSE_CACHE}/`);
        await AsyncStorage.setItem(prefix + id, json);
      }
    },
  };
}

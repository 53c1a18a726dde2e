import { readdirSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { opened } from '@/src/device/storage';
import store from './v1.json';

jest.mock('@/src/device/storage', () => {
  const storage = jest.requireActual('@/src/device/storage');
  const opened = {};
  return {
    ...storage,
    opened,
    collection: (name, schema) => (opened[name] = storage.collection(name, schema)),
  };
});

beforeAll(async () => {
  await AsyncStorage.multiSet(Object.entries(store));
  jest.requireActual('@/src/api/responseCache');
  for (const file of readdirSync('src/stores').filter((name) => !name.includes('.test.'))) {
    jest.requireActual(`@/src/stores/${file}`);
  }
});

test.each(Object.keys(store))('%s opens whole', async (key) => {
  const [, name, id] = key.match(/^seeti\/v1\/(\w+)\/(.+)$/);
  expect(await opened[name].read(id)).toMatchObject(JSON.parse(store[key]));
});

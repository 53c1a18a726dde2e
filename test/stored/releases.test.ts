import { readdirSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { opened, setStorageWorld } from '@/src/device/storage';
import v1 from './v1.json';
import v2 from './v2.json';

jest.mock('@/src/device/storage', () => {
  const storage = jest.requireActual('@/src/device/storage');
  const opened = {};
  return {
    ...storage,
    opened,
    collection: (name, schema) => (opened[name] = storage.collection(name, schema)),
  };
});

const partsOf = (key) =>
  key.match(/^seeti\/v1\/(?<sample>sample\/)?(?<name>\w+)\/(?<id>.+)$/).groups;

beforeAll(() => {
  jest.requireActual('@/src/api/responseCache');
  jest.requireActual('@/src/api/world');
  jest.requireActual('@/src/device/clock');
  for (const file of readdirSync('src/stores').filter((name) => !name.includes('.test.'))) {
    jest.requireActual(`@/src/stores/${file}`);
  }
});

describe.each([
  ['1.0', v1],
  ['2.0', v2],
])('what %s stored', (_release, store) => {
  test.each(Object.keys(store))('%s opens whole', async (key) => {
    const { sample, name, id } = partsOf(key);
    await AsyncStorage.setItem(key, store[key]);
    setStorageWorld(sample ? 'sample' : 'real');
    expect([await opened[name].read(id)]).toMatchObject([JSON.parse(store[key])]);
  });
});

test('the newest fixture has a record of every collection', () => {
  const names = new Set(Object.keys(v2).map((key) => partsOf(key).name));
  expect(names).toEqual(new Set(Object.keys(opened)));
});

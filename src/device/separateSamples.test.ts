import AsyncStorage from '@react-native-async-storage/async-storage';
import store from '@/test/stored/v1.json';
import { separateSamples } from './separateSamples';
import { STORAGE_ROOT, storageKey } from './storageKeys';

const everything = async () =>
  Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const mapRows = (change) => Object.fromEntries(Object.entries(store).map(change));

const inSampleWorld = mapRows(([key, json]) => [
  storageKey('sample', key.replace(STORAGE_ROOT, '')),
  json,
]);
const withKey = mapRows(([key, json]) => [
  key,
  json.replaceAll(',"sample":true', '').replaceAll('"isSample":true', '"isSample":false'),
]);

beforeEach(() => AsyncStorage.clear());

test('a store of samples moves whole, even when the first try is cut short', async () => {
  await AsyncStorage.multiSet(Object.entries(store));
  AsyncStorage.removeItem
    .mockImplementationOnce(AsyncStorage.removeItem.getMockImplementation())
    .mockRejectedValueOnce(new Error('The app was closed.'));
  await expect(separateSamples()).rejects.toThrow();
  expect(await separateSamples()).toBe(true);
  expect(await everything()).toEqual(inSampleWorld);
  expect(inSampleWorld).toHaveProperty(['seeti/v1/activeAlarm/current']);
});

test('a store that has since had a key gives up only its sample ticket', async () => {
  const { 'seeti/v1/pnrs/2000000012': _, ...real } = withKey;
  const ticket = store['seeti/v1/pnrs/2000000012'];
  await AsyncStorage.multiSet(Object.entries({ ...real, 'seeti/v1/pnrs/2000000012': ticket }));
  expect(await separateSamples()).toBe(false);
  expect(await everything()).toEqual({ ...real, 'seeti/v1/sample/pnrs/2000000012': ticket });
});

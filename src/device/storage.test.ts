import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { collection, eraseStorage, RESPONSE_CACHE } from './storage';

const notes = collection('notes', z.object({ text: z.string() }));

beforeEach(() => AsyncStorage.clear());

test('a damaged record loses no other, and is left where it is', async () => {
  await notes.write('sound', { text: 'kept' });
  await AsyncStorage.setItem('seeti/v1/notes/cut', '{"text":"ha');
  await AsyncStorage.setItem('seeti/v1/notes/wrong', '{"text":7}');

  expect([...(await notes.readAll())]).toEqual([['sound', { text: 'kept' }]]);
  expect(await notes.read('cut')).toBeNull();
  expect((await notes.sizes()).size).toBe(3);
});

test('on a full disk the response cache gives way to a record', async () => {
  const cache = collection(RESPONSE_CACHE, z.string());
  await cache.write('reply', 'large');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await notes.write('alarm', { text: 'armed' });

  expect(await notes.read('alarm')).toEqual({ text: 'armed' });
  expect(await cache.read('reply')).toBeNull();
});

test('erasing removes what Seeti stored and nothing else on the origin', async () => {
  await notes.write('one', { text: 'gone' });
  await AsyncStorage.setItem('other-app', 'kept');
  await eraseStorage();
  expect(await AsyncStorage.getAllKeys()).toEqual(['other-app']);
});

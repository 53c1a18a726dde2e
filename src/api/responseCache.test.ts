import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { CACHE_MAX_CHARS, cacheResponse, readCachedResponse } from './responseCache';

const read = (key) => readCachedResponse(key, z.string());

test('stays under its cap by dropping damaged entries, then the oldest', async () => {
  await AsyncStorage.setItem('seeti/v1/cache/damaged', '{'.repeat(200_000));
  const reply = 'x'.repeat(100_000);
  await Promise.all(
    Array.from({ length: 50 }, (_, index) => cacheResponse(`reply ${index}`, reply)),
  );

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(rows.reduce((sum, [, json]) => sum + json.length, 0)).toBeLessThanOrEqual(CACHE_MAX_CHARS);
  expect(rows).toHaveLength(19);
  expect(await read('reply 30')).toBeNull();
  expect(await read('reply 31')).toBe(reply);
});

test('refuses an oversized reply, and outlives a failed write', async () => {
  expect(await cacheResponse('huge', 'x'.repeat(300_000))).toBe(false);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  expect(await cacheResponse('first', 'lost')).toBe(false);
  expect(await cacheResponse('second', 'kept')).toBe(true);
  expect(await read('second')).toBe('kept');
});

import { eraseStorage } from '@/src/device/storage';
import {
  forgetSearch,
  loadRecents,
  KEPT_SEARCHES,
  recentsStore,
  rememberSearch,
  restoreSearch,
} from './recents';

jest.useFakeTimers();

async function follow(train, date = '2027-01-07') {
  jest.advanceTimersByTime(1000);
  await rememberSearch({ kind: 'live', params: { train, date } });
}

async function reopened() {
  await loadRecents();
  return recentsStore.getState().recents;
}

beforeEach(() => eraseStorage().then(loadRecents));

test('the same train on another day replaces its earlier search', async () => {
  await follow('12951');
  await follow('12302');
  await follow('12951', '2027-01-06');
  expect((await reopened()).map(({ params }) => params)).toEqual([
    { train: '12951', date: '2027-01-06' },
    { train: '12302', date: '2027-01-07' },
  ]);
});

test('only the newest searches are kept', async () => {
  for (let train = 12001; train <= 12025; train++) await follow(String(train));
  const recents = await reopened();
  expect(recents).toHaveLength(KEPT_SEARCHES);
  expect(recents.at(-1).params.train).toBe('12016');
});

test('a removed search comes back in its place', async () => {
  for (const train of ['12001', '12002', '12003']) await follow(train);
  const before = await reopened();
  await forgetSearch(before[1].id);
  expect(await reopened()).toEqual([before[0], before[2]]);
  await restoreSearch(before[1]);
  expect(await reopened()).toEqual(before);
});

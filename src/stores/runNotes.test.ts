import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays, istDate } from '@/src/domain/time';
import { loadRunNotes, markStops, runNotesStore, updateRunNotes } from './runNotes';

const today = istDate(Date.now());
const run = { trainNumber: '12432', startDate: today };

async function reloaded() {
  await loadRunNotes();
  return Object.values(runNotesStore.getState().byRun);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await loadRunNotes();
});

test('notes are removed from the phone once the run must be over', async () => {
  await markStops(run, { toCode: 'BRC' });
  await markStops({ ...run, startDate: addDays(today, -6) }, { toCode: 'BRC' });
  expect(await reloaded()).toMatchObject([run]);
  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
});

test('a damaged field does not lose the traveller’s stations', async () => {
  await updateRunNotes(run, { fromCode: 'KOTA', toCode: 'BRC', platforms: 7 });
  expect(await reloaded()).toMatchObject([{ fromCode: 'KOTA', toCode: 'BRC' }]);
});

test('version 1’s notes keep their stop and platforms, under today’s codes', async () => {
  const changed = { platform: '3', changedFrom: '1' };
  const platforms = { 'HG 21:40': { platform: '2' }, 'HG 22:53': changed, 'ALD 23:50': changed };
  await AsyncStorage.setItem(
    `seeti/v1/runNotes/12432-${today}`,
    JSON.stringify({ ...run, myStopId: 'ALD 23:50', platforms, sightings: [] }),
  );
  expect(await reloaded()).toEqual([
    {
      ...run,
      fromCode: null,
      toCode: 'PRYJ',
      platforms: { 'HG 1': { platform: '2' }, 'HG 2': changed, 'PRYJ 1': changed },
      sightings: [],
    },
  ]);
});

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

test('version 1’s "My stop" opens under today’s code, and can be cleared', async () => {
  await AsyncStorage.setItem(
    `seeti/v1/runNotes/12432-${today}`,
    JSON.stringify({ ...run, myStopId: 'ALD 23:50', platforms: {}, sightings: [] }),
  );
  expect(await reloaded()).toMatchObject([{ fromCode: null, toCode: 'PRYJ' }]);
  await markStops(run, {});
  expect(await reloaded()).toMatchObject([{ toCode: null }]);
});

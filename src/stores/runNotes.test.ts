import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays, istDate } from '@/src/domain/time';
import { blankNotes, loadRunNotes, markedStartDates, saveRunNotes } from './runNotes';

const today = istDate(Date.now());
const marked = (startDate) => ({
  ...blankNotes({ trainNumber: '12432', startDate }),
  myStopId: 'BRC 17:30',
});

beforeEach(() => AsyncStorage.clear());

test('notes are removed from the phone a week after the run started', async () => {
  await saveRunNotes(marked(today));
  await saveRunNotes(marked(addDays(today, -8)));
  await loadRunNotes();
  expect(markedStartDates('12432')).toEqual([today]);
  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
});

test('a damaged field does not lose "My stop"', async () => {
  await saveRunNotes({ ...marked(today), platforms: 7 });
  await loadRunNotes();
  expect(markedStartDates('12432')).toEqual([today]);
});

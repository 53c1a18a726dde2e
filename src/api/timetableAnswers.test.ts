import AsyncStorage from '@react-native-async-storage/async-storage';
import { boardAt } from '@/src/domain/board/dueTrains';
import { keepRoute } from '@/src/queries/routeQuery';
import { timetableOf } from '@/test/timetable/smallFeed';
import { betweenQuery } from './betweenQuery';
import { boardQuery } from './boardQuery';
import { setRailClient } from './client';
import { bestAnswer, isTimetableEnough, readOffline } from './query';
import { cacheResponse } from './responseCache';
import { serviceStore } from './service';
import { timetableStore } from './timetable';
import { liveQuery, scheduleQuery } from './trainQueries';

const request = jest.fn();
const at = (clock) => `2027-01-07T${clock}:00+05:30`;
const SEARCH = { from: 'SBC', to: 'MAS', date: '2027-01-07' };
const numbersOn = (board) => boardAt(board, Date.now()).entries.map((entry) => entry.trainNumber);

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(at('08:00')) });
  await AsyncStorage.clear();
  setRailClient({ request: request.mockReset() });
  serviceStore.setState({ mode: 'provider' });
  timetableStore.setState({ timetable: timetableOf() });
});

async function expectAnswersByTimetable() {
  const queries = [scheduleQuery('12698'), betweenQuery(SEARCH), boardQuery('MAS')];
  const [schedule, between, board] = await Promise.all(queries.map((query) => bestAnswer(query)));
  expect(schedule.train.departs).toBe('22:30');
  expect(between.trains.map(({ number }) => number)).toEqual(['20698', '12698']);
  expect(numbersOn(board)).toEqual(['66098']);
  for (const answer of [schedule, between, board])
    expect(answer.timetable).toEqual({ month: '2026-08', isOlder: false });
}

test('with no key the timetable answers, and nothing is sent', async () => {
  serviceStore.setState({ mode: 'timetable' });
  await expectAnswersByTimetable();
  await expect(bestAnswer(liveQuery('12698', '2027-01-07'))).rejects.toMatchObject({
    kind: 'noProvider',
  });
  expect(request).not.toHaveBeenCalled();
});

test.each([404, 429, 502, 504])('the timetable stands in for a %i', async (status) => {
  request.mockResolvedValue({ status, data: { error: { code: 'ANY', message: '' } } });
  await expectAnswersByTimetable();
});

test.each([
  ['since the timetable was published', '2026-12-01', '22:45'],
  ['before it', '2026-07-01', '22:30'],
])('of the provider’s times saved %s, the newer word stands', async (_, savedOn, departs) => {
  const query = scheduleQuery('12698');
  const schedule = await readOffline(query);
  const train = { ...schedule.train, departs: '22:45' };
  await cacheResponse(query.key, { ...schedule, train, fetchedAt: `${savedOn}T10:00:00+05:30` });
  expect((await readOffline(query)).train.departs).toBe(departs);
});

test('a saved board keeps its delays, gains later trains, and at last gives way', async () => {
  const query = boardQuery('MAS');
  const timetabled = await readOffline(query);
  const late = {
    ...boardAt(timetabled, Date.now()).entries[0],
    expTime: at('09:55'),
    delayMin: 35,
  };
  const fetched = (clock, entries) =>
    cacheResponse(query.key, { ...timetabled, entries, fetchedAt: at(clock) });

  await fetched('07:00', []);
  expect(numbersOn(await readOffline(query))).toEqual(['66098']);
  await fetched('07:00', [late]);
  expect((await readOffline(query)).entries).toMatchObject([{ delayMin: 35 }]);

  jest.setSystemTime(Date.parse(at('11:00')));
  const later = await readOffline(query);
  expect([numbersOn(later), later.timetable.month]).toEqual([['20698'], '2026-08']);
});

test('a route from the timetable is not stored as if the provider had given it', async () => {
  serviceStore.setState({ mode: 'timetable' });
  expect((await keepRoute('12698')).stops).toHaveLength(4);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the provider’s call can wait only for what the timetable knows well', async () => {
  const known = [scheduleQuery('12698'), betweenQuery(SEARCH)];
  const [older, unknown] = [scheduleQuery('16598'), scheduleQuery('99999')];
  const noTrains = betweenQuery({ ...SEARCH, to: 'GAYA' });
  for (const query of known) expect(await isTimetableEnough(query)).toBe(true);
  for (const query of [older, unknown, noTrains, boardQuery('MAS')])
    expect(await isTimetableEnough(query)).toBe(false);
});

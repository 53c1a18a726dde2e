import AsyncStorage from '@react-native-async-storage/async-storage';
import { REQUEST_TIMEOUT_MS, setRailClient } from '@/src/api/client';
import { enterWorld } from '@/src/api/world';
import { DAY_MS, HOUR_MS } from '@/src/domain/time';
import { refreshDirectory } from '@/src/queries/directory';
import { timetableOf } from '@/test/timetable/smallFeed';
import {
  findStation,
  learnStations,
  loadStations,
  searchStations,
  stationName,
  stationsStore,
} from './stations';
import * as trainNames from './trainNames';

jest.mock('@/assets/stations/generated/stations.json', () => {
  const { parseStationTable, readStarterStations } = jest.requireActual('@/scripts/stations/table');
  const table =
    'code,name,lat,lng,coord_check\nQQA,Purana,25,85,agrees\nQQB,Shak,26,86,disputed\nQQC,Gum,,,';
  return jest
    .requireActual('@/scripts/stations/bundle')
    .bundleStations(readStarterStations(), parseStationTable(table));
});

const request = jest.fn();
const answer = (stations, trains, extra = {}) =>
  request.mockResolvedValue({
    status: 200,
    data: { stations, trains, fetchedAt: '2027-01-07T10:00:00+05:30', ...extra },
  });
const goOffline = () => request.mockRejectedValue(new Error('Network Error'));
const place = (code, lat, lng) => ({ code, name: `${code} Halt`, lat, lng });
const searchTrains = (text, timetable = null) =>
  trainNames.searchTrains({ listed: stationsStore.getState().trains, timetable }, text);
const openWorld = (world) => enterWorld(world).then(loadStations);

async function reopen() {
  await loadStations();
  await refreshDirectory();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-07T10:00:00+05:30') });
  setRailClient({ request: request.mockReset() });
  await AsyncStorage.clear();
  await loadStations();
});

test('a station is named under any of its codes, in either language', () => {
  expect(findStation(' ald')).toMatchObject({ code: 'PRYJ', name: 'Prayagraj Jn' });
  expect(stationName('BCT', 'hi', 'Bombay')).toBe('मुंबई सेंट्रल');
  expect(stationName('QQA', 'hi', 'PURANA')).toBe('Purana');
  expect(stationName('QQA', 'en', 'Naya')).toBe('Naya');
  expect([
    stationName('ZZZ', 'en', 'ANJAAN'),
    stationName('ZZZ', 'en'),
    findStation('ZZZ'),
  ]).toEqual(['ANJAAN', 'ZZZ', null]);
});

describe('positions', () => {
  test('the learned one is kept beside the bundled one, and a gap makes both doubtful', async () => {
    await learnStations([place('QQA', 25.036, 85)]);
    await loadStations();
    expect(findStation('QQA')).toMatchObject({
      lat: 25,
      bundledPosition: { lat: 25, lng: 85 },
      learnedPosition: { lat: 25.036, lng: 85 },
      isPositionDoubtful: true,
    });
  });

  test('a reply confirms a doubtful one and supplies a missing one', async () => {
    expect([findStation('QQB').isPositionDoubtful, findStation('QQC').lat]).toEqual([true, null]);
    await Promise.all([
      learnStations([place('QQB', 26.001, 86)]),
      learnStations([place('QQC', 20, 80)]),
    ]);
    await loadStations();
    expect([findStation('QQB').isPositionDoubtful, findStation('QQC').lat]).toEqual([false, 20]);
  });

  test.each([
    [0, 0],
    [null, null],
    [80, 20],
  ])('%s, %s is no position, and erases none', async (lat, lng) => {
    await learnStations([place('QQC', 20, 80)]);
    await learnStations([place('QQC', lat, lng), place('ZZZ', lat, lng)]);
    expect([findStation('QQC').lat, findStation('ZZZ').lat]).toEqual([20, null]);
  });

  test('sample ones never join real ones', async () => {
    await learnStations([place('ZZZ', 21, 81)]);
    await openWorld('sample');
    await learnStations([place('QQC', 20, 80)]);
    expect([findStation('QQC').lat, findStation('ZZZ')]).toEqual([20, null]);
    await openWorld('real');
    expect([findStation('QQC').lat, findStation('ZZZ').lat]).toEqual([null, 21]);
  });

  test('a full disk fails nothing', async () => {
    AsyncStorage.setItem
      .mockRejectedValueOnce(new Error('full'))
      .mockRejectedValueOnce(new Error('full'));
    await learnStations([place('QQC', 20, 80)]);
    expect(findStation('QQC').lat).toBe(20);
  });
});

describe('the directory', () => {
  test('adds and renames stations, and works offline afterwards', async () => {
    const stations = {
      QQA: 'Naya Nagar',
      ZZZ: 'Anjaan',
      CSMT: 'C SHIVAJI MAH T',
      KOTA: 'Chambal Dham',
      '': 'Blank',
      TOOLONG: 'Yard',
      QQB: ' ',
    };
    answer(stations, { 12951: 'Mumbai Rajdhani', '12951-Slip': 'Rajdhani Slip' });
    await refreshDirectory();
    goOffline();
    jest.advanceTimersByTime(30 * DAY_MS);
    await reopen();
    expect(searchTrains('rajdhani')).toEqual([
      { number: '12951', name: 'Mumbai Rajdhani', ends: [] },
    ]);
    expect(
      ['naya nagar', 'purana', 'anjaan', 'csmt', 'kota', 'qqb'].map(
        (text) => searchStations(text)[0].name,
      ),
    ).toEqual(['Naya Nagar', 'Naya Nagar', 'Anjaan', 'Mumbai CSMT', 'Chambal Dham', 'Shak']);
    expect(searchStations('toolong')).toEqual([]);
  });

  test('is asked for once a week, however many pickers open', async () => {
    answer({ ZZZ: 'Anjaan' }, { 12951: 'Mumbai Rajdhani' });
    await Promise.all([refreshDirectory(), refreshDirectory()]);
    jest.advanceTimersByTime(6 * DAY_MS);
    await reopen();
    expect(request).toHaveBeenCalledTimes(1);

    answer({}, {});
    jest.advanceTimersByTime(2 * DAY_MS);
    await refreshDirectory();
    expect(request).toHaveBeenCalledTimes(2);
    expect([searchTrains('mumbai').length, findStation('ZZZ').name]).toEqual([1, 'Anjaan']);
  });

  test('leaves its sample names in the sample world', async () => {
    await openWorld('sample');
    answer({ ZZZ: 'Namuna' }, { 12951: 'Namuna Express' }, { sample: true });
    await refreshDirectory();
    expect(searchTrains('namuna')).toHaveLength(1);
    goOffline();
    await openWorld('real');
    await refreshDirectory();
    expect([searchTrains('namuna'), findStation('ZZZ')]).toEqual([[], null]);
  });

  test.each([
    ['Express', 1],
    ['एक्सप्रेस', 0],
  ])('13,000 long names (%s) make no row that Android cannot read', async (word, keptCount) => {
    const trains = Array.from({ length: 13_000 }, (_, index) => [
      10_000 + index,
      `${word} `.repeat(30),
    ]);
    answer({}, Object.fromEntries(trains));
    await refreshDirectory();
    expect(searchTrains('22999')).toHaveLength(1);
    const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(Math.max(...rows.map(([, json]) => Buffer.byteLength(json)))).toBeLessThan(2_000_000);
    goOffline();
    await reopen();
    expect(searchTrains('22999')).toHaveLength(keptCount);
  });

  test('is left alone for a while after a timeout', async () => {
    jest.advanceTimersByTime(99 * DAY_MS);
    request.mockImplementation(async () => {
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
      throw new Error('timeout');
    });
    await refreshDirectory();
    await refreshDirectory();
    expect(request).toHaveBeenCalledTimes(1);
    jest.advanceTimersByTime(HOUR_MS);
    await refreshDirectory();
    expect(request).toHaveBeenCalledTimes(2);
  });

  test('lets a train be found by its ends', async () => {
    answer(
      {},
      { 12675: 'Kovai Express', 12679: 'Kovai Intercity' },
      { trainEnds: { 12675: ['MAS', 'CBE'] } },
    );
    await refreshDirectory();
    expect(searchTrains('kovai cbe')).toEqual([
      { number: '12675', name: 'Kovai Express', ends: ['MAS', 'CBE'] },
    ]);
  });

  test('adds to the timetable’s trains, and its names win', async () => {
    const timetable = timetableOf();
    const names = () => searchTrains('mail', timetable).map(({ number, name }) => [number, name]);
    expect(names().map(([number]) => number)).toEqual(['12698', '12699']);
    answer({}, { 12698: 'Chennai Mail', 12000: 'Nayi Mail' });
    await refreshDirectory();
    expect(names()).toEqual([
      ['12698', 'Chennai Mail'],
      ['12699', expect.stringContaining('Bengaluru')],
      ['12000', 'Nayi Mail'],
    ]);
  });

  test('a damaged list is fetched again', async () => {
    answer({ ZZZ: 'Anjaan' }, { 12951: 'Mumbai Rajdhani' });
    await refreshDirectory();
    await AsyncStorage.setItem('seeti/v1/stationLists/trains', '{"rows":');
    await reopen();
    expect(searchTrains('mumbai')).toHaveLength(1);
  });
});

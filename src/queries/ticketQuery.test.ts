import AsyncStorage from '@react-native-async-storage/async-storage';
import { setRailClient } from '@/src/api/client';
import { DAY_MS } from '@/src/domain/time';
import { tripOn } from '@/src/domain/trip/updates';
import { loadRecents, recentsStore, rememberSearch } from '@/src/stores/recents';
import { allTrips, changeTrip, findTrip, loadTrips } from '@/src/stores/trips';
import { pinJourney, removeTrip, saveTrip } from '@/src/trips/actions';
import { forgetUnsavedPnrs, removeSearch } from '@/src/trips/unsavedPnrs';
import { aTicket } from '@/test/builders/pnr';
import version1 from '@/test/stored/v1.json';
import { ticketQuery } from './ticketQuery';

const PNR = '4000000001';
const checkedAt = (hour, status, more) => ({
  ...aTicket([status], more),
  fetchedAt: `2025-10-01T${hour}:00:00+05:30`,
});
const saved = () => findTrip(PNR);
const save = (ticket = checkedAt(10, 'WL 17')) => saveTrip(tripOn(ticket));
const storedText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

function proxyHas(ticket) {
  setRailClient({
    request: async ({ url }) =>
      url === '/v1/pnr' ? { status: 200, data: await ticket } : { status: 503 },
  });
}

function recheck(ticket) {
  proxyHas(ticket);
  return ticketQuery(PNR).fetch();
}

async function checkOnScreen() {
  await recheck(checkedAt(10, 'WL 17'));
  await rememberSearch({ kind: 'pnr', params: { pnr: PNR } });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await Promise.all([loadTrips(), loadRecents()]);
  proxyHas(null);
});

test('a check alone saves nothing on Home, and its copy expires after three days', async () => {
  await checkOnScreen();
  await loadTrips();
  await forgetUnsavedPnrs();
  expect(saved()).toBeUndefined();
  expect(await ticketQuery(PNR).readSaved()).toMatchObject({ pnr: PNR });

  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 3.1 * DAY_MS);
  await forgetUnsavedPnrs();
  clock.mockRestore();
  expect(await storedText()).not.toContain(PNR);
});

test('an unsaved PNR of 1.0.0 opens whole after the upgrade, and expires three days later', async () => {
  const pnr = '2000000012';
  await AsyncStorage.multiSet(Object.entries(version1).filter(([key]) => !key.includes('/pnrs/')));
  async function startOnDay(day) {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-01') + day * DAY_MS);
    await loadRecents();
    await forgetUnsavedPnrs();
    clock.mockRestore();
  }
  for (const day of [0, 2.9]) await startOnDay(day);
  expect(recentsStore.getState().recents).toHaveLength(6);
  expect(await ticketQuery(pnr).readSaved()).toMatchObject({ pnr });

  await startOnDay(3.1);
  expect(recentsStore.getState().recents).toHaveLength(4);
  expect(await ticketQuery(pnr).readSaved()).toBeNull();
});

test('removing a PNR from the recent searches erases its answer too, and Undo brings it back', async () => {
  await checkOnScreen();
  await new Promise(setImmediate);
  const undo = await removeSearch(recentsStore.getState().recents[0]);
  expect(await storedText()).not.toContain(PNR);
  await undo();
  expect(recentsStore.getState().recents).toHaveLength(1);
  expect(await ticketQuery(PNR).readSaved()).toMatchObject({ pnr: PNR });
});

test('a saved PNR frees its recent slot, and a removed one is gone from the phone', async () => {
  await checkOnScreen();
  await save();
  expect(recentsStore.getState().recents).toEqual([]);
  const undo = await removeTrip(saved());
  expect(await storedText()).not.toContain(PNR);
  await undo();
  await loadTrips();
  expect(saved()).toBeDefined();
});

test('movement outlasts a check that finds nothing new, and a restart', async () => {
  await save();
  await recheck(checkedAt(11, 'WL 12'));
  await recheck(checkedAt(12, 'WL 12'));
  await loadTrips();
  expect(saved()).toMatchObject({
    ticket: { fetchedAt: '2025-10-01T12:00:00+05:30' },
    earlier: { fetchedAt: '2025-10-01T10:00:00+05:30', passengers: [{ currentStatus: 'WL 17' }] },
  });
});

test.each([
  [{ boardingCode: 'QLN' }, 'Amma'],
  [{ trainNumber: '12951', journeyDate: '2026-03-01' }, null],
])('a ticket that comes back with %j has a new run, and the name %s', async (more, name) => {
  await save();
  await changeTrip(PNR, () => ({ name: 'Amma' }));
  await recheck(checkedAt(11, 'WL 2', more));
  expect(saved()).toMatchObject({ ticket: more, earlier: null, leg: null, name });
});

test('a reply that arrives after removal brings nothing back', async () => {
  await save();
  let answer;
  const check = recheck(new Promise((resolve) => (answer = resolve)));
  await removeTrip(saved());
  answer(checkedAt(11, 'WL 12'));
  await check;
  expect(await storedText()).not.toContain(PNR);
});

test('a pinned journey and its ticket are one trip, whichever is saved first', async () => {
  const leg = {
    ...tripOn(checkedAt(10, 'WL 17')).ride,
    startDate: '2025-10-07',
    departsAtMs: Date.parse('2025-10-08T22:30+05:30'),
    arrivesAtMs: Date.parse('2025-10-09T01:50+05:30'),
  };
  await pinJourney([leg], { name: 'Amma', role: 'meeting' });
  await save();
  await pinJourney([leg]);
  await loadTrips();
  expect(allTrips()).toMatchObject([{ id: PNR, name: 'Amma', role: 'meeting' }]);
});

test('a save that storage refuses fails, and does not look saved', async () => {
  const full = new Error('Disk full');
  AsyncStorage.setItem.mockRejectedValueOnce(full).mockRejectedValueOnce(full);
  await expect(save()).rejects.toBe(full);
  expect(saved()).toBeUndefined();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { setRailClient } from '@/src/api/client';
import { aTicket } from '@/test/builders/pnr';
import { loadSavedPnrs, removePnr, savedPnrsStore } from '@/src/stores/savedPnrs';
import { savePnr, ticketQuery } from './ticketQuery';

const PNR = '4000000001';
const checkedAt = (hour, status, more) => ({
  ...aTicket([status], more),
  fetchedAt: `2025-10-01T${hour}:00:00+05:30`,
});
const saved = () => savedPnrsStore.getState().saved.get(PNR);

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

beforeEach(async () => {
  await AsyncStorage.clear();
  await loadSavedPnrs();
  proxyHas(null);
});

test('a check alone saves nothing on Home', async () => {
  await recheck(checkedAt(10, 'WL 17'));
  await loadSavedPnrs();
  expect(saved()).toBeUndefined();
});

test('movement outlasts a check that finds nothing new, and a restart', async () => {
  await savePnr(checkedAt(10, 'WL 17'));
  await recheck(checkedAt(11, 'WL 12'));
  await recheck(checkedAt(12, 'WL 12'));
  await loadSavedPnrs();
  expect(saved()).toMatchObject({
    ticket: { fetchedAt: '2025-10-01T12:00:00+05:30' },
    earlier: { fetchedAt: '2025-10-01T10:00:00+05:30', passengers: [{ currentStatus: 'WL 17' }] },
  });
});

test('a number reused for another journey shows no movement', async () => {
  await savePnr(checkedAt(10, 'WL 17'));
  await recheck(checkedAt(11, 'WL 2', { trainNumber: '12951' }));
  expect(saved()).toMatchObject({ ticket: { trainNumber: '12951' }, earlier: null, leg: null });
});

test('a reply that arrives after removal does not bring the ticket back', async () => {
  await savePnr(checkedAt(10, 'WL 17'));
  let answer;
  const check = recheck(new Promise((resolve) => (answer = resolve)));
  await removePnr(saved());
  answer(checkedAt(11, 'WL 12'));
  await check;
  await loadSavedPnrs();
  expect(saved()).toBeUndefined();
});

test('a save that storage refuses fails, and does not look saved', async () => {
  const full = new Error('Disk full');
  AsyncStorage.setItem.mockRejectedValueOnce(full).mockRejectedValueOnce(full);
  await expect(savePnr(checkedAt(10, 'WL 17'))).rejects.toBe(full);
  expect(saved()).toBeUndefined();
});

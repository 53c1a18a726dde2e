import { boardQuery } from '@/src/api/boardQuery';
import { setRailClient } from '@/src/api/client';
import { pnrQuery } from '@/src/api/pnrQuery';
import { liveQuery, scheduleQuery } from '@/src/api/trainQueries';
import { changeSettings } from '@/src/stores/settings';
import { clientChosenInSettings } from '.';
import { WAITLISTED_PNR } from './records';

const real = { request: jest.fn(async () => ({ status: 502, data: '' })) };
setRailClient(clientChosenInSettings(real));

test('the real client is the default', async () => {
  await expect(scheduleQuery('12951').fetch()).rejects.toThrow('unavailable');
  expect(real.request).toHaveBeenCalledTimes(1);
});

test('the fake gives records that the app accepts, labelled as samples', async () => {
  await changeSettings({ client: 'fake' });
  expect(await pnrQuery(WAITLISTED_PNR).fetch()).toMatchObject({
    sample: true,
    passengers: [{ wlNumber: 12 }],
  });
  expect(await liveQuery('12951', '2027-01-07').fetch()).toMatchObject({ delayMin: 12 });
  expect((await boardQuery('NDLS').fetch()).entries).toHaveLength(1);
  await expect(pnrQuery('4000000001').fetch()).rejects.toThrow('notFound');
});

test.each([
  ['failing', 'unavailable'],
  ['missing', 'notFound'],
])('set to %s, it is %s', async (client, kind) => {
  await changeSettings({ client });
  await expect(scheduleQuery('12951').fetch()).rejects.toThrow(kind);
});

test('set to slow, it answers after five seconds', async () => {
  await changeSettings({ client: 'slow' });
  jest.useFakeTimers();
  const onAnswer = jest.fn();
  void scheduleQuery('12951').fetch().then(onAnswer);
  await jest.advanceTimersByTimeAsync(4_999);
  expect(onAnswer).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onAnswer).toHaveBeenCalled();
});

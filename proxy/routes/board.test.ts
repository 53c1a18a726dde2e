import { istMoment } from '@/src/domain/time';
import { wireBoardRow, wireTrainList } from '@/test/builders/wireLists';
import { failure, startBoth, TODAY } from '@/test/proxy/harness';

async function boardOverMidnight() {
  const { provider, proxy } = await startBoth();
  const rows = [
    wireBoardRow('10004', istMoment(TODAY, '01:11', 1)),
    wireBoardRow('10002', istMoment(TODAY, '22:33'), { lateMin: 90 }),
    wireBoardRow('10003', istMoment(TODAY, '01:10', 1)),
    wireBoardRow('10001', istMoment(TODAY, '23:40')),
  ];
  provider.nowMs = istMoment(TODAY, '23:10');
  provider.answer = (reply) => reply.send(wireTrainList(rows));
  async function listed(code = 'NDLS') {
    const { data } = await proxy.get(`/v1/stations/${code}/board`);
    return { stale: data.stale, times: data.entries.map(({ expTime }) => expTime.slice(11, 16)) };
  }
  return { provider, listed };
}

test('at 23:10 the board runs to 01:10, by expected time', async () => {
  const { listed } = await boardOverMidnight();
  expect(await listed()).toEqual({ times: ['23:40', '00:03', '01:10'] });
});

test('the last good copy moves with the clock', async () => {
  const { provider, listed } = await boardOverMidnight();
  await listed();
  provider.nowMs = istMoment(TODAY, '23:59');
  provider.answer = (reply) => reply.code(500).send(failure('SYSTEM:UNKNOWN_ERROR'));
  expect(await listed()).toEqual({ stale: true, times: ['00:03', '01:10', '01:11'] });
});

test('a former code is changed before the call, and shares the current one’s copy', async () => {
  const { provider, listed } = await boardOverMidnight();
  await listed('bct');
  await listed('MMCT');
  expect(provider.calls).toEqual(['/v1/stations/MMCT/live?hours=4']);
});

test('an untracked train past its time is kept apart from those that are due', async () => {
  const { provider, proxy } = await startBoth();
  const untracked = (number, clock, type = 'not-started') =>
    wireBoardRow(number, istMoment(TODAY, clock), { live: { type } });
  const rows = [
    untracked('64001', '23:05'),
    untracked('64002', '23:50'),
    untracked('64003', '23:30', 'departed'),
  ];
  provider.nowMs = istMoment(TODAY, '00:20', 1);
  provider.answer = (reply) => reply.send(wireTrainList(rows));
  expect((await proxy.get('/v1/stations/NDLS/board')).data).toMatchObject({
    entries: [],
    unreported: [{ trainNumber: '64002' }, { trainNumber: '64001' }],
  });
});

import { fetchSchedule } from '@/proxy/providers/railradar/schedule';
import { adaptSchedule, liveAt } from '@/test/live/adapted';
import { describeWith } from '@/test/support/describeWith';
import { recordedReply } from '@/test/support/needs';
import { scheduleRows } from './table';

const AFTER_ALLP = '2025-10-09T00:30:00+05:30';
const rowOf = (rows, code) => rows.find(({ stop }) => stop.stationCode === code);
const rowsAt = async (options) =>
  scheduleRows((await adaptSchedule()).stops, await liveAt(AFTER_ALLP, options));

test('a passed stop has its actual time and a stop ahead only a forecast', async () => {
  const rows = await rowsAt({ lateMin: 102, rows: { QLN: { platform: '4' } } });
  expect(rowOf(rows, 'ALLP').arrival).toEqual({
    atMs: Date.parse('2025-10-09T00:10+05:30'),
    basis: 'actual',
    delayMin: 102,
  });
  expect(rowOf(rows, 'QLN')).toMatchObject({
    arrival: { basis: 'forecast' },
    liveStop: { platform: '4' },
  });
});

test('an untracked run adds no times', async () => {
  const rows = await rowsAt({ trackingMode: 'simulated' });
  expect(rows.filter(({ arrival, departure }) => arrival ?? departure)).toEqual([]);
});

test('a stop that the run misses says so', async () => {
  const rows = await rowsAt({ rows: { ALLP: { status: 'cancelled' } } });
  expect(rows.filter(({ isSkipped }) => isSkipped)).toEqual([rowOf(rows, 'ALLP')]);
});

test('two calls at one station keep their own reports', async () => {
  const looped = (stops) =>
    stops.map((stop) => (stop.stationCode === 'BRC' ? { ...stop, stationCode: 'KOTA' } : stop));
  const live = await liveAt(AFTER_ALLP, {
    rows: { KOTA: { platform: '8' }, BRC: { platform: '9' } },
  });
  const rows = scheduleRows(looped((await adaptSchedule()).stops), {
    ...live,
    stops: looped(live.stops),
  });
  expect(rows.slice(1, 3).map(({ liveStop }) => liveStop.platform)).toEqual(['8', '9']);
});

describeWith('../shared')('recorded schedules', () => {
  test.each([
    ['schedule-same-day', 6, 0],
    ['schedule-overnight', 36, 1],
  ])('%s has %d rows and %d midnights', async (name, rowCount, midnights) => {
    const { data } = recordedReply(name);
    const { stops } = await fetchSchedule(
      async (_, schema) => schema.parse(data),
      data.train.number,
    );
    const rows = scheduleRows(stops, null);
    expect(rows).toHaveLength(rowCount);
    expect(rows.filter(({ opensDay }) => opensDay)).toHaveLength(midnights);
  });
});

import fc from 'fast-check';
import { adaptSchedule, liveAt } from '@/test/live/adapted';
import { istInstant, MINUTE_MS } from '../time';
import { timelineRows } from './timeline';

const rowsAt = async (at, options = {}, unfolded = []) =>
  timelineRows(await liveAt(at, options), (await adaptSchedule()).path, new Set(unfolded));

const outline = (rows) =>
  rows.map((row) => row.stop?.stationCode ?? row.place?.code ?? row.dayNumber ?? '*').join(' ');

test('days break where the train really crosses midnight', async () => {
  const at = '2025-10-07T15:00+05:30';
  expect(outline(await rowsAt(at))).toBe('NZM KOTA * BRC PNVL 2 MAO ERS ALLP 3 QLN TVC');
  expect(outline(await rowsAt(at, { lateMin: 102 }))).toBe(
    'NZM KOTA * BRC 2 PNVL MAO ERS 3 ALLP QLN TVC',
  );
});

test('the train is placed by distance, between halts or between unfolded places', async () => {
  const at = '2025-10-07T08:40+05:30';
  expect((await rowsAt(at))[1].fraction).toBeCloseTo(242 / 458);
  const unfolded = await rowsAt(at, {}, ['NZM 1']);
  expect(outline(unfolded)).toMatch(/^NZM MTJ \* SWM KOTA/);
  expect(unfolded[2].fraction).toBeCloseTo(0.5);
});

test('a diverted train moves past the halt that it misses', async () => {
  const rows = await rowsAt('2025-10-07T15:00+05:30', { rows: { KOTA: { status: 'diverted' } } });
  expect(outline(rows)).toMatch(/^NZM KOTA \* BRC/);
});

test('no line is drawn as covered by a train that nobody has seen', async () => {
  const rows = await rowsAt('2025-10-07T15:00+05:30', { trackingMode: 'simulated' }, ['NZM 1']);
  expect(rows.filter((row) => row.isReached)).toEqual([]);
});

test('a run that has ended has no train on its way', async () => {
  expect(outline(await rowsAt('2025-10-09T03:00+05:30'))).not.toContain('*');
  expect(outline(await rowsAt('2025-10-07T05:00+05:30', { status: 'cancelled' }))).not.toContain(
    '*',
  );
});

test('keys are unique and the covered line is unbroken', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(3200), fc.nat(400), async (sinceMin, lateMin) => {
      const at = istInstant(Date.parse('2025-10-07T05:00+05:30') + sinceMin * MINUTE_MS);
      const rows = await rowsAt(at, { lateMin }, ['NZM 1', 'ALLP 1']);
      expect(new Set(rows.map((row) => row.key)).size).toBe(rows.length);
      expect(rows.map((row) => Number(row.isReached)).join('')).toMatch(/^1+0*$/);
    }),
  ));

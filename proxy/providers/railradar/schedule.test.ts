import { adaptSchedule, stopOf } from '@/test/live/adapted';
import { rajdhani, wireSchedule } from '@/test/live/wireTrain';
import { describeWith } from '@/test/support/describeWith';
import { recordedReply } from '@/test/support/needs';

test('stops are the halts, and the path is every place', async () => {
  const schedule = await adaptSchedule();
  expect(schedule.train).toMatchObject({
    type: 'Rajdhani',
    departs: '06:16',
    arrives: '01:50',
    durationMin: 43 * 60 + 34,
    runDays: [false, true, true, false, false, false, true],
  });
  expect(schedule.stops).toHaveLength(9);
  expect(schedule.path[1]).toMatchObject({ code: 'MTJ', isHalt: false, km: 134, elapsedMin: 84 });
  expect(schedule.coachOrders).toEqual([['ENG', 'LPR', 'B1', 'B2', 'PC', 'A1', 'H1']]);
});

test('a halt can span midnight', async () => {
  expect(stopOf(await adaptSchedule(), 'PNVL')).toMatchObject({ haltMin: 10, dayOffset: 0 });
});

test('days are counted from the clock times when the reply has no day numbers', async () => {
  const wire = wireSchedule();
  const route = wire.route.map((row) => ({ ...row, arrivalDay: null, departureDay: undefined }));
  expect(await adaptSchedule({ ...wire, route })).toEqual(await adaptSchedule());
});

test('an unknown field, type or class never fails the reply', async () => {
  const wire = wireSchedule({ ...rajdhani, type: 7, classes: ['3A', 'ZZ', 'GEN'], wifi: true });
  Object.assign(wire.route[0], { platform: 4, escalators: 2 });
  Object.assign(wire.route[1].station, { lat: 0, lng: 0 });
  const schedule = await adaptSchedule(wire);
  expect(schedule.train).toMatchObject({ type: 'Superfast', classes: ['3A', 'ZZ', '2A', '1A'] });
  expect(schedule.stops[0].platform).toBe('4');
  expect(schedule.path[1]).toMatchObject({ lat: null, lng: null });
});

test.each([
  [{ classes: undefined, coachPosition: undefined }, null],
  [{ isPrsBookable: false }, []],
  [{ classes: ['GEN'], coachPosition: 'ENG-D1-D2' }, []],
  [{ classes: ['CC'], coachPosition: 'ENG-SLRD-D1-D2-C1-DL1-LPR' }, ['CC', '2S']],
  [{ classes: undefined, coachPosition: 'ENG-ME1-HA1-E1-GEN' }, ['3E', '1A', '2A', 'EC']],
])('a train with %j has the classes %j', async (fields, classes) => {
  const { train } = await adaptSchedule(wireSchedule({ ...rajdhani, ...fields }));
  expect(train.classes).toEqual(classes);
});

test('an empty route is a failure of the provider', async () => {
  await expect(adaptSchedule({ ...wireSchedule(), route: [] })).rejects.toMatchObject({
    status: 502,
  });
});

describeWith('../shared')('recorded replies', () => {
  test('a same-day train', async () => {
    const { train, stops, path } = await adaptSchedule(recordedReply('schedule-same-day').data);
    expect(train).toMatchObject({ durationMin: 200, distanceKm: 191, classes: ['CC', '2S'] });
    expect(stops.map((stop) => stop.stationCode).join(' ')).toBe('CSMT DR TNA LNL SVJR PUNE');
    expect(path[4]).toMatchObject({ code: 'KYN', km: 53.4, lat: 19.23544, elapsedMin: 51 });
  });

  test('an overnight train without platforms or positions', async () => {
    const schedule = await adaptSchedule(recordedReply('schedule-overnight').data);
    expect(schedule.train).toMatchObject({ type: 'Express', durationMin: 895, toCode: 'GAYA' });
    expect(schedule.stops).toHaveLength(36);
    expect(stopOf(schedule, 'MRR')).toMatchObject({
      dayOffset: 1,
      platform: null,
      coachOrder: null,
    });
  });
});

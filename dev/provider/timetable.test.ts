import { trainType } from '@/proxy/providers/railradar/train';
import { haversineKm } from '@/src/domain/geo';
import { TRAIN_TYPES } from '@/src/domain/records/train';
import { scheduleReply } from './schedule';
import { findTrain, TRAINS } from './timetable';

const schedule = (number) => scheduleReply({ params: { number, haltsOnly: 'true' }, nowMs: 0 });

const legsWhere = (isWrong) =>
  TRAINS.flatMap(({ number, route }) =>
    route
      .slice(1)
      .flatMap((to, index) => (isWrong(route[index], to) ? `${number} to ${to.place.code}` : [])),
  );

test('at least thirty reserved trains, with the locals, cover all eleven types', () => {
  expect(TRAINS.filter(({ classes }) => classes.length > 0).length).toBeGreaterThanOrEqual(30);
  expect(new Set(TRAINS.map(trainType))).toEqual(new Set(TRAIN_TYPES));
  expect(new Set(TRAINS.map(({ number }) => number)).size).toBe(TRAINS.length);
});

test('a return train makes the same halts in reverse', () => {
  const codes = ({ halts }) => halts.map(({ place }) => place.code);
  for (const train of TRAINS.filter(({ returnNumber }) => returnNumber)) {
    expect(codes(findTrain(train.returnNumber))).toEqual(codes(train).reverse());
  }
});

test('the km between two places fit their positions', () => {
  const misfits = legsWhere((from, to) => {
    const [railKm, straightKm] = [to.km - from.km, haversineKm(from.place, to.place)];
    return railKm < straightKm - 1.5 || railKm > 1.6 * straightKm;
  });
  expect(misfits).toEqual([]);
});

test('every leg is timed at a speed that a train can run', () => {
  const unbelievable = legsWhere((from, to) => {
    const speedKmh = (60 * (to.km - from.km)) / (to.arrMin - from.depMin);
    return !(speedKmh >= 25 && speedKmh <= 130);
  });
  expect(unbelievable).toEqual([]);
});

test('12432 leaves three days a week and takes 43 h 34 min, over two midnights', () => {
  const { train, route } = schedule('12432');
  expect(train).toMatchObject({ runDays: ['tue', 'wed', 'sun'], duration: 43 * 60 + 34 });
  expect([route[0], ...route.slice(-3)]).toMatchObject([
    { station: { code: 'NZM' }, departure: '06:16', departureDay: 1 },
    { station: { code: 'ALLP' }, arrival: '22:28', departure: '22:30', arrivalDay: 2 },
    { station: { code: 'QLN' }, arrival: '00:03', departure: '00:05', arrivalDay: 3 },
    { station: { code: 'TVC' }, arrival: '01:50', arrivalDay: 3 },
  ]);
});

test('22504 arrives on its fourth day and turns round at Visakhapatnam', () => {
  const { route } = schedule('22504');
  expect(route[0].departure).toBe('19:35');
  expect(route.at(-1)).toMatchObject({ arrival: '21:55', arrivalDay: 4 });
  const turn = route.findIndex(({ isReversal }) => isReversal);
  expect(route[turn].station.code).toBe('VSKP');
  expect(route[turn - 1].coachPosition).toMatch(/^ENG-SLRD-GEN-S1-.*-A1-GEN-LPR$/);
  expect(route[turn].coachPosition).toMatch(/^ENG-LPR-GEN-A1-.*-S1-GEN-SLRD$/);
});

test('04543 has at least 150 halts', () => {
  expect(schedule('04543').route.length).toBeGreaterThanOrEqual(150);
});

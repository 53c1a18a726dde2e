import type { Board } from '@/src/domain/records/board';
import type { LiveStatus } from '@/src/domain/records/live';
import { pnrRecordSchema } from '@/src/domain/records/pnr';
import type { Schedule } from '@/src/domain/records/schedule';
import type { Fare, SeatGrid } from '@/src/domain/records/seats';
import type { TrainSummary } from '@/src/domain/records/train';
import { addDays, istDate, istInstant, MINUTE_MS } from '@/src/domain/time';

export const WAITLISTED_PNR = '2000000012';

export const train: TrainSummary = {
  number: '12951',
  name: 'Mumbai Rajdhani',
  type: 'Rajdhani',
  fromCode: 'MMCT',
  fromName: 'Mumbai Central',
  toCode: 'NDLS',
  toName: 'New Delhi',
  departs: '17:00',
  arrives: '08:32',
  durationMin: 932,
  distanceKm: 1386,
  runDays: Array<boolean>(7).fill(true),
  classes: ['3A'],
};

const halts = [
  ['MMCT', 'Mumbai Central', 0, 18.9707, 72.8194, null, '17:00', 0],
  ['KOTA', 'Kota Jn', 920, 25.2236, 75.8805, '03:15', '03:20', 615],
  ['NDLS', 'New Delhi', 1386, 28.6423, 77.22, '08:32', null, 932],
] as const;

export const schedule: Schedule = {
  train,
  coachOrders: [['ENG', 'B1', 'B2']],
  path: halts.map(([code, name, km, lat, lng, , , elapsedMin]) => ({
    code,
    name,
    km,
    lat,
    lng,
    elapsedMin,
    isHalt: true,
  })),
  stops: halts.map(([stationCode, stationName, distanceKm, , , schArr, schDep], index) => ({
    seq: index + 1,
    stationCode,
    stationName,
    distanceKm,
    schArr,
    schDep,
    actArr: null,
    actDep: null,
    delayMin: null,
    haltMin: schArr && schDep ? 5 : 0,
    platform: '1',
    dayOffset: Math.min(index, 1),
    coachOrder: 0,
  })),
};

export const live = (startDate: string): LiveStatus => ({
  trainNumber: train.number,
  trainName: train.name,
  startDate,
  runState: 'running',
  isTracked: true,
  isDiverted: false,
  rescheduledTo: null,
  currentStationCode: 'RTM',
  currentStationName: 'Ratlam Jn',
  nextStationCode: 'KOTA',
  lat: 23.34,
  lng: 75.05,
  positionKm: 653,
  delayMin: 12,
  speedKmh: 96,
  platform: '1',
  updatedAt: istInstant(Date.now()),
  coachOrders: schedule.coachOrders,
  stops: schedule.stops.map((stop) => ({
    ...stop,
    progress: stop.seq === 1 ? 'passed' : 'ahead',
    expArr: null,
    expDep: null,
  })),
});

export const waitlistedTicket = () =>
  pnrRecordSchema.parse({
    pnr: WAITLISTED_PNR,
    trainNumber: train.number,
    trainName: train.name,
    journeyDate: addDays(istDate(Date.now()), 10),
    boardingCode: train.fromCode,
    destCode: train.toCode,
    classCode: '3A',
    chartPrepared: false,
    passengers: [
      {
        index: 1,
        bookingStatus: 'GNWL/31',
        currentStatus: 'WL/12',
        coach: null,
        berth: null,
        wlNumber: 12,
        quota: 'GN',
      },
    ],
  });

export const board = (): Board => ({
  station: { code: 'NDLS', name: 'New Delhi', lat: 28.6423, lng: 77.22 },
  entries: [
    {
      trainNumber: train.number,
      name: train.name,
      startDate: addDays(istDate(Date.now()), -1),
      schTime: istInstant(Date.now() + 20 * MINUTE_MS),
      expTime: istInstant(Date.now() + 35 * MINUTE_MS),
      delayMin: 15,
      platform: '3',
    },
  ],
});

export const fare = (date: string): Fare => ({ classCode: '3A', date, totalInr: 2245, parts: [] });

const SIX_DAYS = [
  ['REGRET', null],
  ['WL', 27],
  ['WL', 9],
  ['RAC', 11],
  ['AVAILABLE', 6],
  ['AVAILABLE', 54],
] as const;

export const seatGrid = (firstDate: string): SeatGrid => ({
  train,
  fares: [fare(firstDate)],
  failedClasses: [],
  cells: SIX_DAYS.map(([status, count], day) => ({
    trainNumber: train.number,
    classCode: '3A',
    quota: 'GN',
    date: addDays(firstDate, day),
    status,
    count,
    fareInr: fare(firstDate).totalInr,
    isFareApproximate: false,
    reason: null,
    opensAt: null,
    waitlist: null,
    statusText: null,
  })),
});

import { passengerSchema, pnrRecordSchema } from '@/src/domain/records/pnr';

export const aPassenger = (currentStatus: string, more = {}) =>
  passengerSchema.parse({
    index: 1,
    bookingStatus: currentStatus,
    currentStatus,
    coach: null,
    berth: null,
    wlNumber: null,
    ...more,
  });

/** Boards 12432 on its second day. Each passenger is a status text or a whole record. */
export const aTicket = (passengers: unknown[] = ['CNF/B2/17'], more = {}) =>
  pnrRecordSchema.parse({
    pnr: '4000000001',
    trainNumber: '12432',
    journeyDate: '2025-10-08',
    boardingCode: 'ALLP',
    destCode: 'TVC',
    chartPrepared: false,
    passengers: passengers.map((passenger, at) =>
      typeof passenger === 'string' ? aPassenger(passenger, { index: at + 1 }) : passenger,
    ),
    ...more,
  });

export const stopsOf12432 = [
  { stationCode: 'NZM', schArr: null, schDep: '06:16', dayOffset: 0, distanceKm: 0 },
  { stationCode: 'ALLP', schArr: '22:28', schDep: '22:30', dayOffset: 1, distanceKm: 2700 },
  { stationCode: 'QLN', schArr: '00:03', schDep: '00:05', dayOffset: 2, distanceKm: 2785 },
  { stationCode: 'TVC', schArr: '01:50', schDep: null, dayOffset: 2, distanceKm: 2850 },
];

/** The same ticket as RailRadar sends it. Each passenger is a pair: as booked, and now. */
export const aWireTicket = (
  passengers: string[][],
  { isPrepared = false, train = {}, ...more } = {},
) => ({
  success: true,
  data: {
    charting: { isPrepared },
    train: {
      number: '12432',
      journeyDate: '2025-10-08',
      journeyClass: '3A',
      source: { code: 'ALLP' },
      destination: { code: 'TVC' },
      ...train,
    },
    passengers: passengers.map(([booking, current]) => ({
      booking: { formatted: booking },
      current: { formatted: current },
    })),
    ...more,
  },
});

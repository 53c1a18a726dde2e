import { istClock, istDate, istInstant, MINUTE_MS } from '@/src/domain/time';

const DAILY = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const HALT_MS = 2 * MINUTE_MS;

/** One row of RailRadar's trains-between reply, from New Delhi to Mumbai Central. */
export function wireBetweenRow({
  number = '12952',
  type = 'Superfast Express',
  departs = '16:55',
  durationMin = 940,
  runDays = DAILY,
  from = {},
  to = {},
} = {}) {
  const arrivesMs = Date.parse(`2027-01-01T${departs}+05:30`) + durationMin * MINUTE_MS;
  const arrival = { arrival: istClock(arrivesMs), day: Number(istDate(arrivesMs).slice(8)) };
  return {
    train: { number, name: `Train ${number}`, type, runDays },
    from: { code: 'NDLS', name: 'New Delhi', city: 'Delhi', departure: departs, day: 1, ...from },
    to: { code: 'MMCT', name: 'Mumbai Central', city: 'Mumbai', ...arrival, ...to },
    distance: 1385.6,
    duration: durationMin,
  };
}

/** One row of RailRadar's board: a tracked train timetabled in at `due`, for a two-minute halt. */
export function wireBoardRow(
  number: string,
  due: string | number,
  { lateMin = 0, stop = {}, live = {} } = {},
) {
  const dueMs = new Date(due).getTime();
  const expectedMs = dueMs + lateMin * MINUTE_MS;
  return {
    train: { number, name: `Train ${number}`, source: 'ASR', destination: 'CSMT' },
    stop: {
      arrival: istClock(dueMs),
      departure: istClock(dueMs + HALT_MS),
      day: 1,
      isHalt: true,
      platform: '3',
      ...stop,
    },
    live: {
      type: 'upcoming',
      startDate: istDate(dueMs),
      delayMinutes: lateMin,
      expectedArrivalTime: istInstant(expectedMs),
      expectedDepartureTime: istInstant(expectedMs + HALT_MS),
      ...live,
    },
  };
}

/** The whole reply around rows of either kind. */
export const wireTrainList = (trains: unknown[]) => ({ success: true, data: { trains } });

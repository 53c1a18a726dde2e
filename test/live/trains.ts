import { runStatus } from '@/src/domain/run/status';
import { adaptSchedule, liveAt } from './adapted';
import { rajdhani, wireSchedule } from './wireTrain';

const daily = { ...rajdhani, runDays: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] };

/** 17:00 to 08:32 the next day. */
export const overnight = {
  ...daily,
  number: '12951',
  places: [
    ['MMCT', 'Mumbai Central', 0, 18.97, 72.82, null, '17:00', 1, '6'],
    ['BRC', 'Vadodara Jn', 392, 22.311, 73.181, '21:06', '21:16', 1, '2'],
    ['RTM', 'Ratlam Jn', 653, 23.34, 75.05, '00:20', '00:23', 2, '2'],
    ['KOTA', 'Kota Jn', 920, 25.224, 75.881, '03:15', '03:20', 2, '1'],
    ['NDLS', 'New Delhi', 1386, 28.64, 77.22, '08:32', null, 2, '3'],
  ],
};

/** 19:35 to 21:55 on day 4. */
export const fourDays = {
  ...daily,
  number: '22504',
  places: [
    ['DBRG', 'Dibrugarh', 0, 27.46, 94.93, null, '19:35', 1, '1'],
    ['NJP', 'New Jalpaiguri', 1030, 26.68, 88.44, '13:35', '13:45', 2, '1'],
    ['VSKP', 'Visakhapatnam', 2490, 17.72, 83.29, '14:52', '15:12', 3, '1'],
    ['CAPE', 'Kanniyakumari', 4189, 8.09, 77.55, '21:55', null, 4, '1'],
  ],
};

/** Calls at Hotgi on either side of Solapur, where it reverses. */
export const reversing = {
  ...daily,
  number: '17029',
  places: [
    ['BJP', 'Vijayapura', 0, 16.83, 75.73, null, '19:30', 1, '1'],
    ['HG', 'Hotgi Jn', 95, 17.56, 75.99, '21:40', '21:42', 1, '1'],
    ['SUR', 'Solapur', 110, 17.66, 75.89, '22:05', '22:25', 1, '1'],
    ['HG', 'Hotgi Jn', 125, 17.56, 75.99, '22:53', '22:55', 1, '1'],
    ['AKOR', 'Akalkot Road', 146, 17.45, 76.14, '23:15', null, 1, '1'],
  ],
};

export const scheduleOf = (train) => adaptSchedule(wireSchedule(train));

/** From `09T12:00`, a day of October 2025 and a time in India. */
export const october = (dayAndClock) => Date.parse(`2025-10-${dayAndClock}+05:30`);

/** What the provider says at `dayAndClock` of the run that starts on `startDay`. */
export async function reported(train, startDay, dayAndClock, options = {}) {
  const startDate = `2025-10-${startDay}`;
  const report = await liveAt(`2025-10-${dayAndClock}+05:30`, { train, startDate, ...options });
  return runStatus({ startDate, report }, october(dayAndClock));
}

/** An entry of the nationwide list. */
export const listedAs = (kind, fields = {}) => ({
  trainNumber: '12951',
  startDate: '2025-10-08',
  kinds: [kind],
  newOriginCode: null,
  newTerminusCode: null,
  cancelledStretches: [],
  diversions: [],
  skippedCodes: [],
  rescheduledTo: null,
  rescheduledByMin: null,
  notices: [],
  ...fields,
});

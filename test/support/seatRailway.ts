import { addDays, daysBetween, weekdayIndex } from '@/src/domain/time';

/** Tuesday 7 October 2025, 09:00 in India. */
export const TODAY = '2025-10-07';
export const NOW_MS = Date.parse(`${TODAY}T09:00:00+05:30`);

const WEEK = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

const ROUTE = [
  ['NZM', 'Hazrat Nizamuddin', null, '06:16', 1, 0],
  ['KOTA', 'Kota Jn', '10:45', '10:55', 1, 458],
  ['ALLP', 'Alappuzha', '22:28', '22:30', 2, 2700],
  ['QLN', 'Kollam Jn', '00:03', '00:05', 3, 2784],
  ['TVC', 'Thiruvananthapuram Central', '01:50', null, 3, 2848],
].map(([code, name, arrival, departure, day, distance], index) => ({
  sequence: index + 1,
  station: { code, name },
  isHalt: true,
  arrival,
  departure,
  arrivalDay: day,
  departureDay: day,
  distance,
}));

const TRAINS = {
  16001: { name: 'Every Class Express', classes: ['1A', 'EC', 'SL', '2A', 'CC', '3A'] },
  16002: { name: 'Chair Car Express', classes: ['CC', '2S', 'GEN'] },
  16003: { name: 'Weekly Express', classes: ['SL'], runDays: ['tue'] },
  16004: { name: 'Unlisted Classes Express' },
  56001: { name: 'Unreserved Passenger', isPrsBookable: false },
  12432: {
    name: 'Thiruvananthapuram Rajdhani Express',
    type: 'Rajdhani Express',
    classes: ['3A', '2A', '1A'],
    runDays: ['tue', 'wed', 'sun'],
  },
};

const BASE_FARES = { SL: 820, '3A': 2205, '2A': 3220, '1A': 5550, CC: 1460, EC: 2760, '2S': 360 };
const STATUSES = [
  'REGRET/WL',
  'GNWL56/WL32',
  'GNWL53/RAC80',
  'AVAILABLE-0042',
  'NOT AVAILABLE',
  'RLWL31/WL12',
  'TRAIN CANCELLED',
];

const trainOf = (number) => ({ number, type: 'Mail/Express', runDays: WEEK, ...TRAINS[number] });

export const scheduleData = (number) => ({ train: trainOf(number), route: ROUTE });

/** Tomorrow is REGRET, and the days after go through the list. First AC runs two days ahead. */
function statusOn(date, classCode) {
  const step = daysBetween(TODAY, date) - 1 + (classCode === '1A' ? 2 : 0);
  return STATUSES.at(step % STATUSES.length);
}

function calendarData(number, { source, journeyDate, classCode, quotaCode }, dateCount) {
  const dayOffset = ROUTE.find(({ station }) => station.code === source).departureDay - 1;
  const runsOn = (date) =>
    trainOf(number).runDays.includes(WEEK[weekdayIndex(addDays(date, -dayOffset))]);
  return {
    calendar: Array.from({ length: dateCount }, (_, days) => addDays(journeyDate, days))
      .filter(runsOn)
      .map((date) => ({
        date,
        status: quotaCode === 'TQ' ? 'AVAILABLE-0016' : statusOn(date, classCode),
      })),
  };
}

function fareData(number, { journeyDate, classCode, quotaCode }) {
  const isDynamic = number === '12432' && classCode !== '1A';
  const parts = {
    baseFare: BASE_FARES[classCode],
    reservationCharge: 40,
    tatkalFare: quotaCode === 'TQ' ? 300 : 0,
    dynamicFare: isDynamic ? 100 * daysBetween(TODAY, journeyDate) : 0,
  };
  return { breakdown: { ...parts, totalFare: Object.values(parts).reduce((a, b) => a + b) } };
}

export const refusal = (status, code, details?) => ({
  status,
  body: { success: false, error: { code, message: code, details } },
});
export const BROKEN = refusal(500, 'SYSTEM:UNKNOWN_ERROR');
export const NO_DATA = refusal(404, 'API:DATA_NOT_AVAILABLE');
export const success = (data) => ({ status: 200, body: { success: true, data } });

/**
 * A few trains whose seats and fares are fixed, in RailRadar's format. Give `intercept` to the
 * sample provider. Setting `answer` replaces the reply to any call for which it returns one.
 */
export function seatRailway({ datesPerReply = 14 } = {}) {
  const railway = {
    calls: [],
    answer: (_call) => undefined,
    async intercept(request, reply) {
      const [, number, kind = 'schedule'] =
        /^\/v1\/trains\/(\d{5})(?:\/(seats|fare))?(?:\?|$)/.exec(request.url) ?? [];
      if (!(number in TRAINS)) return undefined;
      const call = { kind, ...request.query };
      railway.calls.push(call);
      const usual = { schedule: scheduleData, seats: calendarData, fare: fareData }[kind];
      const { status, body } =
        (await railway.answer(call)) || success(usual(number, call, datesPerReply));
      return reply.code(status).send(body);
    },
  };
  return railway;
}

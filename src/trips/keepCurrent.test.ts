import AsyncStorage from '@react-native-async-storage/async-storage';
import { setRailClient } from '@/src/api/client';
import { addDays, DAY_MS, istInstant, istMoment, MINUTE_MS } from '@/src/domain/time';
import { tripOn } from '@/src/domain/trip/updates';
import { tripsStore } from '@/src/stores/trips';
import { aTicket } from '@/test/builders/pnr';
import { forgetAttempts, keepTripsCurrent } from './keepCurrent';

const TODAY = '2025-10-01';
const FIRST_PNR = 3_000_000_000;

afterEach(() => jest.restoreAllMocks());

/** Waitlisted tickets over the next 60 days, and a week of Home open for 5 minutes, 3 times a day. */
async function pnrChecksInAWeek(count) {
  await AsyncStorage.clear();
  let nowMs = istMoment(TODAY, '07:00', -7);
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  const ticketAt = (place) => ({
    ...aTicket(['WL 12'], {
      pnr: String(FIRST_PNR + place),
      journeyDate: addDays(TODAY, 1 + Math.floor((place * 60) / count)),
    }),
    fetchedAt: istInstant(nowMs),
  });
  const trips = Array.from({ length: count }, (_, place) => {
    const trip = tripOn(ticketAt(place));
    const startDate = trip.ride.boardingDate;
    const [departsAtMs, arrivesAtMs] = ['21:00', '23:00'].map((at) => istMoment(startDate, at));
    return [trip.id, { ...trip, leg: { startDate, departsAtMs, arrivesAtMs } }];
  });
  tripsStore.setState({ trips: new Map(trips) });

  const checks = [];
  setRailClient({
    async request({ url, data }) {
      if (url !== '/v1/pnr') return { status: 503 };
      const place = data.pnr - FIRST_PNR;
      const ticket = ticketAt(place);
      checks.push({ place, toGoMs: istMoment(ticket.journeyDate, '21:00') - nowMs });
      const chartPrepared = nowMs > istMoment(ticket.journeyDate, '11:00');
      return { status: 200, data: { ...ticket, chartPrepared } };
    },
  });
  for (let day = 0; day < 7; day++) {
    for (const clock of ['08:00', '14:00', '20:30']) {
      forgetAttempts();
      for (let minute = 0; minute < 5; minute++) {
        nowMs = istMoment(TODAY, clock, day) + minute * MINUTE_MS;
        await keepTripsCurrent();
      }
    }
  }
  return checks;
}

test.each([
  [5, 50, 1],
  [50, 110, 5],
  [200, 310, 20],
])('%i tickets are all rechecked in a week, for under %i calls', async (count, most, leaving) => {
  const checks = await pnrChecksInAWeek(count);
  const ticketsIn = (some) => new Set(some.map(({ place }) => place)).size;
  expect(checks.length).toBeLessThan(most);
  expect(ticketsIn(checks)).toBe(count);
  expect(ticketsIn(checks.filter(({ toGoMs }) => toGoMs > 0 && toGoMs < DAY_MS))).toBe(leaving);
});

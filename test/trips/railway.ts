import { istClock, istInstant } from '@/src/domain/time';
import { tripOn } from '@/src/domain/trip/updates';
import { aTicket } from '../builders/pnr';
import { liveAt } from '../live/adapted';
import { october, overnight, scheduleOf } from '../live/trains';
import { TravellersPhone } from '../phone/traveller';

export const FAMILY_PNR = '4100000001';
export const ONWARD_PNR = '4100000002';

/** Leaves New Delhi two hours after 12951 is due there. */
export const morningTrain = {
  ...overnight,
  number: '12045',
  places: [
    ['NDLS', 'New Delhi', 0, 28.64, 77.22, null, '10:30', 1, '1'],
    ['CDG', 'Chandigarh', 244, 30.7, 76.82, '14:00', null, 1, '2'],
  ],
};
const TRAINS = [overnight, morningTrain];

/** Vadodara 21:16 on Wed 8 October, to New Delhi 08:32. */
export const familyTicket = (passengers, more = {}) =>
  aTicket(passengers, {
    pnr: FAMILY_PNR,
    trainNumber: '12951',
    boardingCode: 'BRC',
    destCode: 'NDLS',
    classCode: '3A',
    ...more,
  });

export const onwardTicket = (more = {}) =>
  aTicket(['CNF/C1/4'], {
    pnr: ONWARD_PNR,
    trainNumber: '12045',
    journeyDate: '2025-10-09',
    boardingCode: 'NDLS',
    destCode: 'CDG',
    classCode: 'CC',
    ...more,
  });

/** `{ '03T00:00': value }`: the value in force at a moment of October, or else `first`. */
export const timeline =
  (first, changes = {}) =>
  (atMs) =>
    Object.entries(changes).findLast(([from]) => october(from) <= atMs)?.[1] ?? first;

/** Only in the mornings until the day of the journey, which spares the tests many idle starts. */
const hasNetwork = (atMs) => atMs >= october('08T06:00') || /^(08|09|10)/.test(istClock(atMs));

export const refusal = (status, code) => ({ status, data: { error: { code, message: '' } } });

/**
 * A phone whose proxy answers from `railway`: `family` gives that ticket or a refusal, `run` how
 * 12951 is running, and `listed` the disruptions, each at a moment. `told` is every notice shown.
 */
export function phoneOnRailway(platform, startsAtMs, railway, options = {}) {
  const { family, run = () => ({}), listed = () => [], ...world } = railway;

  async function recordFor({ url, params, data }, atMs) {
    if (url === '/v1/disruptions') return { runs: listed(atMs) };
    if (url === '/v1/pnr') return data.pnr === FAMILY_PNR ? family(atMs) : onwardTicket();
    const train = TRAINS.find(({ number }) => url.includes(number));
    if (url.endsWith('/schedule')) return scheduleOf(train);
    const running = train === overnight ? run(atMs) : {};
    return liveAt(istInstant(atMs), { train, startDate: params.date, ...running });
  }

  async function proxy(request, atMs) {
    const record = await recordFor(request, atMs);
    return record.status
      ? record
      : { status: 200, data: { ...record, fetchedAt: istInstant(atMs) } };
  }

  const stations = TRAINS.flatMap(({ places }) =>
    places.map(([code, name, , lat, lng]) => ({ code, name, bundledPosition: { lat, lng } })),
  );
  const phone = new TravellersPhone({
    platform,
    startsAtMs,
    ...options,
    world: { positionAt: () => null, hasNetwork, proxy, stations, ...world },
  });

  const told = [];
  const post = phone.tray.post.bind(phone.tray);
  phone.tray.post = (posting) => {
    if (posting.id.startsWith('notice-')) told.push({ ...posting, at: istInstant(phone.nowMs) });
    post(posting);
  };

  return Object.assign(phone, {
    told,
    titles: () => told.map(({ title }) => title.replaceAll('\u00a0', ' ')),
    until: (dayAndClock) => phone.wait(october(dayAndClock) - phone.nowMs),

    /** Opens the app, does something there, and swipes the app away. */
    async visit(act) {
      const app = await phone.open();
      await app.loadSavedTrips();
      await act({
        ...app,
        async save(pnr) {
          await app.saveTrip(tripOn(await app.ticketQuery(pnr).fetch()));
          await phone.wait();
        },
      });
      await phone.wait();
      await phone.lock();
      phone.kill();
    },
  });
}

import { haversineKm, toRadians, type Position } from '@/src/domain/geo';
import type { Random } from '../phone/random';
import { truePosition, type Journey } from './journey';

export const HOUR_S = 3600;
const KM_PER_DEGREE = 111.195;
const BRAKING_S = 90;
export const TRAIN_NUMBER = '09001';

/** Cruising speed and distance between halts, from a stopping train to a Vande Bharat. */
const SERVICES = [
  { speedKmh: [25, 55], legKm: [4, 15] },
  { speedKmh: [40, 80], legKm: [10, 60] },
  { speedKmh: [50, 90], legKm: [20, 90] },
  { speedKmh: [70, 105], legKm: [60, 260] },
  { speedKmh: [90, 160], legKm: [25, 110] },
] as const;

export type Ride = Omit<Journey, 'id' | 'kind'> & { entersAt: number; arrivesAt: number };

export const moved = ({ lat, lng }: Position, km: number, headingRad = 0): Position => ({
  lat: lat + (km * Math.cos(headingRad)) / KM_PER_DEGREE,
  lng: lng + (km * Math.sin(headingRad)) / (KM_PER_DEGREE * Math.cos(toRadians(lat))),
});

export function entryS(track: Journey['track'], station: Position, radiusKm: number) {
  let atS = 0;
  for (let gapKm = 1; gapKm > 0;) {
    atS += Math.max(Math.floor(gapKm * 15), 1);
    gapKm = haversineKm(truePosition(track, atS), station) - radiusKm;
  }
  return atS;
}

/** A made-up line that winds, and a run along it that is held at signals and makes time up. */
export function generateRide(random: Random, hours: number): Ride {
  const { speedKmh, legKm } = random.pick(hours > 9 ? SERVICES.slice(1, 4) : SERVICES);
  const bearing = random.between(0, 2 * Math.PI);
  let here = { lat: random.between(15, 27), lng: random.between(75, 85) };
  let [atS, dueS, km] = [0, 0, 0];
  const track: Journey['track'] = [];
  const stops: Journey['stops'] = [];
  const reach = (place: Position, afterS: number) => {
    here = place;
    atS += Math.ceil(afterS);
    track.push([atS, here.lat, here.lng]);
  };
  const halt = () => {
    const code = [...String(stops.length)].map((digit) => 'QRSTUVWXYZ'[Number(digit)]).join('');
    stops.push({ code: `Q${code}`, ...here, km: Math.round(km), scheduled: dueS, actual: atS });
    reach(here, Math.max(dueS - atS, 0) + random.pick([60, 120, 120, 300, 900]));
  };

  reach(here, 0);
  const origin = here;
  halt();
  while (atS < hours * HOUR_S || haversineKm(origin, here) < 35) {
    const heading = bearing + random.between(-1.2, 1.2);
    const directKm = random.between(legKm[0], legKm[1]);
    const trackKm = directKm * random.between(1, 1.25);
    const runS = (trackKm / random.between(speedKmh[0], speedKmh[1])) * HOUR_S;
    const from = here;
    const along = (fraction: number) => moved(from, directKm * fraction, heading);
    const brakesAt = 1 - BRAKING_S / 2 / runS;
    const signalAt = random.between(0.1, brakesAt);
    reach(along(signalAt), runS * signalAt);
    if (random.chance(0.15)) reach(here, random.between(120, 2400));
    reach(along(brakesAt), runS * (brakesAt - signalAt));
    reach(along(1), BRAKING_S);
    km += trackKm;
    dueS += Math.round((runS * random.between(0.85, 1.25) + 240) / 60) * 60;
    halt();
  }

  const { code: destCode = '', actual: arrivesAt = 0 } = stops.at(-1) ?? {};
  const triggerKm = random.pick([2, 5, 5, 10, 20]);
  const entersAt = entryS(track, here, triggerKm);
  const trainNumber = random.chance(0.65) ? TRAIN_NUMBER : null;
  return {
    startsAt: new Date(Date.UTC(2027, 0, 4, 0, random.between(0, 1440))).toISOString(),
    alarm: { destCode, destLat: here.lat, destLng: here.lng, triggerKm, trainNumber },
    ...{ track, stops, entersAt, arrivesAt },
    ...{ noLocation: [], noNetwork: [], reboots: [], lockedReboots: [], strayFixes: [] },
  };
}

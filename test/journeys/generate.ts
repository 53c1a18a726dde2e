import { haversineKm } from '@/src/domain/geo';
import { seededRandom, type Random } from '../phone/random';
import { entryS, generateRide, HOUR_S, moved, TRAIN_NUMBER, type Ride } from './generateRide';
import { truePosition, type Journey } from './journey';

type Fault = (random: Random, ride: Ride) => Partial<Journey>;

const blind = (random: Random, fromS: number, toS: number): Partial<Journey> => {
  const span: [number, number] = [Math.round(Math.max(fromS, 60)), Math.round(toS)];
  return { noLocation: [span], noNetwork: random.chance(0.5) ? [span] : [] };
};

function tunnels(random: Random, { arrivesAt }: Ride): Partial<Journey> {
  const spans: Journey['noLocation'] = [];
  for (let atS = random.between(300, 2400); atS < arrivesAt; atS += random.between(780, 2500)) {
    spans.push([Math.round(atS), Math.round(atS + random.between(60, 480))]);
  }
  return { noLocation: spans, noNetwork: spans };
}

function strayFix(random: Random, { alarm, track, entersAt }: Ride): Partial<Journey> {
  const ghost = moved({ lat: alarm.destLat, lng: alarm.destLng }, 0.6);
  let atS = Math.round(random.between(600, entersAt - HOUR_S));
  while (atS > 60 && haversineKm(truePosition(track, atS), ghost) < 45) atS -= 60;
  return { strayFixes: [[atS, ghost.lat, ghost.lng, random.pick([30, 2000, 8000])]] };
}

const blindToTheEnd =
  (leastS: number, mostS: number): Fault =>
  (random, { entersAt, arrivesAt }) =>
    blind(random, entersAt - random.between(leastS, mostS), arrivesAt + 600);

const inexact =
  (fixErrorM: number): Fault =>
  (_, { track, alarm: { destLat: lat, destLng: lng, triggerKm } }) => ({
    fixErrorM,
    entersAt: entryS(track, { lat, lng }, triggerKm - fixErrorM / 1000),
  });

const linked = ({ alarm }: Ride) => ({ alarm: { ...alarm, trainNumber: TRAIN_NUMBER } });

const restartS = (random: Random, { entersAt }: Ride) => [
  Math.round(random.between(60, entersAt - 300)),
];

type Kinds = Record<string, { hours: [number, number]; fault?: Fault }>;

const USUAL_KINDS: Kinds = {
  clear: { hours: [1, 22] },
  tunnels: { hours: [1, 22], fault: tunnels },
  'blind-arrival': { hours: [1, 22], fault: blindToTheEnd(120, 2400) },
  'blind-midway': {
    hours: [6.5, 22],
    fault(random, { entersAt }) {
      const fromS = random.between(600, entersAt - 4 * HOUR_S);
      return blind(random, fromS, fromS + random.between(0.5, 2) * HOUR_S);
    },
  },
  reboot: { hours: [1, 22], fault: (...given) => ({ reboots: restartS(...given) }) },
  'stray-fix': { hours: [2, 22], fault: strayFix },
  'over-24h': { hours: [25, 60] },
};

const HARD_KINDS: Kinds = {
  noisy: { hours: [1, 22], fault: inexact(300) },
  masts: { hours: [1, 22], fault: inexact(1500) },
  'blind-online': {
    hours: [3.5, 22],
    fault: (random, ride) => ({
      ...blindToTheEnd(1.5 * HOUR_S, 2.5 * HOUR_S)(random, ride),
      ...linked(ride),
      noNetwork: [],
      reportAgeS: Math.round(random.between(60, 300)),
    }),
  },
  'blind-at-once': {
    hours: [0.75, 2],
    fault: (random, { arrivesAt }) => blind(random, random.between(60, 240), arrivesAt + 600),
  },
  'blind-last-km': { hours: [1, 22], fault: blindToTheEnd(30, 120) },
  'wrong-run': {
    hours: [1, 22],
    fault: (random, ride) => ({
      ...blindToTheEnd(120, 1200)(random, ride),
      ...linked(ride),
      runOffsetDays: random.pick([-1, 1, 1]),
    }),
  },
  'locked-reboot': { hours: [1, 22], fault: (...given) => ({ lockedReboots: restartS(...given) }) },
};

/** Journeys of the same kinds as the two reference sets, on invented lines. */
export const generateJourneys = (
  seed: string,
  countOfEachKind: number,
  set: 'usual' | 'hard' = 'usual',
): Journey[] =>
  Object.entries(set === 'hard' ? HARD_KINDS : USUAL_KINDS).flatMap(([kind, { hours, fault }]) =>
    Array.from({ length: countOfEachKind }, (_, index) => {
      const id = `${seed}-${kind}-${index}`;
      const random = seededRandom(id);
      // Short journeys are the commoner.
      const ride = generateRide(random, hours[0] * (hours[1] / hours[0]) ** random.between(0, 1));
      return { id, kind, ...ride, ...fault?.(random, ride) };
    }),
  );

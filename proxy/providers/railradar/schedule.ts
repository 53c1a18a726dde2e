import { z } from 'zod';
import { ProxyError } from '@/proxy/errors';
import type { Schedule } from '@/src/domain/records/schedule';
import { DAY_MIN } from '@/src/domain/time';
import type { RailRadarCall } from './call';
import { bookableClasses } from './classes';
import { clockField } from './listFields';
import {
  coachesOf,
  indexCoachOrders,
  optionalNumber,
  optionalPlatform,
  optionalText,
  orNull,
  positionOrNulls,
  stationCodeField,
} from './routeFields';
import { originRunDays, trainType } from './train';

const optionalClock = orNull(clockField);
const optionalTexts = orNull(z.array(z.string()));

const rowSchema = z.object({
  sequence: z.int(),
  station: z.object({
    code: stationCodeField,
    name: optionalText,
    lat: optionalNumber,
    lng: optionalNumber,
  }),
  isHalt: z.boolean().catch(true),
  arrival: optionalClock,
  departure: optionalClock,
  arrivalDay: orNull(z.int()),
  departureDay: orNull(z.int()),
  distance: optionalNumber,
  platform: optionalPlatform,
  coachPosition: optionalText,
});

const replySchema = z.object({
  train: z.object({
    number: z.string(),
    name: z.string(),
    type: optionalText,
    runDays: optionalTexts,
    runningDaysBitmap: optionalNumber,
    classes: optionalTexts,
    availableClasses: optionalTexts,
    isPrsBookable: orNull(z.boolean()),
    hasReversal: orNull(z.boolean()),
    coachPosition: optionalText,
  }),
  route: z.array(rowSchema),
});
type WireSchedule = z.infer<typeof replySchema>;

/** Adds each row's times as minutes from the start date's midnight, and fills gaps in distance. */
function onOneClock(route: WireSchedule['route']) {
  let latestMin = 0;
  let km = 0;

  function advance(clock: string | null, dayNumber: number | null) {
    if (clock === null) return null;
    const clockMin = Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
    const days = dayNumber === null ? Math.ceil((latestMin - clockMin) / DAY_MIN) : dayNumber - 1;
    latestMin = days * DAY_MIN + clockMin;
    return latestMin;
  }

  return route.map((row) => {
    km = row.distance ?? km;
    const arrivalMin = advance(row.arrival, row.arrivalDay);
    const departureMin = advance(row.departure, row.departureDay);
    return {
      ...row,
      km,
      name: row.station.name ?? row.station.code,
      reachedMin: arrivalMin ?? departureMin,
      leftMin: departureMin ?? arrivalMin,
      dayOffset: Math.floor((arrivalMin ?? latestMin) / DAY_MIN),
    };
  });
}

function toSchedule({ train, route }: WireSchedule): Schedule {
  const places = onOneClock(route);
  const halts = places.filter((place) => place.isHalt);
  const [origin, terminus] = [halts[0], halts.at(-1)];
  if (!origin?.departure || !terminus?.arrival) {
    throw new ProxyError('PROVIDER_FAILED', { note: 'The route lacks a timed origin or terminus' });
  }
  const startMin = origin.leftMin ?? 0;

  // The train's own formation holds at every halt only when it never reverses.
  const usualFormation = train.hasReversal ? null : train.coachPosition;
  const { coachOrders, indexes } = indexCoachOrders(
    halts.map((halt) => halt.coachPosition ?? usualFormation),
  );

  return {
    train: {
      number: train.number,
      name: train.name,
      type: trainType(train),
      fromCode: origin.station.code,
      fromName: origin.name,
      toCode: terminus.station.code,
      toName: terminus.name,
      departs: origin.departure,
      arrives: terminus.arrival,
      durationMin: (terminus.reachedMin ?? startMin) - startMin,
      distanceKm: Math.round(terminus.km),
      runDays: originRunDays(train),
      classes: bookableClasses(train, [
        ...coachesOf(train.coachPosition ?? ''),
        ...coachOrders.flat(),
      ]),
    },
    stops: halts.map((halt, index) => ({
      seq: halt.sequence,
      stationCode: halt.station.code,
      stationName: halt.name,
      schArr: halt === origin ? null : halt.arrival,
      schDep: halt === terminus ? null : halt.departure,
      actArr: null,
      actDep: null,
      delayMin: null,
      haltMin:
        halt === origin || halt === terminus
          ? 0
          : Math.max(0, (halt.leftMin ?? 0) - (halt.reachedMin ?? 0)),
      distanceKm: Math.round(halt.km),
      platform: halt.platform,
      dayOffset: halt.dayOffset,
      coachOrder: indexes[index] ?? null,
    })),
    path: places.map((place) => ({
      code: place.station.code,
      name: place.name,
      km: place.km,
      ...positionOrNulls(place.station),
      isHalt: place.isHalt,
      elapsedMin: place.reachedMin === null ? null : Math.max(0, place.reachedMin - startMin),
    })),
    coachOrders,
  };
}

/** Without `haltsOnly`: the places passed between halts make the path that works offline. */
export const fetchSchedule = async (call: RailRadarCall, trainNumber: string) =>
  toSchedule(await call(`/trains/${trainNumber}`, replySchema));

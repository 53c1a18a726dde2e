import { runsOn } from '@/src/domain/runDays';
import { addDays, DAY_MIN, istMoment, MINUTE_MS } from '@/src/domain/time';
import { noSuchData, Refusal } from './call';
import { partWay } from './chance';
import type { Place } from './places';
import { type Service, SERVICES } from './services';
import { indexOfPlace, trackThrough } from './track';

/** A place that a train halts at or passes. Times count from the midnight before it starts. */
export interface Stop {
  sequence: number;
  place: Place;
  km: number;
  isHalt: boolean;
  arrMin: number;
  depMin: number;
}

export interface Train extends Omit<Service, 'coaches' | 'halts' | 'trains' | 'everyMin'> {
  number: string;
  returnNumber: string | undefined;
  runDays: boolean[];
  coaches: string[];
  classes: string[];
  route: Stop[];
  halts: Stop[];
  origin: Stop;
  terminus: Stop;
}

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const COACH_CLASSES = { H: '1A', A: '2A', B: '3A', M: '3E', S: 'SL', E: 'EC', C: 'CC', D: '2S' };
const CREW_CHANGES = 'BBS BPL BRC BZA CNB DDU ERS GHY KOTA MAO NDLS NGP NJP SUR VGLJ'.split(' ');

export const dayOffsetOf = (minute: number) => Math.floor(minute / DAY_MIN);

export const momentOf = (startDate: string, minute: number) =>
  istMoment(startDate) + minute * MINUTE_MS;

function haltMinutes(service: Service, code: string) {
  if (code === service.reversesAt) return 20;
  if (service.halts === 'all') return 1;
  return CREW_CHANGES.includes(code) ? 10 : 2;
}

/** Each place of a plan, with the minute of the train's arrival where that is fixed. */
function waypointsOf(plan: string) {
  const matches = [...plan.matchAll(/([A-Z]+)(?: (\d\d):(\d\d)(?:\+(\d))?)?/g)];
  return new Map(
    matches.map(([, code = '', hours, minutes, days = 0]) => [
      code,
      hours ? Number(days) * DAY_MIN + Number(hours) * 60 + Number(minutes) : undefined,
    ]),
  );
}

/** Between two fixed times a train keeps one pace, apart from its halts. */
function routeOf(service: Service, plan: string, laterByMin: number): Stop[] {
  const waypoints = waypointsOf(plan);
  let stoodMin = 0;
  const rows = trackThrough([...waypoints.keys()]).map(
    ({ place, km, isExpressHalt }, index, all) => {
      const fixedMin = waypoints.get(place.code);
      const isHalt =
        fixedMin !== undefined ||
        service.halts === 'all' ||
        (service.halts === 'express'
          ? isExpressHalt
          : service.halts.split(' ').includes(place.code));
      const stoodBeforeMin = stoodMin;
      if (isHalt && index > 0 && index < all.length - 1)
        stoodMin += haltMinutes(service, place.code);
      return { place, km, isHalt, fixedMin, stoodBeforeMin, haltMin: stoodMin - stoodBeforeMin };
    },
  );
  const fixes = rows.flatMap(({ km, fixedMin, stoodBeforeMin }) =>
    fixedMin === undefined ? [] : { km, nonStopMin: fixedMin - stoodBeforeMin },
  );

  return rows.map(({ place, km, isHalt, stoodBeforeMin, haltMin }, index) => {
    const next = fixes.findIndex((fix, fixIndex) => fixIndex > 0 && fix.km >= km);
    const [from, to] = [fixes[next - 1]!, fixes[next]!];
    const nonStopMin = partWay(from.nonStopMin, to.nonStopMin, (km - from.km) / (to.km - from.km));
    const arrMin = Math.round(nonStopMin) + stoodBeforeMin + laterByMin;
    return { sequence: index + 1, place, km, isHalt, arrMin, depMin: arrMin + haltMin };
  });
}

function coachesOf(formation: string) {
  return formation.split(' ').flatMap((group) => {
    const [, letter, count] = /^([A-Z])(\d+)$/.exec(group) ?? [];
    return letter
      ? Array.from({ length: Number(count) }, (_, index) => letter + (index + 1))
      : group;
  });
}

function trainsOf(service: Service): Train[] {
  const { trains, everyMin = DAY_MIN, ...facts } = service;
  const coaches = ['ENG', ...coachesOf(service.coaches)];
  const classes = Object.entries(COACH_CLASSES).flatMap(([letter, classCode]) =>
    coaches.includes(`${letter}1`) ? classCode : [],
  );
  return Object.entries(trains).flatMap(([firstNumber, plan]) =>
    Array.from({ length: DAY_MIN / everyMin }, (_, turn) => {
      const route = routeOf(service, plan, turn * everyMin);
      return {
        ...facts,
        number: String(Number(firstNumber) + 2 * turn).padStart(5, '0'),
        returnNumber: Object.keys(trains).find((number) => number !== firstNumber),
        runDays: WEEKDAYS.map((day) => !plan.includes(' on ') || plan.includes(day)),
        coaches,
        classes,
        route,
        halts: route.filter((stop) => stop.isHalt),
        origin: route[0]!,
        terminus: route.at(-1)!,
      };
    }),
  );
}

export const TRAINS = SERVICES.flatMap(trainsOf);

export function findTrain(number: string | undefined): Train {
  const train = TRAINS.find((each) => each.number === number);
  if (!train) throw new Refusal(404, 'TRAIN_NOT_FOUND', `Train ${number} not found`);
  return train;
}

export function haltAt(train: Train, code: string): Stop {
  const halt = train.halts[indexOfPlace(train.halts, code)];
  if (!halt) throw noSuchData();
  return halt;
}

/** The first day from `date` on which the train leaves its origin. */
export const nextStartDate = (train: Train, date: string): string =>
  runsOn(train.runDays, date) ? date : nextStartDate(train, addDays(date, 1));

/** The start date of the run that leaves `stop` on `date`. */
export const startDateFor = (stop: Stop, date: string) => addDays(date, -dayOffsetOf(stop.depMin));

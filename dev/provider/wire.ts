import { istClock } from '@/src/domain/time';
import type { Place } from './places';
import { dayOffsetOf, haltAt, momentOf, type Stop, type Train, WEEKDAYS } from './timetable';

export const rounded = (value: number, digits: number) => Number(value.toFixed(digits));

export const clockOf = (minute: number) => istClock(momentOf('2000-01-01', minute));

/** RailRadar counts a run's days from 1. */
export const dayNumberOf = (minute: number) => dayOffsetOf(minute) + 1;

export const runDayNames = (train: Train) => WEEKDAYS.filter((_, day) => train.runDays[day]);

export const stationOf = ({ code, name, lat, lng }: Place) => ({ code, name, lat, lng });

export const isPremium = ({ type }: Train) => /Rajdhani|Shatabdi|Duronto|Tejas|Vande/.test(type);

export const isReversedAt = (train: Train, stop: Stop) =>
  train.reversesAt !== undefined && stop.km >= haltAt(train, train.reversesAt).km;

const speedKmh = (from: Stop, to: Stop) =>
  rounded((60 * (to.km - from.km)) / (to.arrMin - from.depMin), 1);

/** The fields that a row has in both the schedule and the live reply. */
export function routeRow(train: Train, stop: Stop) {
  const [engine, ...coaches] = train.coaches;
  const next = train.route.find(({ km }) => km > stop.km);
  return {
    sequence: stop.sequence,
    isHalt: stop.isHalt,
    distance: stop.km,
    speedToNextStationKmph: next && train.route.includes(stop) ? speedKmh(stop, next) : undefined,
    coachPosition: [engine, ...(isReversedAt(train, stop) ? coaches.reverse() : coaches)].join('-'),
  };
}

export const trainHeading = (train: Train) => ({
  number: train.number,
  name: train.name,
  type: train.type,
  runDays: runDayNames(train),
});

export function trainProfile(train: Train) {
  const { origin, terminus, halts } = train;
  const category = train.classes.length > 0 ? 'Express' : 'Local';
  return {
    ...trainHeading(train),
    category: isPremium(train) ? 'Premium' : category,
    source: stationOf(origin.place),
    destination: stationOf(terminus.place),
    distance: terminus.km,
    duration: terminus.arrMin - origin.depMin,
    avgSpeed: speedKmh(origin, terminus),
    maxSpeed: Math.max(...halts.slice(1).map((halt, index) => speedKmh(halts[index]!, halt))),
    totalHalts: halts.length,
    returnTrain: train.returnNumber,
    coachPosition: train.coaches.join('-'),
  };
}

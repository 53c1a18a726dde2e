import { z } from 'zod';
import { runsOn } from '@/src/domain/runDays';
import { addDays, daysBetween, HOUR_MS, istDate, istInstant, istMoment } from '@/src/domain/time';
import { type Call, noSuchData } from './call';
import { chance } from './chance';
import { findTrain, haltAt, momentOf, startDateFor } from './timetable';

const BOOKING_OPENS_DAYS_AHEAD = 60;
const CHART_LEAD_MS = 10 * HOUR_MS;
const GENERAL_LIST_REACH_KM = 150;
const CLASSES_WITH_RAC = ['SL', '3E', '3A', '2A'];

/** The demand, from 0 to 1, at which each stage of a sale ends. */
const SOLD_OUT = 0.45;
const RAC_FULL = 0.6;
const LIST_FULL = 0.86;
const WITHDRAWN = 0.94;

const searchSchema = z.object({
  source: z.string(),
  destination: z.string(),
  journeyDate: z.iso.date(),
  classCode: z.string(),
  quotaCode: z.enum(['GN', 'TQ']).default('GN'),
});

/** What a seats or fare call asks about, if the railway sells it. */
export function journeyOf({ params, nowMs }: Call) {
  const { source, destination, journeyDate, classCode, quotaCode } = searchSchema.parse(params);
  const train = findTrain(params.number);
  const [from, to] = [haltAt(train, source), haltAt(train, destination)];
  const isTatkal = quotaCode === 'TQ';
  if (from.km >= to.km || !train.classes.includes(classCode) || (isTatkal && classCode === '1A')) {
    throw noSuchData();
  }
  const isAc = !['SL', '2S'].includes(classCode);
  return { train, from, to, journeyDate, classCode, quotaCode, isTatkal, isAc, nowMs };
}
type Journey = ReturnType<typeof journeyOf>;

/** From 0 to 1. It jumps about from day to day, and builds up as a day draws near. */
export function demandFor({ train, classCode, quotaCode, nowMs }: Journey, startDate: string) {
  // Steps of the golden ratio spread any few days in a row over the whole range.
  const steps = 0.618 * daysBetween('2000-01-01', startDate);
  const finalDemand = (chance(train.number, classCode, quotaCode) + steps) % 1;
  const daysAhead = daysBetween(istDate(nowMs), startDate);
  return finalDemand * Math.min(1, 1.1 - daysAhead / 100);
}

function waitlistOf({ train, from, to, isTatkal }: Journey) {
  if (isTatkal) return 'TQWL';
  if (from.km <= GENERAL_LIST_REACH_KM) return 'GNWL';
  return to === train.terminus ? 'RLWL' : 'PQWL';
}

const closed = (status: string, statusCode = 'NOT_AVAILABLE') => ({
  status,
  statusCode,
  isAvailable: false,
});

const free = (word: string, availableSeats: number, mark = '') => ({
  status: `${word}-${String(availableSeats).padStart(4, '0')}${mark}`,
  statusCode: 'AVAILABLE',
  isAvailable: true,
  availableSeats,
});

function availability(journey: Journey, startDate: string) {
  const { train, from, classCode, isTatkal, isAc, nowMs } = journey;
  const demand = demandFor(journey, startDate);
  const scale = (['1A', 'EC'].includes(classCode) ? 40 : 240) / (isTatkal ? 4 : 1);
  const placesFrom = (stage: number) => 1 + Math.floor(Math.abs(demand - stage) * scale);
  const leavesInMs = momentOf(startDate, from.depMin + (train.rescheduledByMin ?? 0)) - nowMs;

  if (train.isCancelled) return closed('TRAIN CANCELLED');
  if (leavesInMs <= 0) return closed('TRAIN DEPARTED');
  if (leavesInMs <= CHART_LEAD_MS) {
    const hasLeftovers = demand < SOLD_OUT && !isTatkal;
    return hasLeftovers ? free('CURR_AVBL', placesFrom(SOLD_OUT)) : closed('CHARTING DONE');
  }
  if (isTatkal && nowMs < istMoment(startDate, isAc ? '10:00' : '11:00', -1)) {
    return free('AVAILABLE', Math.ceil(SOLD_OUT * scale), '#');
  }
  if (demand < SOLD_OUT) return free('AVAILABLE', placesFrom(SOLD_OUT));
  if (demand >= WITHDRAWN) return closed('NOT AVAILABLE');
  if (demand >= LIST_FULL) return closed('REGRET/WL', 'REGRET');

  const waitlistType = waitlistOf(journey);
  const hasRac = CLASSES_WITH_RAC.includes(classCode) && !isTatkal;
  const isRac = hasRac && demand < RAC_FULL;
  const waitlistNumber = placesFrom(hasRac && !isRac ? RAC_FULL : SOLD_OUT);
  const status = `${waitlistType}${Math.ceil(1.6 * waitlistNumber)}/${isRac ? 'RAC' : 'WL'}${waitlistNumber}`;
  return { ...closed(status, isRac ? 'RAC' : 'WAITLIST'), waitlistNumber, waitlistType };
}

/** Rows go by the day of boarding. Days without a run, or not yet on sale, are left out. */
export function seatsReply(call: Call, datesPerReply = 14) {
  const journey = journeyOf(call);
  const { train, from, journeyDate, classCode, quotaCode, nowMs } = journey;
  const dates = Array.from({ length: datesPerReply }, (_, day) => addDays(journeyDate, day));
  const calendar = dates.flatMap((date) => {
    const startDate = startDateFor(from, date);
    const isOnSale = daysBetween(istDate(nowMs), startDate) <= BOOKING_OPENS_DAYS_AHEAD;
    if (!isOnSale || !runsOn(train.runDays, startDate)) return [];
    return { date, rawDate: date, ...availability(journey, startDate) };
  });
  return {
    trainNumber: train.number,
    trainName: train.name,
    classCode,
    quotaCode,
    generatedAt: istInstant(nowMs),
    calendar,
  };
}

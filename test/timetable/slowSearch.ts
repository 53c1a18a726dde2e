import { networkOf } from '@/src/domain/planner/network';
import { finish } from '@/src/domain/planner/steps';
import type { BetweenSearch } from '@/src/domain/records/between';
import { addDays, DAY_MIN, istMoment, MINUTE_MS } from '@/src/domain/time';
import { isSameCity } from '@/src/domain/timetable/cities';
import type { Timetable } from '@/src/domain/timetable/file';
import { stationAt } from '@/src/domain/timetable/stations';
import { plainStartsOn, type PlainTrain } from './plainReading';

type Leg = Record<
  'trainNumber' | 'startDate' | 'fromCode' | 'toCode' | 'departs' | 'arrives',
  string
>;
/** A train's share of the time to change. */
type HalfChange = (trainNumber: string) => number;

const DAYS_BACK = 7;
const DAYS_AHEAD = 21;

const minutesInto = (date: string, at: string) =>
  (new Date(at).getTime() - istMoment(date)) / MINUTE_MS;

/** The planner's table of crossings is data to this search: minutes, by the two codes. */
function crossingMinutes(timetable: Timetable) {
  const codeOf = (station: number) => stationAt(timetable, station).code;
  return new Map(
    finish(networkOf(timetable)).crossings.map((ways = [], from) => [
      codeOf(from),
      new Map(ways.map((way) => [codeOf(way.station), way.allowedMin])).set(codeOf(from), 0),
    ]),
  );
}

/** A judge of the planner's answers, which rides every train from end to end, three times over. */
export function slowSearch(trains: readonly PlainTrain[], timetable: Timetable) {
  const crossings = crossingMinutes(timetable);
  const byNumber = new Map(trains.map((train) => [train.number, train]));
  // Stations are numbered, and globals copied, only because 1,000 searches would take minutes.
  const codes = [...crossings.keys()];
  const ids = new Map(codes.map((code, id) => [code, id]));
  const haltsByTrain = trains.map(({ halts }) =>
    halts.map(({ code, arrivalMin, departureMin }) => ({
      id: ids.get(code)!,
      arrivalMin,
      departureMin,
    })),
  );
  const [{ ceil, max, min }, never, dayMin] = [Math, Infinity, DAY_MIN];

  const starters: Record<string, boolean[]> = {};
  const startersOn = (date: string) =>
    (starters[date] ??= trains.map((train) => plainStartsOn(train, date)));

  /** The earliest arrival, in minutes from the day's start, with one, two and three trains. */
  function earliestArrivals({ from, to, date }: BetweenSearch, halfChangeMin: HalfChange) {
    const starts = Array.from({ length: DAYS_BACK + DAYS_AHEAD }, (_, index) =>
      startersOn(addDays(date, index - DAYS_BACK)),
    );
    const destination = ids.get(to);
    let ready = codes.map((code) => (code === from ? 0 : never));
    return [0, 1, 2].map((changes) => {
      const arrived = codes.map(() => never);
      let earliest = never;
      haltsByTrain.forEach((halts, index) => {
        const half = halfChangeMin(trains[index]!.number);
        let run = DAYS_AHEAD;
        for (const { id, arrivalMin, departureMin } of halts) {
          if (run < DAYS_AHEAD) {
            if (id === destination) earliest = min(earliest, run * dayMin + arrivalMin);
            arrived[id] = min(arrived[id]!, run * dayMin + arrivalMin + half);
          }
          const readyMin = ready[id] ?? never;
          if (readyMin === never) continue;
          const first = ceil((readyMin + (changes && half) - departureMin) / dayMin);
          const last = changes === 0 ? first : DAYS_AHEAD;
          for (let day = max(first, -DAYS_BACK); day <= last && day < run; day++) {
            if (starts[day + DAYS_BACK]![index]) run = day;
          }
        }
      });
      ready = codes.map(() => never);
      arrived.forEach((atMin, id) => {
        if (atMin === never || changes === 2) return;
        crossings.get(codes[id]!)!.forEach((minutes, code) => {
          const other = ids.get(code)!;
          ready[other] = min(ready[other]!, atMin + minutes);
        });
      });
      return earliest;
    });
  }

  function faultOfLeg({ trainNumber, startDate, fromCode, toCode, departs, arrives }: Leg) {
    const train = byNumber.get(trainNumber)!;
    const on = train.halts.findIndex(
      ({ code, departureMin }) =>
        code === fromCode && departureMin === minutesInto(startDate, departs),
    );
    const off = train.halts.findLastIndex(
      ({ code, arrivalMin }) => code === toCode && arrivalMin === minutesInto(startDate, arrives),
    );
    if (!plainStartsOn(train, startDate)) return `${trainNumber} does not start on ${startDate}`;
    return on >= 0 && off > on ? [] : `${trainNumber} makes no such ride`;
  }

  function faultsOfJourney(
    { from, to, date }: BetweenSearch,
    legs: Leg[],
    halfChangeMin: HalfChange,
  ) {
    const faults = legs.flatMap(faultOfLeg);
    const leavesMin = minutesInto(date, legs[0]!.departs);
    if (leavesMin < 0 || leavesMin >= DAY_MIN) faults.push('it leaves on another day');
    if (legs.length > 3) faults.push('it has too many changes');
    if (!isSameCity(from, legs[0]!.fromCode) || !isSameCity(to, legs.at(-1)!.toCode)) {
      faults.push('it joins other places');
    }
    legs.slice(1).forEach((onward, index) => {
      const leg = legs[index]!;
      const neededMin =
        halfChangeMin(leg.trainNumber) +
        halfChangeMin(onward.trainNumber) +
        (crossings.get(leg.toCode)?.get(onward.fromCode) ?? never);
      if (minutesInto(date, onward.departs) - minutesInto(date, leg.arrives) < neededMin) {
        faults.push(`the change at ${leg.toCode} cannot be made`);
      }
      if (leg.trainNumber === onward.trainNumber && leg.startDate === onward.startDate) {
        faults.push(`it leaves ${leg.trainNumber} only to board it again`);
      }
    });
    return faults;
  }

  /** All that is wrong with an answer: a journey that cannot be made, or a soonest one missing. */
  return function faultsOf(
    search: BetweenSearch,
    journeys: { legs: Leg[] }[],
    halfChangeMin: HalfChange,
  ) {
    const faults = journeys.flatMap(({ legs }) => faultsOfJourney(search, legs, halfChangeMin));
    const arrivals = earliestArrivals(search, halfChangeMin);
    const earliest = min(...arrivals);
    const isCovered = journeys.some(({ legs }) => {
      const [first, last] = [legs[0]!, legs.at(-1)!];
      const graceMin = legs.length - 1 < arrivals.indexOf(earliest) ? 120 : 0;
      const isAsAsked = first.fromCode === search.from && last.toCode === search.to;
      return isAsAsked && minutesInto(search.date, last.arrives) <= earliest + graceMin;
    });
    if (earliest < never && !isCovered) faults.push(`it misses the arrival at minute ${earliest}`);
    return faults.map((fault) => `${JSON.stringify(search)}: ${fault}`);
  };
}

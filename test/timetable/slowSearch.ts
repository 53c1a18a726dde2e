import { networkOf } from '@/src/domain/planner/network';
import { finish } from '@/src/domain/planner/steps';
import { addDays, DAY_MIN, istMoment, MINUTE_MS } from '@/src/domain/time';
import { isSameCity } from '@/src/domain/timetable/cities';
import { stationAt } from '@/src/domain/timetable/stations';
import { plainStartsOn } from './plainReading';

const DAYS_BACK = 7;
const DAYS_AHEAD = 21;

/** The planner's table of crossings is data to this search: minutes, by the two codes. */
function crossingMinutes(timetable) {
  const codeOf = (station) => stationAt(timetable, station).code;
  return new Map(
    finish(networkOf(timetable)).crossings.map((ways = [], from) => [
      codeOf(from),
      new Map([[codeOf(from), 0], ...ways.map((way) => [codeOf(way.station), way.allowedMin])]),
    ]),
  );
}

/** A judge of the planner's answers, which rides every train from end to end, three times over. */
export function slowSearch(trains, timetable) {
  const crossings = crossingMinutes(timetable);
  const byNumber = new Map(trains.map((train) => [train.number, train]));
  // Stations are numbered only because a thousand searches by code would take minutes.
  const codes = [...crossings.keys()];
  const ids = new Map(codes.map((code, id) => [code, id]));
  const haltsByTrain = trains.map(({ halts }) =>
    halts.map(({ code, arrivalMin, departureMin }) => ({
      id: ids.get(code),
      arrivalMin,
      departureMin,
    })),
  );
  const starters = new Map();
  const startersOn = (date) => {
    if (!starters.has(date))
      starters.set(
        date,
        trains.map((train) => plainStartsOn(train, date)),
      );
    return starters.get(date);
  };
  const [{ ceil, max, min }, never, dayMin] = [Math, Infinity, DAY_MIN];

  /** The earliest arrival, in minutes from the day's start, with one, two and three trains. */
  function earliestArrivals({ from, to, date }, halfChangeMin) {
    const starts = Array.from({ length: DAYS_BACK + DAYS_AHEAD }, (_, index) =>
      startersOn(addDays(date, index - DAYS_BACK)),
    );
    const destination = ids.get(to);
    let ready = codes.map((code) => (code === from ? 0 : never));
    return [0, 1, 2].map((changes) => {
      const arrived = codes.map(() => never);
      let earliest = never;
      haltsByTrain.forEach((halts, index) => {
        const half = halfChangeMin(trains[index].number);
        let run = DAYS_AHEAD;
        for (const { id, arrivalMin, departureMin } of halts) {
          if (run < DAYS_AHEAD) {
            if (id === destination) earliest = min(earliest, run * dayMin + arrivalMin);
            arrived[id] = min(arrived[id], run * dayMin + arrivalMin + half);
          }
          if (!(ready[id] < never)) continue;
          const first = ceil((ready[id] + (changes && half) - departureMin) / dayMin);
          const last = changes === 0 ? first : DAYS_AHEAD;
          for (let day = max(first, -DAYS_BACK); day <= last && day < run; day++) {
            if (starts[day + DAYS_BACK][index]) run = day;
          }
        }
      });
      ready = codes.map(() => never);
      arrived.forEach((atMin, id) => {
        if (atMin === never || changes === 2) return;
        crossings.get(codes[id]).forEach((minutes, other) => {
          ready[ids.get(other)] = min(ready[ids.get(other)], atMin + minutes);
        });
      });
      return earliest;
    });
  }

  function faultOfLeg({ trainNumber, startDate, fromCode, toCode, departs, arrives }) {
    const train = byNumber.get(trainNumber);
    const runMin = (at) => (new Date(at).getTime() - istMoment(startDate)) / MINUTE_MS;
    const on = train.halts.findIndex(
      (h) => h.code === fromCode && h.departureMin === runMin(departs),
    );
    const off = train.halts.findLastIndex(
      (h) => h.code === toCode && h.arrivalMin === runMin(arrives),
    );
    if (!plainStartsOn(train, startDate)) return `${trainNumber} does not start on ${startDate}`;
    return on >= 0 && off > on ? [] : `${trainNumber} makes no such ride`;
  }

  function faultsOfJourney(search, legs, halfChangeMin) {
    const faults = legs.flatMap(faultOfLeg);
    const leavesMin = (new Date(legs[0].departs).getTime() - istMoment(search.date)) / MINUTE_MS;
    if (leavesMin < 0 || leavesMin >= DAY_MIN) faults.push('it leaves on another day');
    if (legs.length > 3) faults.push('it has too many changes');
    if (!isSameCity(search.from, legs[0].fromCode) || !isSameCity(search.to, legs.at(-1).toCode)) {
      faults.push('it joins other places');
    }
    legs.slice(1).forEach((onward, index) => {
      const leg = legs[index];
      const waitMin = (new Date(onward.departs) - new Date(leg.arrives)) / MINUTE_MS;
      const neededMin =
        halfChangeMin(leg.trainNumber) +
        halfChangeMin(onward.trainNumber) +
        crossings.get(leg.toCode).get(onward.fromCode);
      if (!(waitMin >= neededMin)) faults.push(`the change at ${leg.toCode} cannot be made`);
    });
    return faults;
  }

  /** All that is wrong with an answer: a journey that cannot be made, or a soonest one missing. */
  return function faultsOf(search, journeys, halfChangeMin) {
    const faults = journeys.flatMap(({ legs }) => faultsOfJourney(search, legs, halfChangeMin));
    const arrivals = earliestArrivals(search, halfChangeMin);
    const earliest = min(...arrivals);
    const isCovered = journeys.some(({ legs }) => {
      const atMin = (new Date(legs.at(-1).arrives).getTime() - istMoment(search.date)) / MINUTE_MS;
      const hasFewerChanges = legs.length - 1 < arrivals.indexOf(earliest);
      const isAsAsked = legs[0].fromCode === search.from && legs.at(-1).toCode === search.to;
      return isAsAsked && atMin <= earliest + (hasFewerChanges ? 120 : 0);
    });
    if (earliest < never && !isCovered) faults.push(`it misses the arrival at minute ${earliest}`);
    return faults.map((fault) => `${JSON.stringify(search)}: ${fault}`);
  };
}

import type { Board, BoardEntry } from '../records/board';
import { DAY_MIN, istDate, istInstant, istMoment, MINUTE_MS } from '../time';
import { dateOfDay, dayNumber, startsOnDay } from './calendar';
import type { Timetable } from './file';
import { stationAt, stationIndex, tripsCallingAt } from './stations';
import { haltsOf, trainNameOf, trainNumberOf, tripAt } from './trips';

/** A train this far past its time may only be late. */
const LOOK_BACK_MIN = 120;
/** Twice what the board shows, so that one answer stays right while it is on screen. */
const LOOK_AHEAD_MIN = 240;

/** The trains timetabled at a station around now, in order. Null for an unknown station. */
export function timetableBoard(timetable: Timetable, code: string, nowMs: number): Board | null {
  const station = stationIndex(timetable, code);
  if (station === null) return null;

  const today = dayNumber(istDate(nowMs));
  const midnightMs = istMoment(istDate(nowMs));
  const nowMin = Math.floor((nowMs - midnightMs) / MINUTE_MS);
  const entries: BoardEntry[] = [];

  for (const index of tripsCallingAt(timetable, station)) {
    const trip = tripAt(timetable, index);
    const halts = haltsOf(timetable, trip);
    for (const halt of halts.filter((other) => other.station === station)) {
      // Days are counted from today, to the start of the runs that are here within the window.
      const firstDay = Math.ceil((nowMin - LOOK_BACK_MIN - halt.departureMin) / DAY_MIN);
      const lastDay = Math.floor((nowMin + LOOK_AHEAD_MIN - halt.arrivalMin) / DAY_MIN);
      for (let day = firstDay; day <= lastDay; day++) {
        if (!startsOnDay(trip.calendar, today + day)) continue;
        const instant = (runMin: number) =>
          istInstant(midnightMs + (day * DAY_MIN + runMin) * MINUTE_MS);
        const departure = halt === halts.at(-1) ? null : instant(halt.departureMin);
        entries.push({
          trainNumber: trainNumberOf(timetable, trip),
          name: trainNameOf(timetable, trip),
          startDate: dateOfDay(today + day),
          schTime: instant(halt.arrivalMin),
          expTime: instant(halt.arrivalMin),
          delayMin: null,
          platform: null,
          state: 'due',
          startsHere: halt === halts[0],
          schDep: departure,
          expDep: departure,
          fromCode: stationAt(timetable, trip.origin).code,
          toCode: stationAt(timetable, trip.terminus).code,
        });
      }
    }
  }

  const { name, position } = stationAt(timetable, station);
  return {
    station: { code, name, lat: position?.lat ?? null, lng: position?.lng ?? null },
    entries: entries.sort((a, b) => Number(a.schTime > b.schTime) - Number(a.schTime < b.schTime)),
  };
}

import { z } from 'zod';
import { runsOn } from '@/src/domain/runDays';
import type { Call } from './call';
import { PLACES } from './places';
import { startDateFor, type Stop, TRAINS } from './timetable';
import { clockOf, dayNumberOf, trainHeading } from './wire';

const searchSchema = z.object({
  from: z.string(),
  to: z.string(),
  date: z.iso.date().optional(),
  byCity: z.stringbool().default(false),
});

const endOf = ({ place: { code, name, city = name }, sequence }: Stop, minute: number) => ({
  code,
  name,
  city,
  day: dayNumberOf(minute),
  sequence,
});

/** As on RailRadar, an unknown code finds no trains and is no error. */
export function betweenReply({ params }: Call) {
  const search = searchSchema.parse(params);
  const haltFor = (halts: Stop[], code: string) => {
    const city = search.byCity && PLACES.get(code)?.city;
    return (
      halts.find(({ place }) => place.code === code) ??
      halts.find(({ place }) => city && place.city === city)
    );
  };

  const trains = TRAINS.flatMap((train) => {
    const from = haltFor(train.halts, search.from);
    const to = haltFor(train.halts.toReversed(), search.to);
    if (!from || !to || from.km >= to.km) return [];
    if (search.date && !runsOn(train.runDays, startDateFor(from, search.date))) return [];
    const runningDaysBitmap = train.runDays.reduce(
      (bits, runs, day) => bits + (runs ? 2 ** day : 0),
      0,
    );
    return {
      train: { ...trainHeading(train), runningDaysBitmap },
      from: { ...endOf(from, from.depMin), departure: clockOf(from.depMin) },
      to: { ...endOf(to, to.arrMin), arrival: clockOf(to.arrMin) },
      distance: to.km - from.km,
      duration: to.arrMin - from.depMin,
      totalHaltsBetween: train.halts.indexOf(to) - train.halts.indexOf(from) - 1,
    };
  }).sort((a, b) => a.from.departure.localeCompare(b.from.departure));

  const asked = (code: string) => ({ code, name: PLACES.get(code)?.name ?? code });
  return { from: asked(search.from), to: asked(search.to), trains, count: trains.length };
}

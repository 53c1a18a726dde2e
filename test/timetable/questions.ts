import { addDays } from '@/src/domain/time';
import { seededRandom } from '../phone/random';
import type { PlainTrain } from './plainReading';

/** Searches in early 2027. A station is drawn as often as the given trains call at it. */
export function seededSearches(trains: readonly PlainTrain[], count: number, seed: string) {
  const calls = trains.flatMap(({ halts }) => halts.map(({ code }) => code));
  const random = seededRandom(seed);
  const searches = [];
  while (searches.length < count) {
    const [from, to] = [random.pick(calls), random.pick(calls)];
    const date = addDays('2027-01-11', Math.floor(random.between(0, 90)));
    if (from !== to) searches.push({ from, to, date });
  }
  return searches;
}

export const expresses = (trains: readonly PlainTrain[]) =>
  trains.filter(({ number }) => /^[12]/.test(number));

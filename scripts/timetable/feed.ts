import type { Position } from '@/src/domain/geo';
import type { TrainType } from '@/src/domain/records/train';
import type { Calendar, Service } from '@/src/domain/timetable/calendar';

export interface FeedStation {
  code: string;
  name: string;
  position: Position | null;
}

/** Minutes count from the midnight before the train leaves its origin. */
export interface FeedHalt {
  code: string;
  arrivalMin: number;
  departureMin: number;
  km: number;
}

export interface FeedTrip {
  number: string;
  name: string;
  service: Service;
  /** Two or more. */
  halts: FeedHalt[];
}

/** One edition, as it was published. */
export interface Feed {
  publishedOn: string;
  publisher: string | null;
  stations: Map<string, FeedStation>;
  trips: FeedTrip[];
}

export interface MergedTrip extends Omit<FeedTrip, 'service'> {
  calendar: Calendar;
}

export interface NamedTrip extends MergedTrip {
  type: TrainType;
  /** For the search only. */
  otherNames: string[];
}

/** What the editions say together. */
export interface MergedFeed extends Omit<Feed, 'trips'> {
  trips: MergedTrip[];
}

export const hopsOf = ({ halts }: { halts: readonly FeedHalt[] }) =>
  halts.slice(1).map((to, index) => ({ from: halts[index]!, to }));

/** Node 20 has no `Map.groupBy`. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

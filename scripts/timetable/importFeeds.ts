import { MAX_TIMETABLE_BYTES } from '@/src/domain/timetable/layout';
import { readFeed } from './gtfs/readFeed';
import { mergeEditions } from './mergeEditions';
import { enrich } from './enrich';
import { pack } from './pack';

export interface FeedZip {
  /** Its file's name, for messages. */
  name: string;
  zip: Buffer;
}

/** The all-India feed takes seven, with its stations and names. */
const LEAST_BYTES_PER_HALT = 3;

function readEdition({ name, zip }: FeedZip, maxBytes: number) {
  try {
    return { name, ...readFeed(zip, Math.floor(maxBytes / LEAST_BYTES_PER_HALT)) };
  } catch (error) {
    throw new Error(`${name}: ${(error as Error).message.replace('ADM-ZIP: ', '')}`);
  }
}

/** From the editions of a GTFS feed, in any order, to the packed file. */
export function importFeeds(zips: readonly FeedZip[], maxBytes = MAX_TIMETABLE_BYTES) {
  const [newest, ...older] = zips
    .map((zip) => readEdition(zip, maxBytes))
    .sort(
      (a, b) =>
        b.feed.publishedOn.localeCompare(a.feed.publishedOn) || b.name.localeCompare(a.name),
    );
  if (!newest) throw new Error('it holds no GTFS zip.');

  const { report } = newest;
  const merged = mergeEditions([newest.feed, ...older.map(({ feed }) => feed)], report);
  const contents = enrich(merged, report);
  const bytes = pack(contents);
  if (bytes.length > maxBytes) {
    throw new Error(
      `${newest.name}: stop_times.txt has too many halts. They pack to ${bytes.length} bytes, and the limit is ${maxBytes}.`,
    );
  }
  const trainCount = new Set(contents.trips.map(({ number }) => number)).size;
  return { bytes, report, trainCount, stationCount: contents.stations.length };
}

import { askProxy, REQUEST_TIMEOUT_MS, type RailError } from '@/src/api/client';
import { purposeParams } from '@/src/api/purpose';
import { readTimetable } from '@/src/api/timetable';
import { trueNowMs } from '@/src/device/clock';
import { directorySchema } from '@/src/domain/records/directory';
import { replyOf } from '@/src/domain/records/reply';
import { packDirectory } from '@/src/domain/stations/directory';
import { DAY_MS, MINUTE_MS } from '@/src/domain/time';
import { keepList, readLists, stationsStore, type ListRecord } from '@/src/stores/stationLists';

const FRESH_FOR_MS = 7 * DAY_MS;

/** On a signal too weak for this download, every try would starve the search that follows it. */
const PAUSE_AFTER_TIMEOUT_MS = 15 * MINUTE_MS;
let timedOutAtMs = 0;

const isWithin = (spanMs: number, atMs: number) => Math.abs(trueNowMs() - atMs) < spanMs;

const replySchema = replyOf(directorySchema);

const isFresh = ({ rows, savedAtMs }: ListRecord) =>
  rows !== '' && isWithin(FRESH_FOR_MS, savedAtMs);

async function refresh() {
  await readLists('directory', 'renamed', 'trains');
  const { directory, trains, main } = stationsStore.getState();
  if (isFresh(directory) && isFresh(trains)) return;
  if (isWithin(PAUSE_AFTER_TIMEOUT_MS, timedOutAtMs)) return;

  const askedAtMs = trueNowMs();
  const reply = await askProxy(replySchema, {
    url: '/v1/directory',
    params: purposeParams({ isAutomatic: (await readTimetable()) !== null }),
  }).catch((error: RailError) => error);
  if (reply instanceof Error) {
    if (!isWithin(REQUEST_TIMEOUT_MS, askedAtMs)) timedOutAtMs = trueNowMs();
    return;
  }
  const packed = packDirectory(reply, main.rows);
  const kept = stationsStore.getState();
  await Promise.all([
    keepList('directory', packed.directory || kept.directory.rows),
    keepList('renamed', packed.directory ? packed.renamed : kept.renamed.rows),
    keepList('trains', packed.trains || kept.trains.rows),
  ]);
}

let underWay: Promise<void> | undefined;

/** Readies the provider's names for a picker: the saved ones, then new ones if a week has passed. */
export const refreshDirectory = () =>
  (underWay ??= refresh().finally(() => {
    underWay = undefined;
  }));

import { askProxy, REQUEST_TIMEOUT_MS, type RailError } from '@/src/api/client';
import { purposeParams } from '@/src/api/purpose';
import { readTimetable } from '@/src/api/timetable';
import { trueNowMs } from '@/src/device/clock';
import { directorySchema } from '@/src/domain/records/directory';
import { replyOf } from '@/src/domain/records/reply';
import { packDirectory } from '@/src/domain/stations/directory';
import { DAY_MS, MINUTE_MS } from '@/src/domain/time';
import {
  forgetSampleLists,
  keepList,
  readLists,
  stationsStore,
  type ListRecord,
} from '@/src/stores/stationLists';

const FRESH_FOR_MS = 7 * DAY_MS;

/** On a signal too weak for this download, every try would starve the search that follows it. */
const PAUSE_AFTER_TIMEOUT_MS = 15 * MINUTE_MS;
let timedOutAtMs = 0;

const isWithin = (spanMs: number, atMs: number) => Math.abs(trueNowMs() - atMs) < spanMs;

const replySchema = replyOf(directorySchema);

/** Sample names are always asked for again, which is how a switch of provider gets noticed. */
const isFresh = ({ rows, savedAtMs, isSample }: ListRecord) =>
  rows !== '' && !isSample && isWithin(FRESH_FOR_MS, savedAtMs);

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
    // The sample provider always has its names, so a proxy that answers without any has left it.
    if (reply.details.code) await forgetSampleLists();
    return;
  }
  const isSample = reply.sample ?? false;
  if (!isSample) await forgetSampleLists();
  const packed = packDirectory(reply, main.rows);
  const kept = stationsStore.getState();
  await Promise.all([
    keepList('directory', packed.directory || kept.directory.rows, isSample),
    keepList('renamed', packed.directory ? packed.renamed : kept.renamed.rows, isSample),
    keepList('trains', packed.trains || kept.trains.rows, isSample),
  ]);
}

let underWay: Promise<void> | undefined;

/** Readies the provider's names for a picker: the saved ones, then new ones if a week has passed. */
export const refreshDirectory = () =>
  (underWay ??= refresh().finally(() => {
    underWay = undefined;
  }));

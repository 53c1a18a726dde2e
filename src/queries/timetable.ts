import { downloadFile } from '@/src/api/proxyClient';
import { isSampleWorld, serviceStore } from '@/src/api/service';
import { timetableStore } from '@/src/api/timetable';
import { downloadInTurn } from '@/src/device/downloads';
import {
  keepTimetable,
  readBundledTimetable,
  readDownloadedTimetable,
  siteTimetable,
} from '@/src/device/timetableFile';
import { nameList } from '@/src/domain/stations/nameList';
import { isWholeTimetable, openTimetable, type Timetable } from '@/src/domain/timetable/file';
import { FORMAT_VERSION } from '@/src/domain/timetable/layout';
import { timetableStationRows } from '@/src/domain/timetable/names';
import { stationsStore } from '@/src/stores/stationLists';

/** Of two published on the same day, the first given. */
const newest = <Edition extends { publishedOn: string }>(editions: (Edition | null)[]) =>
  editions.reduce((best, next) =>
    next && (!best || next.publishedOn > best.publishedOn) ? next : best,
  );

/** Null for a file that is missing or damaged, as another may serve or be downloaded. */
const open = (read: () => Promise<Uint8Array | undefined>) =>
  read()
    .then((bytes) => bytes && openTimetable(bytes))
    .then((timetable) => (timetable ? { ...timetable.edition, timetable } : null))
    .catch(() => null);

function wantedDownload(inUse = timetableStore.getState().timetable?.edition) {
  const { timetable: served } = serviceStore.getState();
  // A proxy of another release may serve a file that this one cannot read.
  const readable = served?.format === FORMAT_VERSION ? { ...served, url: '/v1/timetable' } : null;
  const offer = newest([readable, siteTimetable()]);
  if (!offer || isSampleWorld()) return null;
  return !inUse || (offer.id !== inUse.id && offer.publishedOn >= inUse.publishedOn) ? offer : null;
}

function putInUse(timetable: Timetable) {
  stationsStore.setState({ timetable: nameList(timetableStationRows(timetable)) });
  timetableStore.setState({ timetable });
}

async function openLocalFile() {
  timetableStore.setState({ status: 'opening' });
  const local = newest(
    await Promise.all([readDownloadedTimetable, readBundledTimetable].map(open)),
  );
  if (local) putInUse(local.timetable);
}

let opening: Promise<void> | undefined;

async function update() {
  await (opening ??= openLocalFile());
  for (let offer = wantedDownload(); offer; offer = wantedDownload()) {
    const { url, id, byteLength } = offer;
    timetableStore.setState({ status: 'downloading', progress: 0 });
    const bytes = await downloadInTurn(downloadFile, url, (loaded: number) =>
      timetableStore.setState({ progress: loaded / byteLength }),
    );
    const timetable = isWholeTimetable(bytes) ? openTimetable(bytes) : null;
    if (timetable?.edition.id !== id)
      throw new Error('This is not the timetable that was offered.');
    // With no room to keep it, it serves until the app closes.
    await keepTimetable(bytes).catch(() => false);
    putInUse(timetable);
  }
}

let underWay: Promise<void> | undefined;

function finish(status: 'idle' | 'failed') {
  underWay = undefined;
  timetableStore.setState({ status });
}

/**
 * Opens the newest timetable on the device, then downloads a newer one if any is offered. That one
 * takes over only once it is whole. Never rejects.
 */
export const updateTimetable = () =>
  (underWay ??= update().then(
    () => finish('idle'),
    () => finish('failed'),
  ));

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import bundled from '@/assets/stations/generated/stations.json';
import { trueNowMs } from '@/src/device/clock';
import { collection } from '@/src/device/storage';
import { bundledLists } from '@/src/domain/stations/catalogue';
import { nameList, type NameList } from '@/src/domain/stations/nameList';

const recordSchema = z.looseObject({ rows: z.string(), savedAtMs: z.number() });
export type ListRecord = z.infer<typeof recordSchema>;

/** The lists that come from the provider. Each is one stored record. */
type KeptList = 'directory' | 'renamed' | 'learned' | 'trains';

/** Android writes a row of over 2 MB, and then cannot read it. */
const RECORD_MAX_BYTES = 1_500_000;

const stored = collection('stationLists', recordSchema);

const listOf = (record: ListRecord | null): ListRecord & NameList => ({
  savedAtMs: 0,
  ...record,
  ...nameList(record?.rows),
});

export const stationsStore = createStore(() => ({
  ...bundledLists(bundled),
  timetable: nameList(),
  directory: listOf(null),
  renamed: listOf(null),
  learned: listOf(null),
  trains: listOf(null),
}));

const reads = new Map<KeptList, Promise<void>>();

/** Brings lists in from storage, each only once. One that cannot be read stays empty. */
export async function readLists(...names: KeptList[]) {
  for (const name of names.filter((unread) => !reads.has(unread))) {
    const record = stored.read(name).catch(() => null);
    reads.set(
      name,
      record.then((found) => stationsStore.setState({ [name]: listOf(found) })),
    );
  }
  await Promise.all(names.map((name) => reads.get(name)));
}

/** Train names are the longest list, and wait until a picker needs them. */
export function loadStations() {
  reads.clear();
  stationsStore.setState({ trains: listOf(null) });
  return readLists('directory', 'renamed', 'learned');
}

const utf8Bytes = (text: string) => text.length + 2 * text.replace(/[\t-~]+/g, '').length;

/** Resolves to whether it was saved. If not, it serves until the app closes, and is fetched again. */
export async function keepList(name: KeptList, rows: string) {
  const record = { rows, savedAtMs: trueNowMs() };
  stationsStore.setState({ [name]: listOf(record) });
  if (utf8Bytes(JSON.stringify(record)) > RECORD_MAX_BYTES) return false;
  return stored.write(name, record).then(
    () => true,
    () => false,
  );
}

import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import bundledFile from '@/assets/timetable/generated/timetable.bin';
import type { TimetableOffer } from '@/src/domain/records/service';

/** Should the system clear this folder, the bundled file serves until the next download. */
const downloadedFile = () => new File(Paths.cache, 'timetable.bin');

export async function readDownloadedTimetable(): Promise<Uint8Array | undefined> {
  const file = downloadedFile();
  return file.exists ? file.bytes() : undefined;
}

export async function readBundledTimetable(): Promise<Uint8Array | undefined> {
  const { localUri } = await Asset.fromModule(bundledFile).downloadAsync();
  return localUri ? new File(localUri).bytes() : undefined;
}

/** Written under another name first, so that a full disk cannot spoil the last download. */
export async function keepTimetable(bytes: Uint8Array) {
  const draft = new File(Paths.cache, 'timetable.part');
  draft.create({ overwrite: true });
  draft.write(bytes);
  await draft.move(downloadedFile(), { overwrite: true });
}

/** Only a web release has a site of its own to download from. */
export const siteTimetable = (): (TimetableOffer & { url: string }) | null => null;

import { get, set } from 'idb-keyval';
import type { TimetableOffer } from '@/src/domain/records/service';

const KEY = 'seeti/timetable';

export const readDownloadedTimetable = async () => get<Uint8Array>(KEY);

/** The file would hold up the first screen, so the page downloads it afterwards. */
export const readBundledTimetable = async () => undefined;

export const keepTimetable = async (bytes: Uint8Array) => set(KEY, bytes);

/** The file that `npm run export` put beside the page. */
export function siteTimetable() {
  if (!process.env.EXPO_PUBLIC_TIMETABLE) return null;
  const offer: TimetableOffer & { path: string } = JSON.parse(process.env.EXPO_PUBLIC_TIMETABLE);
  return { ...offer, url: location.origin + offer.path };
}

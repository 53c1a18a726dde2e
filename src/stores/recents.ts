import uuid from 'react-native-uuid';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { trueNowMs } from '@/src/device/clock';
import { collection } from '@/src/device/storage';
import { instantSchema } from '@/src/domain/records/reply';
import { searchSchema, type Search } from '@/src/domain/records/search';
import { DAY_MS } from '@/src/domain/time';

export const KEPT_SEARCHES = 10;
export const UNSAVED_PNR_KEPT_MS = 3 * DAY_MS;

const recentSearchSchema = searchSchema.extend({
  id: z.string(),
  at: instantSchema,
  /** Kept with the search, so that Home can name the train without the directory. */
  trainName: z.string().optional(),
  /** Only a PNR expires. One that 1.0.0 stored is given its time when it is first read. */
  expiresAtMs: z.number().optional(),
});
export type RecentSearch = z.infer<typeof recentSearchSchema>;

const stored = collection('recents', recentSearchSchema);

/** Newest first. */
export const recentsStore = createStore<{ recents: RecentSearch[] }>(() => ({ recents: [] }));

const newestFirst = (recents: RecentSearch[]) =>
  recents.sort((a, b) => Date.parse(b.at) - Date.parse(a.at));

/** The same train or route, asked for another day, class or quota, is the same search. */
const subjectOf = ({ kind, params: { train, station, pnr, from, to } }: Search) =>
  [kind, train, station, pnr, ...(kind === 'trains' || kind === 'seats' ? [from, to] : [])].join();

export async function loadRecents() {
  recentsStore.setState({ recents: newestFirst([...(await stored.readAll()).values()]) });
}

/** Puts a search in its place by time. It also undoes `forgetSearch`. */
export async function restoreSearch(recent: RecentSearch) {
  const before = recentsStore.getState().recents;
  const others = before.filter((other) => subjectOf(other) !== subjectOf(recent));
  const recents = newestFirst([recent, ...others.slice(0, KEPT_SEARCHES - 1)]);
  recentsStore.setState({ recents });
  await stored.write(recent.id, recent);
  await Promise.all(
    before
      .filter((old) => !recents.includes(old) && old.id !== recent.id)
      .map(({ id }) => stored.remove(id)),
  );
}

export const withExpiry = (recent: RecentSearch): RecentSearch =>
  recent.params.pnr ? { ...recent, expiresAtMs: trueNowMs() + UNSAVED_PNR_KEPT_MS } : recent;

export function rememberSearch(search: Search, trainName?: string) {
  const at = new Date(trueNowMs()).toISOString();
  return restoreSearch(withExpiry({ ...search, trainName, id: uuid.v4(), at }));
}

export function forgetSearch(id: string) {
  recentsStore.setState(({ recents }) => ({
    recents: recents.filter((recent) => recent.id !== id),
  }));
  return stored.remove(id);
}

import { forgetOldPnrReplies, forgetPnrReply, keepPnrReply, pnrQuery } from '@/src/api/pnrQuery';
import { trueNowMs } from '@/src/device/clock';
import {
  forgetSearch,
  recentsStore,
  restoreSearch,
  UNSAVED_PNR_KEPT_MS,
  withExpiry,
  type RecentSearch,
} from '@/src/stores/recents';
import { findTrip } from '@/src/stores/trips';

const pnrSearches = () =>
  recentsStore
    .getState()
    .recents.flatMap((recent) => (recent.params.pnr ? { pnr: recent.params.pnr, recent } : []));

export async function forgetPnrSearch(pnr: string) {
  const found = pnrSearches().filter((search) => search.pnr === pnr);
  await Promise.all(found.map(({ recent }) => forgetSearch(recent.id)));
}

/** A PNR's last answer goes with its search. Resolves to its own undo, which needs no signal. */
export async function removeSearch(recent: RecentSearch) {
  const { pnr } = recent.params;
  await forgetSearch(recent.id);
  const ticket = pnr ? await pnrQuery(pnr).readSaved() : null;
  if (pnr) await forgetPnrReply(pnr);
  return async () => {
    await restoreSearch(recent);
    if (ticket) await keepPnrReply(ticket);
  };
}

/** Erases those that have expired. A saved PNR has its own row and copy, so its search goes too. */
export async function forgetUnsavedPnrs() {
  const nowMs = trueNowMs();
  for (const { pnr, recent } of pnrSearches()) {
    if (findTrip(pnr) || (recent.expiresAtMs ?? Infinity) < nowMs) await forgetSearch(recent.id);
    else if (!recent.expiresAtMs) await restoreSearch(withExpiry(recent));
  }
  const listed = pnrSearches().map(({ pnr }) => pnr);
  await forgetOldPnrReplies(nowMs - UNSAVED_PNR_KEPT_MS, listed);
}

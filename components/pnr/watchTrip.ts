import { Platform } from 'react-native';
import { allowNotices } from '@/hooks/allowNotices';
import { reportFailedSave } from '@/hooks/reportFailedSave';
import { requestItem } from '@/src/alarm/readiness';
import type { Connection } from '@/src/domain/trip/connections';
import type { Standing } from '@/src/domain/trip/standing';
import type { Trip } from '@/src/domain/trip/trip';
import { hasChecksToCome, MOST_CHECKS } from '@/src/domain/trip/watchPlan';
import { showToast } from '@/src/stores/toast';
import { wordingStore } from '@/src/stores/wording';
import { mayAskUnprompted } from '@/src/trips/context';
import { startWatching } from '@/src/trips/watching';

export const canBeWatched = (standing: Standing, connections: readonly Connection[]) =>
  hasChecksToCome(standing, connections) && mayAskUnprompted(standing.trip);

/** What watching does, and what it sends. */
export function watchHint({ ticket, watch }: Trip) {
  const { t } = wordingStore.getState();
  const count = MOST_CHECKS;
  if (watch && watch.checksSpent >= count) return t('trip_watch_spent', { count });
  const hint = t(ticket ? 'trip_watch_ticket' : 'trip_watch_run', { count });
  return Platform.OS === 'web' ? `${hint} ${t('trip_watch_page')}` : hint;
}

export async function watchTrip({ id }: Trip) {
  if (!(await allowNotices())) return;
  // Without it, Android lets an app that is seldom opened check about once a day.
  await requestItem('battery');
  const { t } = wordingStore.getState();
  const message = t(Platform.OS === 'web' ? 'trip_watch_started_page' : 'trip_watch_started');
  await startWatching(id).then(() => showToast({ message }), reportFailedSave);
}

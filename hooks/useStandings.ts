import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { connectionsAmong } from '@/src/domain/trip/connections';
import { standingsOf } from '@/src/domain/trip/standing';
import type { Trip } from '@/src/domain/trip/trip';
import { tripsStore } from '@/src/stores/trips';
import { catchUpWithSavedReplies, forgetAttempts, keepTripsCurrent } from '@/src/trips/keepCurrent';
import { useIsOnline } from './useIsOnline';
import { useNow } from './useNow';

/** It stands still under another screen, where nobody sees the result. */
function useNowInView() {
  const nowMs = useNow();
  const [seenMs, setSeenMs] = useState(nowMs);
  if (useIsFocused() && seenMs !== nowMs) setSeenMs(nowMs);
  return seenMs;
}

/** Every saved trip as it stands now. `shown` joins them, or takes its saved copy's place. */
export function useStandings(shown?: Trip) {
  const nowMs = useNowInView();
  const { trips } = useStore(tripsStore);
  return useMemo(() => {
    const all = shown ? new Map(trips).set(shown.id, shown) : trips;
    const standings = standingsOf(all.values(), nowMs);
    return { standings, connections: connectionsAmong(standings), nowMs };
  }, [trips, shown, nowMs]);
}

/** Keeps all saved trips up to date while the screen is in view. */
export function useTripsKeptCurrent(nowMs: number) {
  const { trips } = useStore(tripsStore);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  useEffect(() => (isOnline ? undefined : forgetAttempts), [isOnline]);
  useEffect(() => {
    if (isFocused) void catchUpWithSavedReplies();
  }, [isFocused]);
  useEffect(() => {
    if (isFocused) void keepTripsCurrent();
  }, [isFocused, isOnline, trips, nowMs]);
}

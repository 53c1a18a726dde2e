import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRailQuery } from '@/hooks/useRailQuery';
import { liveQuery } from '@/src/api/trainQueries';
import { isRecheckDue, LIVE_FRESH_MS, runToFollow } from '@/src/domain/pnr/refresh';
import { attachRoute, ticketQuery } from '@/src/queries/ticketQuery';
import { noteLiveStatus, type SavedPnr } from '@/src/stores/savedPnrs';

const UNASKED = { isQuiet: true, isAutomatic: true };

/** Keeps the leading journey up to date. It is the only one that Home spends calls on. */
export function useJourneyNews(journey: SavedPnr | undefined, nowMs: number) {
  const { pnr = '', trainNumber = '', fetchedAt = '' } = journey?.ticket ?? {};
  // At a real provider, a sample ticket's number could be a stranger's.
  const canRecheck = journey && !journey.isGone && !journey.ticket.sample;
  const isDue = canRecheck && isRecheckDue(journey, Date.parse(fetchedAt), nowMs);
  useRailQuery(isDue ? ticketQuery(pnr) : null, UNASKED);

  const isOnline = useIsOnline();
  const needsRoute = useIsFocused() && isOnline && journey?.leg === null;
  useEffect(() => {
    if (needsRoute) void attachRoute(pnr);
  }, [pnr, needsRoute]);

  const startDate = journey && runToFollow(journey, nowMs);
  const { data: live } = useRailQuery(
    startDate ? { ...liveQuery(trainNumber, startDate), freshForMs: LIVE_FRESH_MS } : null,
    { ...UNASKED, pollMs: LIVE_FRESH_MS },
  );
  useEffect(() => {
    if (live) void noteLiveStatus(pnr, live);
  }, [pnr, live]);

  return live;
}

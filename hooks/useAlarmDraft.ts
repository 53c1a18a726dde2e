import { hashKey, queryOptions, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { prepareAlarm, type AlarmRequest } from '@/src/alarm/prepare';
import { readinessStore } from '@/src/alarm/readiness';
import { firstPosition } from '@/src/device/firstPosition';
import { MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import { queryClient } from './queryClient';

const POSITION_WAIT_MS = { whileEditing: 30 * SECOND_MS, whileSaving: 2 * SECOND_MS };

const positionQuery = queryOptions({
  queryKey: ['phonePosition'],
  queryFn: () => firstPosition(POSITION_WAIT_MS.whileEditing),
  gcTime: 0,
});

/** What Alarm Setup's choices would come to, and where the phone is. */
export function useAlarmDraft(request: AlarmRequest) {
  // The question about location waits for the save.
  const mayLocate = useStore(readinessStore, ({ rows }) =>
    rows.some(({ item, isReady }) => item === 'location' && isReady),
  );
  const phone =
    useQuery({ ...positionQuery, enabled: mayLocate && !request.isMeeting }).data ?? null;

  // The position matters only for choosing a run, and must not blank the estimate when it comes.
  const position = request.trainNumber && !request.startDate ? phone : null;
  const requestKey = hashKey([request]);
  const query = queryOptions({
    queryKey: ['alarmDraft', requestKey, position],
    queryFn: () => prepareAlarm({ ...request, position }),
    staleTime: MINUTE_MS,
    gcTime: 0,
  });
  const draft = useQuery({
    ...query,
    enabled: request.stationCode !== '',
    refetchOnReconnect: 'always',
    placeholderData: (shown, asked) => (asked?.queryKey[1] === requestKey ? shown : undefined),
  });

  return {
    prepared: draft.data,
    isPreparing: draft.isFetching,
    prepareAgain: () => void draft.refetch(),
    whenPrepared: () => queryClient.ensureQueryData(query),
    phone,
    mayLocate,
    async locateBriefly() {
      const found = await firstPosition(POSITION_WAIT_MS.whileSaving);
      queryClient.setQueryData(positionQuery.queryKey, found);
      return found;
    },
  };
}

import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { armAlarm, type ArmResult } from '@/src/alarm/actions';
import { prepareAlarm, type AlarmRequest } from '@/src/alarm/prepare';
import { readinessStore, requestItem } from '@/src/alarm/readiness';
import { destinationName } from '@/src/alarm/texts';
import { trueNowMs } from '@/src/device/clock';
import { firstPosition } from '@/src/device/firstPosition';
import type { AlarmDraft, ReadinessItem } from '@/src/domain/alarm/alarm';
import { estimateRing } from '@/src/domain/alarm/estimate';
import { MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import { alarmsStore } from '@/src/stores/alarms';
import { showToast } from '@/src/stores/toast';
import { queryClient } from './queryClient';
import { reportFailedSave } from './reportFailedSave';
import { useWording } from './useWording';

const POSITION_WAIT_MS = { whileEditing: 30 * SECOND_MS, whileSaving: 2 * SECOND_MS };

const positionQuery = queryOptions({
  queryKey: ['phonePosition'],
  queryFn: () => firstPosition(POSITION_WAIT_MS.whileEditing),
  gcTime: 0,
});

const draftQuery = (request: AlarmRequest) =>
  queryOptions({
    queryKey: ['alarmDraft', request],
    queryFn: () => prepareAlarm(request),
    enabled: request.stationCode !== '',
    staleTime: MINUTE_MS,
    gcTime: 0,
    refetchOnReconnect: 'always',
  });

type SaveResult = ArmResult | { outcome: 'hasProblem' };

interface Host {
  isInView: () => boolean;
  onArmed: () => void;
}

/** Prepares an alarm, and saves it. A save waits for a draft that is still on its way. */
export function useAlarmDraft(request: AlarmRequest, triggerKm: number, screen: Host) {
  const { t, language } = useWording();
  const draft = useQuery(draftQuery(request));
  // The question about location waits for the save.
  const mayLocate = useStore(readinessStore, ({ rows }) =>
    rows.some(({ item, isReady }) => item === 'location' && isReady),
  );
  const phone = useQuery({ ...positionQuery, enabled: mayLocate }).data ?? null;

  /** Someone who has only just allowed location has not yet been told that it would ring at once. */
  async function provesToBeInside(alarm: AlarmDraft) {
    if (phone) return false;
    const position = await firstPosition(POSITION_WAIT_MS.whileSaving);
    queryClient.setQueryData(positionQuery.queryKey, position);
    return estimateRing(alarm, triggerKm, position, trueNowMs()).isInside;
  }

  async function arm(replace: boolean): Promise<SaveResult> {
    // The question must not wait for the network.
    if (alarmsStore.getState().active && !replace) return { outcome: 'anotherIsActive' };
    const prepared = await queryClient.ensureQueryData(draftQuery(request));
    if (prepared.problem) return { outcome: 'hasProblem' };
    if (!mayLocate) {
      if (!(await requestItem('location'))) return { outcome: 'blocked', item: 'location' };
      if (await provesToBeInside(prepared.draft)) return { outcome: 'hasProblem' };
    }
    return armAlarm(prepared.draft, triggerKm, { replace });
  }

  /** Whoever has left during a slow save must still learn how it ended. */
  function announce({ outcome }: SaveResult) {
    const { active } = alarmsStore.getState();
    if (outcome === 'saveFailed') {
      reportFailedSave();
    } else if (outcome === 'armed') {
      if (active?.state === 'Armed')
        showToast({ message: t('alarm_saved', { station: destinationName(active, language) }) });
      if (screen.isInView()) screen.onArmed();
    } else if (outcome === 'hasProblem' || !screen.isInView()) {
      showToast({ message: t('alarm_not_saved') });
    }
  }

  // Kept through a retry, which can end before iOS would let the sheet open again.
  const [refused, setRefused] = useState<ReadinessItem | null>(null);
  const saving = useMutation({
    mutationFn: arm,
    networkMode: 'always',
    onSuccess: announce,
    onError: reportFailedSave,
    onSettled: (result) => setRefused(result?.outcome === 'blocked' ? result.item : null),
  });

  return {
    prepared: draft.data,
    phone,
    isPreparing: draft.isFetching,
    prepareAgain: () => void draft.refetch(),
    isSaving: saving.isPending,
    result: saving.data,
    clearResult: saving.reset,
    refused,
    clearRefused: () => setRefused(null),
    save: () => saving.mutate(false),
    replace: () => saving.mutate(true),
    saveAgain: () => saving.mutate(saving.variables ?? false),
  };
}

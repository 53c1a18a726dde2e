import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { armAlarm, type ArmResult } from '@/src/alarm/actions';
import { prepareAlarm, type AlarmRequest } from '@/src/alarm/prepare';
import { destinationName } from '@/src/alarm/texts';
import { MINUTE_MS } from '@/src/domain/time';
import { alarmsStore } from '@/src/stores/alarms';
import { showToast } from '@/src/stores/toast';
import { queryClient } from './queryClient';
import { reportFailedSave } from './reportFailedSave';
import { useWording } from './useWording';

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

  async function arm(replace: boolean): Promise<SaveResult> {
    // The question must not wait for the network.
    if (alarmsStore.getState().active && !replace) return { outcome: 'anotherIsActive' };
    const prepared = await queryClient.ensureQueryData(draftQuery(request));
    if (prepared.problem) return { outcome: 'hasProblem' };
    return armAlarm(prepared.draft, triggerKm, { replace });
  }

  /** Whoever has left during a slow save must still learn how it ended. */
  function announce({ outcome }: SaveResult) {
    const { active } = alarmsStore.getState();
    if (outcome === 'saveFailed') reportFailedSave();
    else if (outcome === 'armed' && screen.isInView()) screen.onArmed();
    else if (outcome === 'armed' && active)
      showToast({ message: t('alarm_saved', { station: destinationName(active, language) }) });
    else if (outcome === 'hasProblem' || !screen.isInView())
      showToast({ message: t('alarm_not_saved') });
  }

  const saving = useMutation({
    mutationFn: arm,
    networkMode: 'always',
    onSuccess: announce,
    onError: reportFailedSave,
  });

  return {
    prepared: draft.data,
    isPreparing: draft.isFetching,
    prepareAgain: () => void draft.refetch(),
    isSaving: saving.isPending,
    result: saving.data,
    clearResult: saving.reset,
    save: () => saving.mutate(false),
    replace: () => saving.mutate(true),
    saveAgain: () => saving.mutate(saving.variables ?? false),
  };
}

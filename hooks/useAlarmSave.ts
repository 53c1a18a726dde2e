import { useMutation } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { armAlarm, editAlarm, type ArmResult } from '@/src/alarm/actions';
import { logFailure } from '@/src/alarm/layer';
import { requestItem } from '@/src/alarm/readiness';
import { destinationName } from '@/src/alarm/texts';
import { trueNowMs } from '@/src/device/clock';
import { isSuccessor, usesLocation, type ReadinessItem } from '@/src/domain/alarm/alarm';
import { estimateRing } from '@/src/domain/alarm/estimate';
import { alarmsStore } from '@/src/stores/alarms';
import { changeSettings } from '@/src/stores/settings';
import { showToast } from '@/src/stores/toast';
import { queryClient } from './queryClient';
import { reportFailedSave } from './reportFailedSave';
import type { useAlarmDraft } from './useAlarmDraft';
import { useWording } from './useWording';

type SaveResult = ArmResult | { outcome: 'hasProblem' };

interface Options {
  triggerKm: number;
  isEditing: boolean;
  isInView: () => boolean;
  onArmed: () => void;
}

/** Saves Alarm Setup's draft, and waits for one that is still on its way. */
export function useAlarmSave(
  draft: ReturnType<typeof useAlarmDraft>,
  { triggerKm, isEditing, isInView, onArmed }: Options,
) {
  const { t, language } = useWording();

  async function arm(replace: boolean): Promise<SaveResult> {
    // The question must not wait for the network.
    const { active } = alarmsStore.getState();
    const isInTheWay = active && !isSuccessor(active) && !isEditing;
    if (isInTheWay && !replace) return { outcome: 'anotherIsActive' };

    const prepared = await draft.whenPrepared();
    if (prepared.problem) return { outcome: 'hasProblem' };
    if (usesLocation(prepared.draft) && !draft.mayLocate) {
      if (!(await requestItem('location'))) return { outcome: 'blocked', item: 'location' };
      // Whoever has only just allowed it has not yet been told that it would ring at once.
      const found = draft.phone ? null : await draft.locateBriefly();
      const { isInside } = estimateRing(prepared.draft, triggerKm, found, trueNowMs());
      if (isInside) return { outcome: 'hasProblem' };
    }
    return isEditing
      ? editAlarm(prepared.draft, triggerKm)
      : armAlarm(prepared.draft, triggerKm, { replace });
  }

  /** Whoever has left during a slow save must still learn how it ended. */
  function announce({ outcome }: SaveResult) {
    const { active } = alarmsStore.getState();
    if (outcome === 'saveFailed') {
      reportFailedSave();
    } else if (outcome === 'armed') {
      changeSettings({ triggerKm }).catch(logFailure);
      if (active?.state === 'Armed') {
        showToast({ message: t('alarm_saved', { station: destinationName(active, language) }) });
      }
      if (isInView()) onArmed();
    } else if (outcome === 'hasProblem' || !isInView()) {
      showToast({ message: t(isEditing ? 'alarm_not_changed' : 'alarm_not_saved') });
    }
  }

  // Kept through a retry, which can end before iOS would let the sheet open again.
  const [refused, setRefused] = useState<ReadinessItem | null>(null);
  const mutationKey = ['saveAlarm', useId()];
  const saving = useMutation({
    mutationKey,
    mutationFn: arm,
    networkMode: 'always',
    onSuccess: announce,
    onError: reportFailedSave,
    onSettled: (result) => setRefused(result?.outcome === 'blocked' ? result.item : null),
  });

  /** A second tap can come before the button has been drawn as busy. */
  function saveOnce(replace: boolean) {
    if (queryClient.isMutating({ mutationKey }) === 0) saving.mutate(replace);
  }

  return {
    // It stays busy while the screen slides away.
    isSaving: saving.isPending || saving.data?.outcome === 'armed',
    isAskingToReplace: saving.data?.outcome === 'anotherIsActive',
    keepOldAlarm: saving.reset,
    refused,
    clearRefused: () => setRefused(null),
    save: () => saveOnce(false),
    replace: () => saveOnce(true),
    saveAgain: () => saveOnce(saving.variables ?? false),
  };
}

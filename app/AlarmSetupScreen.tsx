import { useState } from 'react';
import { useStore } from 'zustand';
import { BlockedSheet } from '@/components/alarm/BlockedSheet';
import { DraftPreview } from '@/components/alarm/DraftPreview';
import { DraftProblem } from '@/components/alarm/DraftProblem';
import { JourneyFields } from '@/components/alarm/JourneyFields';
import { Limits } from '@/components/alarm/Limits';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Question } from '@/components/ui/Question';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Segmented } from '@/components/ui/Segmented';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAlarmDraft } from '@/hooks/useAlarmDraft';
import { alarmLink, useAlarmForm } from '@/hooks/useAlarmForm';
import { useAlarmSave } from '@/hooks/useAlarmSave';
import { useWording } from '@/hooks/useWording';
import { isFedPositions } from '@/src/alarm/positionFeed';
import type { AlarmProblem } from '@/src/alarm/prepare';
import { destinationName } from '@/src/alarm/texts';
import { DEFAULT_TRIGGER_KM, TRIGGER_KMS } from '@/src/domain/alarm/alarm';
import { alarmsStore, selectActiveAlarm } from '@/src/stores/alarms';
import { settingsStore } from '@/src/stores/settings';
import type { ScreenProps } from './routes';

const ESTIMATE_HEIGHT = [140];
const TRAIN_PROBLEMS: AlarmProblem[] = ['trainNotFound', 'notOnRoute', 'doesNotRun'];

const lastTriggerKm = () =>
  TRIGGER_KMS.find((km) => km === settingsStore.getState().triggerKm) ?? DEFAULT_TRIGGER_KM;

export function AlarmSetupScreen({ navigation, route: { params } }: ScreenProps<'AlarmSetup'>) {
  const { t, km, language } = useWording();
  const active = useStore(alarmsStore, selectActiveAlarm);
  // Read once, so that the form stays as it is if the alarm rings and ends meanwhile.
  const [edited] = useState(params?.edit === '1' && active && !isFedPositions(active) && active);
  const isEditing = edited ? edited.journeyId === active?.journeyId : false;
  const [triggerKm, setTriggerKm] = useState(edited ? edited.triggerKm : lastTriggerKm);

  const form = useAlarmForm({ ...(edited && alarmLink(edited)), ...params });
  const draft = useAlarmDraft(form.request);
  const saving = useAlarmSave(draft, {
    triggerKm,
    isEditing,
    isInView: navigation.isFocused,
    onArmed: () => navigation.popTo('Tabs', { screen: 'Alarm' }),
  });
  const problem = draft.prepared?.problem;
  const ready = draft.prepared?.problem === null ? draft.prepared : null;
  const isTrainInTheWay = Boolean(
    form.train.error ?? form.date.error ?? (problem && TRAIN_PROBLEMS.includes(problem)),
  );
  const { isMeeting } = form.request;
  const isByTrain = isMeeting || ready?.draft.destLat === null;

  return (
    <Screen
      title={t(isEditing ? 'alarm_edit_title' : 'alarm_set')}
      subtitle={t(isByTrain ? 'alarm_setup_subtitle_by_train' : 'alarm_setup_subtitle')}
      onBack={navigation.goBack}
      footer={
        <Button
          fill
          size="large"
          label={t('alarm_save')}
          loading={saving.isSaving}
          onPress={form.handleSubmit(saving.save)}
        />
      }
    >
      {/* What is on show during a slow save is what gets saved. */}
      <Column gap="md" style={{ pointerEvents: saving.isSaving ? 'none' : 'auto' }}>
        <JourneyFields
          form={form}
          likelyStartDate={ready?.draft.run?.startDate}
          onChange={navigation.setParams}
        />
        <SectionTitle>{t('alarm_distance')}</SectionTitle>
        <Segmented<number>
          label={t('alarm_distance')}
          options={TRIGGER_KMS.map((value) => ({ value, label: km(value) }))}
          value={triggerKm}
          onChange={setTriggerKm}
        />
        {!draft.prepared && draft.isPreparing && <Skeleton heights={ESTIMATE_HEIGHT} />}
        {ready && !form.date.error && (
          <DraftPreview
            {...ready}
            phone={draft.phone}
            triggerKm={triggerKm}
            onChangeTrigger={setTriggerKm}
            onOnBoard={() => navigation.setParams({ date: undefined, booked: undefined })}
          />
        )}
        {problem && <DraftProblem problem={problem} request={form.request} />}
        {(problem === 'noPosition' || (problem === 'needsTrain' && form.train.value !== '')) && (
          <Button
            variant="secondary"
            label={t('try_again')}
            loading={draft.isPreparing}
            onPress={draft.prepareAgain}
          />
        )}
        {isTrainInTheWay && !isMeeting && (
          <Button
            variant="secondary"
            label={t('alarm_without_train')}
            onPress={() => navigation.setParams({ train: undefined, date: undefined })}
          />
        )}
      </Column>
      <Limits alarm={ready?.draft} />

      {active && (
        <Question
          visible={saving.isAskingToReplace}
          title={t('alarm_replace_title')}
          message={t('alarm_replace_message', { station: destinationName(active, language) })}
          confirmLabel={t('alarm_replace')}
          onConfirm={saving.replace}
          onCancel={saving.keepOldAlarm}
        />
      )}
      {saving.refused && (
        <BlockedSheet
          item={saving.refused}
          isRetrying={saving.isSaving}
          onRetry={saving.saveAgain}
          onClose={saving.clearRefused}
        />
      )}
    </Screen>
  );
}

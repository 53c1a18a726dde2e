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
import { useAlarmForm } from '@/hooks/useAlarmForm';
import { useWording } from '@/hooks/useWording';
import { destinationName } from '@/src/alarm/texts';
import { DEFAULT_TRIGGER_KM, TRIGGER_KMS } from '@/src/domain/alarm/alarm';
import { alarmsStore, selectActiveAlarm } from '@/src/stores/alarms';
import type { ScreenProps } from './routes';

const ESTIMATE_HEIGHT = [140];

export function AlarmSetupScreen({ navigation, route }: ScreenProps<'AlarmSetup'>) {
  const { t, km, language } = useWording();
  const active = useStore(alarmsStore, selectActiveAlarm);
  const form = useAlarmForm(route.params);
  const [triggerKm, setTriggerKm] = useState(DEFAULT_TRIGGER_KM);
  const request = {
    stationCode: form.station.value,
    trainNumber: form.train.value || null,
    startDate: form.date.value || null,
  };
  const { prepared, phone, result, ...alarm } = useAlarmDraft(request, triggerKm, {
    isInView: navigation.isFocused,
    onArmed: () => navigation.popTo('Tabs', { screen: 'Alarm' }),
  });
  const problem = prepared?.problem;
  const isTrainInTheWay = Boolean(
    form.train.error ?? form.date.error ?? (problem && problem !== 'noPosition'),
  );

  return (
    <Screen
      title={t('alarm_set')}
      subtitle={t('alarm_setup_subtitle')}
      onBack={navigation.goBack}
      footer={
        <Button
          fill
          size="large"
          label={t('alarm_save')}
          loading={alarm.isSaving}
          onPress={form.handleSubmit(alarm.save)}
        />
      }
    >
      {/* What is on show during a slow save is what gets saved. */}
      <Column gap="md" style={{ pointerEvents: alarm.isSaving ? 'none' : 'auto' }}>
        <JourneyFields
          form={form}
          likelyStartDate={prepared?.problem === null ? prepared.draft.run?.startDate : undefined}
          onChange={navigation.setParams}
        />
        <SectionTitle>{t('alarm_distance')}</SectionTitle>
        <Segmented<number>
          label={t('alarm_distance')}
          options={TRIGGER_KMS.map((value) => ({ value, label: km(value) }))}
          value={triggerKm}
          onChange={setTriggerKm}
        />
        {!prepared && alarm.isPreparing && <Skeleton heights={ESTIMATE_HEIGHT} />}
        {prepared?.problem === null && !form.date.error && (
          <DraftPreview
            {...prepared}
            phone={phone}
            triggerKm={triggerKm}
            onChangeTrigger={setTriggerKm}
            onTravellingNow={() => navigation.setParams({ date: undefined })}
          />
        )}
        {problem && <DraftProblem problem={problem} request={request} />}
        {problem === 'noPosition' && (
          <Button
            variant="secondary"
            label={t('try_again')}
            loading={alarm.isPreparing}
            onPress={alarm.prepareAgain}
          />
        )}
        {isTrainInTheWay && (
          <Button
            variant="secondary"
            label={t('alarm_without_train')}
            onPress={() => navigation.setParams({ train: undefined, date: undefined })}
          />
        )}
      </Column>
      <Limits />

      {active && (
        <Question
          visible={result?.outcome === 'anotherIsActive'}
          title={t('alarm_replace_title')}
          message={t('alarm_replace_message', { station: destinationName(active, language) })}
          confirmLabel={t('alarm_replace')}
          onConfirm={alarm.replace}
          onCancel={alarm.clearResult}
        />
      )}
      {alarm.refused && (
        <BlockedSheet
          item={alarm.refused}
          isRetrying={alarm.isSaving}
          onRetry={alarm.saveAgain}
          onClose={alarm.clearRefused}
        />
      )}
    </Screen>
  );
}

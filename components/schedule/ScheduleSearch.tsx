import Route from 'lucide-react-native/icons/route';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { SampleExamples } from '@/components/shared/SampleExamples';
import { TrainField } from '@/components/shared/TrainField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import { trainNumberIn } from '@/src/domain/stations/trainNumber';

interface Props {
  /** What a link held in place of a train number. */
  linkedText?: string;
  onPick: (trainNumber: string) => void;
  onBack: () => void;
}

export function ScheduleSearch({ linkedText, onPick, onBack }: Props) {
  const { t } = useWording();
  const { control, handleSubmit, trigger, clearErrors } = useForm({
    defaultValues: { text: String(linkedText ?? '') },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({
    control,
    name: 'text',
    rules: { validate: (text) => trainNumberIn(text) !== null || t('error_train_number') },
  });
  useEffect(() => void (linkedText && trigger()), [linkedText, trigger]);
  const submit = handleSubmit(({ text }) => onPick(trainNumberIn(text) ?? text));

  return (
    <Screen
      title={t('title_schedule')}
      subtitle={t('schedule_subtitle')}
      onBack={onBack}
      footer={<Button fill size="large" icon={Route} label={t('schedule_show')} onPress={submit} />}
    >
      <TrainField
        label={t('stations_train_search')}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={(text) => {
          clearErrors();
          field.onChange(text);
        }}
        onPick={onPick}
        onSubmitEditing={() => submit()}
      />
      <SampleExamples kind="schedule" onPick={({ train = '' }) => onPick(train)} />
    </Screen>
  );
}

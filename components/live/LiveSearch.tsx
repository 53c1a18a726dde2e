import { zodResolver } from '@hookform/resolvers/zod';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { SampleExamples } from '@/components/shared/SampleExamples';
import { TrainField } from '@/components/shared/TrainField';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { trainNumberInput } from '@/src/domain/inputs';
import { runChoices } from '@/src/domain/live/runs';
import { trainNumberIn } from '@/src/domain/stations/trainNumber';
import { RunChooser } from './RunChooser';

const formSchema = z.object({
  train: z
    .string()
    .transform((text) => trainNumberIn(text) ?? text)
    .pipe(trainNumberInput),
  date: z.string().nullable(),
});

interface Props {
  /** What a link that could not be followed held. */
  linked: { train?: string; date: string | null; hasBadDate: boolean };
  onSearch: (params: { train?: string; date?: string }) => void;
  onBack: () => void;
}

export function LiveSearch({ linked, onSearch, onBack }: Props) {
  const { t } = useWording();
  const nowMs = useNow();
  const { control, handleSubmit, setValue, trigger, clearErrors } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { train: linked.train ?? '', date: linked.date },
    // A name is not a number until it is picked, which is no fault while it is being typed.
    reValidateMode: 'onSubmit',
  });
  const train = useController({ control, name: 'train' });
  const date = useController({ control, name: 'date' }).field;
  useEffect(() => void (linked.train && trigger('train')), [linked.train, trigger]);

  const submit = handleSubmit((asked) =>
    onSearch({ train: asked.train, ...(asked.date && { date: asked.date }) }),
  );

  return (
    <Screen
      title={t('title_live')}
      subtitle={t('live_search_subtitle')}
      onBack={onBack}
      footer={
        <Button fill size="large" icon={TrainFront} label={t('live_show')} onPress={submit} />
      }
    >
      <TrainField
        label={t('live_train_label')}
        value={train.field.value}
        error={train.fieldState.error && t('error_train_number')}
        onChangeText={(text) => {
          train.field.onChange(text);
          clearErrors();
        }}
        onSubmitEditing={() => submit()}
        onPick={(trainNumber) => {
          setValue('train', trainNumber);
          void submit();
        }}
      />
      <Column gap="sm">
        <Text variant="label">{t('live_start_date')}</Text>
        <RunChooser
          choices={runChoices(null, nowMs)}
          value={date.value}
          nowMs={nowMs}
          onChange={(picked) => date.onChange(picked === date.value ? null : picked)}
        />
        <FieldError message={linked.hasBadDate && !date.value ? t('error_link_date') : undefined} />
        <Text variant="caption" tone="quiet">
          {t('live_start_date_hint')}
        </Text>
      </Column>
      <SampleExamples kind="live" onPick={onSearch} />
    </Screen>
  );
}

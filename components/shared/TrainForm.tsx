import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { useTypedTrain } from '@/hooks/useTypedTrain';
import { useWording } from '@/hooks/useWording';
import { TrainField } from './TrainField';

interface Props extends ScreenHeaderProps {
  /** What a link held in place of a train number. */
  linkedText?: string;
  button: { icon: LucideIcon; label: string };
  onPick: (trainNumber: string) => void;
  children?: ReactNode;
}

/** A screen that asks for a train, by its number or its name. */
export function TrainForm({ linkedText, button, onPick, children, ...header }: Props) {
  const { t } = useWording();
  const { control, handleSubmit, trigger, clearErrors } = useForm({
    defaultValues: { text: String(linkedText ?? '') },
    // Half a name means no train yet, which is no fault while it is being typed.
    reValidateMode: 'onSubmit',
  });
  const typed = useTypedTrain(useWatch({ control, name: 'text' }));
  const { field, fieldState } = useController({
    control,
    name: 'text',
    rules: { validate: () => 'trainNumber' in typed || typed.problem },
  });
  useEffect(() => void (linkedText && trigger()), [linkedText, trigger]);
  const submit = handleSubmit(() => 'trainNumber' in typed && onPick(typed.trainNumber));

  return (
    <Screen {...header} footer={<Button {...button} fill size="large" onPress={submit} />}>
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
      {children}
    </Screen>
  );
}

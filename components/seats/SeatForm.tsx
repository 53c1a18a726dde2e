import { Controller } from 'react-hook-form';
import { DateField } from '@/components/shared/DateField';
import { SampleExamples } from '@/components/shared/SampleExamples';
import { TrainPicker } from '@/components/shared/TrainPicker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useWording } from '@/hooks/useWording';
import { dateInput } from '@/src/domain/inputs';
import type { SeatChoices } from '@/src/domain/seats/choices';
import { boardingStops, stopsAfter } from '@/src/domain/seats/journey';
import { ClassChoice } from './ClassChoice';
import { QuotaSwitch } from './QuotaSwitch';
import { StopPicker } from './StopPicker';
import { useSeatForm } from './useSeatForm';

interface Props {
  initial: SeatChoices;
  today: string;
  onSubmit: (choices: Partial<SeatChoices>) => void;
  onBack: () => void;
}

export function SeatForm({ initial, today, onSubmit, onBack }: Props) {
  const { t } = useWording();
  const { controlled, handleSubmit, schedule, from } = useSeatForm(initial, today);
  const { train, stops } = schedule.data ?? {};
  const unknownTrain =
    schedule.error?.kind === 'notFound' ? t('seats_error_unknown_train') : undefined;
  const routes = stops && {
    from: { stops, fitting: boardingStops(stops) },
    to: { stops, fitting: stopsAfter(stops, from) },
  };

  return (
    <Screen
      title={t('title_seats')}
      subtitle={t('seats_no_tickets')}
      onBack={onBack}
      footer={<Button fill size="large" label={t('seats_show')} onPress={handleSubmit(onSubmit)} />}
    >
      <Card padding="list">
        <Controller
          {...controlled('train')}
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <TrainPicker
              label={t('seats_train')}
              name={train?.name}
              value={value}
              onChange={onChange}
              error={error?.message ?? unknownTrain}
            />
          )}
        />
        {(['from', 'to'] as const).map((end) => (
          <Controller
            key={end}
            {...controlled(end)}
            render={({ field: { value, onChange }, fieldState: { error } }) => (
              <StopPicker
                label={t(`seats_${end}`)}
                route={routes?.[end]}
                value={value}
                onChange={onChange}
                error={error?.message}
              />
            )}
          />
        ))}
        <Controller
          {...controlled('date')}
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <DateField
              label={t('date_label')}
              value={dateInput.safeParse(value).data ?? today}
              onChange={onChange}
              error={error?.message}
            />
          )}
        />
      </Card>
      <Controller
        {...controlled('class')}
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <Column gap="sm">
            <SectionTitle>{t('seats_class')}</SectionTitle>
            <ClassChoice train={train} value={value} onChange={onChange} />
            <FieldError message={error?.message} />
          </Column>
        )}
      />
      <Controller
        {...controlled('quota')}
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <Column gap="sm">
            <SectionTitle>{t('seats_quota')}</SectionTitle>
            <QuotaSwitch value={value} onChange={onChange} />
            <FieldError message={error?.message} />
          </Column>
        )}
      />
      <SampleExamples kind="seats" onPick={onSubmit} />
    </Screen>
  );
}

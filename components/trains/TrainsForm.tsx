import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Search from 'lucide-react-native/icons/search';
import { useEffect } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { DateField } from '@/components/shared/DateField';
import { SampleExamples } from '@/components/shared/SampleExamples';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { TextKey } from '@/constants/i18n';
import { useWording } from '@/hooks/useWording';
import { problemWith, SEARCH_FIELDS, type SearchProblem } from '@/src/domain/between/search';
import { dateInput } from '@/src/domain/inputs';
import type { BetweenSearch } from '@/src/domain/records/between';
import { istDate } from '@/src/domain/time';
import { MAX_DAYS_AHEAD } from '@/src/domain/travelDate';
import { StationField } from './StationField';
import { usePlannerWarmUp } from './usePlan';

const PROBLEM_KEYS: Record<SearchProblem, TextKey> = {
  noStation: 'trains_error_station',
  sameStation: 'error_same_station',
  unclearDate: 'error_link_date',
  dateOutOfRange: 'trains_error_date',
};

function useSearchField(control: Control<BetweenSearch>, name: keyof BetweenSearch, nowMs: number) {
  const { t } = useWording();
  function validate(_: string, search: BetweenSearch) {
    const problem = problemWith(name, search, nowMs);
    return problem === null || t(PROBLEM_KEYS[problem], { days: MAX_DAYS_AHEAD });
  }
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

interface Props {
  initial: BetweenSearch;
  link: Partial<BetweenSearch>;
  nowMs: number;
  onSearch: (search: Partial<BetweenSearch>) => void;
  onBack: () => void;
}

export function TrainsForm({ initial, link, nowMs, onSearch, onBack }: Props) {
  const { t } = useWording();
  const { control, handleSubmit, getValues, trigger, reset } = useForm({
    defaultValues: initial,
    mode: 'onChange',
  });
  const from = useSearchField(control, 'from', nowMs);
  const to = useSearchField(control, 'to', nowMs);
  const date = useSearchField(control, 'date', nowMs);

  // What is filled in is checked at once, a link's values too. Blanks wait for the button.
  useEffect(() => {
    void trigger(SEARCH_FIELDS.filter((field) => getValues(field)));
  }, [from.value, to.value, getValues, trigger]);

  usePlannerWarmUp();

  const swap = () => reset({ from: to.value, to: from.value, date: date.value });

  return (
    <Screen
      title={t('title_trains')}
      subtitle={t('trains_subtitle')}
      onBack={onBack}
      footer={
        <Button
          fill
          size="large"
          icon={Search}
          label={t('trains_find')}
          onPress={handleSubmit(onSearch)}
        />
      }
    >
      <Card padding="list">
        <StationField
          {...from}
          linkedText={link.from}
          label={t('trains_from')}
          action={
            <IconButton
              icon={ArrowUpDown}
              label={t('trains_swap')}
              disabled={from.value === to.value}
              onPress={swap}
            />
          }
        />
        <StationField {...to} linkedText={link.to} label={t('trains_to')} />
        <DateField
          {...date}
          label={t('date_label')}
          value={dateInput.safeParse(date.value).data ?? istDate(nowMs)}
        />
      </Card>
      <SampleExamples kind="trains" onPick={onSearch} />
    </Screen>
  );
}

import type { FieldProps } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { useTrainSuggestions } from '@/hooks/useTrainSuggestions';
import { useWording } from '@/hooks/useWording';
import { SearchField } from './SearchSheet';
import { SuggestionList } from './SuggestionList';

interface Props extends FieldProps {
  /** A suggestion was tapped, or Enter was pressed on text that means just one train. */
  onPick: (trainNumber: string) => void;
}

/** A text field for a train's number or name, with suggestions under it. */
export function TrainField(field: Props) {
  const suggestions = useTrainSuggestions(field.value);
  return (
    <Column gap="md">
      <SearchField
        placeholder={useWording().t('stations_train_hint')}
        {...field}
        suggestions={suggestions}
      />
      <SuggestionList inCard suggestions={suggestions} onPick={field.onPick} />
    </Column>
  );
}

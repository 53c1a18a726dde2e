import Search from 'lucide-react-native/icons/search';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import type { Suggestions } from '@/hooks/suggestions';
import { SampleNotice } from './SampleNotice';
import { SuggestionList } from './SuggestionList';

export interface PickerSheetProps {
  title: string;
  onPick: (id: string) => void;
  onClose: () => void;
}

interface SearchFieldProps extends FieldProps {
  suggestions: Suggestions;
  onPick: (id: string) => void;
}

/** Enter picks the best suggestion. Only when there is none is `onSubmitEditing` called. */
export function SearchField({
  suggestions: { best },
  onPick,
  onSubmitEditing,
  ...field
}: SearchFieldProps) {
  return (
    <Field
      icon={Search}
      autoCapitalize="none"
      enterKeyHint="search"
      {...field}
      onSubmitEditing={best ? () => onPick(best.id) : onSubmitEditing}
    />
  );
}

/** The field stays at the top, so the first suggestions are clear of the keyboard. */
export function SearchSheet({ title, onClose, ...field }: PickerSheetProps & SearchFieldProps) {
  return (
    <Sheet
      visible
      tall
      title={title}
      onClose={onClose}
      header={<SearchField hideLabel placeholder={field.label} {...field} />}
    >
      {field.suggestions.isSample && <SampleNotice />}
      <SuggestionList suggestions={field.suggestions} onPick={field.onPick} />
    </Sheet>
  );
}

import TrainFront from 'lucide-react-native/icons/train-front';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useTrainNames } from '@/hooks/useTrainNames';
import { useTrainSuggestions } from '@/hooks/useTrainSuggestions';
import { useWording } from '@/hooks/useWording';
import { isNumeric } from '@/src/domain/stations/trainNumber';
import { PickerRow, type PickerProps } from './PickerRow';
import { SearchSheet, type PickerSheetProps } from './SearchSheet';

interface Props extends PickerProps {
  /** The chosen train's name, where a reply has given it. */
  name?: string;
  /** Adds a button that changes the value to `''`. */
  isOptional?: boolean;
}

export function TrainPicker({ value, name, isOptional, ...row }: Props) {
  const { t } = useWording();
  const names = useTrainNames();
  return (
    <PickerRow
      action={
        isOptional && value ? (
          <IconButton
            icon={X}
            variant="bare"
            label={t('stations_train_remove')}
            onPress={() => row.onChange('')}
          />
        ) : undefined
      }
      {...row}
      icon={TrainFront}
      title={
        value
          ? [value, name ?? names.find(value)?.name].filter(Boolean).join(' · ')
          : t('stations_train_choose')
      }
      renderSheet={(sheet) => <TrainSheet {...sheet} />}
    />
  );
}

function TrainSheet(sheet: PickerSheetProps) {
  const { t } = useWording();
  const [text, setText] = useState('');
  const [refusedText, setRefusedText] = useState<string>();
  return (
    <SearchSheet
      {...sheet}
      label={t('stations_train_search')}
      value={text}
      onChangeText={setText}
      autoFocus
      onSubmitEditing={() => setRefusedText(text)}
      error={text === refusedText && isNumeric(text) ? t('error_train_number') : undefined}
      suggestions={useTrainSuggestions(text)}
    />
  );
}

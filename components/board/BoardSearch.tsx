import { useState } from 'react';
import { SampleExamples } from '@/components/shared/SampleExamples';
import { SearchField } from '@/components/shared/SearchSheet';
import { SuggestionList } from '@/components/shared/SuggestionList';
import { Screen } from '@/components/ui/Screen';
import { useStationSuggestions } from '@/hooks/useStationSuggestions';
import { useWording } from '@/hooks/useWording';

interface Props {
  /** What a link held in place of a station code. */
  linkedText?: string;
  isForDestination: boolean;
  onPick: (stationCode: string) => void;
  onBack: () => void;
}

export function BoardSearch({ linkedText, isForDestination, onPick, onBack }: Props) {
  const { t } = useWording();
  const [text, setText] = useState(String(linkedText ?? ''));
  const suggestions = useStationSuggestions(text);
  return (
    <Screen
      title={t('title_board')}
      subtitle={t(isForDestination ? 'board_going_where' : 'board_subtitle')}
      onBack={onBack}
    >
      <SearchField
        hideLabel
        label={t('stations_search')}
        placeholder={t('stations_search')}
        value={text}
        error={text && text === linkedText && !suggestions.best ? t('board_error_link') : undefined}
        suggestions={suggestions}
        onChangeText={setText}
        onPick={onPick}
      />
      {text === '' && (
        <SampleExamples kind="board" onPick={({ station = '' }) => onPick(station)} />
      )}
      <SuggestionList inCard suggestions={suggestions} onPick={onPick} />
    </Screen>
  );
}

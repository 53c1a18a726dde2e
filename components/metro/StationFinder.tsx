import { useState, type ReactNode } from 'react';
import { SearchField } from '@/components/shared/SearchSheet';
import { SuggestionList } from '@/components/shared/SuggestionList';
import { useTabBack } from '@/hooks/useTabBack';
import { useWording } from '@/hooks/useWording';
import { useMetroSuggestions } from './useMetroSuggestions';

interface Props {
  onOpen: (cityId: string, stationId: string) => void;
  /** Shown until something is typed. */
  children: ReactNode;
}

/** Searches the stations of every city. */
export function StationFinder({ onOpen, children }: Props) {
  const { t } = useWording();
  const [text, setText] = useState('');
  const suggestions = useMetroSuggestions(text);
  useTabBack(text !== '', () => setText(''));

  function open(id: string) {
    const [cityId = '', stationId = ''] = id.split('/');
    setText('');
    onOpen(cityId, stationId);
  }

  return (
    <>
      <SearchField
        hideLabel
        label={t('metro_search')}
        placeholder={t('metro_search')}
        value={text}
        onChangeText={setText}
        suggestions={suggestions}
        onPick={open}
      />
      {text.trim() ? <SuggestionList inCard suggestions={suggestions} onPick={open} /> : children}
    </>
  );
}

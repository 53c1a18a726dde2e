import SearchIcon from 'lucide-react-native/icons/search';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { PasteButton } from '@/components/shared/PasteButton';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useTabBack } from '@/hooks/useTabBack';
import { useTimetable } from '@/hooks/useTimetable';
import { useWording } from '@/hooks/useWording';
import { pnrsIn, readPnr, TRAIN_DIGITS, withoutMessage } from '@/src/domain/pnr/readPnr';
import type { Search } from '@/src/domain/records/search';
import { prepareTrainSearch } from '@/src/stores/trainNames';
import { NameResults, PnrResults } from './SearchResults';

interface Props {
  onOpen: (search: Search) => void;
  /** The rest of Home, which gives way to the results while there is text. */
  children: ReactNode;
}

export function SearchBox({ onOpen, children }: Props) {
  const { t } = useWording();
  const timetable = useTimetable();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const bestRef = useRef<Search | undefined>(null);
  const reading = readPnr(text);
  const pnrs = pnrsIn(reading);
  const digitHint =
    reading.kind === 'wrongLength' &&
    reading.digitCount !== TRAIN_DIGITS &&
    t('home_digit_count', { count: reading.digitCount });

  function change(typed: string) {
    const read = readPnr(typed);
    setError(read.kind === 'tooLong' ? t('pnr_error_too_long') : undefined);
    if (read.kind !== 'tooLong') setText(withoutMessage(typed, read));
  }

  useTabBack(text !== '', () => change(''));

  function open(search: Search) {
    Keyboard.dismiss();
    change('');
    onOpen(search);
  }

  function submit() {
    const [pnr, another] = pnrs;
    if (pnr && !another) open({ kind: 'pnr', params: { pnr } });
    else if (bestRef.current) open(bestRef.current);
    else if (digitHint) setError(digitHint);
  }

  function below() {
    if (text.trim() === '') return children;
    if (pnrs.length > 0) return <PnrResults pnrs={pnrs} onOpen={open} />;
    if (reading.kind !== 'wrongLength' || reading.digitCount <= TRAIN_DIGITS) {
      return <NameResults text={text} bestRef={bestRef} onOpen={open} />;
    }
    // Most likely a PNR that is still being typed, which is no error yet.
    return error ? null : (
      <Text variant="label" weight="regular" tone="quiet">
        {digitHint}
      </Text>
    );
  }

  return (
    <>
      <Field
        hideLabel
        label={t('home_search')}
        placeholder={t('home_search')}
        icon={SearchIcon}
        autoCapitalize="none"
        enterKeyHint="search"
        value={text}
        error={error}
        onFocus={() => prepareTrainSearch(timetable)}
        onChangeText={change}
        onSubmitEditing={submit}
        accessory={<PasteButton onPaste={change} />}
      />
      {below()}
    </>
  );
}

import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { timetableStore } from '@/src/api/timetable';
import { isNumeric, trainNumberIn } from '@/src/domain/stations/trainNumber';
import { updateTimetable } from '@/src/queries/timetable';
import { recentsStore } from '@/src/stores/recents';
import { prepareTrainSearch, type NamedTrain } from '@/src/stores/trainNames';
import type { Choice, Suggestions } from './suggestions';
import { useDirectory } from './useDirectory';
import { useNotFoundHint } from './useNotFoundHint';
import { useIsSampleWorld } from './useService';
import { useStationName } from './useStationName';
import { useTimetable, useTimetableStatus } from './useTimetable';
import { useTrainNames } from './useTrainNames';
import { useWording } from './useWording';

const RECENT_COUNT = 5;

/** A whole train number is always offered, whether or not any list has it. */
export function useTrainSuggestions(text: string): Suggestions {
  const { t } = useWording();
  const { recents } = useStore(recentsStore);
  const { isLoading } = useDirectory();
  const timetable = useTimetable();
  useEffect(() => prepareTrainSearch(timetable), [timetable]);
  // A download that failed is tried again with each new search.
  useEffect(() => {
    if (timetableStore.getState().status === 'failed') void updateTimetable();
  }, []);
  const timetableStatus = useTimetableStatus();
  const notFoundHint = useNotFoundHint();
  const isSample = useIsSampleWorld();
  const names = useTrainNames();
  const stationName = useStationName();
  const isBlank = text.trim() === '';
  const typed = trainNumberIn(text);
  const found = useMemo(
    () => (isBlank || typed ? [] : names.search(text)),
    [isBlank, typed, names, text],
  );

  const choiceOf = ({ number, name, ends }: NamedTrain): Choice => ({
    id: number,
    title: name,
    note: ends.map((end) => stationName(end, end)).join(' → '),
  });
  const numbered = (number: string, whenUnnamed: string) =>
    choiceOf(names.find(number) ?? { number, name: whenUnnamed, ends: [] });

  if (isBlank) {
    const numbers = new Set(recents.flatMap(({ params }) => params.train || []));
    const choices = [...numbers]
      .slice(0, RECENT_COUNT)
      .map((number) => numbered(number, t('stations_train_numbered', { number })));
    return { sections: [{ title: t('stations_recent'), choices }], whenEmpty: null };
  }

  const choices = typed ? [numbered(typed, t('stations_train_use_number'))] : found.map(choiceOf);
  const withoutNames =
    isLoading || timetableStatus === 'opening' || timetableStatus === 'downloading'
      ? 'loading'
      : { title: t('stations_train_no_names'), hint: t('stations_train_no_names_hint') };
  return {
    sections: [{ choices }],
    // Up and down trains share a name, and part of a number may be a slip: neither is guessed.
    best: typed || (choices.length === 1 && !isNumeric(text)) ? choices[0] : undefined,
    whenEmpty: names.canSearch
      ? { title: t('stations_train_none'), hint: notFoundHint ?? t('stations_train_none_hint') }
      : withoutNames,
    isSample,
  };
}

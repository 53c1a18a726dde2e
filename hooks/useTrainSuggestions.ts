import { useStore } from 'zustand';
import { isNumeric, trainNumberIn } from '@/src/domain/stations/trainNumber';
import { recentsStore, type RecentSearch } from '@/src/stores/recents';
import { searchTrains } from '@/src/stores/stations';
import type { Suggestions } from './suggestions';
import { useDirectory } from './useDirectory';
import { useWording } from './useWording';

const RECENT_COUNT = 5;

export const recentTrainName = (recents: RecentSearch[], number: string) =>
  recents.find(({ params, trainName }) => trainName && params.train === number)?.trainName;

/** A whole train number is always offered, whether or not any list has it. */
export function useTrainSuggestions(text: string): Suggestions {
  const { t } = useWording();
  const { recents } = useStore(recentsStore);
  const {
    lists: { trains },
    isLoading,
  } = useDirectory();
  const nameOf = (number: string) => trains.nameOf(number) ?? recentTrainName(recents, number);

  if (text.trim() === '') {
    const numbers = new Set(recents.flatMap(({ params }) => params.train || []));
    const choices = [...numbers].slice(0, RECENT_COUNT).map((number) => ({
      id: number,
      title: nameOf(number) ?? t('stations_train_numbered', { number }),
    }));
    return { sections: [{ title: t('stations_recent'), choices }], whenEmpty: null };
  }

  const typed = trainNumberIn(text);
  const choices = typed
    ? [{ id: typed, title: nameOf(typed) ?? t('stations_train_use_number') }]
    : searchTrains(text).map(({ number, name }) => ({ id: number, title: name }));
  const withoutNames = isLoading
    ? 'loading'
    : { title: t('stations_train_no_names'), hint: t('stations_train_no_names_hint') };
  return {
    sections: [{ choices }],
    // Up and down trains share a name, and part of a number may be a slip: neither is guessed.
    best: typed || (choices.length === 1 && !isNumeric(text)) ? choices[0] : undefined,
    whenEmpty: trains.rows
      ? { title: t('stations_train_none'), hint: t('stations_train_none_hint') }
      : withoutNames,
    isSample: trains.isSample,
  };
}

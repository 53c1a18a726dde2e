import { useStore } from 'zustand';
import { isNumeric, trainNumberIn } from '@/src/domain/stations/trainNumber';
import { recentsStore, type RecentSearch } from '@/src/stores/recents';
import { searchTrains } from '@/src/stores/stations';
import type { Choice, Suggestions } from './suggestions';
import { useDirectory } from './useDirectory';
import { useStationName } from './useStationName';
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
  const stationName = useStationName();

  function choice(number: string, whenUnnamed: string): Choice {
    const [name, ...ends] = trains.find(number)?.names ?? [];
    return {
      id: number,
      title: name ?? recentTrainName(recents, number) ?? whenUnnamed,
      note: ends.map((end) => stationName(end, end)).join(' → '),
    };
  }

  if (text.trim() === '') {
    const numbers = new Set(recents.flatMap(({ params }) => params.train || []));
    const choices = [...numbers]
      .slice(0, RECENT_COUNT)
      .map((number) => choice(number, t('stations_train_numbered', { number })));
    return { sections: [{ title: t('stations_recent'), choices }], whenEmpty: null };
  }

  const typed = trainNumberIn(text);
  const choices = typed
    ? [choice(typed, t('stations_train_use_number'))]
    : searchTrains(text).map(({ number, name }) => choice(number, name));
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

import SearchX from 'lucide-react-native/icons/search-x';
import Ticket from 'lucide-react-native/icons/ticket';
import { useImperativeHandle, type Ref } from 'react';
import { SuggestionList } from '@/components/shared/SuggestionList';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { Choice } from '@/hooks/suggestions';
import { useNotFoundHint } from '@/hooks/useNotFoundHint';
import { useStationSuggestions } from '@/hooks/useStationSuggestions';
import { useTimetableStatus } from '@/hooks/useTimetable';
import { useTrainSuggestions } from '@/hooks/useTrainSuggestions';
import { useWording } from '@/hooks/useWording';
import { stationPairsIn, type StationPair } from '@/src/domain/between/places';
import { groupPnr } from '@/src/domain/pnr/readPnr';
import type { Search } from '@/src/domain/records/search';
import { trainNumberIn } from '@/src/domain/stations/trainNumber';
import { searchStations } from '@/src/stores/stations';
import { SearchRoutes } from './SearchRoutes';

/** Few enough that the second kind of result still shows above the keyboard. */
const LEADING_COUNT = 3;
const FOLLOWING_COUNT = 8;
/** A station search ignores these, and would answer `chennai mail` with Chennai's stations. */
const TRAIN_WORD = / (exp|express|mail|superfast|एक्सप्रेस|मेल)( |$)/i;

interface Props {
  onOpen: (search: Search) => void;
}

export function PnrResults({ pnrs, onOpen }: Props & { pnrs: string[] }) {
  const { t } = useWording();
  return (
    <>
      {pnrs.length > 1 && <Text variant="label">{t('pnr_which')}</Text>}
      <Card padding="list">
        {pnrs.map((pnr) => (
          <ListRow
            key={pnr}
            icon={Ticket}
            title={t('home_check_pnr', { pnr: groupPnr(pnr) })}
            subtitle={t('home_check_pnr_hint')}
            onPress={() => onOpen({ kind: 'pnr', params: { pnr } })}
          />
        ))}
      </Card>
    </>
  );
}

const spellsOut = (choice: Choice | undefined, text: string) =>
  [choice?.id, choice?.title, choice?.note]
    .join(' ')
    .toLowerCase()
    .includes(text.trim().toLowerCase());

const searchBetween = (pair: StationPair): Search => ({ kind: 'trains', params: { ...pair } });

/** `bestRef` is given the search that the keyboard's Enter key opens. */
export function NameResults({
  text,
  bestRef,
  onOpen,
}: Props & { text: string; bestRef: Ref<Search | undefined> }) {
  const { t } = useWording();
  const notFoundHint = useNotFoundHint();
  const hasDownloadFailed = useTimetableStatus() === 'failed';
  const trains = {
    ...useTrainSuggestions(text),
    title: t('home_trains'),
    searchFor: (train: string): Search => ({ kind: 'live', params: { train } }),
  };
  const stations = {
    ...useStationSuggestions(text),
    title: t('home_stations'),
    searchFor: (station: string): Search => ({ kind: 'board', params: { station } }),
  };

  // Trains are named after stations, so a station leads unless it is only a near miss.
  const choicesOf = ({ sections }: typeof trains) => sections.flatMap(({ choices }) => choices);
  const meansTrain =
    trainNumberIn(text) !== null ||
    (spellsOut(choicesOf(trains)[0], text) && !spellsOut(stations.best, text));
  const inOrder = meansTrain ? [trains, stations] : [stations, trains];
  const groups = (TRAIN_WORD.test(text) ? [trains] : inOrder).filter(
    (group) => choicesOf(group).length > 0,
  );
  const pairs = stationPairsIn(text, searchStations);
  useImperativeHandle(bestRef, () =>
    pairs[0] ? searchBetween(pairs[0]) : groups[0]?.best && groups[0].searchFor(groups[0].best.id),
  );

  if (pairs.length + groups.length === 0) {
    if (trains.whenEmpty === 'loading') return <Skeleton heights={[64, 64]} />;
    if (hasDownloadFailed && trains.whenEmpty)
      return <EmptyState icon={SearchX} {...trains.whenEmpty} />;
    const hint = [notFoundHint, t('home_no_match_hint')].filter(Boolean).join(' ');
    return <EmptyState icon={SearchX} title={t('home_no_match')} hint={hint} />;
  }
  const lists = groups.map((group) => {
    const { title, searchFor } = group;
    const choices = choicesOf(group).slice(
      0,
      group === groups.at(-1) ? FOLLOWING_COUNT : LEADING_COUNT,
    );
    return (
      <SuggestionList
        key={title}
        inCard
        suggestions={{ sections: [{ title, choices }], whenEmpty: null }}
        onPick={(id) => onOpen(searchFor(id))}
      />
    );
  });
  return (
    <>
      <SearchRoutes pairs={pairs} onPick={(pair) => onOpen(searchBetween(pair))} />
      {lists}
      {pairs.length === 0 && !meansTrain && (
        <Text variant="caption" tone="quiet" align="center">
          {t('trains_search_tip')}
        </Text>
      )}
    </>
  );
}

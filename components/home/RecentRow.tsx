import { ListRow } from '@/components/ui/ListRow';
import { removeSearchWithUndo } from '@/hooks/removeWithUndo';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import type { Search } from '@/src/domain/records/search';
import { reopenedSearch } from '@/src/domain/reopenedSearch';
import type { RecentSearch } from '@/src/stores/recents';
import { dotted, pnrTitle } from '@/src/wording/ticketWording';
import { RemoveButton } from './RemoveButton';
import { SEARCH_SCREENS } from './searchScreens';

interface Props {
  recent: RecentSearch;
  nowMs: number;
  onOpen: (search: Search) => void;
}

export function RecentRow({ recent, nowMs, onOpen }: Props) {
  const wording = useWording();
  const stationName = useStationName();
  const { t } = wording;
  const search = reopenedSearch(recent, nowMs);
  const { pnr, train, station, from, to, date } = search.params;
  const { icon, titleKey } = SEARCH_SCREENS[search.kind];
  const route = from && to && `${stationName(from)} → ${stationName(to)}`;
  const title = pnr
    ? pnrTitle(t, pnr)
    : dotted(train, recent.trainName) || route || dotted(station && stationName(station), station);
  const subtitle = pnr
    ? recent.trainName
    : dotted(t(titleKey), train && route, date && wording.date(date));

  return (
    <ListRow
      testID="recent-search"
      {...{ icon, title, subtitle }}
      onPress={() => onOpen(search)}
      action={<RemoveButton name={title} onPress={() => removeSearchWithUndo(recent)} />}
    />
  );
}

import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { dotted, pnrTitle } from '@/constants/i18n/ticketWording';
import { space } from '@/constants/spacing';
import { removeSearchWithUndo } from '@/hooks/removeWithUndo';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import type { Search } from '@/src/domain/records/search';
import { reopenedSearch } from '@/src/domain/reopenedSearch';
import type { RecentSearch } from '@/src/stores/recents';
import { SEARCH_SCREENS } from './searchScreens';

interface Props {
  recents: RecentSearch[];
  nowMs: number;
  onOpen: (search: Search) => void;
}

export function RecentSearches({ recents, nowMs, onOpen }: Props) {
  const wording = useWording();
  const stationName = useStationName();
  const { t } = wording;
  if (recents.length === 0) return null;

  function describe({ kind, params }: Search, trainName?: string) {
    const { pnr, train, station, from, to, date } = params;
    if (pnr) return { title: pnrTitle(t, pnr), subtitle: trainName };
    const route = from && to && `${stationName(from)} → ${stationName(to)}`;
    const screen = t(SEARCH_SCREENS[kind].titleKey);
    return {
      title: dotted(train, trainName) || route || dotted(station && stationName(station), station),
      subtitle: dotted(screen, train && route, date && wording.date(date)),
    };
  }

  return (
    <>
      <SectionTitle>{t('home_recent')}</SectionTitle>
      <Card padding="list">
        {recents.map((recent) => {
          const search = reopenedSearch(recent, nowMs);
          const words = describe(search, recent.trainName);
          return (
            <ListRow
              key={recent.id}
              {...words}
              testID="recent-search"
              icon={SEARCH_SCREENS[recent.kind].icon}
              onPress={() => onOpen(search)}
              action={
                <IconButton
                  icon={X}
                  variant="bare"
                  label={t('home_remove', { name: words.title })}
                  onPress={() => removeSearchWithUndo(recent)}
                  style={styles.remove}
                />
              }
            />
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ remove: { marginRight: -space.md } });

import { useNavigation } from '@react-navigation/native';
import { SEARCH_SCREENS } from '@/components/home/searchScreens';
import type { Search } from '@/src/domain/records/search';
import { openPnrStore } from '@/src/stores/openPnr';
import type { TabProps } from '../routes';

export function useHomeNavigation() {
  const navigation = useNavigation<TabProps<'Home'>['navigation']>();

  function openPnr(pnr: string | null) {
    openPnrStore.setState({ pnr });
    navigation.navigate('Pnr');
  }

  function open({ kind, params }: Search) {
    if (kind === 'pnr') openPnr(params.pnr ?? null);
    else navigation.navigate(SEARCH_SCREENS[kind].screen, params);
  }

  return { navigation, open, openPnr };
}

import { useNavigation } from '@react-navigation/native';
import { CityList } from '@/components/metro/CityList';
import { StationFinder } from '@/components/metro/StationFinder';
import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import type { TabProps } from '../routes';

export function MetroScreen() {
  const navigation = useNavigation<TabProps<'Metro'>['navigation']>();
  const { t } = useWording();
  return (
    <Screen title={t('title_metro')} subtitle={t('metro_works_offline')}>
      <StationFinder onOpen={(city, from) => navigation.navigate('MetroMap', { city, from })}>
        <CityList onOpen={(city) => navigation.navigate('MetroMap', { city })} />
      </StationFinder>
    </Screen>
  );
}

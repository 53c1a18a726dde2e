import { useNavigation } from '@react-navigation/native';
import { CityList } from '@/components/metro/CityList';
import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import type { TabProps } from '../routes';

export function MetroScreen() {
  const navigation = useNavigation<TabProps<'Metro'>['navigation']>();
  const { t } = useWording();
  return (
    <Screen title={t('title_metro')} subtitle={t('metro_works_offline')}>
      <CityList onOpen={(city) => navigation.navigate('MetroMap', { city })} />
    </Screen>
  );
}

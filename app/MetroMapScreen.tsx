import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { CityList } from '@/components/metro/CityList';
import { cityName, findCityMap, mapDate } from '@/components/metro/cityMaps';
import { LegendSheet } from '@/components/metro/LegendSheet';
import { MapViewer } from '@/components/metro/MapViewer';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from './routes';

export function MetroMapScreen({ navigation, route }: ScreenProps<'MetroMap'>) {
  const { t } = useWording();
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const map = findCityMap(route.params.city);

  if (!map) {
    return (
      <Screen title={t('title_metro')} onBack={navigation.goBack}>
        <EmptyState icon={SearchX} title={t('not_found')} hint={t('metro_unknown_city')} />
        <CityList onOpen={(city) => navigation.setParams({ city })} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('metro_title', { city: cityName(map, t) })}
      subtitle={mapDate(map, t)}
      onBack={navigation.goBack}
      scroll={false}
    >
      <MapViewer key={map.cityId} map={map} onShowLegend={() => setIsLegendOpen(true)} />
      <LegendSheet map={map} visible={isLegendOpen} onClose={() => setIsLegendOpen(false)} />
    </Screen>
  );
}

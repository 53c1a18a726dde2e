import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { CityList } from '@/components/metro/CityList';
import { cityName, findCityMap, mapDate } from '@/components/metro/cityMaps';
import { EndPickers } from '@/components/metro/EndPickers';
import { LegendSheet } from '@/components/metro/LegendSheet';
import { MapViewer } from '@/components/metro/MapViewer';
import { selectionOn } from '@/components/metro/selection';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from './routes';

export function MetroMapScreen({ navigation, route }: ScreenProps<'MetroMap'>) {
  const { t } = useWording();
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const { city, from, to } = route.params;
  const map = findCityMap(city);
  const selection = useMemo(() => map && selectionOn(map, from, to), [map, from, to]);

  if (!map || !selection) {
    return (
      <Screen title={t('title_metro')} onBack={navigation.goBack}>
        <EmptyState icon={SearchX} title={t('not_found')} hint={t('metro_unknown_city')} />
        <CityList onOpen={(cityId) => navigation.setParams({ city: cityId })} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('metro_title', { city: cityName(map, t) })}
      subtitle={mapDate(map, t)}
      onBack={navigation.goBack}
      scroll={false}
      actions={
        from || to ? (
          <IconButton
            icon={X}
            label={t('metro_clear')}
            onPress={() => navigation.setParams({ from: undefined, to: undefined })}
          />
        ) : null
      }
    >
      <EndPickers
        map={map}
        from={selection.from}
        to={selection.to}
        onChange={navigation.setParams}
      />
      <MapViewer
        key={map.cityId}
        map={map}
        selection={selection}
        onShowLegend={() => setIsLegendOpen(true)}
      />
      <LegendSheet map={map} visible={isLegendOpen} onClose={() => setIsLegendOpen(false)} />
    </Screen>
  );
}

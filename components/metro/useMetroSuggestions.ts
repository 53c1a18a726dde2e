import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Choice, Suggestions } from '@/hooks/suggestions';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import { metroSearch } from '@/src/domain/metro/search';
import { stationsStore } from '@/src/stores/stations';
import { dotted } from '@/src/wording/ticketWording';
import { cityMaps, cityName, type CityMap } from './cityMaps';
import { linesOf, networkOf } from './cityNetworks';

const stationsIn = (maps: readonly CityMap[]) =>
  maps
    .flatMap((map) => [...networkOf(map).stations.values()].map((station) => ({ ...station, map })))
    .sort((a, b) => b.lineIds.length - a.lineIds.length);

/** The stations of one city, or else of all. Across cities, a choice's id is `city/station`. */
export function useMetroSuggestions(text: string, city?: CityMap): Suggestions {
  const { t } = useWording();
  const railwayName = useStationName();
  const lists = useStore(stationsStore);
  const stations = useMemo(() => stationsIn(city ? [city] : cityMaps), [city]);
  const search = useMemo(() => metroSearch(stations, lists), [stations, lists]);

  const choice = ({ id, name, lineIds, railwayCode, map }: (typeof stations)[number]): Choice => ({
    id: city ? id : `${map.cityId}/${id}`,
    title: name,
    badge: city ? null : cityName(map, t),
    note: dotted(
      ...linesOf(map, lineIds).map((line) => t(`metro_line_${line.id}`)),
      railwayCode && t('metro_for_railway', { station: railwayName(railwayCode) }),
    ),
  });

  if (text.trim() === '') {
    const atRailway = stations.filter(({ railwayCode }) => railwayCode);
    const changes = stations.filter(({ railwayCode, lineIds }) => !railwayCode && lineIds[1]);
    return {
      sections: [
        { title: t('metro_railway'), choices: atRailway.map(choice) },
        { title: t('metro_interchange'), choices: changes.map(choice) },
      ],
      whenEmpty: null,
    };
  }
  const choices = search(text).map(choice);
  return {
    sections: [{ choices }],
    best: choices[0],
    whenEmpty: { title: t('metro_no_station'), hint: t('metro_no_station_hint') },
  };
}

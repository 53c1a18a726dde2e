import { useMemo } from 'react';
import { useStore } from 'zustand';
import { stationCodeInput } from '@/src/domain/inputs';
import { stationIn, stationNameIn } from '@/src/domain/stations/catalogue';
import { aliasTyped, mainStationCodes, nearestMainStation } from '@/src/domain/stations/landmarks';
import { routeSearch, type RouteStop } from '@/src/domain/stations/routeSearch';
import { recentsStore } from '@/src/stores/recents';
import { searchStations } from '@/src/stores/stations';
import type { Choice, Suggestions } from './suggestions';
import { useDirectory } from './useDirectory';
import { useStationName } from './useStationName';
import { useWording } from './useWording';

const RECENT_COUNT = 5;
const MAIN_COUNT = 10;

/** With `among`, only those stops are offered. */
export function useStationSuggestions(text: string, among?: readonly RouteStop[]): Suggestions {
  const { t, km } = useWording();
  const nameOf = useStationName();
  const { recents } = useStore(recentsStore);
  const { lists } = useDirectory(!among);
  const searchRoute = useMemo(() => among && routeSearch(lists, among), [lists, among]);
  const isBlank = text.trim() === '';

  /** The note says why a station is offered, or else where it is: many share a name. */
  function choice(code: string, replyName?: string): Choice {
    const station = stationIn(lists, code);
    const title = nameOf(code, replyName);
    const englishName = stationNameIn(lists, code, 'en', replyName);
    const alias = station && aliasTyped(station, text);
    const near = station && !among && nearestMainStation(lists, station);
    const notes = [
      title !== englishName && englishName,
      alias && t('stations_matches', { name: alias }),
      near && t('stations_near', { distance: km(near.distanceKm), name: nameOf(near.code) }),
    ];
    return { id: code, title, note: notes.filter(Boolean).join(' · ') };
  }

  if (searchRoute) {
    const choices = searchRoute(text).map(({ code, name }) => choice(code, name));
    return {
      sections: [{ title: t('stations_on_route'), choices }],
      best: isBlank ? undefined : choices[0],
      whenEmpty: { title: t('stations_none_on_route'), hint: t('stations_none_on_route_hint') },
    };
  }

  if (isBlank) {
    const searched = recents.flatMap(({ params }) => [params.station, params.from, params.to]);
    const recent = [...new Set(searched)].flatMap((code) => code || []).slice(0, RECENT_COUNT);
    const main = mainStationCodes(lists, MAIN_COUNT).filter((code) => !recent.includes(code));
    return {
      sections: [
        { title: t('stations_recent'), choices: recent.map((code) => choice(code)) },
        { title: t('stations_main'), choices: main.map((code) => choice(code)) },
      ],
      whenEmpty: null,
    };
  }

  const found = searchStations(text).map(({ code }) => choice(code));
  // Stations open faster than lists learn of them. Capitals say that a code is meant.
  const code = text === text.toUpperCase() && stationCodeInput.safeParse(text).data;
  const unlisted =
    code && !stationIn(lists, code)
      ? [{ id: code, title: t('stations_use_code'), note: t('stations_code_unlisted') }]
      : [];
  const choices = [...found, ...unlisted];
  return {
    sections: [{ choices }],
    best: choices[0],
    whenEmpty: { title: t('stations_none'), hint: t('stations_none_hint') },
  };
}

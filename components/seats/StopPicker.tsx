import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { PickerRow, type PickerProps } from '@/components/shared/PickerRow';
import { SearchSheet, type PickerSheetProps } from '@/components/shared/SearchSheet';
import { StationPicker } from '@/components/shared/StationPicker';
import type { Suggestions } from '@/hooks/suggestions';
import { useStationName } from '@/hooks/useStationName';
import { useStationSuggestions } from '@/hooks/useStationSuggestions';
import { useWording } from '@/hooks/useWording';
import type { ScheduleStop } from '@/src/domain/records/schedule';

const OTHER_STATIONS_MAX = 4;

interface Route {
  stops: readonly ScheduleStop[];
  /** Those of the stops that fit this end of the journey. */
  fitting: readonly ScheduleStop[];
}

/** Lists the stops that fit. Any other station can be typed, and is shown under the reason. */
export function StopPicker({ route, value, ...row }: PickerProps & { route?: Route }) {
  const { t } = useWording();
  const nameOf = useStationName();
  if (!route) return <StationPicker {...row} value={value} />;
  const stop = route.stops.find(({ stationCode }) => stationCode === value);
  return (
    <PickerRow
      {...row}
      icon={MapPin}
      title={value ? `${nameOf(value, stop?.stationName)} · ${value}` : t('stations_choose')}
      renderSheet={(sheet) => <StopSheet {...sheet} {...route} />}
    />
  );
}

const choicesOf = ({ sections }: Suggestions) => sections.flatMap(({ choices }) => choices);
const isAmong = (stops: Route['stops'], code: string) =>
  stops.some(({ stationCode }) => stationCode === code);

function StopSheet({ stops, fitting, ...sheet }: PickerSheetProps & Route) {
  const { t } = useWording();
  const [text, setText] = useState('');
  const among = useMemo(
    () => stops.map((stop) => ({ code: stop.stationCode, name: stop.stationName })),
    [stops],
  );
  const onRoute = useStationSuggestions(text, among);
  const anywhere = useStationSuggestions(text);

  const usable = choicesOf(onRoute).filter(({ id }) => isAmong(fitting, id));
  const sections = [{ title: t('stations_on_route'), choices: usable }];
  const isTyped = text.trim() !== '';
  if (isTyped) {
    const otherWay = choicesOf(onRoute).filter((choice) => !usable.includes(choice));
    const offRoute = choicesOf(anywhere).filter(({ id }) => !isAmong(stops, id));
    sections.push(
      { title: t('seats_stops_other_way'), choices: otherWay },
      { title: t('seats_stops_off_route'), choices: offRoute.slice(0, OTHER_STATIONS_MAX) },
    );
  }

  return (
    <SearchSheet
      {...sheet}
      label={t('stations_search')}
      value={text}
      onChangeText={setText}
      suggestions={{
        sections,
        best: isTyped ? usable[0] : undefined,
        whenEmpty: onRoute.whenEmpty,
      }}
    />
  );
}

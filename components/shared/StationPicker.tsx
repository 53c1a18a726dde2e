import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useStationName } from '@/hooks/useStationName';
import { useStationSuggestions } from '@/hooks/useStationSuggestions';
import { useWording } from '@/hooks/useWording';
import type { RouteStop } from '@/src/domain/stations/routeSearch';
import { PickerRow, type PickerProps } from './PickerRow';
import { SearchSheet, type PickerSheetProps } from './SearchSheet';

interface Among {
  /** A train's stops, when only those can be chosen. */
  among?: readonly RouteStop[];
}

export function StationPicker({ value, among, ...row }: PickerProps & Among) {
  const { t } = useWording();
  const nameOf = useStationName();
  const stop = among?.find(({ code }) => code === value);
  return (
    <PickerRow
      {...row}
      icon={MapPin}
      title={
        value ? [...new Set([nameOf(value, stop?.name), value])].join(' · ') : t('stations_choose')
      }
      renderSheet={(sheet) => <StationSheet {...sheet} among={among?.length ? among : undefined} />}
    />
  );
}

export function StationSheet({ among, ...sheet }: PickerSheetProps & Among) {
  const { t } = useWording();
  const [text, setText] = useState('');
  return (
    <SearchSheet
      {...sheet}
      label={t('stations_search')}
      value={text}
      onChangeText={setText}
      // A route is short enough to read, and the keyboard would hide half of it.
      autoFocus={!among}
      suggestions={useStationSuggestions(text, among)}
    />
  );
}

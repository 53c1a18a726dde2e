import { StyleSheet } from 'react-native';
import type { PickerProps } from '@/components/shared/PickerRow';
import { StationPicker } from '@/components/shared/StationPicker';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import { stationsNamedInLink } from '@/src/stores/linkedStations';

const OFFERED_COUNT = 4;

/** Until a station is chosen, it offers those of the place that a link named. */
export function StationField({ linkedText, ...picker }: PickerProps & { linkedText?: string }) {
  const { t } = useWording();
  const nameOf = useStationName();
  const offered = picker.value ? [] : stationsNamedInLink(linkedText).slice(0, OFFERED_COUNT);
  return (
    <>
      <StationPicker {...picker} />
      {offered.length > 0 && (
        <Column gap="sm" style={styles.offer}>
          <Text variant="caption" tone="quiet">
            {t('trains_which_station', { place: linkedText ?? '' })}
          </Text>
          <Row wrap gap="xs">
            {offered.map(({ code }) => (
              <Chip key={code} label={nameOf(code)} onPress={() => picker.onChange(code)} />
            ))}
          </Row>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ offer: { paddingBottom: space.sm } });

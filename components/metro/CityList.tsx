import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { cardSurface } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { cityMaps, cityName } from './cityMaps';

export function CityList({ onOpen }: { onOpen: (cityId: string) => void }) {
  const styles = useStyles(makeStyles);
  const { t } = useWording();
  return cityMaps.map((map) => (
    <Tappable key={map.cityId} onPress={() => onOpen(map.cityId)} style={styles.card}>
      <Row>
        <Column fill gap="md">
          <Row wrap justify="space-between" align="baseline">
            <Text variant="heading">{cityName(map, t)}</Text>
            <Text variant="caption" tone="quiet">
              {t('metro_size', { lines: map.lines.length, stations: map.stationCount })}
            </Text>
          </Row>
          <Row gap="xs">
            {map.lines.map(({ id, colour }) => (
              <View key={id} style={[styles.line, { backgroundColor: colour }]} />
            ))}
          </Row>
        </Column>
        <Icon glyph={ChevronRight} size={18} />
      </Row>
    </Tappable>
  ));
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      ...cardSurface(palette),
      paddingHorizontal: space.lg,
      paddingTop: space.lg,
      paddingBottom: space.gutter,
    },
    line: { flex: 1, maxWidth: 20, height: 6, borderRadius: radius.round },
  });

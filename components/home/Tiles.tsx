import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Map from 'lucide-react-native/icons/map';
import { Platform, StyleSheet, View } from 'react-native';
import { cardSurface } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { SEARCH_SCREENS } from './searchScreens';

const { live, pnr, trains, seats, board } = SEARCH_SCREENS;
const MAIN = [live, pnr, { screen: 'Alarm', titleKey: 'title_alarm', icon: AlarmClock }] as const;
const OTHERS = [
  trains,
  seats,
  board,
  { screen: 'Metro', titleKey: 'title_metro', icon: Map },
] as const;

/** A tile is never narrower than its label, so large text wraps the row and splits no word. */
const onTwoLines = (label: string) =>
  Platform.OS === 'web' ? label : label.replace(/ (?=\S+$)/, '\n');

type Tile = (typeof MAIN | typeof OTHERS)[number];

export function Tiles({ onOpen }: { onOpen: (screen: Tile['screen']) => void }) {
  const styles = useStyles(makeStyles);
  const { t } = useWording();

  const row = (tiles: readonly Tile[], isMain: boolean) => (
    <Row wrap align="stretch">
      {tiles.map(({ screen, titleKey, icon }) => (
        <Tappable key={screen} testID="tile" onPress={() => onOpen(screen)} style={styles.tile}>
          {isMain ? (
            <IconTile icon={icon} fill="text" />
          ) : (
            <View style={styles.well}>
              <Icon glyph={icon} size={18} />
            </View>
          )}
          <Text
            variant={isMain ? 'label' : 'caption'}
            weight="semibold"
            align="center"
            style={isMain ? styles.mainLabel : styles.otherLabel}
          >
            {isMain ? t(titleKey) : onTwoLines(t(titleKey))}
          </Text>
        </Tappable>
      ))}
    </Row>
  );

  return (
    <Column gap="sm">
      {row(MAIN, true)}
      {row(OTHERS, false)}
    </Column>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    tile: {
      ...cardSurface(palette),
      flexGrow: 1,
      alignItems: 'center',
      gap: space.xs,
      paddingHorizontal: 2,
      paddingVertical: 10,
      borderRadius: 20,
    },
    // Wider than any label at its usual size, which keeps a row's tiles equal. It fits 320 px.
    mainLabel: { minWidth: 81 },
    // A browser wraps it by itself, so that the page's text holds the whole name.
    otherLabel: { minWidth: 57, ...Platform.select<object>({ web: { width: 'min-content' } }) },
    well: { padding: 9, borderRadius: radius.md, backgroundColor: palette.well },
  });

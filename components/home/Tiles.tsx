import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Map from 'lucide-react-native/icons/map';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { cardSurface } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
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

/** The narrowest a tile gets. It grows with the text, so that large text wraps the rows. */
const TILE_MIN_PX = 60;

type Tile = (typeof MAIN | typeof OTHERS)[number];

export function Tiles({ onOpen }: { onOpen: (screen: Tile['screen']) => void }) {
  const styles = useStyles(makeStyles);
  const { t } = useWording();
  const flexBasis = TILE_MIN_PX * useWindowDimensions().fontScale;

  const row = (tiles: readonly Tile[], isMain: boolean) => (
    <Row wrap align="stretch">
      {tiles.map(({ screen, titleKey, icon }) => (
        <Tappable
          key={screen}
          testID="tile"
          onPress={() => onOpen(screen)}
          style={[styles.tile, { flexBasis }]}
        >
          {isMain ? <IconTile icon={icon} fill="text" /> : <Icon glyph={icon} size={22} />}
          <Text variant={isMain ? 'label' : 'caption'} weight="semibold" align="center">
            {t(titleKey)}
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
      gap: 6,
      paddingHorizontal: space.xs,
      paddingVertical: space.md,
    },
  });

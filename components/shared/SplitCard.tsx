import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { cardSurface } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { HERO_GRADIENT, heroPalette, type Palette } from '@/constants/colors';
import { size, space } from '@/constants/spacing';
import { PaletteContext, usePalette } from '@/hooks/usePalette';
import { useStyles } from '@/hooks/useStyles';
import { settingsStore } from '@/src/stores/settings';

/** The panel's text grows less, so that the rest of the card keeps its room. */
export const PANEL_TEXT = { maxFontSizeMultiplier: 1.3, numberOfLines: 1 } as const;
const PANEL_WIDTH = { clock24: 84, clock12: 102 };
/** With larger text or less room, the panel is a band across the top. */
const SIDE_BY_SIDE_MIN_WIDTH = 290;

interface Props {
  /** The panel's three lines. */
  caption: string;
  time: string;
  foot?: ReactNode;
  /** For a train that can no longer be caught: a pale panel, and with `struck` no time either. */
  look?: 'dark' | 'pale' | 'struck';
  /** Makes the panel a button of its own. */
  panelAction?: { label: string; onPress: () => void };
  onPress: () => void;
  testID: string;
  children: ReactNode;
}

/** A row of a list of trains: its time on a dark panel, and the rest beside it. */
export function SplitCard({
  caption,
  time,
  foot,
  look = 'dark',
  panelAction,
  onPress,
  testID,
  children,
}: Props) {
  const styles = useStyles(makeStyles);
  const palette = usePalette();
  const clock24 = useStore(settingsStore, (settings) => settings.clock24);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = Math.min(width, size.column) / fontScale < SIDE_BY_SIDE_MIN_WIDTH;
  const cardStyle = [styles.card, !isStacked && styles.sideBySide];
  const bodyStyle = [styles.body, !isStacked && styles.rest];
  const panelStyle = [
    styles.panel,
    look !== 'dark' && styles.pale,
    isStacked
      ? styles.band
      : { minWidth: PANEL_WIDTH[clock24 ? 'clock24' : 'clock12'] * fontScale },
  ];
  const panel = (
    <PaletteContext value={look === 'dark' ? heroPalette : palette}>
      <Text {...PANEL_TEXT} variant="caption" weight="semibold" tone="quiet" tabular>
        {caption}
      </Text>
      <Text
        {...PANEL_TEXT}
        variant={clock24 ? 'title' : 'heading'}
        weight="bold"
        tone={look === 'dark' ? 'text' : 'quiet'}
        tabular
        style={look === 'struck' && styles.struck}
      >
        {time}
      </Text>
      {foot}
    </PaletteContext>
  );

  return panelAction ? (
    <View testID={testID} style={cardStyle}>
      <Tappable aria-label={panelAction.label} onPress={panelAction.onPress} style={panelStyle}>
        {panel}
      </Tappable>
      <Tappable onPress={onPress} style={bodyStyle}>
        {children}
      </Tappable>
    </View>
  ) : (
    <Tappable testID={testID} onPress={onPress} style={cardStyle}>
      <View style={panelStyle}>{panel}</View>
      <View style={bodyStyle}>{children}</View>
    </Tappable>
  );
}

/** One line, so that a card keeps its height when the provider's name replaces the timetable's. */
export function CardTitle({ children }: { children: string }) {
  return (
    <Text variant="label" numberOfLines={useWindowDimensions().fontScale > 1 ? 2 : 1}>
      {children}
    </Text>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      ...cardSurface(palette),
      overflow: 'hidden',
      marginBottom: space.sm,
    },
    sideBySide: { flexDirection: 'row' },
    rest: { flex: 1 },
    band: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingRight: space.md,
    },
    panel: {
      justifyContent: 'center',
      paddingVertical: space.xs,
      paddingLeft: space.md,
      paddingRight: space.xs,
      backgroundColor: HERO_GRADIENT[0],
    },
    pale: { backgroundColor: palette.page },
    struck: { textDecorationLine: 'line-through' },
    body: {
      justifyContent: 'center',
      paddingVertical: 7,
      paddingLeft: space.sm,
      paddingRight: space.md,
    },
  });

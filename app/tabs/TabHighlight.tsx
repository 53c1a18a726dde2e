import { createElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { useStyles } from '@/hooks/useStyles';
import { useLaterParts } from '../useLaterParts';
import { TABS } from './tabList';

const TAB_PERCENT = 100 / TABS.length;

/** A plain view until it first has to move, which keeps Reanimated out of start-up. */
export function TabHighlight({ activeIndex }: { activeIndex: number }) {
  const styles = useStyles(makeStyles);
  const { parts } = useLaterParts();
  const [firstIndex] = useState(activeIndex);
  const [hasMoved, setHasMoved] = useState(false);
  if (!hasMoved && activeIndex !== firstIndex) setHasMoved(true);

  const style = [styles.highlight, { left: `${firstIndex * TAB_PERCENT}%` as const }];
  return hasMoved && parts ? (
    createElement(parts.SlidingView(), { widthsAcross: activeIndex - firstIndex, style })
  ) : (
    <View style={style} />
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    highlight: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: `${TAB_PERCENT}%`,
      borderRadius: radius.tabBar,
      backgroundColor: palette.well,
    },
  });

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { cardSurface } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { springs } from '@/constants/motion';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { TABS } from './tabList';

export function TabBar({ state: { index: activeIndex }, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(makeStyles);
  const { t } = useWording();
  const [tabWidth, setTabWidth] = useState(0);
  const place = useDerivedValue(() => withSpring(activeIndex, springs.highlight));
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: place.get() * tabWidth }] }));

  return (
    <View role="navigation" style={[styles.bar, { bottom: insets.bottom + space.md }]}>
      <View
        role="tablist"
        style={styles.tabs}
        onLayout={({ nativeEvent }) => setTabWidth(nativeEvent.layout.width / TABS.length)}
      >
        <Animated.View style={[styles.highlight, { width: tabWidth }, sliding]} />
        {TABS.map(({ name, titleKey, icon }, index) => {
          const tone = index === activeIndex ? 'text' : 'quiet';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={index === activeIndex}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon glyph={icon} size={18} tone={tone} />
              <Text
                variant="caption"
                weight="semibold"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {t(titleKey)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      ...cardSurface(palette),
      position: 'absolute',
      left: space.lg,
      right: space.lg,
      padding: 5,
      borderRadius: radius.tabBar,
    },
    tabs: { flexDirection: 'row' },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 50 },
    highlight: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      borderRadius: radius.tabBar,
      backgroundColor: palette.well,
    },
  });

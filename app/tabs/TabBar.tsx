import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { cardSurface } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { TabHighlight } from './TabHighlight';
import { TABS } from './tabList';

export function TabBar({ state: { index: activeIndex }, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(makeStyles);
  const { t } = useWording();

  return (
    <View role="navigation" style={[styles.bar, { bottom: insets.bottom + space.md }]}>
      <View role="tablist" style={styles.tabs}>
        <TabHighlight activeIndex={activeIndex} />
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
  });

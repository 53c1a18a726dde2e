import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Palette } from '@/constants/colors';
import { size, space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { useStyles } from '@/hooks/useStyles';
import { Column, Row } from './Layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface Props extends ScreenHeaderProps {
  children?: ReactNode;
  /** The main actions, as `fill` buttons. They stay in thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** False when the screen brings its own list or canvas, and its own gutters. */
  scroll?: boolean;
  scrollProps?: ScrollViewProps & { ref?: Ref<ScrollView> };
  pullToRefresh?: { isRefreshing: boolean; refresh: () => void };
}

export function Screen({
  children,
  footer,
  scroll = true,
  scrollProps,
  pullToRefresh,
  ...header
}: Props) {
  const styles = useStyles(makeStyles);
  const insets = useSafeAreaInsets();
  const paddingBottom =
    (header.onBack ? space.lg : size.footClearance) + (footer ? 0 : insets.bottom);

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScreenHeader {...header} />
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            pullToRefresh && (
              <RefreshControl
                refreshing={pullToRefresh.isRefreshing}
                onRefresh={pullToRefresh.refresh}
              />
            )
          }
          {...scrollProps}
          contentContainerStyle={[
            styles.content,
            { paddingBottom },
            scrollProps?.contentContainerStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <Column fill>{children}</Column>
      )}
      {!header.onBack && <TabBarFade />}
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>
          <Row wrap align="stretch">
            {footer}
          </Row>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** Content fades out behind the floating tab bar, instead of showing around it. */
function TabBarFade() {
  const { page } = usePalette();
  const height = size.footClearance + useSafeAreaInsets().bottom;
  return (
    <LinearGradient
      colors={[`${page}00`, page, page]}
      style={[useStyles(makeStyles).fade, { height }]}
    />
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.page },
    content: { paddingHorizontal: space.gutter, gap: space.md },
    fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
    footer: {
      paddingHorizontal: space.gutter,
      paddingTop: space.md,
      borderTopWidth: 1,
      borderTopColor: palette.line,
    },
  });

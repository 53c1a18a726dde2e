import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { heroPalette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { size, space } from '@/constants/spacing';
import { PaletteContext } from '@/hooks/usePalette';
import { hideToast, toastStore } from '@/src/stores/toast';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const READING_MS = 4_000;
const ACTING_MS = 12_000;

export function ToastHost() {
  const { toast } = useStore(toastStore);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => hideToast(toast), toast.action ? ACTING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <PaletteContext value={heroPalette}>
      <Row
        role="alert"
        testID="toast"
        wrap
        justify="flex-end"
        style={[styles.toast, { bottom: insets.bottom + size.footClearance }]}
      >
        <Text variant="label" weight="regular" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Tappable
            style={styles.action}
            onPress={() => {
              hideToast(toast);
              action.onPress();
            }}
          >
            <Text variant="label" tone="good">
              {action.label}
            </Text>
          </Tappable>
        )}
      </Row>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    rowGap: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
    backgroundColor: heroPalette.card,
    boxShadow: heroPalette.shadow,
  },
  message: { flexGrow: 1, flexBasis: 140, paddingVertical: space.md },
  action: { justifyContent: 'center', alignItems: 'flex-end' },
});

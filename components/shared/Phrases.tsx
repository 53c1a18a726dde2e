import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/spacing';

/** Short texts on one line. Where room is short it breaks between them, and not inside one. */
export function Phrases({ isSpread, children }: { isSpread?: boolean; children: ReactNode }) {
  return <View style={[styles.line, isSpread && styles.spread]}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    maxWidth: '100%',
  },
  spread: { justifyContent: 'space-between' },
});

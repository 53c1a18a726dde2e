import { StyleSheet } from 'react-native';
import { space } from '@/constants/spacing';
import { useWording } from '@/hooks/useWording';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  const { isLatin } = useWording();
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="caption"
      weight="semibold"
      tone="quiet"
      style={[styles.title, isLatin && styles.capitals]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.xs },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.9 },
});

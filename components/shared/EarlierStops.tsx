import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { useWording } from '@/hooks/useWording';

/** Unfolds the stops at the start of a list. */
export function EarlierStops({ count, onPress }: { count: number; onPress: () => void }) {
  return (
    <Tappable onPress={onPress} style={styles.link}>
      <Icon glyph={ChevronsUpDown} size={16} />
      <Text variant="caption" weight="semibold">
        {useWording().t('run_earlier_stops', { count })}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

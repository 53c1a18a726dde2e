import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/spacing';
import { useWording } from '@/hooks/useWording';

export function RemoveButton({ name, onPress }: { name: string; onPress: () => void }) {
  const label = useWording().t('home_remove', { name });
  return <IconButton icon={X} variant="bare" label={label} onPress={onPress} style={styles.edge} />;
}

const styles = StyleSheet.create({ edge: { marginLeft: -space.xs, marginRight: -space.md } });

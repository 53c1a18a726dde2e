import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { Status } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  status?: Status;
  icon?: LucideIcon;
}

export function Badge({ label, status = 'neutral', icon }: Props) {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: usePalette().status[status].fill }]}>
      {icon && <Icon glyph={icon} size={14} tone={status} />}
      <Text variant="caption" weight="semibold" tone={status}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
});

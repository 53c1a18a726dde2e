import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/spacing';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} />
      <Column gap="xs" role="status" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {hint ? (
          <Text variant="label" weight="regular" tone="quiet" align="center">
            {hint}
          </Text>
        ) : null}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xl },
  words: { alignSelf: 'stretch' },
});

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { space } from '@/constants/spacing';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron that a tappable row has. It drops below the text when room is short. */
  trailing?: ReactNode;
  /** A control of its own beside the row, such as Remove. */
  action?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  onPress,
  ...rest
}: Props) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} /> : leading}
      <Row fill wrap style={styles.body}>
        <Column style={styles.text}>
          <Text variant="label">{title}</Text>
          {subtitle ? (
            <Text variant="caption" tone="quiet">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
      {onPress && trailing === undefined && !action && <Icon glyph={ChevronRight} size={18} />}
    </>
  );
  return (
    <Row gap="xs">
      {onPress ? (
        <Tappable {...rest} onPress={onPress} style={styles.row}>
          {content}
        </Tappable>
      ) : (
        <View {...rest} style={styles.row}>
          {content}
        </View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  body: { rowGap: space.xs },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});

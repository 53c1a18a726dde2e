import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Status } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  detail?: string;
  status?: Status;
  /** For one that sits above a screen's answer, which large text must not push out of view. */
  maxFontSizeMultiplier?: number;
  /** Below the text, such as a button that puts it right. */
  children?: ReactNode;
}

export function Notice({ icon, title, detail, status = 'neutral', children, ...scaling }: Props) {
  return (
    <Column
      role="status"
      gap="sm"
      style={[styles.notice, { backgroundColor: usePalette().status[status].fill }]}
    >
      <Row>
        <Icon glyph={icon} size={16} tone={status} />
        <Row fill wrap style={styles.words}>
          <Text {...scaling} variant="caption" weight="semibold" tone={status}>
            {title}
          </Text>
          {detail ? (
            <Text {...scaling} variant="caption" tone={status}>
              {detail}
            </Text>
          ) : null}
        </Row>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.md },
  words: { rowGap: 0 },
});

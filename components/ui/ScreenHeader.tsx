import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '@/constants/spacing';
import { useWording } from '@/hooks/useWording';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A pushed screen has one; a tab has none, and a larger title. */
  onBack?: () => void;
  /** Before a tab's title, such as the logo. */
  leading?: ReactNode;
  /** Icon buttons. */
  actions?: ReactNode;
}

/** The header never scrolls away, so its text grows less than the rest. */
const HEADER_TEXT = { maxFontSizeMultiplier: 1.4, numberOfLines: 2 };

export function ScreenHeader({ title, subtitle, onBack, leading, actions }: ScreenHeaderProps) {
  const { t } = useWording();
  return (
    <Row style={styles.header}>
      {onBack ? <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} /> : leading}
      <Column fill style={Boolean(onBack ?? leading) && styles.indent}>
        <Text
          {...HEADER_TEXT}
          role="heading"
          variant={onBack ? 'body' : 'title'}
          weight={onBack ? 'semibold' : 'bold'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text {...HEADER_TEXT} variant="caption" tone="quiet">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.touch + 2 * space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  indent: { marginLeft: space.xs },
});

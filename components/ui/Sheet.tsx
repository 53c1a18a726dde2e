import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { size, space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { takeBrowserBack } from '@/src/device/browserBack';
import { ignoringStrayTaps } from './doubleTap';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { RisingView } from './RisingView';
import { SystemTheme } from './SystemTheme';
import { Text } from './Text';

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Full height, so that a list of search results does not make it jump. */
  tall?: boolean;
  /** Stays above the scrolling content, such as a search field. */
  header?: ReactNode;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The title never scrolls away, so its text grows less than the rest. */
const TITLE_TEXT = { maxFontSizeMultiplier: 1.4 };

export function Sheet({ visible, ...panel }: Props) {
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={panel.onClose}
    >
      <SystemTheme>
        <Panel {...panel} />
      </SystemTheme>
    </Modal>
  );
}

function Panel({
  onClose,
  title,
  subtitle,
  tall,
  header,
  footer,
  children,
}: Omit<Props, 'visible'>) {
  const styles = useStyles(makeStyles);
  const { t } = useWording();
  const insets = useSafeAreaInsets();
  const close = useEffectEvent(onClose);
  useEffect(() => takeBrowserBack(() => close()), []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={ignoringStrayTaps(onClose)}
        style={StyleSheet.absoluteFill}
      />
      <RisingView
        style={[styles.panel, tall && styles.tall, { paddingBottom: insets.bottom + space.lg }]}
      >
        <Row style={styles.inset}>
          <Column fill>
            <Text {...TITLE_TEXT} role="heading" variant="heading">
              {title}
            </Text>
            {subtitle ? (
              <Text {...TITLE_TEXT} variant="caption" tone="quiet">
                {subtitle}
              </Text>
            ) : null}
          </Column>
          <IconButton icon={X} label={t('close')} onPress={onClose} />
        </Row>
        {header && <Column style={styles.inset}>{header}</Column>}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.inset, styles.content]}
        >
          {children}
        </ScrollView>
        {footer && (
          <Column gap="sm" style={styles.inset}>
            {footer}
          </Column>
        )}
      </RisingView>
    </KeyboardAvoidingView>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      justifyContent: 'flex-end',
      alignItems: 'center',
      overflow: 'hidden',
      backgroundColor: palette.scrim,
    },
    panel: {
      width: '100%',
      maxWidth: size.column,
      flexShrink: 1,
      gap: space.md,
      paddingTop: space.gutter,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: palette.card,
    },
    tall: { flexGrow: 1 },
    inset: { paddingHorizontal: space.gutter },
    content: { gap: space.md },
  });

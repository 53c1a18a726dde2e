import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { size, space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { fontStyle, Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** For a search box, whose placeholder says it all. Screen readers still get the label. */
  hideLabel?: boolean;
  icon?: LucideIcon;
  error?: string;
  /** Shown inside the field while it is empty, such as a Paste button. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  icon,
  error,
  accessory,
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const styles = useStyles(makeStyles);
  const palette = usePalette();
  const { t } = useWording();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <Row style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon glyph={icon} size={18} tone="quiet" />}
        <TextInput
          aria-label={label}
          autoComplete="off"
          autoCorrect={false}
          placeholderTextColor={palette.quiet}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, fontStyle(input.value || (input.placeholder ?? ''), 'body')]}
        />
        {input.value ? (
          <IconButton
            icon={X}
            label={t('clear_text')}
            variant="bare"
            onPress={() => input.onChangeText('')}
          />
        ) : (
          accessory
        )}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    box: {
      paddingLeft: space.lg,
      paddingRight: space.xs,
      borderRadius: radius.hero,
      borderWidth: 1.5,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    focused: { borderColor: palette.text },
    invalid: { borderColor: palette.status.bad.ink },
    // The box's border shows the focus.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: size.control + 2,
      color: palette.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
  });

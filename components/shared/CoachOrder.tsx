import TrainFront from 'lucide-react-native/icons/train-front';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { isTextKey } from '@/constants/i18n';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { ENGINE } from '@/src/domain/records/schedule';

interface Props {
  /** From the engine back. */
  coaches: readonly string[];
  highlighted?: readonly string[];
}

export function CoachOrder({ coaches, highlighted = [] }: Props) {
  const styles = useStyles(makeStyles);
  const { t } = useWording();
  const spoken = coaches.map((coach) => (coach === ENGINE ? t('coach_engine') : coach)).join(', ');
  const meanings = [...new Set(coaches)].flatMap((coach) => {
    const key = `coach_kind_${coach.toLowerCase()}`;
    return isTextKey(key) ? `${coach}: ${t(key)}` : [];
  });
  return (
    <Column gap="sm">
      <Row wrap gap="xs" accessible role="img" aria-label={`${t('coach_order')}: ${spoken}`}>
        {coaches.map((coach, place) => {
          const isHighlighted = highlighted.includes(coach);
          return (
            <View
              key={place}
              style={[
                styles.coach,
                coach === ENGINE && styles.engine,
                isHighlighted && styles.highlighted,
              ]}
            >
              {coach === ENGINE ? (
                <Icon glyph={TrainFront} size={16} tone="inverse" />
              ) : (
                <Text
                  variant="caption"
                  weight="semibold"
                  tone={isHighlighted ? 'onAccent' : 'quiet'}
                >
                  {coach}
                </Text>
              )}
            </View>
          );
        })}
      </Row>
      {meanings.length > 0 && (
        <Text variant="caption" tone="quiet">
          {meanings.join('\n')}
        </Text>
      )}
    </Column>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    coach: {
      minWidth: 36,
      minHeight: 28,
      paddingHorizontal: space.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.sm,
      backgroundColor: palette.well,
    },
    engine: { backgroundColor: palette.text, borderTopLeftRadius: radius.lg },
    highlighted: { backgroundColor: palette.accent },
  });

import TrainFront from 'lucide-react-native/icons/train-front';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { ENGINE } from '@/src/domain/records/schedule';

interface Props {
  coaches: readonly string[];
  mine: readonly string[];
}

/** The whole train in one line, engine on the left. The words beside it carry the meaning. */
export function CoachLine({ coaches, mine }: Props) {
  const styles = useStyles(makeStyles);
  const { t } = useWording();
  const drawn =
    coaches[0] !== ENGINE && coaches.at(-1) === ENGINE ? [...coaches].reverse() : coaches;
  return (
    <Column aria-hidden gap="xs" testID="coach-line">
      <View style={styles.train}>
        {drawn.map((coach, place) =>
          coach === ENGINE ? (
            <View key={place} style={[styles.labelled, styles.engine]}>
              <Icon glyph={TrainFront} size={14} tone="inverse" />
            </View>
          ) : mine.includes(coach) ? (
            <View key={place} style={[styles.labelled, styles.mine]}>
              <Text variant="caption" weight="bold" tone="onAccent" maxFontSizeMultiplier={1.3}>
                {coach}
              </Text>
            </View>
          ) : (
            <View key={place} style={styles.coach} />
          ),
        )}
      </View>
      {drawn[0] === ENGINE && (
        <Row justify="space-between">
          <Text variant="caption" tone="quiet">
            {t('coach_engine')}
          </Text>
          <Text variant="caption" tone="quiet">
            {t('coach_rear_end')}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    train: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: 2,
      paddingBottom: 2,
      borderBottomWidth: 2,
      borderBottomColor: palette.quiet,
    },
    coach: { flex: 1, height: 20, borderRadius: 3, backgroundColor: palette.quiet, opacity: 0.3 },
    labelled: { paddingHorizontal: space.xs, justifyContent: 'center', borderRadius: 4 },
    engine: {
      height: 24,
      paddingLeft: space.sm,
      borderTopLeftRadius: radius.lg,
      backgroundColor: palette.text,
    },
    mine: { minHeight: 28, backgroundColor: palette.accent },
  });

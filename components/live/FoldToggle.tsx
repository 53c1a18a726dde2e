import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import type { StopRow } from '@/src/domain/live/timeline';
import { TIME_TEXT, TimelineLine } from './TimelineLine';

interface Props {
  row: StopRow;
  stationName: string;
  onPress: () => void;
}

/** Sits on the track below a halt, over its row, and counts the places passed before the next. */
export function FoldToggle({ row: { passingCount, isUnfolded }, stationName, onPress }: Props) {
  const styles = useStyles(makeStyles);
  const { t } = useWording();
  const toggle = (
    <Tappable
      aria-label={t('live_passing_places', { station: stationName, count: passingCount })}
      aria-expanded={isUnfolded}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Text {...TIME_TEXT} variant="caption" tone="quiet" align="center">
          {passingCount}
        </Text>
        <Icon glyph={isUnfolded ? ChevronUp : ChevronDown} size={12} tone="quiet" />
      </View>
    </Tappable>
  );
  return (
    <View style={styles.overlay}>
      <TimelineLine rail={toggle} />
    </View>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
    target: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 9 },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 6,
      paddingRight: 3,
      borderRadius: radius.round,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
  });

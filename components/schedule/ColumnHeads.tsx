import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import type { TextKey } from '@/constants/i18n';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { TableLine, tableSlice } from './TableLine';

export function ColumnHeads() {
  const styles = useStyles(makeStyles);
  const { t } = useWording();
  const head = (key: TextKey) => (
    <Text variant="caption" weight="semibold" tone="quiet">
      {t(key)}
    </Text>
  );
  return (
    <View style={styles.backdrop}>
      <View style={styles.heads}>
        <TableLine
          words={head('schedule_station')}
          arrival={head('schedule_arrives')}
          departure={head('schedule_departs')}
        />
      </View>
    </View>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    // Hides the rows that pass behind the round corners.
    backdrop: { backgroundColor: palette.page },
    heads: {
      ...tableSlice(palette),
      paddingTop: space.md,
      paddingBottom: space.sm,
      borderTopWidth: 1,
      borderTopLeftRadius: radius.xl,
      borderTopRightRadius: radius.xl,
    },
  });

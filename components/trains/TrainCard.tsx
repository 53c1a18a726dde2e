import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TrainOutline } from '@/components/shared/TrainOutline';
import { cardSurface } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import type { Palette } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';
import type { TrainSummary } from '@/src/domain/records/train';

interface Props {
  train: TrainSummary;
  /** The stations searched for. */
  from: string;
  to: string;
  showsClasses: boolean;
  onOpen: (train: TrainSummary) => void;
}

export const TrainCard = memo(function TrainCard({ train, showsClasses, onOpen, ...asked }: Props) {
  const styles = useStyles(makeStyles);
  return (
    <Tappable testID="train" onPress={() => onOpen(train)} style={styles.card}>
      <TrainOutline train={train} asked={asked} showsClasses={showsClasses} />
    </Tappable>
  );
});

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      ...cardSurface(palette),
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
      marginBottom: space.sm,
    },
  });

import { StyleSheet } from 'react-native';
import { cardSurface } from '@/components/ui/Card';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';

/** A row of an `AnswerList` that opens something. */
export function AnswerCard(props: Omit<TappableProps, 'style'>) {
  return <Tappable {...props} style={[useStyles(cardSurface), styles.spacing]} />;
}

const styles = StyleSheet.create({
  spacing: {
    gap: space.sm,
    marginBottom: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
});

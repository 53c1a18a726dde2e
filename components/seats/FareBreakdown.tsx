import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';
import type { Fare } from '@/src/domain/records/seats';
import { fareFigure } from './seatWording';

interface Props {
  fare: Fare | undefined;
  isApproximate: boolean;
  /** This date's own fare is on its way. */
  isChecking: boolean;
}

export function FareBreakdown({ fare, isApproximate, isChecking }: Props) {
  const wording = useWording();
  const palette = usePalette();
  const { t, rupees } = wording;
  const caveat = fare
    ? isApproximate && t('seats_fare_quoted_for', { date: wording.date(fare.date) })
    : t('seats_fare_unknown');

  return (
    <Column gap="sm">
      <SectionTitle>{t('seats_fare')}</SectionTitle>
      {fare?.parts.map(({ kind, amountInr }) => (
        <Row key={kind} accessible justify="space-between">
          <Text variant="label" weight="regular" tone="quiet">
            {t(`seats_fare_${kind}`)}
          </Text>
          <Text variant="label" weight="regular" tabular style={styles.amount}>
            {amountInr < 0 ? `−${rupees(-amountInr)}` : rupees(amountInr)}
          </Text>
        </Row>
      ))}
      {fare && (
        <Row
          accessible
          justify="space-between"
          style={[styles.total, { borderColor: palette.line }]}
        >
          <Text weight="semibold">{t('seats_fare_total')}</Text>
          <Text variant="heading" weight="bold" tabular style={styles.amount}>
            {fareFigure(wording, { fareInr: fare.totalInr, isFareApproximate: isApproximate })}
          </Text>
        </Row>
      )}
      {caveat && (
        <Text variant="caption" tone="quiet" aria-live="polite">
          {isChecking ? t('seats_fare_checking') : caveat}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
  total: { borderTopWidth: 1, paddingTop: space.sm },
});

import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { hasGaps, unloadedClasses } from '@/src/domain/seats/grid';
import type { SeatGridResult } from './useSeatGrid';

/** Says what the earliest and the cheapest seat were chosen without. */
export function GridGaps({ result: { data, willRetry } }: { result: SeatGridResult }) {
  const { t } = useWording();
  if (!data || !hasGaps(data)) return null;
  const classes = unloadedClasses(data).join(', ');
  return (
    <Text role="status" variant="caption" tone="warning" align="center">
      {classes ? t('seats_not_counted', { classes }) : t('seats_fares_missing')}
      {willRetry && ` ${t('seats_trying_again')}`}
    </Text>
  );
}

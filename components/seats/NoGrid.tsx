import Hourglass from 'lucide-react-native/icons/hourglass';
import { NoAnswer } from '@/components/shared/NoAnswer';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWording } from '@/hooks/useWording';
import type { SeatGridResult } from './useSeatGrid';

const ROW_HEIGHTS = [82, 82, 82, 82];

export function NoGrid({ result }: { result: SeatGridResult }) {
  const { t } = useWording();
  return result.isMending ? (
    <EmptyState icon={Hourglass} title={t('seats_busy')} hint={t('seats_busy_hint')} />
  ) : (
    <NoAnswer result={result} skeletonHeights={ROW_HEIGHTS} />
  );
}

import Hourglass from 'lucide-react-native/icons/hourglass';
import { NoAnswer } from '@/components/shared/NoAnswer';
import { EmptyState } from '@/components/ui/EmptyState';
import type { RailResult } from '@/hooks/useRailQuery';
import { useWording } from '@/hooks/useWording';

const ROW_HEIGHTS = [82, 82, 82, 82];
const OUT_OF_CALLS_CODES = ['TOO_MANY_REQUESTS', 'BUDGET_SPENT'];

export function NoGrid({ result }: { result: RailResult<unknown> & { willRetry: boolean } }) {
  const { t } = useWording();
  const isOutOfCalls = OUT_OF_CALLS_CODES.includes(result.error?.details.code ?? '');
  return result.willRetry ? (
    <EmptyState
      icon={Hourglass}
      title={t(isOutOfCalls ? 'seats_busy' : 'seats_no_reply')}
      hint={t('seats_busy_hint')}
    />
  ) : (
    <NoAnswer result={result} skeletonHeights={ROW_HEIGHTS} />
  );
}

import { Badge } from '@/components/ui/Badge';
import { useWording } from '@/hooks/useWording';
import { chanceBand, chancePercent } from '@/src/domain/waitlist';

const STATUS_BY_BAND = { high: 'good', medium: 'warning', low: 'bad' } as const;

export function ChanceBadge({ probability }: { probability: number }) {
  const band = chanceBand(probability);
  const label = useWording().t(`pnr_chance_${band}`, { percent: chancePercent(probability) });
  return <Badge label={label} status={STATUS_BY_BAND[band]} />;
}

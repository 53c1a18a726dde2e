import { Badge } from '@/components/ui/Badge';
import type { Status } from '@/constants/colors';
import { useWording } from '@/hooks/useWording';
import { delayBand, type DelayBand } from '@/src/domain/delay';

const STATUS_BY_BAND: Record<DelayBand, Status> = {
  unknown: 'neutral',
  onTime: 'good',
  late: 'warning',
  veryLate: 'bad',
};

export const delayStatus = (delayMin: number | null) => STATUS_BY_BAND[delayBand(delayMin)];

export function DelayBadge({ delayMin }: { delayMin: number | null }) {
  return <Badge label={useWording().delay(delayMin)} status={delayStatus(delayMin)} />;
}

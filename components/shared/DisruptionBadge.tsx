import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Split from 'lucide-react-native/icons/split';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Badge } from '@/components/ui/Badge';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import { trueNowMs } from '@/src/device/clock';
import type { Disruption } from '@/src/domain/run/disruption';
import type { Ends } from '@/src/domain/run/journey';
import { disruptionWords } from '@/src/wording/disruption';

const ICONS: Record<Disruption['kind'], LucideIcon> = {
  cancelled: Ban,
  partlyCancelled: TriangleAlert,
  diverted: Split,
  rescheduled: Clock,
};

export interface DisruptionProps {
  disruption: Disruption | null;
  ends?: Ends;
}

export function useDisruptionLook({ disruption, ends = {} }: DisruptionProps) {
  const wording = useWording();
  const stationName = useStationName();
  if (!disruption) return null;
  const context = { wording, stationName, nowMs: trueNowMs() };
  const { isGrave, ...words } = disruptionWords(disruption, ends, context);
  return { ...words, icon: ICONS[disruption.kind], status: isGrave ? 'bad' : 'warning' } as const;
}

export function DisruptionBadge(props: DisruptionProps) {
  const look = useDisruptionLook(props);
  return look && <Badge label={look.title} icon={look.icon} status={look.status} />;
}

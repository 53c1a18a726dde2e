import Flag from 'lucide-react-native/icons/flag';
import LogIn from 'lucide-react-native/icons/log-in';
import { Badge } from '@/components/ui/Badge';
import { useWording } from '@/hooks/useWording';

export const OWN_STOP_MARKS = {
  from: { icon: LogIn, key: 'run_boarding' },
  to: { icon: Flag, key: 'run_my_stop' },
} as const;

/** Marks where the traveller boards or gets off. */
export function OwnStopBadge({ end }: { end: keyof typeof OWN_STOP_MARKS }) {
  const { icon, key } = OWN_STOP_MARKS[end];
  return <Badge status="info" icon={icon} label={useWording().t(key)} />;
}

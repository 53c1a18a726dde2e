import FlaskConical from 'lucide-react-native/icons/flask-conical';
import TrainFront from 'lucide-react-native/icons/train-front';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useCanLeaveSampleWorld, useHasProvider } from '@/hooks/useService';
import { useWording } from '@/hooks/useWording';
import { enterWorld } from '@/src/api/world';
import type { World } from '@/src/device/storageKeys';

const WAYS = {
  sample: { icon: FlaskConical, key: 'sample_enter' },
  real: { icon: TrainFront, key: 'sample_leave' },
} as const;

/** Home's way into the sample world, or back. Draws nothing where that way is closed. */
export function SampleSwitch({ to }: { to: World }) {
  const { t } = useWording();
  const isOpen = { sample: !useHasProvider(), real: useCanLeaveSampleWorld() };
  if (!isOpen[to]) return null;
  const { icon, key } = WAYS[to];
  return (
    <Card padding="list">
      <ListRow
        icon={icon}
        title={t(key)}
        subtitle={t(`${key}_hint`)}
        onPress={() => void enterWorld(to)}
      />
    </Card>
  );
}

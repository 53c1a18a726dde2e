import FlaskConical from 'lucide-react-native/icons/flask-conical';
import TrainFront from 'lucide-react-native/icons/train-front';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useCanLeaveSampleWorld, useHasProvider } from '@/hooks/useService';
import { useWording } from '@/hooks/useWording';
import { enterWorld } from '@/src/api/world';

const WAY_IN = { world: 'sample', icon: FlaskConical, key: 'sample_enter' } as const;
const WAY_BACK = { world: 'real', icon: TrainFront, key: 'sample_leave' } as const;

/** Home's way into the sample world and back. Draws nothing when the proxy has a key. */
export function SampleSwitch() {
  const { t } = useWording();
  const hasProvider = useHasProvider();
  const canLeave = useCanLeaveSampleWorld();
  if (hasProvider && !canLeave) return null;
  const { world, icon, key } = canLeave ? WAY_BACK : WAY_IN;
  return (
    <Card padding="list">
      <ListRow
        icon={icon}
        title={t(key)}
        subtitle={t(`${key}_hint`)}
        onPress={() => void enterWorld(world)}
      />
    </Card>
  );
}

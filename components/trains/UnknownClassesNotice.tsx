import Hourglass from 'lucide-react-native/icons/hourglass';
import { Notice } from '@/components/ui/Notice';
import { useWording } from '@/hooks/useWording';
import type { TrainSummary } from '@/src/domain/records/train';

interface Props {
  trains: readonly TrainSummary[];
  classCode: string;
  isChecking: boolean;
}

export function UnknownClassesNotice({ trains, classCode, isChecking }: Props) {
  const { t } = useWording();
  const count = trains.filter(({ classes }) => classes === null).length;
  if (count === 0) return null;
  const values = { count, class: classCode };
  if (isChecking) return <Notice icon={Hourglass} title={t('trains_classes_checking', values)} />;
  return (
    <Notice
      icon={Hourglass}
      status="warning"
      title={t('trains_classes_pending', values)}
      detail={t('trains_classes_pending_hint', values)}
    />
  );
}

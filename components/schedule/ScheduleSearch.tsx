import Route from 'lucide-react-native/icons/route';
import { SampleExamples } from '@/components/shared/SampleExamples';
import { TrainForm } from '@/components/shared/TrainForm';
import { useWording } from '@/hooks/useWording';

interface Props {
  linkedText?: string;
  onPick: (trainNumber: string) => void;
  onBack: () => void;
}

export function ScheduleSearch(props: Props) {
  const { t } = useWording();
  return (
    <TrainForm
      {...props}
      title={t('title_schedule')}
      subtitle={t('schedule_subtitle')}
      button={{ icon: Route, label: t('schedule_show') }}
    >
      <SampleExamples kind="schedule" onPick={({ train = '' }) => props.onPick(train)} />
    </TrainForm>
  );
}

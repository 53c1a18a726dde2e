import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Info from 'lucide-react-native/icons/info';
import { Notice } from '@/components/ui/Notice';
import { useWording } from '@/hooks/useWording';
import type { TrainSummary } from '@/src/domain/records/train';
import { mayRunOn } from '@/src/domain/runDays';
import { lacksClass } from '@/src/domain/seats/journey';

interface Props {
  train: TrainSummary;
  date: string;
  chosenClass: string;
}

/** Where the train has not the day or the class that was asked for. */
export function JourneyNotices({ train, date, chosenClass }: Props) {
  const { t, runDays, className, date: dateText } = useWording();
  return (
    <>
      {!mayRunOn(train.runDays, date) && (
        <Notice
          icon={CalendarOff}
          title={`${dateText(date)}: ${t('does_not_run')}`}
          detail={runDays(train.runDays)}
        />
      )}
      {chosenClass !== '' && lacksClass(train, chosenClass) && (
        <Notice icon={Info} title={t('seats_lacks_class', { name: className(chosenClass) })} />
      )}
    </>
  );
}

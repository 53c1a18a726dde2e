import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useStore } from 'zustand';
import type { OpenTrip } from '@/components/shared/tripLinks';
import { useWording } from '@/hooks/useWording';
import { isAlarmFor } from '@/src/domain/trip/alarms';
import { needsOtherTrain, offersAlarm, type Standing } from '@/src/domain/trip/standing';
import { alarmsStore } from '@/src/stores/alarms';
import { saveOnHome } from './SaveToggle';
import { watchTrip } from './watchTrip';

/** What can be done at this stage of the trip, the main thing first. */
export function useTripActions(
  standing: Standing,
  { isSaved, canWatch }: { isSaved: boolean; canWatch: boolean },
  onOpen: OpenTrip,
) {
  const { t } = useWording();
  const { trip, isAhead, isNear, isPast, setback } = standing;
  const hasAlarm = useStore(
    alarmsStore,
    ({ active }) => active !== null && isAlarmFor(trip, active),
  );

  const otherTrains = needsOtherTrain(standing) && {
    icon: ArrowLeftRight,
    label: t('trip_other_trains'),
    onPress: () => onOpen('otherTrains', standing),
  };
  const save = !isSaved &&
    !isPast &&
    !setback && {
      icon: Bookmark,
      label: t('trip_save'),
      onPress: () => saveOnHome(trip),
    };
  const watch = isSaved &&
    isAhead &&
    !trip.watch &&
    canWatch && {
      icon: Bell,
      label: t('trip_watch'),
      onPress: () => watchTrip(trip),
    };
  const live = {
    icon: TrainFront,
    label: t('title_live'),
    onPress: () => onOpen('live', standing),
  };
  const alarm = !hasAlarm &&
    offersAlarm(standing) && {
      icon: AlarmClock,
      label: t('pnr_set_alarm'),
      onPress: () => onOpen('alarm', standing),
    };
  const onTheTrain = isNear ? [alarm, live] : [live, alarm];
  return [otherTrains, save, watch, ...onTheTrain].flatMap((action) => action || []);
}

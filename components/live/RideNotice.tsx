import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Status } from '@/constants/colors';
import type { TextKey } from '@/constants/i18n';
import type { LiveRun } from '@/hooks/useLiveRun';
import { useWording } from '@/hooks/useWording';
import type { PositionTrouble } from '@/src/device/phoneFix';
import type { Ride } from '@/src/domain/live/ride';

type State = Ride['status'] | PositionTrouble | 'diverted' | 'waiting';

const MESSAGES: Record<State, [Status, title: TextKey, hint: TextKey]> = {
  onRoute: ['good', 'live_ride_on', 'live_ride_on_hint'],
  searching: ['neutral', 'live_ride_searching', 'live_ride_window_hint'],
  waiting: ['neutral', 'live_ride_waiting', 'live_ride_waiting_hint'],
  weakSignal: ['warning', 'live_ride_weak', 'live_ride_window_hint'],
  offRoute: ['warning', 'live_ride_off_route', 'live_ride_off_route_hint'],
  diverted: ['warning', 'live_ride_diverted', 'live_ride_diverted_hint'],
  wrongWay: ['warning', 'live_ride_wrong_way', 'live_ride_wrong_way_hint'],
  noPath: ['warning', 'live_ride_no_path', 'live_ride_no_path_hint'],
  denied: ['bad', 'live_ride_denied', 'live_ride_denied_hint'],
  unavailable: ['warning', 'live_ride_unavailable', 'live_ride_unavailable_hint'],
};

/** Says whether the status on screen is the phone's own, and if not, why not. */
export function RideNotice({ run }: { run: LiveRun }) {
  const { ride, trouble, isWaiting } = run.onBoard;
  const { t, km, month } = useWording();
  if (!ride) return null;

  const unused = isWaiting ? 'waiting' : 'searching';
  const obstacle = trouble ?? (ride.status === 'onRoute' ? unused : ride.status);
  const state = run.status?.source === 'phone' && run.isSeenNow ? 'onRoute' : obstacle;
  const mayBeDiverted = state === 'offRoute' && run.status?.isDiverted && !run.status.diversion;
  const [status, title, hint] = MESSAGES[mayBeDiverted ? 'diverted' : state];
  const offset = ride.status === 'offRoute' ? { distance: km(ride.offsetKm) } : undefined;
  // The timetable's month is given here, so that one notice stands above the card and not two.
  const timetable = state === 'onRoute' ? run.schedule?.timetable : undefined;
  return (
    <Notice
      icon={status === 'good' || status === 'neutral' ? LocateFixed : LocateOff}
      status={status}
      title={t(title)}
      detail={
        timetable && !timetable.isOlder
          ? t('timetable_notice', { month: month(timetable.month) })
          : t(hint, offset)
      }
      maxFontSizeMultiplier={1.3}
    >
      {state === 'denied' && Platform.OS !== 'web' && (
        <Button label={t('live_open_settings')} onPress={Linking.openSettings} />
      )}
    </Notice>
  );
}

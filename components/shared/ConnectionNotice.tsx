import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useWordingContext } from '@/hooks/useWordingContext';
import { isNextAlarmDue } from '@/src/domain/trip/alarms';
import type { Connection } from '@/src/domain/trip/connections';
import { alarmsStore } from '@/src/stores/alarms';
import { connectionWords } from '@/src/wording/tripWording';
import { TONE_BY_RISK } from './ticketTone';
import type { OpenTrip } from './tripLinks';

export function ConnectionNotice({
  connection,
  onOpen,
}: {
  connection: Connection;
  onOpen: OpenTrip;
}) {
  const context = useWordingContext();
  const { t } = context.wording;
  const { inbound, onward, risk } = connection;
  const offersAlarm = useStore(alarmsStore, (alarms) => isNextAlarmDue(connection, alarms));
  return (
    <Notice
      {...connectionWords(connection, context)}
      icon={risk === 'none' ? ArrowLeftRight : TriangleAlert}
      status={TONE_BY_RISK[risk]}
    >
      {offersAlarm && (
        <Button
          icon={AlarmClock}
          label={t('trip_next_alarm')}
          onPress={() => onOpen('alarm', onward)}
        />
      )}
      {risk !== 'none' && (
        <Button
          label={t('trip_later_trains')}
          onPress={() => onOpen('otherTrains', onward, inbound)}
        />
      )}
    </Notice>
  );
}

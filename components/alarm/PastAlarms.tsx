import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { removePastAlarmWithUndo } from '@/hooks/removeWithUndo';
import { useWording } from '@/hooks/useWording';
import { destinationName } from '@/src/alarm/texts';
import type { Alarm } from '@/src/domain/alarm/alarm';
import { howItEnded, trainLabel } from './alarmWords';
import { StateBadge } from './StateBadge';

interface Again {
  onSetAgain: (alarm: Alarm) => void;
}

export function PastAlarms({ alarms, onSetAgain }: Again & { alarms: Alarm[] }) {
  const { t } = useWording();
  if (alarms.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('alarm_past')}</SectionTitle>
      <Card padding="list">
        {alarms.map((alarm) => (
          <PastAlarm key={alarm.id} alarm={alarm} onSetAgain={onSetAgain} />
        ))}
      </Card>
    </>
  );
}

function PastAlarm({ alarm, onSetAgain }: Again & { alarm: Alarm }) {
  const wording = useWording();
  const { t, language } = wording;
  const [isOpen, setIsOpen] = useState(false);
  const title = destinationName(alarm, language);
  const ending = howItEnded(alarm, wording);

  return (
    <>
      <ListRow
        testID="past-alarm"
        icon={alarm.firedAt ? AlarmClockCheck : AlarmClockOff}
        title={title}
        subtitle={alarm.isSample ? `${ending} · ${t('sample_data')}` : ending}
        trailing={<StateBadge state={alarm.state} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={title}
        subtitle={trainLabel(alarm) || ending}
        onClose={() => setIsOpen(false)}
      >
        <Button
          size="large"
          label={t('alarm_past_again')}
          onPress={() => {
            setIsOpen(false);
            onSetAgain(alarm);
          }}
        />
        <Button
          variant="danger"
          label={t('alarm_past_remove')}
          onPress={() => {
            setIsOpen(false);
            void removePastAlarmWithUndo(alarm);
          }}
        />
      </Sheet>
    </>
  );
}

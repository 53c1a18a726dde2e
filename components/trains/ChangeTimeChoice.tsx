import { useState } from 'react';
import { useStore } from 'zustand';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { reportFailedSave } from '@/hooks/reportFailedSave';
import { useWording } from '@/hooks/useWording';
import { changeTimesFor } from '@/src/domain/planner/changeTimes';
import { changeTimeStore, setChangeTime } from '@/src/stores/changeTime';

const CHOICES_MIN = [30, 45, 60, 90, 120, 180, 240, 360, 480];

export function ChangeTimeChoice() {
  const { t, duration } = useWording();
  const { changeMin } = useStore(changeTimeStore);
  const [isOpen, setIsOpen] = useState(false);

  function choose(minutes: number) {
    setIsOpen(false);
    setChangeTime(minutes).catch(reportFailedSave);
  }

  return (
    <>
      <Chip
        label={t('journeys_change_time_is', { duration: duration(changeMin) })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('journeys_change_time')} onClose={() => setIsOpen(false)}>
        <Text variant="label" weight="regular">
          {t('journeys_change_time_hint')}
        </Text>
        <Row wrap>
          {CHOICES_MIN.map((minutes) => (
            <Chip
              key={minutes}
              label={duration(minutes)}
              selected={minutes === changeMin}
              onPress={() => choose(minutes)}
            />
          ))}
        </Row>
        <Text variant="caption" tone="quiet">
          {t('journeys_change_time_locals', {
            duration: duration(changeTimesFor(changeMin).localMin),
          })}
        </Text>
      </Sheet>
    </>
  );
}

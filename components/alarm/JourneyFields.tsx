import { useMemo } from 'react';
import { SampleNotice } from '@/components/shared/SampleNotice';
import { StationPicker } from '@/components/shared/StationPicker';
import { TrainPicker } from '@/components/shared/TrainPicker';
import { Card } from '@/components/ui/Card';
import type { AlarmFields, useAlarmForm } from '@/hooks/useAlarmForm';
import { useSchedule } from '@/hooks/useSchedule';
import { useWording } from '@/hooks/useWording';
import { RunField } from './RunField';

interface Props {
  form: ReturnType<typeof useAlarmForm>;
  /** The run that the alarm takes when none is chosen. */
  likelyStartDate?: string;
  onChange: (change: Partial<AlarmFields>) => void;
}

export function JourneyFields({
  form: { train, station, date },
  likelyStartDate = '',
  onChange,
}: Props) {
  const { t } = useWording();
  const schedule = useSchedule(train.value || null, { isQuiet: true }).data;
  const arrivals = useMemo(
    () =>
      schedule?.stops.slice(1).map((stop) => ({ code: stop.stationCode, name: stop.stationName })),
    [schedule],
  );

  return (
    <>
      {schedule?.sample && <SampleNotice />}
      <Card padding="list">
        <TrainPicker
          {...train}
          isOptional
          label={t('alarm_train')}
          name={schedule?.train.name}
          onChange={(number) => onChange({ train: number || undefined, date: undefined })}
        />
        <StationPicker
          {...station}
          label={t('alarm_station')}
          among={arrivals}
          onChange={(code) => onChange({ station: code })}
        />
        {train.value !== '' && (
          <RunField
            schedule={schedule}
            stationCode={station.value}
            value={date.error ? '' : date.value || likelyStartDate}
            error={date.error}
            onChange={(startDate) => onChange({ date: startDate })}
          />
        )}
      </Card>
    </>
  );
}

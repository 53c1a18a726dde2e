import { useMemo } from 'react';
import { SampleNotice } from '@/components/shared/SampleNotice';
import { StationPicker } from '@/components/shared/StationPicker';
import { TrainPicker } from '@/components/shared/TrainPicker';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { linkFlag, type AlarmLink, type useAlarmForm } from '@/hooks/useAlarmForm';
import { useSchedule } from '@/hooks/useSchedule';
import { useWording } from '@/hooks/useWording';
import { ROLES } from '@/src/domain/trip/trip';
import { RunField } from './RunField';

interface Props {
  form: ReturnType<typeof useAlarmForm>;
  /** The run that the alarm takes when none is chosen. */
  likelyStartDate?: string;
  onChange: (change: AlarmLink) => void;
}

/** A run that the traveller has changed is no longer the ticket's. */
const otherRun = (date?: string) => ({ date, booked: undefined });

export function JourneyFields({
  form: { train, station, date, request },
  likelyStartDate = '',
  onChange,
}: Props) {
  const { t } = useWording();
  const startDate = date.error ? '' : date.value || likelyStartDate;
  const schedule = useSchedule(train.value || null, {
    startDate: request.startDate,
    isQuiet: true,
  }).data;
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
          label={t(request.isMeeting ? 'alarm_train_met' : 'alarm_train')}
          name={schedule?.train.name}
          onChange={(number) =>
            onChange({ train: number || undefined, from: undefined, ...otherRun() })
          }
        />
        <StationPicker
          {...station}
          label={t(request.isMeeting ? 'alarm_station_met' : 'alarm_station')}
          among={arrivals}
          onChange={(code) => onChange({ station: code, to: undefined })}
        />
        {train.value !== '' && (
          <RunField
            schedule={schedule}
            ends={{ fromCode: request.boardingCode, toCode: station.value || null }}
            value={startDate}
            error={date.error}
            onChange={(chosen) => chosen !== date.value && onChange(otherRun(chosen))}
          />
        )}
      </Card>
      {(train.value !== '' || request.isMeeting) && (
        <Segmented
          label={t('trip_role')}
          options={ROLES.map((value) => ({ value, label: t(`trip_role_${value}`) }))}
          value={request.isMeeting ? 'meeting' : 'travelling'}
          onChange={(role) => onChange({ meeting: linkFlag(role === 'meeting') })}
        />
      )}
    </>
  );
}

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { Months } from '@/components/shared/DateSheet';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useNow } from '@/hooks/useNow';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import { offeredRuns } from '@/src/domain/alarm/offeredRuns';
import type { Schedule } from '@/src/domain/records/schedule';
import { istDate } from '@/src/domain/time';

interface Props {
  schedule: Schedule | null;
  stationCode: string;
  /** The run's start date; empty until it is known. */
  value: string;
  onChange: (startDate: string) => void;
  error?: string;
}

/** People know when they arrive better than when the train set out, so each run says both. */
export function RunField({ schedule, stationCode, value, onChange, error }: Props) {
  const { t, date, time } = useWording();
  const nameOf = useStationName();
  const nowMs = useNow();
  const [sheet, setSheet] = useState<'runs' | 'calendar' | null>(null);
  const close = () => setSheet(null);
  const label = schedule
    ? t('alarm_run_from', { station: nameOf(schedule.train.fromCode, schedule.train.fromName) })
    : t('alarm_run');

  function pick(startDate: string) {
    close();
    onChange(startDate);
  }

  const runs = offeredRuns(schedule, stationCode, nowMs).map(({ startDate, arrival }) => (
    <ListRow
      key={startDate}
      role="radio"
      aria-checked={startDate === value}
      title={date(startDate)}
      subtitle={
        arrival &&
        t('alarm_run_due', {
          station: nameOf(stationCode, arrival.stationName),
          date: date(istDate(arrival.atMs)),
          time: time(arrival.atMs),
        })
      }
      trailing={startDate === value && <Icon glyph={CircleCheck} tone="good" />}
      onPress={() => pick(startDate)}
    />
  ));

  return (
    <>
      <ListRow
        icon={CalendarDays}
        title={value ? date(value) : t('date_choose')}
        subtitle={label}
        onPress={() => setSheet('runs')}
      />
      <FieldError message={error} />
      {/* One sheet for both steps: iOS refuses a modal while another is closing. */}
      <Sheet
        visible={sheet !== null}
        title={t(sheet === 'runs' ? 'alarm_run_choose' : 'date_choose')}
        subtitle={label}
        onClose={close}
        footer={
          sheet === 'runs' && (
            <Button
              variant="secondary"
              icon={CalendarDays}
              label={t('alarm_run_other')}
              onPress={() => setSheet('calendar')}
            />
          )
        }
      >
        {sheet === 'runs' ? (
          <Column role="radiogroup" aria-label={label}>
            {runs}
          </Column>
        ) : (
          <Months value={value} onChange={pick} />
        )}
      </Sheet>
    </>
  );
}

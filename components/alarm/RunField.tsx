import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { Months } from '@/components/shared/DateSheet';
import { RunList } from '@/components/shared/RunList';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useNow } from '@/hooks/useNow';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import type { Schedule } from '@/src/domain/records/schedule';
import type { Ends } from '@/src/domain/run/journey';
import { possibleStartDates } from '@/src/domain/run/run';
import { istDate } from '@/src/domain/time';

interface Props {
  schedule: Schedule | null;
  ends: Ends;
  /** The run's start date; empty until it is known. */
  value: string;
  onChange: (startDate: string) => void;
  error?: string;
}

export function RunField({ schedule, ends, value, onChange, error }: Props) {
  const { t, date } = useWording();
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

  const runs = schedule ? (
    <RunList schedule={schedule} ends={ends} value={value || null} onChange={pick} />
  ) : (
    <Column role="radiogroup" aria-label={label}>
      {possibleStartDates(istDate(nowMs)).map((startDate) => (
        <ListRow
          key={startDate}
          role="radio"
          aria-checked={startDate === value}
          title={date(startDate)}
          trailing={startDate === value && <Icon glyph={CircleCheck} tone="good" />}
          onPress={() => pick(startDate)}
        />
      ))}
    </Column>
  );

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
        title={t(sheet === 'runs' ? 'run_choose' : 'date_choose')}
        subtitle={sheet === 'runs' && schedule ? undefined : label}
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
        {sheet === 'runs' ? runs : <Months value={value} onChange={pick} />}
      </Sheet>
    </>
  );
}

import X from 'lucide-react-native/icons/x';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import type { OpenJourney } from '@/hooks/useJourney';
import { useWording } from '@/hooks/useWording';
import type { Schedule, ScheduleStop } from '@/src/domain/records/schedule';
import type { Ends } from '@/src/domain/run/journey';
import { RunList } from './RunList';
import { StationPicker } from './StationPicker';

interface Props {
  journey: OpenJourney;
  schedule: Schedule;
  onClose: () => void;
}

/** The traveller's stations, and each run by its times there. */
export function JourneySheet({ journey, schedule, onClose }: Props) {
  const { t } = useWording();
  const { ends, stops } = journey;

  const picker = (end: keyof Ends, label: string, among: readonly ScheduleStop[]) => (
    <StationPicker
      label={label}
      value={ends[end]}
      among={among.map(({ stationCode: code, stationName: name }) => ({ code, name }))}
      onChange={(code) => journey.setEnds({ [end]: code })}
      action={
        ends[end] ? (
          <IconButton
            variant="bare"
            icon={X}
            label={t('run_clear_station', { label })}
            onPress={() => journey.setEnds({ [end]: null })}
          />
        ) : undefined
      }
    />
  );

  return (
    <Sheet
      visible
      title={t('run_my_stations')}
      subtitle={t('run_my_stations_hint')}
      onClose={onClose}
    >
      <Column>
        {picker('fromCode', t('run_boarding_at'), stops.slice(0, -1))}
        {picker('toCode', t('run_getting_off_at'), stops.slice(1))}
      </Column>
      <SectionTitle>{t('run_choose')}</SectionTitle>
      <RunList
        schedule={schedule}
        ends={ends}
        reports={journey.reports}
        value={journey.startDate}
        onChange={(startDate) => {
          onClose();
          journey.chooseDate(startDate);
        }}
      />
    </Sheet>
  );
}

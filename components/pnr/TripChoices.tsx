import Bell from 'lucide-react-native/icons/bell';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { TripDetailsSheet } from '@/components/shared/TripDetailsSheet';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { reportFailedSave } from '@/hooks/reportFailedSave';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import type { Standing } from '@/src/domain/trip/standing';
import { changeTrip } from '@/src/stores/trips';
import { stopWatching } from '@/src/trips/watching';
import { dotted } from '@/src/wording/ticketWording';
import { LeaveReminderRow } from './LeaveReminderRow';
import { watchHint, watchTrip } from './watchTrip';

/** What the traveller has asked Seeti to do for a saved trip. */
export function TripChoices({ standing, canWatch }: { standing: Standing; canWatch: boolean }) {
  const { t } = useWording();
  const stationName = useStationName();
  const [isNaming, setIsNaming] = useState(false);
  const { trip, to } = standing;

  return (
    <Card padding="list">
      {(canWatch || (trip.watch?.isOn && !standing.isPast)) && (
        <>
          <SwitchRow
            icon={Bell}
            title={t('trip_watch_title')}
            value={trip.watch?.isOn ?? false}
            onChange={(isOn) =>
              isOn ? watchTrip(trip) : stopWatching(trip.id).catch(reportFailedSave)
            }
          />
          <Text variant="caption" tone="quiet">
            {watchHint(trip)}
          </Text>
        </>
      )}
      <LeaveReminderRow standing={standing} />
      <ListRow
        icon={UserRound}
        title={t('trip_details')}
        subtitle={dotted(trip.name, t(`trip_role_${trip.role}`))}
        onPress={() => setIsNaming(true)}
      />
      <TripDetailsSheet
        visible={isNaming}
        details={trip}
        station={stationName(to.code, to.name)}
        onSave={(details) => changeTrip(trip.id, () => details).catch(reportFailedSave)}
        onClose={() => setIsNaming(false)}
      />
    </Card>
  );
}

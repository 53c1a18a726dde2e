import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { UnknownRunSheet } from '@/components/pnr/UnknownRunSheet';
import type { OpenTrip } from '@/components/shared/tripLinks';
import { trueNowMs } from '@/src/device/clock';
import { journeyParams } from '@/src/domain/run/journey';
import { alarmParams } from '@/src/domain/trip/alarms';
import { otherTrainsParams } from '@/src/domain/trip/connections';
import { seatParams } from '@/src/domain/trip/reminders';
import { rideId } from '@/src/domain/trip/ride';
import type { Trip } from '@/src/domain/trip/trip';
import { openPnrStore } from '@/src/stores/openPnr';
import type { ScreenProps } from './routes';

interface RunTarget {
  link: 'live' | 'alarm' | 'schedule';
  trip: Trip;
}

/** Opens a trip's screens. Where its run is unknown, `runQuestion` asks, so the screen must draw it. */
export function useTripNavigation() {
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  const [waiting, setWaiting] = useState<RunTarget | null>(null);

  const openTrip = useCallback(
    ({ ticket, ride }: Trip) => {
      if (!ticket) return navigation.navigate('Journey', { ride: rideId(ride) });
      openPnrStore.setState({ pnr: ticket.pnr });
      navigation.navigate('Pnr');
    },
    [navigation],
  );

  function openRun({ link, trip }: RunTarget, startDate: string | null) {
    setWaiting(null);
    if (link === 'alarm') navigation.navigate('AlarmSetup', alarmParams(trip, startDate));
    else if (startDate) {
      navigation.navigate(
        link === 'live' ? 'Live' : 'Schedule',
        journeyParams({ ...trip.ride, startDate }),
      );
    }
  }

  const open: OpenTrip = (link, standing, inbound) => {
    const { trip } = standing;
    const search = otherTrainsParams(standing, trueNowMs(), inbound);
    const classCode = trip.ticket?.classCode ?? '';
    if (link === 'trip') openTrip(trip);
    else if (link === 'otherTrains') navigation.navigate('Trains', search);
    else if (link === 'seats') {
      navigation.navigate(
        'Seats',
        seatParams({ ...trip.ride, date: search.date, classCode, quota: 'GN' }),
      );
    } else if (trip.leg) openRun({ link, trip }, trip.leg.startDate);
    else setWaiting({ link, trip });
  };

  return {
    open,
    openTrip,
    runQuestion: waiting && (
      <UnknownRunSheet
        ride={waiting.trip.ride}
        offersNoTrain={waiting.link === 'alarm' && waiting.trip.role === 'travelling'}
        onAnswer={(startDate) => openRun(waiting, startDate)}
        onClose={() => setWaiting(null)}
      />
    ),
  };
}

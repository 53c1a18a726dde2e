import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { removeTripWithUndo } from '@/hooks/removeWithUndo';
import { reportFailedSave } from '@/hooks/reportFailedSave';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import { plannedRide, rideId, type PlannedLeg } from '@/src/domain/trip/ride';
import type { TripDetails } from '@/src/domain/trip/trip';
import { showToast } from '@/src/stores/toast';
import { findTrip, tripsOnRide, tripsStore } from '@/src/stores/trips';
import { pinJourney } from '@/src/trips/actions';
import { TripDetailsSheet } from './TripDetailsSheet';

/** Saves a journey on Home with no PNR. Several legs are saved as connected. */
export function PinJourneyButton({ legs, isIcon }: { legs: PlannedLeg[]; isIcon?: boolean }) {
  const { t } = useWording();
  const stationName = useStationName();
  const [isAsking, setIsAsking] = useState(false);
  const ids = legs.map((leg) => rideId(plannedRide(leg)));
  const isSaved = useStore(tripsStore, () => ids.every((id) => tripsOnRide(id).length > 0));
  const last = legs.at(-1);
  if (!last) return null;

  const confirm = () => void showToast({ message: t('pnr_saved') });
  const save = (details: TripDetails) => pinJourney(legs, details).then(confirm, reportFailedSave);

  // A ticket on one of these rides is not this button's to remove.
  function remove() {
    const pinned = ids.flatMap((id) => findTrip(id) ?? []);
    if (pinned.length === 0) confirm();
    pinned.forEach(removeTripWithUndo);
  }

  const shared = {
    icon: isSaved ? BookmarkCheck : Bookmark,
    label: t(isSaved ? 'trip_pinned' : 'pnr_save'),
    onPress: isSaved ? remove : () => setIsAsking(true),
  };
  return (
    <>
      {isIcon ? (
        <IconButton {...shared} variant={isSaved ? 'filled' : 'bare'} />
      ) : (
        <Button {...shared} size="large" variant={isSaved ? 'secondary' : 'primary'} />
      )}
      <TripDetailsSheet
        visible={isAsking}
        station={stationName(last.toCode, last.toName)}
        onSave={save}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

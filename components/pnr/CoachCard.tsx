import { PartyBays } from '@/components/shared/PartyBays';
import { PartyCoaches } from '@/components/shared/PartyCoaches';
import { useStationName } from '@/hooks/useStationName';
import { coachOrderAt, coachPlaces } from '@/src/domain/pnr/coachPlaces';
import { statusOf } from '@/src/domain/pnr/party';
import type { PnrRecord } from '@/src/domain/records/pnr';
import type { Schedule } from '@/src/domain/records/schedule';
import type { Standing } from '@/src/domain/trip/standing';
import { ownEnd } from '@/src/domain/trip/trip';

interface Props {
  ticket: PnrRecord;
  route: Schedule | null;
  standing: Standing;
}

export function CoachCard({ ticket, route, standing }: Props) {
  const stationName = useStationName();
  const end = ownEnd(standing.trip);
  const order = route ? coachOrderAt(end, ticket, route) : [];
  const party = ticket.passengers.map((each) => ({ ...statusOf(each), index: each.index }));
  // The railway's own place is for boarding, and the train may reverse after that.
  const places = coachPlaces(ticket, order).filter(({ count }) => count || end === 'from');
  return (
    <>
      <PartyCoaches
        station={stationName(standing[end].code, standing[end].name)}
        order={order}
        mine={party.flatMap(({ coach }) => coach ?? [])}
        places={places}
      />
      <PartyBays party={party} />
    </>
  );
}

import { PartyBays } from '@/components/shared/PartyBays';
import { PartyCoaches } from '@/components/shared/PartyCoaches';
import { coachOrderAtBoarding, coachPlaces } from '@/src/domain/pnr/coachPlaces';
import { statusOf } from '@/src/domain/pnr/party';
import type { PnrRecord } from '@/src/domain/records/pnr';
import type { Schedule } from '@/src/domain/records/schedule';

export function CoachCard({ ticket, route }: { ticket: PnrRecord; route: Schedule | null }) {
  const order = route ? coachOrderAtBoarding(ticket, route) : [];
  const party = ticket.passengers.map((each) => ({ ...statusOf(each), index: each.index }));
  return (
    <>
      <PartyCoaches
        order={order}
        mine={party.flatMap(({ coach }) => coach ?? [])}
        places={coachPlaces(ticket, order)}
      />
      <PartyBays party={party} />
    </>
  );
}

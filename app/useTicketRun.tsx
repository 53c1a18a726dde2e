import { useState } from 'react';
import { UnknownRunSheet } from '@/components/pnr/UnknownRunSheet';
import type { Journey } from '@/src/domain/pnr/journey';
import type { ScreenProps } from './routes';

interface Target {
  screen: 'Live' | 'AlarmSetup';
  ticket: Journey['ticket'];
}

/** Opens a ticket's own run. Where that is unknown, `runQuestion` asks, so the screen must draw it. */
export function useTicketRun(navigation: Pick<ScreenProps<'Pnr'>['navigation'], 'navigate'>) {
  const [waiting, setWaiting] = useState<Target | null>(null);

  function open({ screen, ticket }: Target, startDate: string | null) {
    setWaiting(null);
    // Given a train with no date, either screen would pick a run of its own.
    const run = startDate === null ? {} : { train: ticket.trainNumber, date: startDate };
    if (screen === 'Live') navigation.navigate(screen, run);
    else navigation.navigate(screen, { station: ticket.destCode, ...run });
  }

  return {
    openRun: (screen: Target['screen'], { ticket, leg }: Pick<Journey, 'ticket' | 'leg'>) =>
      leg ? open({ screen, ticket }, leg.startDate) : setWaiting({ screen, ticket }),
    runQuestion: waiting && (
      <UnknownRunSheet
        ticket={waiting.ticket}
        isForAlarm={waiting.screen === 'AlarmSetup'}
        onAnswer={(startDate) => open(waiting, startDate)}
        onClose={() => setWaiting(null)}
      />
    ),
  };
}

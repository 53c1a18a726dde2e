import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { PnrForm } from '@/components/pnr/PnrForm';
import { TicketView } from '@/components/pnr/TicketView';
import { usePnrForm } from '@/components/pnr/usePnrForm';
import { NoAnswer } from '@/components/shared/NoAnswer';
import { SampleExamples } from '@/components/shared/SampleExamples';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useRailQuery } from '@/hooks/useRailQuery';
import { useRememberSearch } from '@/hooks/useRememberSearch';
import { useWording } from '@/hooks/useWording';
import type { Ticket } from '@/src/api/pnrQuery';
import { trueNowMs } from '@/src/device/clock';
import { istDate } from '@/src/domain/time';
import { openPnrStore } from '@/src/stores/openPnr';
import { ticketQuery } from '@/src/queries/ticketQuery';
import { savedPnrsStore } from '@/src/stores/savedPnrs';
import type { ScreenProps } from './routes';
import { useTicketRun } from './useTicketRun';

function seatSearch({ trainNumber, boardingCode, destCode, journeyDate, classCode }: Ticket) {
  const today = istDate(trueNowMs());
  const date = journeyDate > today ? journeyDate : today;
  return {
    train: trainNumber,
    from: boardingCode,
    to: destCode,
    date,
    quota: 'GN',
    ...(classCode && { class: classCode }),
  };
}

export function PnrScreen({ navigation }: ScreenProps<'Pnr'>) {
  const { t } = useWording();
  const [pnr, setPnr] = useState(openPnrStore.getState().pnr);
  useEffect(() => openPnrStore.setState({ pnr: null }), []);

  const result = useRailQuery(pnr === null ? null : ticketQuery(pnr));
  const saved = useStore(savedPnrsStore, (state) => state.saved.get(pnr ?? ''));
  const isUnknown = result.error?.kind === 'notFound' && !saved;
  const ticket = isUnknown ? null : (result.data ?? saved?.ticket ?? null);
  const { openRun, runQuestion } = useTicketRun(navigation);
  useRememberSearch(
    ticket && { kind: 'pnr', params: { pnr: ticket.pnr } },
    ticket?.trainName ?? undefined,
  );

  const form = usePnrForm(pnr ?? '', (asked) => {
    setPnr(asked);
    if (asked === null) return;
    Keyboard.dismiss();
    if (asked === pnr) result.refresh();
  });

  if (ticket) {
    return (
      <>
        <TicketView
          ticket={ticket}
          saved={saved}
          result={result}
          onBack={navigation.goBack}
          onOpenRun={(screen, leg) => openRun(screen, { ticket, leg })}
          onOpenSchedule={() => navigation.navigate('Schedule', { train: ticket.trainNumber })}
          onOpenSeats={() => navigation.navigate('Seats', seatSearch(ticket))}
          onCheckAnother={() => form.change('')}
        />
        {runQuestion}
      </>
    );
  }

  return (
    <Screen
      title={t('title_pnr')}
      onBack={navigation.goBack}
      footer={<Button fill size="large" label={t('pnr_check')} onPress={form.submit} />}
    >
      <PnrForm form={form} />
      {isUnknown && (
        <EmptyState icon={SearchX} title={t('not_found')} hint={t('pnr_not_found_hint')} />
      )}
      {pnr !== null && !isUnknown && <NoAnswer result={result} skeletonHeights={[180, 120]} />}
      <SampleExamples kind="pnr" onPick={(example) => form.pick(example.pnr ?? '')} />
    </Screen>
  );
}

import { useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { PnrForm } from '@/components/pnr/PnrForm';
import { usePnrForm } from '@/components/pnr/usePnrForm';
import { NeedsProvider } from '@/components/shared/NeedsProvider';
import { NoAnswer } from '@/components/shared/NoAnswer';
import { NotFound } from '@/components/shared/NotFound';
import { SampleExamples } from '@/components/shared/SampleExamples';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useRailQuery } from '@/hooks/useRailQuery';
import { useRememberSearch } from '@/hooks/useRememberSearch';
import { useHasProvider } from '@/hooks/useService';
import { useWording } from '@/hooks/useWording';
import { tripOn, withTicket } from '@/src/domain/trip/updates';
import { ticketQuery } from '@/src/queries/ticketQuery';
import { openPnrStore } from '@/src/stores/openPnr';
import { findTrip, tripsStore } from '@/src/stores/trips';
import type { ScreenProps } from './routes';
import { TripPage } from './TripPage';

function usePnrCheck(pnr: string | null) {
  const result = useRailQuery(pnr === null ? null : ticketQuery(pnr));
  const saved = useStore(tripsStore, ({ trips }) => trips.get(pnr ?? ''));
  const isNotFound = result.error?.kind === 'notFound';
  const ticket = isNotFound ? null : result.data;
  const trip = useMemo(() => {
    if (!saved) return ticket && tripOn(ticket);
    // With a full disk, the saved copy stays behind the check.
    return ticket && ticket.fetchedAt !== saved.ticket?.fetchedAt
      ? withTicket(saved, ticket)
      : saved;
  }, [saved, ticket]);

  // A saved PNR has a row of its own, and removing it must not leave it among the searches.
  const wasSaved = useMemo(() => findTrip(pnr ?? '') !== undefined, [pnr]);
  useRememberSearch(
    ticket && !wasSaved ? { kind: 'pnr', params: { pnr: ticket.pnr } } : null,
    ticket?.trainName ?? undefined,
  );
  return { result, trip, isNotFound };
}

export function PnrScreen({ navigation }: ScreenProps<'Pnr'>) {
  const { t } = useWording();
  const hasProvider = useHasProvider();
  const [pnr, setPnr] = useState(openPnrStore.getState().pnr);
  useEffect(() => openPnrStore.setState({ pnr: null }), []);
  const { result, trip, isNotFound } = usePnrCheck(pnr);

  const form = usePnrForm(pnr ?? '', (asked) => {
    setPnr(asked);
    if (asked === null) return;
    Keyboard.dismiss();
    if (asked === pnr) result.refresh();
  });

  if (trip) {
    return <TripPage trip={trip} result={result} onCheckPnr={() => form.change('')} />;
  }
  if (!hasProvider) {
    return (
      <Screen title={t('title_pnr')} onBack={navigation.goBack}>
        <NeedsProvider feature="pnr" />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title_pnr')}
      onBack={navigation.goBack}
      footer={<Button fill size="large" label={t('pnr_check')} onPress={form.submit} />}
    >
      <PnrForm form={form} />
      {isNotFound && <NotFound hint={t('pnr_not_found_hint')} />}
      {pnr !== null && !isNotFound && <NoAnswer result={result} skeletonHeights={[180, 120]} />}
      <SampleExamples kind="pnr" onPick={(example) => form.pick(example.pnr ?? '')} />
    </Screen>
  );
}

import type { Journey } from '@/src/domain/pnr/journey';
import { showToast } from '@/src/stores/toast';
import { wordingStore } from '@/src/stores/wording';
import type { ScreenProps } from './routes';

/** Opens a ticket's own run. Where that is unknown, the boarding date is no stand-in for it. */
export function openTicketRun(
  navigation: Pick<ScreenProps<'Pnr'>['navigation'], 'push'>,
  screen: 'Live' | 'AlarmSetup',
  { ticket, leg }: Pick<Journey, 'ticket' | 'leg'>,
) {
  const run = { train: ticket.trainNumber, ...(leg && { date: leg.startDate }) };
  if (screen === 'Live') navigation.push(screen, run);
  else navigation.push(screen, { station: ticket.destCode, ...run });
  if (!leg) showToast({ message: wordingStore.getState().t('pnr_run_unknown') });
}

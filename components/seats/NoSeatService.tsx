import { NeedsProvider } from '@/components/shared/NeedsProvider';
import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';

export function NoSeatService({ onBack }: { onBack: () => void }) {
  const { t } = useWording();
  return (
    <Screen title={t('title_seats')} subtitle={t('seats_no_tickets')} onBack={onBack}>
      <NeedsProvider feature="seats" />
    </Screen>
  );
}

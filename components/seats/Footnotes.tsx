import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import type { Availability } from '@/src/domain/records/seats';
import { isOffered } from '@/src/domain/seats/grid';

const NOTE = { variant: 'caption', tone: 'quiet', align: 'center' } as const;

export function Footnotes({ cells }: { cells: Availability[] }) {
  const { t } = useWording();
  const offered = cells.filter(isOffered);
  return (
    <>
      {offered.some((cell) => cell.isFareApproximate) && (
        <Text {...NOTE}>{t('seats_approximate_note')}</Text>
      )}
      <Text {...NOTE}>
        {t('seats_no_tickets')}
        {offered.length > 0 && `\n${t('seats_no_tickets_hint')}`}
      </Text>
    </>
  );
}
